import type { Insertable, Selectable, Updateable } from 'kysely';
import { Refusal } from '@fivefold/core/refusals';
import type { School } from '@fivefold/core/shapes/account';
import type { Queries } from '../database/connection';
import type { Tables } from '../database/tables';
import { utcOffsets } from './timeZones';

export type SchoolRow = Selectable<Tables['schools']>;

export async function addSchool(
  db: Queries,
  school: Insertable<Tables['schools']>,
): Promise<SchoolRow> {
  return db
    .insertInto('schools')
    .values(school)
    .onConflict((clash) => clash.column('slug').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new Refusal('invalid', `There is already a school called "${school.slug}".`),
    );
}

export function changeSchool(
  db: Queries,
  id: string,
  changes: Updateable<Tables['schools']>,
): Promise<SchoolRow> {
  return db
    .updateTable('schools')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listSchools(db: Queries): Promise<SchoolRow[]> {
  return db.selectFrom('schools').selectAll().orderBy('slug').execute();
}

/** The school as its students' devices see it. */
export async function describeSchool(db: Queries, id: string, now: Date): Promise<School> {
  const school = await db
    .selectFrom('schools')
    .select(['id', 'name', 'licenceActive', 'timeZone'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...school, utcOffsets: utcOffsets(school.timeZone, now) };
}

export function schoolBySlug(db: Queries, slug: string): Promise<SchoolRow> {
  return db
    .selectFrom('schools')
    .selectAll()
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', `There is no school called "${slug}". See "school list".`),
    );
}
