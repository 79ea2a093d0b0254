import type { Queries } from '../../database/connection';
import { schoolBySlug, type SchoolRow } from '../../schools/schools';
import type { Admin } from '../Admin';

/** The action of a command whose first argument is a school's slug. It gives the lines to print. */
export function forSchool<Args extends unknown[]>(
  admin: Admin,
  action: (db: Queries, school: SchoolRow, ...args: Args) => Promise<string | string[]>,
): (slug: string, ...args: Args) => Promise<void> {
  return async (slug, ...args) => {
    const db = await admin.database();
    const lines = await action(db, await schoolBySlug(db, slug.toLowerCase()), ...args);
    if (lines.length > 0) admin.print([lines].flat().join('\n'));
  };
}
