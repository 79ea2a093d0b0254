import { perDimension } from '@fivefold/core/dimensions';
import type { ScalePoint } from '@fivefold/core/limits';
import type { Scores } from '@fivefold/core/scoring';
import type { Answers } from '@fivefold/core/shapes/questionnaire';
import { withAccounts } from '@fivefold/server/auth/accounts';
import { hashPassword, replacePassword } from '@fivefold/server/auth/passwords';
import type { Student } from '@fivefold/server/auth/sessions';
import type { Queries } from '@fivefold/server/database/connection';
import { STATEMENTS } from '@fivefold/server/programme/statements';
import { enrol, type RosterEntry } from '@fivefold/server/roster/enrol';
import { DEMO_PASSWORD } from './logins';

export async function giveDemoPassword(db: Queries, email: string): Promise<void> {
  for (const { accountId } of await withAccounts(db, [{ email }])) {
    await replacePassword(db, accountId, await hashPassword(DEMO_PASSWORD));
  }
}

export async function addDemoStudent(
  db: Queries,
  schoolId: string,
  entry: RosterEntry,
): Promise<Student> {
  const [student] = await enrol(db, schoolId, [entry]);
  if (!student) throw new Error(`${entry.email} is at another school`);
  await giveDemoPassword(db, entry.email);
  return student;
}

/** Answers that the server will score as given. */
export function answersScoring(scores: Scores): Answers {
  const pointsLeft = perDimension((dimension) => Math.round(((scores[dimension] - 1) * 24) / 9));
  return Object.fromEntries(
    STATEMENTS.map(({ id, dimension, reversed }) => {
      const points = Math.min(4, pointsLeft[dimension]);
      pointsLeft[dimension] -= points;
      return [id, (reversed ? 5 - points : 1 + points) as ScalePoint];
    }),
  );
}
