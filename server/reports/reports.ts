import type { SelectQueryBuilder } from 'kysely';
import { perDimension, type PerDimension } from '@fivefold/core/dimensions';
import type { Scores } from '@fivefold/core/scoring';
import type { Report } from '@fivefold/core/shapes/questionnaire';
import type { Queries } from '../database/connection';
import type { Tables } from '../database/tables';
import { activityById } from '../programme/activities';
import { coachingFor, type Coaching } from '../programme/coaching';

/** The words are stored with the Report, so that it reads the same after the programme is reworded. */
export function writeReport(
  scores: Scores,
): Pick<Report, 'scores' | 'coachingText' | 'questions' | 'suggestions'> {
  const words = <T>(pick: (coaching: Coaching) => T): PerDimension<T> =>
    perDimension((dimension) => pick(coachingFor(dimension, scores[dimension])));
  return {
    scores,
    coachingText: words(({ text }) => text),
    questions: words(({ question }) => question),
    suggestions: words(({ activityId }) => ({ activityId, title: activityById(activityId).title })),
  };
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
