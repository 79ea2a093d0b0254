import type { CurrentCycles, Cycle } from './shapes/questionnaire';

export function cycleState(
  cycle: Pick<Cycle, 'opensAt' | 'closesAt'>,
  now: number,
): Cycle['state'] {
  if (now < Date.parse(cycle.opensAt)) return 'scheduled';
  return now < Date.parse(cycle.closesAt) ? 'open' : 'closed';
}

interface CyclesAround extends CurrentCycles {
  previous: Cycle | null;
}

/** The open cycle, the next to open and the last to have closed. */
export function cyclesAround(cycles: readonly Cycle[], now: number): CyclesAround {
  const inState = (state: Cycle['state']): Cycle[] =>
    cycles
      .filter((cycle) => cycleState(cycle, now) === state)
      .sort((a, b) => Date.parse(a.opensAt) - Date.parse(b.opensAt));
  return {
    cycle: inState('open')[0] ?? null,
    next: inState('scheduled')[0] ?? null,
    previous: inState('closed').at(-1) ?? null,
  };
}
