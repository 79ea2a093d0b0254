import { commentMessage } from '@fivefold/core/notifications';
import { Refusal } from '@fivefold/core/refusals';
import type { TeacherComment } from '@fivefold/core/shapes/assignments';
import { atomically, type Queries } from '../database/connection';
import { notify } from '../notifications/delivery';

const notFound = (): Refusal => new Refusal('not_found', 'That comment could not be found.');

export function listComments(db: Queries, studentId: string): Promise<TeacherComment[]> {
  return db
    .selectFrom('comments')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
}

export async function markRead(
  db: Queries,
  studentId: string,
  id: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('comments')
    .set((eb) => ({ readAt: eb.fn.coalesce('readAt', eb.val(now.toISOString())) }))
    .where((eb) => eb.and({ id, studentId }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}

/** Gives the new comment's id. */
export function sendComment(
  db: Queries,
  comment: Pick<TeacherComment, 'studentId' | 'authorRole' | 'body'>,
  createdAt: Date,
): Promise<string> {
  return atomically(db, async (tx) => {
    const { id } = await tx
      .insertInto('comments')
      .values({ ...comment, createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await notify(tx, [comment.studentId], commentMessage({ id }));
    return id;
  });
}

export async function withdrawComment(db: Queries, schoolId: string, id: string): Promise<void> {
  await db
    .deleteFrom('comments')
    .where('id', '=', id)
    .where(
      'studentId',
      'in',
      db.selectFrom('students').select('id').where('schoolId', '=', schoolId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
