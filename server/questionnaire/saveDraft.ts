import { Refusal } from '@fivefold/core/refusals';
import type { DraftSave } from '@fivefold/core/shapes/questionnaire';
import type { Student } from '../auth/sessions';
import type { Database } from '../database/connection';
import { onConflictLatestWins, stampValues } from '../database/latestWins';
import { requireKnownItems } from './answerChecks';
import { inTimeForCycle, SELECT_RESPONSE_JSON, submittedOrRefuse } from './responses';

// The busiest call in Fivefold, so it is a single prepared statement. Touching the response's row
// makes it wait for a submit in flight, and then find the response locked.
export const SAVE_DRAFT = `
  with in_time as (
    select edit.*
    from cycles, unnest($5::text[], $6::smallint[], $7::timestamptz[]) edit (item_id, value, stamp)
    where ${inTimeForCycle('least(stamp, $4)')}
  ), response as (
    insert into responses (student_id, cycle_id) select $1, $3 where exists (select from in_time)
    on conflict (student_id, cycle_id) do update set submitted_at = null
      where responses.submitted_at is null
    returning *
  ), saved as (
    insert into answers as stored (response_id, item_id, value, updated_at, future_stamp)
    select response.id, item_id, value, ${stampValues('stamp', '$4')} from response, in_time
    ${onConflictLatestWins(['response_id', 'item_id'], ['value'])}
    returning *
  ), given as (
    select * from saved
    union all
    select * from answers
    where response_id = (select id from response) and item_id not in (select item_id from saved)
  )
  ${SELECT_RESPONSE_JSON}`;

/** Merges answers into the student's draft, and gives the QuestionnaireResponse as JSON. */
export async function saveDraft(
  { db, pool }: Database,
  student: Student,
  { cycleId, answers, answeredAt }: DraftSave,
  now: Date,
): Promise<string> {
  requireKnownItems(answers);
  const itemIds = Object.keys(answers);
  if (itemIds.length === 0) throw new Refusal('invalid', 'answers is empty');
  const stamps = itemIds.map((id) => {
    if (!answeredAt[id]) throw new Refusal('invalid', `answeredAt has no time for "${id}"`);
    return answeredAt[id];
  });

  const { rows } = await pool.query<{ json: string }>({
    name: 'save-draft',
    text: SAVE_DRAFT,
    values: [
      student.id,
      student.schoolId,
      cycleId,
      now.toISOString(),
      itemIds,
      Object.values(answers),
      stamps,
    ],
  });
  return rows[0]?.json ?? JSON.stringify(await submittedOrRefuse(db, student, cycleId));
}
