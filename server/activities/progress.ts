import { Refusal } from '@fivefold/core/refusals';
import type { ActivityEdit, ActivityProgress } from '@fivefold/core/shapes/activities';
import type { Queries } from '../database/connection';
import { saveLatest } from '../database/saveLatest';
import { activityById } from '../programme/activities';

export function listProgress(db: Queries, studentId: string): Promise<ActivityProgress[]> {
  return db
    .selectFrom('activityProgress')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('activityId')
    .execute();
}

export async function saveProgress(
  db: Queries,
  studentId: string,
  activityId: string,
  { responses, state, updatedAt }: ActivityEdit,
  now: Date,
): Promise<ActivityProgress> {
  const { prompts } = activityById(activityId);
  if (responses.length > prompts.length) {
    throw new Refusal('invalid', `This activity has only ${prompts.length} prompts`);
  }
  return saveLatest(
    db,
    {
      table: 'activityProgress',
      key: ['studentId', 'activityId'],
      identity: { studentId, activityId },
      content: { responses, state },
      updatedAt,
    },
    now,
  );
}
