import { randomInt } from 'node:crypto';
import { MINUTE } from '@fivefold/core/durations';
import { normaliseEmail } from '@fivefold/core/email';
import { EMAIL_CODE_MINUTES } from '@fivefold/core/limits';
import { Refusal } from '@fivefold/core/refusals';
import type { CodeSignIn, SignedIn } from '@fivefold/core/shapes/auth';
import { atomically, type Queries } from '../database/connection';
import type { Jobs } from '../jobs/queue';
import type { Parts } from '../parts';
import { hashPassword, replacePassword } from './passwords';
import { digest } from './secrets';
import { startSession } from './sessions';

// No 0, O, 1, I or L, which are easy to misread. Ten of these hold 49 bits.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const randomHalf = (): string =>
  Array.from({ length: 5 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
const codeDigest = (typed: string): string => digest(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''));

/** The job behind POST /auth/code. The code is made here, so its time starts when the mail goes. */
export async function sendCode(
  { db, clock, mailer }: Parts,
  { emailHash }: Jobs['sendCode'],
): Promise<void> {
  const student = await db
    .selectFrom('students')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['students.id', 'email'])
    .where((eb) => eb.and({ emailHash, rostered: true }))
    .executeTakeFirst();
  if (!student) return;

  // Earlier codes stay good, so that a classmate cannot void one by asking for another.
  const code = `${randomHalf()}-${randomHalf()}`;
  const expiresAt = new Date(clock().getTime() + EMAIL_CODE_MINUTES * MINUTE);
  await db
    .insertInto('emailCodes')
    .values({ codeHash: codeDigest(code), studentId: student.id, expiresAt })
    .execute();
  await mailer({
    to: student.email,
    subject: 'Your Fivefold code',
    text: [
      'Here is your code for Fivefold:',
      code,
      `Type it into the app to choose a password. It works once, for ${EMAIL_CODE_MINUTES} minutes.`,
      'Keep it to yourself. If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  });
}

export function setPasswordByCode(
  db: Queries,
  { email, code, password }: CodeSignIn,
  now: Date,
): Promise<SignedIn> {
  return atomically(db, async (tx) => {
    const { studentId, accountId } = await tx
      .deleteFrom('emailCodes')
      .using('students')
      .whereRef('students.id', '=', 'studentId')
      .where((eb) => eb.and({ codeHash: codeDigest(code), email: normaliseEmail(email) }))
      .where('expiresAt', '>', now.toISOString())
      .returning(['studentId', 'accountId'])
      .executeTakeFirstOrThrow(() => new Refusal('wrong_code'));
    await tx.deleteFrom('emailCodes').where('studentId', '=', studentId).execute();
    await replacePassword(tx, accountId, await hashPassword(password));
    return startSession(tx, { email, accountId, authMethod: 'password' }, now);
  });
}
