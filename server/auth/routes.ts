import Type from 'typebox';
import { EMAIL_CODE_MINUTES } from '@fivefold/core/limits';
import { Refusal } from '@fivefold/core/refusals';
import {
  CodeRequest,
  CodeSignIn,
  PasswordChange,
  PasswordSignIn,
  SignedIn,
} from '@fivefold/core/shapes/auth';
import { NoContent } from '@fivefold/core/shapes/common';
import { atomically } from '../database/connection';
import { enqueue } from '../jobs/queue';
import type { Routes } from '../parts';
import { allowance } from './allowance';
import { setPasswordByCode } from './emailCodes';
import { hashPassword, passwordMatches, replacePassword } from './passwords';
import { emailDigest } from './secrets';
import { endSession, startSession } from './sessions';

export const authRoutes: Routes = async (api, { db, pool, clock }) => {
  const config = { openTo: 'anyone' } as const;
  // Counted by account, never by network address: a whole school shares one.
  const guesses = allowance(pool, { name: 'password', tries: 10, minutes: 15 });
  // No longer than a code lives, so whoever meets this limit has a good code in their inbox.
  const codes = allowance(pool, { name: 'code', tries: 3, minutes: EMAIL_CODE_MINUTES });

  /** Spends a guess, and gives the account's id if the password is right. */
  async function tryPassword(
    by: 'emailHash' | 'id',
    key: string,
    password: string,
  ): Promise<string | undefined> {
    if (!(await guesses.take(key))) throw new Refusal('too_many_tries');
    const account = await db
      .selectFrom('accounts')
      .select(['id', 'passwordHash'])
      .where(by, '=', key)
      .executeTakeFirst();
    if (!(await passwordMatches(password, account?.passwordHash))) return undefined;
    await guesses.restore(key);
    return account?.id;
  }

  api.post(
    '/auth/password',
    {
      config,
      schema: {
        summary: 'Sign in by email and password',
        body: PasswordSignIn,
        response: { 200: SignedIn },
      },
    },
    async ({ body: { email, password } }) => {
      const accountId = await tryPassword('emailHash', emailDigest(email), password);
      if (!accountId) throw new Refusal('wrong_credentials');
      return startSession(db, { email, accountId, authMethod: 'password' }, clock());
    },
  );

  api.post(
    '/auth/code',
    {
      config,
      schema: {
        summary: 'Email a code, if the address is on a roster',
        body: CodeRequest,
        response: { 202: Type.Object({}) },
      },
    },
    async ({ body }, reply) => {
      // The job looks the address up, so neither this answer nor its timing tells who is rostered.
      const emailHash = emailDigest(body.email);
      if (await codes.take(emailHash)) await enqueue(db, 'sendCode', [{ emailHash }]);
      return reply.code(202).send({});
    },
  );

  api.post(
    '/auth/set-password',
    {
      config,
      schema: {
        summary: 'Set a password with an emailed code, and sign in',
        body: CodeSignIn,
        response: { 200: SignedIn },
      },
    },
    async ({ body }) => {
      const signedIn = await setPasswordByCode(db, body, clock());
      await guesses.restore(emailDigest(body.email));
      return signedIn;
    },
  );

  api.post(
    '/auth/change-password',
    {
      schema: {
        summary: 'Change the password and end the other sessions',
        body: PasswordChange,
        response: { 204: NoContent },
      },
    },
    async ({ student: { accountId }, session, body }, reply) => {
      if (!(await tryPassword('id', accountId, body.currentPassword)))
        throw new Refusal('wrong_password');
      const passwordHash = await hashPassword(body.newPassword);
      await atomically(db, (tx) => replacePassword(tx, accountId, passwordHash, session.tokenHash));
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/logout',
    {
      config: { openTo: 'anySession' },
      schema: { summary: 'End this session', response: { 204: NoContent } },
    },
    async ({ session }, reply) => {
      await endSession(db, session.tokenHash);
      return reply.code(204).send(null);
    },
  );
};
