import { Refusal } from '@fivefold/core/refusals';
import type { Cycle } from '@fivefold/core/shapes/questionnaire';
import { atomically, type Queries } from '../database/connection';

interface CyclePlan {
  /** The cycle to move. Without it, a new one is added. */
  number?: number;
  opensAt: Date;
  closesAt: Date;
}

export async function scheduleCycle(
  db: Queries,
  schoolId: string,
  { number, opensAt, closesAt }: CyclePlan,
): Promise<Omit<Cycle, 'state'>> {
  if (closesAt <= opensAt) throw new Refusal('invalid', 'A cycle must close after it opens.');

  return atomically(db, async (tx) => {
    // One change at a time for each school, so that two cannot overlap unseen.
    await tx
      .selectFrom('schools')
      .select('id')
      .where('id', '=', schoolId)
      .forNoKeyUpdate()
      .execute();
    const cycles = await tx
      .selectFrom('cycles')
      .selectAll()
      .where('schoolId', '=', schoolId)
      .execute();
    const overlapped = cycles.find(
      (other) =>
        other.number !== number &&
        new Date(other.opensAt) < closesAt &&
        opensAt < new Date(other.closesAt),
    );
    if (overlapped) {
      throw new Refusal('invalid', `Those times overlap cycle ${overlapped.number}.`);
    }
    return tx
      .insertInto('cycles')
      .values({ schoolId, number: number ?? cycles.length + 1, opensAt, closesAt })
      .onConflict((clash) =>
        clash.columns(['schoolId', 'number']).doUpdateSet({ opensAt, closesAt }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
