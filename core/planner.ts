import type { Day, SchoolClock } from './schoolClock';
import type { TaskEdit } from './shapes/planning';
import { ascending, descending, groupBy } from './sorting';

const TASK_GROUPS = ['Overdue', 'Today', 'Later', 'Done'] as const;
type TaskGroup = (typeof TASK_GROUPS)[number];

export function groupOfTask(
  { done, dueAt }: Pick<TaskEdit, 'done' | 'dueAt'>,
  clock: SchoolClock,
  today: Day,
): TaskGroup {
  if (done) return 'Done';
  const day = dueAt && clock.dayOf(dueAt);
  if (!day || day > today) return 'Later';
  return day < today ? 'Overdue' : 'Today';
}

/** Soonest first, with undated tasks last. */
export function byDueDate<Task extends TaskEdit>(tasks: Task[]): Task[] {
  return ascending(tasks, ({ dueAt, title }) => `${dueAt ?? 'never'} ${title}`);
}

export function groupTasks<Task extends TaskEdit>(
  tasks: Task[],
  clock: SchoolClock,
  today: Day,
): { title: TaskGroup; items: Task[] }[] {
  const groups = groupBy(tasks, (task) => groupOfTask(task, clock, today));
  return TASK_GROUPS.map((title) => {
    const items = groups.get(title) ?? [];
    return {
      title,
      items: title === 'Done' ? descending(items, ({ updatedAt }) => updatedAt) : byDueDate(items),
    };
  });
}
