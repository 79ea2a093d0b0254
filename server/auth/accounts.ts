import type { Queries } from '../database/connection';
import { emailDigest } from './secrets';

/** Gives each person the account for their address, making it if there is none. */
export async function withAccounts<Person extends { email: string }>(
  db: Queries,
  people: Person[],
): Promise<(Person & { accountId: string })[]> {
  const byHash = new Map(people.map((person) => [emailDigest(person.email), person]));
  const accounts = await db
    .insertInto('accounts')
    .values([...byHash.keys()].map((emailHash) => ({ emailHash })))
    .onConflict((clash) =>
      clash.column('emailHash').doUpdateSet((eb) => ({ emailHash: eb.ref('excluded.emailHash') })),
    )
    .returning(['id', 'emailHash'])
    .$narrowType<{ emailHash: string }>()
    .execute();
  return accounts.flatMap(({ id, emailHash }) => {
    const person = byHash.get(emailHash);
    return person ? [{ ...person, accountId: id }] : [];
  });
}
