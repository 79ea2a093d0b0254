import { cycleState } from '@fivefold/core/cycles';
import { Refusal } from '@fivefold/core/refusals';
import type { Cycle } from '@fivefold/core/shapes/questionnaire';
import type { Queries } from '../database/connection';

export async function listCycles(db: Queries, schoolId: string, now: Date): Promise<Cycle[]> {
  const cycles = await db
    .selectFrom('cycles')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .orderBy('opensAt')
    .execute();
  return cycles.map((cycle) => ({ ...cycle, state: cycleState(cycle, now.getTime()) }));
}

/** Another school's cycle is refused exactly like one that does not exist. */
export async function requireOwnCycle(db: Queries, schoolId: string, id: string): Promise<void> {
  await db
    .selectFrom('cycles')
    .select('id')
    .where((eb) => eb.and({ id, schoolId }))
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'That cycle could not be found'));
}

export async function cycleByNumber(
  db: Queries,
  schoolId: string,
  typed: string,
): Promise<Omit<Cycle, 'state'>> {
  return db
    .selectFrom('cycles')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .where((eb) => eb(eb.cast('number', 'text'), '=', typed))
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', `This school has no cycle ${typed}. See "cycle list".`),
    );
}
