import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { openDatabase, type Database } from './connection';
import questionnaire from './migrations/001-questionnaire';
import study from './migrations/002-study';
import planning from './migrations/003-planning';
import accounts from './migrations/004-accounts';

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
  '004-accounts': step(accounts),
};

const MIGRATION_LOCK = 5_000_005;

/** Opens the database and brings it up to date. Copies that start together take turns. */
export async function openMigrated(url: string): Promise<Database> {
  const database = openDatabase(url);
  const lock = await database.pool.connect().catch((cause: Error & { code?: string }) => {
    throw new Error(`PostgreSQL at DATABASE_URL cannot be used: ${cause.message || cause.code}`);
  });
  try {
    await lock.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({ pgPool: database.pool });
    const { error } = await new Migrator({
      db: database.db.withoutPlugins(),
      provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    }).migrateToLatest();
    if (error) throw error;
  } finally {
    // Closing the connection is what frees the lock.
    lock.release(true);
  }
  return database;
}
