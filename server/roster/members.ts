import { sql, type Selectable } from 'kysely';
import { Refusal } from '@fivefold/core/refusals';
import { emailDigest } from '../auth/secrets';
import { atomically, type Queries } from '../database/connection';
import type { Tables } from '../database/tables';
import { eraseStudent, retireDeletedAccount } from '../deletion/erase';

export type StudentRow = Selectable<Tables['students']>;

/** Leavers included. */
export function listRoster(db: Queries, schoolId: string): Promise<StudentRow[]> {
  return db
    .selectFrom('students')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .orderBy('email')
    .execute();
}

export function studentByEmail(db: Queries, schoolId: string, email: string): Promise<StudentRow> {
  return db
    .selectFrom('students')
    .selectAll()
    .where((eb) => eb.and({ schoolId, email }))
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', `${email} is not on this school’s roster.`),
    );
}

export async function rosteredStudent(
  db: Queries,
  schoolId: string,
  email: string,
): Promise<StudentRow> {
  const student = await studentByEmail(db, schoolId, email);
  if (!student.rostered)
    throw new Refusal('not_found', `${email} has been removed from the roster.`);
  return student;
}

/** Their work stays, and is theirs again if they are put back. */
export async function takeOffRoster(db: Queries, studentIds: string[]): Promise<void> {
  await db
    .updateTable('students')
    .set({ rostered: false })
    .where(sql<boolean>`id = any(${studentIds})`)
    .execute();
}

/** Deletes leavers' work, and frees their addresses for whoever has them next. */
export function eraseLeavers(db: Queries, schoolId: string, emails: string[]): Promise<void> {
  return atomically(db, async (tx) => {
    for (const email of new Set(emails)) {
      await eraseStudent(tx, (await studentByEmail(tx, schoolId, email)).id);
      await retireDeletedAccount(tx, emailDigest(email));
    }
  });
}

/** The old address may have been someone else's, so every way in that it gave is closed. */
export function changeEmail(
  db: Queries,
  { id, accountId }: StudentRow,
  email: string,
): Promise<void> {
  const emailHash = emailDigest(email);
  return atomically(db, async (tx) => {
    await retireDeletedAccount(tx, emailHash);
    const holder = await tx
      .selectFrom('accounts')
      .select('id')
      .where('emailHash', '=', emailHash)
      .executeTakeFirst();
    if (holder && holder.id !== accountId)
      throw new Refusal('invalid', `${email} already belongs to someone else.`);

    await tx.updateTable('students').set({ email }).where('id', '=', id).execute();
    await tx
      .updateTable('accounts')
      .set({ emailHash, passwordHash: null })
      .where('id', '=', accountId)
      .execute();
    await tx.deleteFrom('emailCodes').where('studentId', '=', id).execute();
    for (const table of ['sessions', 'identities'] as const) {
      await tx.deleteFrom(table).where('accountId', '=', accountId).execute();
    }
  });
}
