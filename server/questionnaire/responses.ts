import { CompiledQuery } from 'kysely';
import type { QuestionnaireResponse } from '@fivefold/core/shapes/questionnaire';
import type { Queries } from '../database/connection';

const iso = (time: string): string =>
  `to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Ends a statement that defines `response` and its `given` answers, giving the API's JSON. */
export const SELECT_RESPONSE_JSON = `
  select json_build_object(
    'id', id, 'studentId', student_id, 'cycleId', cycle_id,
    'answers', coalesce(by_item.answers, '{}'),
    'answeredAt', coalesce(by_item.times, '{}'),
    'state', case when submitted_at is null then 'draft' else 'submitted' end,
    'submittedAt', ${iso('submitted_at')}
  )::text as json
  from response, (
    select json_object_agg(item_id, value) as answers,
      json_object_agg(item_id, ${iso('updated_at')}) as times
    from given
  ) by_item`;

const FIND_RESPONSE = `
  with response as (select * from responses where student_id = $1 and cycle_id = $2),
  given as (select * from answers where response_id = (select id from response))
  ${SELECT_RESPONSE_JSON}`;

export async function findResponse(
  db: Queries,
  studentId: string,
  cycleId: string,
): Promise<QuestionnaireResponse | null> {
  const { rows } = await db.executeQuery<{ json: string }>(
    CompiledQuery.raw(FIND_RESPONSE, [studentId, cycleId]),
  );
  return rows[0] ? (JSON.parse(rows[0].json) as QuestionnaireResponse) : null;
}
