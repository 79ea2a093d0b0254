import type { Updateable } from 'kysely';
import { DAY, HOUR } from '@fivefold/core/durations';
import { normaliseEmail } from '@fivefold/core/email';
import type { AccessDenial } from '@fivefold/core/refusals';
import type { AuthMethod } from '@fivefold/core/shapes/account';
import type { SignedIn } from '@fivefold/core/shapes/auth';
import type { Database, Queries } from '../database/connection';
import type { Tables } from '../database/tables';
import { linkedAccount, type Claim } from '../providers/linking';
import { findProfile } from '../students/profiles';
import { digest, randomToken } from './secrets';

const LIFETIME = 90 * DAY;

/** The student whom a request acts for. */
export interface Student {
  id: string;
  schoolId: string;
  accountId: string;
}

export interface Session {
  tokenHash: string;
  authMethod: AuthMethod;
  /** The outcome of the roster and licence check. */
  access: Student | AccessDenial;
}

interface SignIn {
  email: string;
  accountId: string | null;
  authMethod: AuthMethod;
  /** For a provider's user whom no roster matches yet. */
  claim?: Claim;
}

export async function startSession(
  db: Queries,
  { email, claim, ...signIn }: SignIn,
  now: Date,
): Promise<SignedIn> {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({
      ...signIn,
      claim: claim && JSON.stringify(claim),
      tokenHash: digest(token),
      expiresAt: expiryFrom(now),
    })
    .execute();
  const profile = await findProfile(db, signIn.accountId, signIn.authMethod);
  return { token, profile, email: normaliseEmail(email), authUserId: signIn.accountId };
}

const FIND_SESSION = `
  select sessions.auth_method as "authMethod", sessions.claim,
    date_part('epoch', sessions.expires_at) * 1000 as "expiresAt",
    students.id, students.school_id as "schoolId", students.account_id as "accountId",
    case
      when accounts.deleted then 'deleted'
      when students.rostered is not true then 'not_rostered'
      when not schools.licence_active then 'no_licence'
    end as denial
  from sessions
  left join accounts on accounts.id = sessions.account_id
  left join students on students.account_id = sessions.account_id
  left join schools on schools.id = students.school_id
  where sessions.token_hash = $1`;

/**
 * Selects the student whose token's hash is $1, if `resumeSession` would let them in with nothing
 * to change. $2 is `renewalMark`.
 */
export const ADMITTED_STUDENT = `
  select id as student_id, "schoolId" as student_school from (${FIND_SESSION}) found
  where denial is null and claim is null and "expiresAt" >= $2`;

/** A session that expires before this is renewed: at most hourly, so that a read is not also a write. */
export function renewalMark(now: Date): number {
  return now.getTime() + LIFETIME - HOUR;
}

interface SessionRow extends Student {
  authMethod: AuthMethod;
  expiresAt: number;
  claim: Claim | null;
  denial: AccessDenial | null;
}

/** Finds a live session and counts this as a use of it. */
export async function resumeSession(
  { db, pool }: Database,
  tokenHash: string,
  now: Date,
): Promise<Session | null> {
  const { rows } = await pool.query<SessionRow>({
    name: 'find-session',
    text: FIND_SESSION,
    values: [tokenHash],
  });
  if (!rows[0] || rows[0].expiresAt <= now.getTime()) return null;
  const { authMethod, expiresAt, claim, denial, id, schoolId, accountId } = rows[0];

  // The school may have added them since they signed in.
  const matched = claim && (await linkedAccount(db, claim));
  if (matched) {
    await changeSession(db, tokenHash, { accountId: matched, claim: null });
    return resumeSession({ db, pool }, tokenHash, now);
  }

  if (expiresAt < renewalMark(now)) {
    await changeSession(db, tokenHash, { expiresAt: expiryFrom(now) });
  }
  return { tokenHash, authMethod, access: denial ?? { id, schoolId, accountId } };
}

export async function endSession(db: Queries, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

async function changeSession(
  db: Queries,
  tokenHash: string,
  change: Updateable<Tables['sessions']>,
): Promise<void> {
  await db.updateTable('sessions').set(change).where('tokenHash', '=', tokenHash).execute();
}

function expiryFrom(now: Date): Date {
  return new Date(now.getTime() + LIFETIME);
}
