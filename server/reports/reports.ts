import type { SelectQueryBuilder } from 'kysely';
import { perDimension } from '@fivefold/core/dimensions';
import type { Scores } from '@fivefold/core/scoring';
import type { Cycle, Report } from '@fivefold/core/shapes/questionnaire';
import type { Queries } from '../database/connection';
import type { Tables } from '../database/tables';
import { activityById } from '../programme/activities';
import { coachingFor, type Coaching } from '../programme/coaching';

/** The words are copied in, so that a Report reads the same after the programme is reworded. */
export async function createReport(
  db: Queries,
  studentId: string,
  cycle: Cycle,
  scores: Scores,
  createdAt: Date,
): Promise<Report> {
  const words = (pick: (coaching: Coaching) => unknown): string =>
    JSON.stringify(perDimension((dimension) => pick(coachingFor(dimension, scores[dimension]))));

  const report = await db
    .insertInto('reports')
    .values({
      studentId,
      cycleId: cycle.id,
      scores: JSON.stringify(scores),
      coachingText: words(({ text }) => text),
      questions: words(({ question }) => question),
      suggestions: words(({ activityId }) => ({
        activityId,
        title: activityById(activityId).title,
      })),
      createdAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...report, cycleNumber: cycle.number };
}

function reportsOf(
  db: Queries,
  studentId: string,
): SelectQueryBuilder<Tables, 'reports' | 'cycles', Report> {
  return db
    .selectFrom('reports')
    .innerJoin('cycles', 'cycles.id', 'reports.cycleId')
    .selectAll('reports')
    .select('cycles.number as cycleNumber')
    .where('studentId', '=', studentId);
}

export function listReports(db: Queries, studentId: string): Promise<Report[]> {
  return reportsOf(db, studentId).orderBy('reports.createdAt', 'desc').execute();
}

export function reportFor(db: Queries, studentId: string, cycleId: string): Promise<Report> {
  return reportsOf(db, studentId).where('cycleId', '=', cycleId).executeTakeFirstOrThrow();
}
