import { Refusal } from '@fivefold/core/refusals';
import { scoreAnswers } from '@fivefold/core/scoring';
import type { Report, Submission } from '@fivefold/core/shapes/questionnaire';
import type { Student } from '../auth/sessions';
import type { Database } from '../database/connection';
import { STATEMENTS } from '../programme/statements';
import { reportFor, writeReport } from '../reports/reports';
import { requireEveryItem, requireKnownItems } from './answerChecks';
import { inTimeForCycle, submittedOrRefuse } from './responses';

// One prepared statement, since a whole school submits within a minute or two. Whichever submit
// locks the response makes the Report, and its answers replace whatever the draft held.
const SUBMIT = `
  with cycle as (
    select number from cycles where ${inTimeForCycle('$2', '$4')}
  ), response as (
    insert into responses (student_id, cycle_id, submitted_at) select $1, $3, $4 from cycle
    on conflict (student_id, cycle_id) do update set submitted_at = $4
      where responses.submitted_at is null
    returning id
  ), answered as (
    insert into answers (response_id, item_id, value, updated_at)
    select id, item_id, value, $4 from response, unnest($5::text[], $6::smallint[]) given (item_id, value)
    on conflict (response_id, item_id) do update set value = excluded.value, updated_at = $4
      where answers.value <> excluded.value
  )
  insert into reports (student_id, cycle_id, created_at, scores, coaching_text, questions, suggestions)
  select $1, $3, $4, $7, $8, $9, $10 from response
  returning id, (select number from cycle) as "cycleNumber"`;

/** Locks the response, scores it and makes its Report, all or nothing. */
export async function submit(
  { db, pool }: Database,
  student: Student,
  { cycleId, answers }: Submission,
  now: Date,
): Promise<Report> {
  requireKnownItems(answers);
  requireEveryItem(answers);
  const content = writeReport(scoreAnswers(STATEMENTS, answers));
  const createdAt = now.toISOString();

  const { rows } = await pool.query<Pick<Report, 'id' | 'cycleNumber'>>({
    name: 'submit',
    text: SUBMIT,
    values: [
      ...[student.id, student.schoolId, cycleId, createdAt],
      ...[Object.keys(answers), Object.values(answers)],
      ...[content.scores, content.coachingText, content.questions, content.suggestions],
    ],
  });
  if (rows[0]) return { ...rows[0], ...content, studentId: student.id, cycleId, createdAt };

  // The same answers again are a repeat whose first reply was lost, whenever they arrive.
  const standing = await submittedOrRefuse(db, student, cycleId);
  if (STATEMENTS.some(({ id }) => standing.answers[id] !== answers[id])) {
    throw new Refusal('already_submitted');
  }
  return reportFor(db, student.id, cycleId);
}
