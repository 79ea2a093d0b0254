import { useShallow } from 'zustand/react/shallow';
import { SECOND } from '@fivefold/core/durations';
import type { Day } from '@fivefold/core/schoolClock';
import { useStudent } from './context';
import { useWhileShown } from './useWhileShown';

// Every row of a list watches the time, so they share one timer.
const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval>;

function everySecond(tick: () => void): () => void {
  if (watchers.size === 0) timer = setInterval(() => watchers.forEach((each) => each()), SECOND);
  watchers.add(tick);
  return () => {
    watchers.delete(tick);
    if (watchers.size === 0) clearInterval(timer);
  };
}

/** A value worked out from the server's time. The screen redraws only when that value changes. */
export function useTimely<T>(valueAt: (now: number) => T): T {
  const { now } = useStudent();
  const stableValueAt = useShallow(valueAt);
  return useWhileShown(everySecond, () => stableValueAt(now()));
}

export function useToday(): Day {
  return useTimely(useStudent().clock.dayOf);
}
