import { sql } from 'kysely';
import { atomically, type Queries } from '../database/connection';
import { cancelJob } from '../jobs/queue';

export const eraseJobKey = (studentId: string): string => `erase ${studentId}`;

/**
 * Removes every record of a student, since each table's rows cascade from theirs. Their hashed
 * account stays, so that signing in leads to No Access and a roster import skips them.
 */
export function eraseStudent(db: Queries, studentId: string): Promise<void> {
  return atomically(db, async (tx) => {
    await sql`
      with gone as (delete from students where id = ${studentId} returning account_id)
      update accounts set deleted = true where id in (select account_id from gone)`.execute(tx);
    await cancelJob(tx, eraseJobKey(studentId));
  });
}

/** Frees a deleted account's address for a fresh start. Its sessions stay, to be told of the deletion. */
export async function retireDeletedAccount(db: Queries, emailHash: string): Promise<void> {
  await sql`
    with retired as (
      update accounts set email_hash = null, password_hash = null
      where email_hash = ${emailHash} and deleted
      returning id
    )
    delete from identities where account_id in (select id from retired)`.execute(db);
}
