import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SECOND } from '@fivefold/core/durations';
import type { Tables } from './tables';

/** The query builder, on the pool or inside a transaction. */
export type Queries = Kysely<Tables>;

export interface Database {
  db: Queries;
  /** For the named prepared statements on the busiest paths. */
  pool: pg.Pool;
}

const { TIMESTAMPTZ, DATE } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Times and dates leave the database as the API spells them.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, (text: string) => text);

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10 * SECOND });
  // A cut connection fails its own query and is replaced. Unheard, it would end the process.
  const carryOn = (): void => undefined;
  pool.on('error', carryOn).on('connect', (client) => client.on('error', carryOn));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}

/** Runs the work in a transaction: the caller's, if there is one. */
export function atomically<T>(db: Queries, work: (tx: Queries) => Promise<T>): Promise<T> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}
