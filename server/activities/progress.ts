import { Refusal } from '@fivefold/core/refusals';
import type { ActivityEdit, ActivityProgress } from '@fivefold/core/shapes/activities';
import { atomically, type Queries } from '../database/connection';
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
  { responses, changedPrompts, state, updatedAt }: ActivityEdit,
  now: Date,
): Promise<ActivityProgress> {
  const { prompts } = activityById(activityId);
  if (responses.length > prompts.length) {
    throw new Refusal('invalid', `This activity has only ${prompts.length} prompts`);
  }
  return atomically(db, async (tx) => {
    // A device that is behind must not blank what was written elsewhere, and that it never saw.
    const identity = { studentId, activityId };
    const stored = await tx
      .selectFrom('activityProgress')
      .select('responses')
      .where((eb) => eb.and(identity))
      .forUpdate()
      .executeTakeFirst();
    const merged =
      stored &&
      changedPrompts &&
      prompts.map(
        (_, at) => (changedPrompts.includes(at) ? responses : stored.responses)[at] ?? '',
      );
    const started = state === 'notStarted' && merged?.some((text) => text.trim());
    const content = { responses: merged ?? responses, state: started ? 'inProgress' : state };
    return saveLatest(
      tx,
      { table: 'activityProgress', key: Object.keys(identity), identity, content, updatedAt },
      now,
    );
  });
}
