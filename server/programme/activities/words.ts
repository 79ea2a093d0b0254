import type { Activity } from '@fivefold/core/shapes/activities';

/** Saved reflections follow an activity's id and the order of its prompts, so keep both. */
export type ActivityWords = Omit<Activity, 'dimension' | 'order'>;
