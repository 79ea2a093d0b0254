import { useMemo } from 'react';
import { timeOfDay } from '@fivefold/core/dateWords';
import { addDays, type Day, type SchoolClock } from '@fivefold/core/schoolClock';
import type { Cycle } from '@fivefold/core/shapes/questionnaire';
import { ascending } from '@fivefold/core/sorting';
import { useHomework, type HomeworkEntry } from './assignments';
import { useStudent } from './context';
import { useTasks, type Task } from './planning';
import { useToday } from './time';
import { useRows } from './useRecords';

/** Something that falls on a day. */
export type AgendaItem = { id: string; day: Day; title: string; done: boolean } & (
  | { kind: 'task'; task: Task }
  | { kind: 'homework'; entry: HomeworkEntry }
  | { kind: 'cycle'; detail: string }
);

export interface CycleWindow {
  cycle: Cycle;
  first: Day;
  last: Day;
}

export function cycleWindow(cycle: Cycle, clock: SchoolClock): CycleWindow {
  return { cycle, first: clock.dayOf(cycle.opensAt), last: clock.lastDayBefore(cycle.closesAt) };
}

/** Cycles' first and last days, homework and tasks between two days, in order. */
export function useAgenda(from: Day, to: Day): AgendaItem[] {
  const { clock } = useStudent();
  const cycles = useRows('cycles');
  const reports = useRows('reports');
  const homework = useHomework();
  const tasks = useTasks();

  return useMemo(() => {
    const items: AgendaItem[] = [];
    const within = (day: Day | null): day is Day => day !== null && day >= from && day <= to;

    for (const { cycle, first, last } of cycles.map((each) => cycleWindow(each, clock))) {
      const done = reports.some(({ cycleId }) => cycleId === cycle.id);
      for (const [verb, day, at] of [
        ['opens', first, cycle.opensAt],
        ['closes', last, cycle.closesAt],
      ] as const) {
        if (!within(day)) continue;
        const detail = `At ${timeOfDay(clock.wallTime(at))}`;
        items.push({
          kind: 'cycle',
          id: `${cycle.id} ${verb}`,
          day,
          title: `Questionnaire ${verb}`,
          detail,
          done,
        });
      }
    }
    for (const entry of homework) {
      const day = entry.set.dueAt && clock.lastDayBefore(entry.set.dueAt);
      if (within(day))
        items.push({
          kind: 'homework',
          id: entry.id,
          day,
          title: entry.set.title,
          done: entry.finished,
          entry,
        });
    }
    for (const task of tasks) {
      const day = task.dueAt && clock.dayOf(task.dueAt);
      if (within(day))
        items.push({ kind: 'task', id: task.id, day, title: task.title, done: task.done, task });
    }
    return ascending(items, ({ day }) => day);
  }, [from, to, clock, cycles, reports, homework, tasks]);
}

/** What is still to do, from today and for a number of days. */
export function useUpcoming(days: number): AgendaItem[] {
  const today = useToday();
  return useAgenda(today, addDays(today, days - 1)).filter(({ done }) => !done);
}
