import { DIMENSIONS, type PerDimension } from '@fivefold/core/dimensions';
import { Refusal } from '@fivefold/core/refusals';
import type { Activity } from '@fivefold/core/shapes/activities';
import { ATTITUDE } from './attitude';
import { EFFORT } from './effort';
import { PRACTICE } from './practice';
import { SYSTEMS } from './systems';
import { VISION } from './vision';
import type { ActivityWords } from './words';

const WORDS: PerDimension<ActivityWords[]> = {
  V: VISION,
  E: EFFORT,
  S: SYSTEMS,
  P: PRACTICE,
  A: ATTITUDE,
};

export const ACTIVITIES: Activity[] = DIMENSIONS.flatMap((dimension) =>
  WORDS[dimension].map((words) => ({ ...words, dimension })),
).map((activity, index) => ({ ...activity, order: index + 1 }));

export function activityById(id: string): Activity {
  const activity = ACTIVITIES.find((candidate) => candidate.id === id);
  if (!activity) throw new Refusal('not_found', 'That activity could not be found');
  return activity;
}
