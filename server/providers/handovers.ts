import { digest, randomToken } from '../auth/secrets';
import type { Parts } from '../parts';

/** Something left under a random key, to be taken once before it expires. */
interface Handovers<Content> {
  leave(content: Content): Promise<string>;
  take(key: string): Promise<Content | null>;
}

export function handovers<Content>(
  { db, clock }: Parts,
  kind: string,
  lifetime: number,
): Handovers<Content> {
  const hashOf = (key: string): string => digest(`${kind} ${key}`);
  return {
    async leave(content) {
      const key = randomToken();
      const expiresAt = new Date(clock().getTime() + lifetime);
      await db
        .insertInto('handovers')
        .values({ keyHash: hashOf(key), content: JSON.stringify(content), expiresAt })
        .execute();
      return key;
    },
    async take(key) {
      const row = await db
        .deleteFrom('handovers')
        .where('keyHash', '=', hashOf(key))
        .returningAll()
        .executeTakeFirst();
      return row && new Date(row.expiresAt) > clock() ? (row.content as Content) : null;
    },
  };
}
