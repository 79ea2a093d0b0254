import { sql } from 'kysely';
import { Refusal } from '@fivefold/core/refusals';
import type { Queries } from './connection';
import { onConflictLatestWins, stampValues } from './latestWins';
import type { Tables } from './tables';

interface StudentsEdit {
  table: keyof Tables;
  /** The columns of the table's unique key. */
  key: string[];
  /** The values that say which record this is, and whose. */
  identity: { studentId: string } & Record<string, string>;
  content: Record<string, unknown>;
  updatedAt: string;
}

const column = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** Stores an edit unless a later one stands, and gives the row that won. */
export async function saveLatest<Row>(
  db: Queries,
  { table, key, identity, content, updatedAt }: StudentsEdit,
  now: Date,
): Promise<Row> {
  const values = { ...identity, ...content };
  const { rows } = await sql<Row>`
    insert into ${sql.table(table)} as stored
      (${sql.join(Object.keys(values).map((field) => sql.ref(field)))}, updated_at, future_stamp)
    select ${sql.join(Object.values(values))}, ${sql.raw(stampValues('claimed', 'arrived'))}
    from (values (${updatedAt}::timestamptz, ${now}::timestamptz)) times (claimed, arrived)
    ${sql.raw(onConflictLatestWins(key.map(column), Object.keys(content).map(column)))}
    where stored.student_id = excluded.student_id
    returning *`.execute(db);
  // No row comes back when the id is another student's.
  if (!rows[0]) throw new Refusal('not_found');
  return rows[0];
}
