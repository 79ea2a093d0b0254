import type { Scores } from '@fivefold/core/scoring';
import type { Queries } from '../database/connection';
import type { RosterEntry } from '../roster/enrol';

interface Result extends RosterEntry {
  state: 'not started' | 'draft' | 'submitted';
  scores: Scores | null;
}

/** A row for each student who is on the roster or answered in the cycle. */
export async function cycleResults(
  db: Queries,
  schoolId: string,
  cycleId: string,
): Promise<Result[]> {
  const rows = await db
    .selectFrom('students')
    .leftJoin('responses', (join) =>
      join.onRef('responses.studentId', '=', 'students.id').on('responses.cycleId', '=', cycleId),
    )
    .leftJoin('reports', (join) =>
      join.onRef('reports.studentId', '=', 'students.id').on('reports.cycleId', '=', cycleId),
    )
    .select(['email', 'displayName', 'yearGroup', 'scores', 'responses.id as responseId'])
    .where('schoolId', '=', schoolId)
    .where((eb) => eb.or([eb('rostered', '=', true), eb('responses.id', 'is not', null)]))
    .orderBy('email')
    .execute();
  return rows.map(({ responseId, ...row }) => {
    const unsubmitted = responseId ? 'draft' : 'not started';
    return { ...row, state: row.scores ? 'submitted' : unsubmitted };
  });
}
