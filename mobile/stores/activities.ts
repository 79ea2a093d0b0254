import { lowestFirst } from '@fivefold/core/scoring';
import type { Activity, ActivityEdit } from '@fivefold/core/shapes/activities';
import { ascending, descending } from '@fivefold/core/sorting';
import { derive } from './derive';
import type { Records, RecordsState } from './records';
import { tableIn, useRecords } from './useRecords';

type ActivityState = ActivityEdit['state'];

export interface ActivityEntry extends Activity {
  state: ActivityState;
  /** Whether the latest Report suggests it. */
  suggested: boolean;
}

interface ActivityList {
  /** With what the latest Report suggests first. */
  entries: ActivityEntry[];
  /** The best one to do now, starting from the lowest score. */
  next: ActivityEntry | undefined;
}

export const countComplete = (entries: ActivityEntry[]): number =>
  entries.filter(({ state }) => state === 'complete').length;

const activityList = derive(
  ['activities', 'activityProgress', 'reports'],
  (activities, progress, reports): ActivityList => {
    const [report] = descending([...reports.values()], ({ createdAt }) => createdAt);
    const unordered = [...activities.values()].map((activity) => ({
      ...activity,
      state: progress.get(activity.id)?.state ?? 'notStarted',
      suggested: report?.suggestions[activity.dimension].activityId === activity.id,
    }));
    const entries = ascending(unordered, ({ suggested, order }) => (suggested ? 0 : order));
    const need = report ? lowestFirst(report.scores) : [];
    const [next] = ascending(
      entries.filter(({ state }) => state !== 'complete'),
      ({ suggested, dimension }) => need.indexOf(dimension) + (suggested ? 0 : need.length),
    );
    return { entries, next };
  },
);

export const useActivities = (): ActivityList => useRecords(activityList);

export function responsesIn(state: RecordsState, activityId: string): string[] {
  return tableIn(state, 'activityProgress').get(activityId)?.responses ?? [];
}

/** Undefined until the student has touched the activity. */
export function useActivityState(activityId: string): ActivityState | undefined {
  return useRecords((state) => tableIn(state, 'activityProgress').get(activityId)?.state);
}

interface ActivityChange {
  responses?: string[];
  prompt?: number;
  complete?: boolean;
}

function change(records: Records, id: string, given: ActivityChange): Promise<void> {
  const before = tableIn(records.store.getState(), 'activityProgress').get(id);
  const { responses = before?.responses ?? [], complete = before?.state === 'complete' } = given;
  const unfinished = responses.some((text) => text.trim()) ? 'inProgress' : 'notStarted';
  // Only an unsent edit has this list, so it starts afresh once the server has answered.
  const changedPrompts = [...new Set((before?.changedPrompts ?? []).concat(given.prompt ?? []))];
  return records.edit('activityProgress', {
    id,
    responses,
    changedPrompts,
    state: complete ? 'complete' : unfinished,
  });
}

export function writeReflection(
  records: Records,
  { id, prompts }: Activity,
  prompt: number,
  text: string,
): Promise<void> {
  const written = responsesIn(records.store.getState(), id);
  return change(records, id, {
    prompt,
    responses: prompts.map((_, at) => (at === prompt ? text : (written[at] ?? ''))),
  });
}

export function setComplete(records: Records, id: string, complete: boolean): Promise<void> {
  return change(records, id, { complete });
}
