import type { Provider } from '@fivefold/core/shapes/auth';
import { digest, emailDigest } from '../auth/secrets';
import type { Queries } from '../database/connection';
import type { Identity } from './identity';

/** An identity with nothing readable of the person left in it. */
export interface Claim {
  provider: Provider;
  subjectHash: string;
  emailHash: string;
  organisation: string | null;
}

const REGISTERED_AS = { microsoft: 'microsoftTenant', google: 'googleDomain' } as const;

export function claimOf(provider: Provider, { subject, email, organisation }: Identity): Claim {
  return {
    provider,
    subjectHash: digest(`${provider} ${subject}`),
    emailHash: emailDigest(email),
    organisation,
  };
}

/**
 * The account that a provider's user is linked to. The first link goes by address, and only when the
 * school's own tenant or domain vouches for it.
 */
export async function linkedAccount(
  db: Queries,
  { provider, subjectHash, emailHash, organisation }: Claim,
): Promise<string | null> {
  if (organisation) {
    await db
      .insertInto('identities')
      .columns(['accountId', 'subjectHash', 'organisationHash'])
      .expression(
        db
          .selectFrom('accounts')
          .innerJoin('students', 'accountId', 'accounts.id')
          .innerJoin('schools', 'schools.id', 'schoolId')
          .select((eb) => [
            'accountId',
            eb.val(subjectHash).as('subject'),
            eb.val(digest(organisation)).as('organisation'),
          ])
          .where((eb) =>
            eb.and({ emailHash, rostered: true, [REGISTERED_AS[provider]]: organisation }),
          ),
      )
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  const link = await db
    .selectFrom('identities')
    .select('accountId')
    .where('subjectHash', '=', subjectHash)
    .executeTakeFirst();
  return link?.accountId ?? null;
}
