import { CompiledQuery } from 'kysely';
import { Refusal } from '@fivefold/core/refusals';
import type { QuestionnaireResponse } from '@fivefold/core/shapes/questionnaire';
import type { Student } from '../auth/sessions';
import { requireOwnCycle } from '../cycles/cycles';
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
  student: Student,
  cycleId: string,
): Promise<QuestionnaireResponse | null> {
  await requireOwnCycle(db, student.schoolId, cycleId);
  const { rows } = await db.executeQuery<{ json: string }>(
    CompiledQuery.raw(FIND_RESPONSE, [student.id, cycleId]),
  );
  return rows[0] ? (JSON.parse(rows[0].json) as QuestionnaireResponse) : null;
}

/** A condition on `cycles`, in a statement whose $3 is the cycle and $4 the time now. */
export function inTimeForCycle(school: string, madeAt: string): string {
  return `id = $3 and school_id = ${school} and opens_at <= $4 and ${madeAt} < closes_at`;
}

/** Explains a write that changed nothing: the response is locked, or the cycle is not open to them. */
export async function submittedOrRefuse(
  db: Queries,
  student: Student,
  cycleId: string,
): Promise<QuestionnaireResponse> {
  const response = await findResponse(db, student, cycleId);
  if (response?.state !== 'submitted') throw new Refusal('cycle_closed');
  return response;
}
