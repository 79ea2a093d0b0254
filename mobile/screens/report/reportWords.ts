import { fullDate, monthAndYear, monthName } from '@fivefold/core/dateWords';
import { DIMENSION_NAMES, DIMENSIONS, type Dimension } from '@fivefold/core/dimensions';
import type { SchoolClock } from '@fivefold/core/schoolClock';
import { describeChange, lowestDimension, strongestDimension } from '@fivefold/core/scoring';
import type { Report } from '@fivefold/core/shapes/questionnaire';

export interface DimensionWords {
  dimension: Dimension;
  name: string;
  score: number;
  change: string | undefined;
  standing: 'lowest' | 'strongest' | null;
  coaching: string;
  question: string;
  suggestion: Report['suggestions'][Dimension];
}

/** A Report as it reads, on the screen and on paper alike. */
export interface ReportWords {
  submitted: string;
  /** What to call the Report that this one is compared with. */
  earlierName: string | undefined;
  dimensions: DimensionWords[];
}

export function reportWords(
  report: Report,
  earlier: Report | undefined,
  clock: SchoolClock,
): ReportWords {
  const monthOf = ({ createdAt }: Report): string => monthName(clock.dayOf(createdAt));
  const nameOf = (other: Report): string =>
    monthOf(other) === monthOf(report) ? `Cycle ${other.cycleNumber}` : monthOf(other);
  const { scores } = report;
  const standingOf = (dimension: Dimension): DimensionWords['standing'] => {
    if (dimension === lowestDimension(scores)) return 'lowest';
    return dimension === strongestDimension(scores) ? 'strongest' : null;
  };

  return {
    submitted: fullDate(clock.dayOf(report.createdAt)),
    earlierName: earlier && nameOf(earlier),
    dimensions: DIMENSIONS.map((dimension) => ({
      dimension,
      name: DIMENSION_NAMES[dimension],
      score: scores[dimension],
      change:
        earlier && describeChange(scores[dimension], earlier.scores[dimension], nameOf(earlier)),
      standing: standingOf(dimension),
      coaching: report.coachingText[dimension],
      question: report.questions[dimension],
      suggestion: report.suggestions[dimension],
    })),
  };
}

/** Its month, with the cycle's number where two Reports share one. */
export function selectorLabel(report: Report, reports: Report[], clock: SchoolClock): string {
  const monthOf = ({ createdAt }: Report): string => clock.dayOf(createdAt).slice(0, 7);
  const shared = reports.some((other) => other !== report && monthOf(other) === monthOf(report));
  return `${monthAndYear(clock.dayOf(report.createdAt))}${shared ? ` (${report.cycleNumber})` : ''}`;
}

export const ABOUT_SCORES =
  'Scores describe this term’s habits, not your ability. Habits can change.';
