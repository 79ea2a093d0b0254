import type { ScalePoint } from './limits';
import { addDays, type Day } from './schoolClock';
import type { TopicEdit } from './shapes/planning';
import { ascending } from './sorting';

type Reviewed = Pick<TopicEdit, 'confidence' | 'lastReviewedAt'>;

const GAP_IN_DAYS: Record<ScalePoint, number> = { 1: 1, 2: 2, 3: 4, 4: 7, 5: 14 };

/** A topic that has never been reviewed is due today. */
export function nextReviewDay({ confidence, lastReviewedAt }: Reviewed, today: Day): Day {
  return lastReviewedAt ? addDays(lastReviewedAt, GAP_IN_DAYS[confidence]) : today;
}

/** The topics that are due: the most overdue first, and then the least confident. */
export function topicsToRevisit<Topic extends Reviewed>(topics: Topic[], today: Day): Topic[] {
  const due = topics
    .map((topic) => ({ topic, day: nextReviewDay(topic, today) }))
    .filter(({ day }) => day <= today);
  return ascending(due, ({ topic, day }) => `${day} ${topic.confidence}`).map(({ topic }) => topic);
}
