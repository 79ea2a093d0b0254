import { hash, verify } from '@node-rs/argon2';
import type { Queries } from '../database/connection';

// OWASP's settings for Argon2id, which is the library's default variant.
const STRENGTH = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose an accented letter.
const composed = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(composed(password), STRENGTH);
}

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(password: string, stored?: string | null): Promise<boolean> {
  if (stored) return verify(stored, composed(password));
  await hashPassword(password);
  return false;
}

/** Stores the password and ends the account's sessions, all but the one named. */
export async function replacePassword(
  db: Queries,
  accountId: string,
  passwordHash: string,
  keptTokenHash: string | null = null,
): Promise<void> {
  await db.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
  await db
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('tokenHash', 'is distinct from', keptTokenHash)
    .execute();
}
