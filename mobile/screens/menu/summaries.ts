/** The live line under each tile's name. */
import { relativeDay } from '@fivefold/core/dateWords';
import { DIMENSION_NAMES } from '@fivefold/core/dimensions';
import { groupOfTask } from '@fivefold/core/planner';
import { topicsToRevisit } from '@fivefold/core/revision';
import { lowestDimension } from '@fivefold/core/scoring';
import { groupBy } from '@fivefold/core/sorting';
import { plural } from '@fivefold/core/text';
import { useActivities } from '../../stores/activities';
import { useUpcoming } from '../../stores/agenda';
import { useHomeworkToDo } from '../../stores/assignments';
import { useStudent } from '../../stores/context';
import { useTasks, useTopics } from '../../stores/planning';
import { useReports } from '../../stores/reports';
import { useToday } from '../../stores/time';

export function useReportSummary(): string {
  const [latest] = useReports();
  return latest
    ? `Start with ${DIMENSION_NAMES[lowestDimension(latest.scores)]}`
    : 'Your five scores';
}

export function useActivitiesSummary(): string {
  const { entries, next } = useActivities();
  if (next) return `Next: ${next.title}`;
  return entries.length > 0 ? 'All complete' : 'Things to try';
}

export function useAssignmentsSummary(): string {
  const { clock } = useStudent();
  const today = useToday();
  const { toDo, overdue } = useHomeworkToDo();
  const dueAt = toDo[0]?.set.dueAt;

  if (overdue > 0) return `${overdue} overdue`;
  if (dueAt) return `Due ${relativeDay(clock.lastDayBefore(dueAt), today)}`;
  return toDo.length > 0 ? `${toDo.length} to do` : 'From your teachers';
}

export function usePlannerSummary(): string {
  const { clock } = useStudent();
  const today = useToday();
  const groups = groupBy(useTasks(), (task) => groupOfTask(task, clock, today));
  const dueToday = groups.get('Today')?.length ?? 0;
  const overdue = groups.get('Overdue')?.length ?? 0;

  if (overdue > 0) return `${dueToday > 0 ? `${dueToday} today, ` : ''}${overdue} overdue`;
  return dueToday > 0 ? `${plural(dueToday, 'task')} today` : 'Plan your week';
}

export function useCalendarSummary(): string {
  const { length } = useUpcoming(7);
  return length > 0 ? `${plural(length, 'thing')} this week` : 'A clear week';
}

export function useRevisionSummary(): string {
  const topics = useTopics();
  const today = useToday();
  const due = topicsToRevisit(topics, today).length;
  if (due > 0) return `${plural(due, 'topic')} to revisit`;
  return topics.length > 0 ? 'Up to date' : 'Add your first topic';
}
