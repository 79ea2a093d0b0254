import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';
import questionnaire from './migrations/001-questionnaire';
import study from './migrations/002-study';
import planning from './migrations/003-planning';

function step(statements: string): Migration {
  return {
    up: async (db) => {
      await sql.raw(statements).execute(db);
    },
  };
}

// A released migration never changes: add another.
const MIGRATIONS: Record<string, Migration> = {
  '001-questionnaire': step(questionnaire),
  '002-study': step(study),
  '003-planning': step(planning),
};

/** Safe when several copies start at once: the migrator holds a lock. */
export async function migrate({ db }: Database): Promise<void> {
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  }).migrateToLatest();
  if (error) throw error;
}
