import { randomUUID } from 'node:crypto';
import { saveProgress } from '@fivefold/server/activities/progress';
import type { Queries } from '@fivefold/server/database/connection';
import { changeRecord, TASKS, TOPICS, type OwnList } from '@fivefold/server/planning/lists';
import { at } from './dates';

const daysAgo = (days: number): string => at(-days, 12).toISOString().slice(0, 10);

export async function seedPlans(db: Queries, studentId: string): Promise<void> {
  const then = at(-2, 18);
  const updatedAt = then.toISOString();
  const add = (list: OwnList, fields: Record<string, unknown>): Promise<unknown> =>
    changeRecord(db, list, { id: randomUUID(), studentId, fields, updatedAt }, then);

  const tasks = [
    { title: 'Hand in the trip form', dueAt: at(-2, 12) },
    { title: 'Plan the history essay', dueAt: at(0, 12), dimension: 'E' },
    { title: 'Past paper, section B', dueAt: at(3, 12), dimension: 'P' },
    { title: 'Look up two college courses', dimension: 'V' },
    { title: 'Learn French food words', dueAt: at(-3, 12), done: true },
  ];
  for (const task of tasks) await add(TASKS, { done: false, ...task });

  const topics = [
    { subject: 'Chemistry', topic: 'Moles and masses', confidence: 1, lastReviewedAt: daysAgo(9) },
    { subject: 'Chemistry', topic: 'Ionic bonding', confidence: 3, lastReviewedAt: daysAgo(4) },
    { subject: 'Chemistry', topic: 'Electrolysis', confidence: 5, lastReviewedAt: daysAgo(2) },
    { subject: 'History', topic: 'Weimar Germany', confidence: 2 },
    { subject: 'History', topic: 'The Cold War', confidence: 4, lastReviewedAt: daysAgo(3) },
  ];
  for (const topic of topics) await add(TOPICS, topic);

  const cue = ['After tea, I will study in the kitchen for 30 minutes.', 'Just do five minutes.'];
  await saveProgress(
    db,
    studentId,
    'pick-your-cue',
    { responses: cue, state: 'complete', updatedAt },
    then,
  );
  const busiest = ['Thursday, because of netball. I moved maths to Tuesday.'];
  await saveProgress(
    db,
    studentId,
    'week-ahead',
    { responses: busiest, state: 'inProgress', updatedAt },
    then,
  );
}
