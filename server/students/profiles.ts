import type { FastifyRequest } from 'fastify';
import { Refusal } from '@fivefold/core/refusals';
import type { AuthMethod, StudentProfile } from '@fivefold/core/shapes/account';
import type { Queries } from '../database/connection';

/** Null when the account is on no roster. */
export async function findProfile(
  db: Queries,
  accountId: string | null,
  authMethod: AuthMethod,
): Promise<StudentProfile | null> {
  const student = await db
    .selectFrom('students')
    .select(['id', 'accountId as authUserId', 'schoolId', 'email', 'displayName', 'yearGroup'])
    .select(['rostered', 'notificationsEnabled', 'deletionRequestedAt', 'createdAt'])
    .where('accountId', '=', accountId)
    .where('rostered', '=', true)
    .executeTakeFirst();
  return student ? { ...student, authMethod } : null;
}

export async function callersProfile(
  db: Queries,
  { student, session }: Pick<FastifyRequest, 'student' | 'session'>,
): Promise<StudentProfile> {
  const profile = await findProfile(db, student.accountId, session.authMethod);
  if (!profile) throw new Refusal('not_rostered');
  return profile;
}
