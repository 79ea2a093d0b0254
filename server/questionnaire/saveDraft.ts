import { Refusal } from '@fivefold/core/refusals';
import type { DraftSave } from '@fivefold/core/shapes/questionnaire';
import { ADMITTED_STUDENT, renewalMark } from '../auth/sessions';
import type { Database } from '../database/connection';
import { onConflictLatestWins, stampValues } from '../database/latestWins';
import { requireKnownItems } from './answerChecks';
import { inTimeForCycle, SELECT_RESPONSE_JSON } from './responses';

// The busiest call in Fivefold, so it is a single prepared statement, session check and all.
// Touching the response's row makes it wait for a submit in flight, and then find the response locked.
export const SAVE_DRAFT = `
  with caller as (${ADMITTED_STUDENT}), in_time as (
    select edit.*
    from caller, cycles,
      unnest($5::text[], $6::smallint[], $7::timestamptz[]) edit (item_id, value, stamp)
    where ${inTimeForCycle('student_school', 'least(stamp, $4)')}
  ), response as (
    insert into responses (student_id, cycle_id)
    select student_id, $3 from caller where exists (select from in_time)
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

/**
 * Merges answers into the caller's draft, and gives the QuestionnaireResponse as JSON. It gives
 * nothing if their session needs attention, the response is locked or the cycle is not open.
 */
export async function saveDraft(
  { pool }: Database,
  tokenHash: string,
  { cycleId, answers, answeredAt }: DraftSave,
  now: Date,
): Promise<string | undefined> {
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
      tokenHash,
      renewalMark(now),
      cycleId,
      now.toISOString(),
      itemIds,
      Object.values(answers),
      stamps,
    ],
  });
  return rows[0]?.json;
}
