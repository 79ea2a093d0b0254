import { normaliseEmail } from '@fivefold/core/email';
import { withAccounts } from '../auth/accounts';
import type { Student } from '../auth/sessions';
import type { Queries } from '../database/connection';

export interface RosterEntry {
  email: string;
  displayName: string;
  yearGroup: string | null;
}

/** Puts students on a school's roster. One who was there before keeps their work. */
export async function enrol(
  db: Queries,
  schoolId: string,
  entries: RosterEntry[],
): Promise<Student[]> {
  if (entries.length === 0) return [];
  const students = entries.map(({ email, displayName, yearGroup }) => ({
    schoolId,
    email: normaliseEmail(email),
    displayName,
    yearGroup,
  }));
  return db
    .insertInto('students')
    .values(await withAccounts(db, students))
    .onConflict((clash) =>
      clash
        .column('email')
        .doUpdateSet((eb) => ({
          displayName: eb.ref('excluded.displayName'),
          yearGroup: eb.ref('excluded.yearGroup'),
          rostered: true,
        }))
        .where('students.schoolId', '=', schoolId),
    )
    .returning(['id', 'schoolId', 'accountId'])
    .execute();
}
