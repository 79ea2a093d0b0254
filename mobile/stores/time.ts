import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { SECOND } from '@fivefold/core/durations';
import type { Day } from '@fivefold/core/schoolClock';
import { useStudent } from './context';

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, SECOND);
  return () => clearInterval(timer);
}

/** A value worked out from the server's time. The screen redraws only when that value changes. */
export function useTimely<T>(valueAt: (now: number) => T): T {
  const { now } = useStudent();
  const stableValueAt = useShallow(valueAt);
  return useSyncExternalStore(everySecond, () => stableValueAt(now()));
}

export function useToday(): Day {
  return useTimely(useStudent().clock.dayOf);
}
