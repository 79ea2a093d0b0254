import { Refusal } from '@fivefold/core/refusals';
import { scoreAnswers } from '@fivefold/core/scoring';
import type { Answers, Report, Submission } from '@fivefold/core/shapes/questionnaire';
import type { Student } from '../auth/sessions';
import { schoolsCycle } from '../cycles/cycles';
import { atomically, type Queries } from '../database/connection';
import { STATEMENTS } from '../programme/statements';
import { createReport, reportFor } from '../reports/reports';
import { requireEveryItem, requireKnownItems } from './answerChecks';
import { findResponse } from './responses';

/** Locks the response, scores it and makes its Report, all or nothing. */
export async function submit(
  db: Queries,
  student: Student,
  { cycleId, answers }: Submission,
  now: Date,
): Promise<Report> {
  requireKnownItems(answers);
  requireEveryItem(answers);
  const cycle = await schoolsCycle(db, student.schoolId, cycleId, now);

  if (cycle.state === 'open') {
    const report = await atomically(db, async (tx) => {
      const response = await lockResponse(tx, student.id, cycleId, now);
      if (!response) return null;
      await storeAnswers(tx, response.id, answers, now);
      return createReport(tx, student.id, cycle, scoreAnswers(STATEMENTS, answers), now);
    });
    if (report) return report;
  }

  // The same answers again are a repeat whose first reply was lost, whenever they arrive.
  const standing = await findResponse(db, student.id, cycleId);
  if (standing?.state !== 'submitted') throw new Refusal('cycle_closed');
  if (STATEMENTS.some(({ id }) => standing.answers[id] !== answers[id])) {
    throw new Refusal('already_submitted');
  }
  return reportFor(db, student.id, cycleId);
}

/** Gives nothing when another submit got there first. */
function lockResponse(
  tx: Queries,
  studentId: string,
  cycleId: string,
  submittedAt: Date,
): Promise<{ id: string } | undefined> {
  return tx
    .insertInto('responses')
    .values({ studentId, cycleId, submittedAt })
    .onConflict((clash) =>
      clash
        .columns(['studentId', 'cycleId'])
        .doUpdateSet({ submittedAt })
        .where('responses.submittedAt', 'is', null),
    )
    .returning('id')
    .executeTakeFirst();
}

/** What the student saw when they submitted replaces whatever the draft held. */
async function storeAnswers(
  tx: Queries,
  responseId: string,
  answers: Answers,
  updatedAt: Date,
): Promise<void> {
  await tx
    .insertInto('answers')
    .values(
      Object.entries(answers).map(([itemId, value]) => ({ responseId, itemId, value, updatedAt })),
    )
    .onConflict((clash) =>
      clash
        .columns(['responseId', 'itemId'])
        .doUpdateSet((eb) => ({ value: eb.ref('excluded.value'), updatedAt }))
        .whereRef('answers.value', '<>', 'excluded.value'),
    )
    .execute();
}
