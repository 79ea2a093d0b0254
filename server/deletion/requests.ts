import { deletionDueAt } from '@fivefold/core/deletion';
import { atomically, type Queries } from '../database/connection';
import { cancelJob, enqueue, type Jobs } from '../jobs/queue';
import type { Parts } from '../parts';
import { eraseJobKey, eraseStudent } from './erase';

/** Asking again keeps the first request's date. */
export function requestDeletion(db: Queries, studentId: string, now: Date): Promise<void> {
  return atomically(db, async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('students')
      .set({ deletionRequestedAt: now })
      .where('id', '=', studentId)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirst();
    if (!numUpdatedRows) return;
    const runAt = new Date(deletionDueAt(now.toISOString()));
    await enqueue(tx, 'erase', [{ studentId }], { runAt, key: eraseJobKey(studentId) });
  });
}

export function cancelDeletion(db: Queries, studentId: string): Promise<void> {
  return atomically(db, async (tx) => {
    await tx
      .updateTable('students')
      .set({ deletionRequestedAt: null })
      .where('id', '=', studentId)
      .execute();
    await cancelJob(tx, eraseJobKey(studentId));
  });
}

/** The job. It reads the request again under a lock, since a cancel may have just arrived. */
export function eraseIfDue({ db, clock }: Parts, { studentId }: Jobs['erase']): Promise<void> {
  return atomically(db, async (tx) => {
    const student = await tx
      .selectFrom('students')
      .select('deletionRequestedAt')
      .where('id', '=', studentId)
      .forUpdate()
      .executeTakeFirst();
    if (!student?.deletionRequestedAt) return;
    if (clock().getTime() < deletionDueAt(student.deletionRequestedAt)) {
      throw new Error('By this server’s clock, the deletion is not due yet');
    }
    await eraseStudent(tx, studentId);
  });
}
