import type { Parts } from '../parts';

/** Removes what has expired. Nothing depends on it: every read checks the expiry itself. */
export async function sweep({ db, clock }: Parts): Promise<void> {
  for (const table of ['sessions', 'handovers', 'emailCodes'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', clock().toISOString()).execute();
  }
  // A retired account is kept only to tell its devices to clear their copy.
  await db
    .deleteFrom('accounts')
    .where('emailHash', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('sessions').select('accountId').whereRef('accountId', '=', 'accounts.id'),
        ),
      ),
    )
    .execute();
}
