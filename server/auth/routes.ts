import { Refusal } from '@fivefold/core/refusals';
import { PasswordSignIn, SignedIn } from '@fivefold/core/shapes/auth';
import { NoContent } from '@fivefold/core/shapes/common';
import type { Routes } from '../parts';
import { allowance } from './allowance';
import { passwordMatches } from './passwords';
import { emailDigest } from './secrets';
import { endSession, startSession } from './sessions';

export const authRoutes: Routes = async (api, { db, pool, clock }) => {
  // Counted by account, never by network address: a whole school shares one.
  const guesses = allowance(pool, { name: 'password', tries: 10, minutes: 15 });

  api.post(
    '/auth/password',
    {
      config: { openTo: 'anyone' },
      schema: {
        summary: 'Sign in by email and password',
        body: PasswordSignIn,
        response: { 200: SignedIn },
      },
    },
    async ({ body: { email, password } }) => {
      const emailHash = emailDigest(email);
      if (!(await guesses.take(emailHash))) throw new Refusal('too_many_tries');
      const account = await db
        .selectFrom('accounts')
        .select(['id', 'passwordHash'])
        .where('emailHash', '=', emailHash)
        .executeTakeFirst();
      const matches = await passwordMatches(password, account?.passwordHash);
      if (!account || !matches) throw new Refusal('wrong_credentials');
      await guesses.restore(emailHash);
      return startSession(db, { email, accountId: account.id, authMethod: 'password' }, clock());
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
