import type { DeviceToken } from '@fivefold/core/shapes/account';
import { atomically, type Queries } from '../database/connection';

export function setNotifications(
  db: Queries,
  studentId: string,
  notificationsEnabled: boolean,
): Promise<void> {
  return atomically(db, async (tx) => {
    await tx
      .updateTable('students')
      .set({ notificationsEnabled })
      .where('id', '=', studentId)
      .execute();
    if (!notificationsEnabled)
      await tx.deleteFrom('deviceTokens').where('studentId', '=', studentId).execute();
  });
}

/** A token that changes hands gets a new row, so that pushes queued for its last owner are dropped. */
export function registerDevice(
  db: Queries,
  studentId: string,
  sessionHash: string,
  { token, platform }: DeviceToken,
): Promise<void> {
  return atomically(db, async (tx) => {
    await tx
      .deleteFrom('deviceTokens')
      .where('token', '=', token)
      .where('sessionHash', '<>', sessionHash)
      .execute();
    await tx
      .insertInto('deviceTokens')
      .values({ studentId, sessionHash, token, platform })
      .onConflict((clash) => clash.column('sessionHash').doUpdateSet({ token, platform }))
      .execute();
  });
}

/** Goes by the session, since its student may no longer have access. */
export async function removeDevice(db: Queries, sessionHash: string, token: string): Promise<void> {
  const owner = db
    .selectFrom('sessions')
    .innerJoin('students', 'students.accountId', 'sessions.accountId')
    .select('students.id')
    .where('tokenHash', '=', sessionHash);
  await db
    .deleteFrom('deviceTokens')
    .where('token', '=', token)
    .where('studentId', 'in', owner)
    .execute();
}
