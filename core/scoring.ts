import { DIMENSIONS, perDimension, type Dimension, type PerDimension } from './dimensions';
import type { Answers, QuestionItem } from './shapes/questionnaire';

export type Scores = PerDimension<number>;

export function scoreAnswers(items: readonly QuestionItem[], answers: Answers): Scores {
  return perDimension((dimension) => {
    const own = items.filter((item) => item.dimension === dimension);
    const total = own.reduce((sum, item) => sum + pointsFor(item, answers), 0);
    // round((mean − 1) / 4 × 9 + 1), with a single division so that halves are exact.
    return Math.round(((total - own.length) * 9) / (own.length * 4)) + 1;
  });
}

function pointsFor(item: QuestionItem, answers: Answers): number {
  const answer = answers[item.id];
  if (answer === undefined) throw new Error(`Statement ${item.id} has no answer`);
  return item.reversed ? 6 - answer : answer;
}

export function lowestFirst(scores: Scores): Dimension[] {
  return [...DIMENSIONS].sort((a, b) => scores[a] - scores[b]);
}

export function lowestDimension(scores: Scores): Dimension {
  return DIMENSIONS.reduce((lowest, next) => (scores[next] < scores[lowest] ? next : lowest));
}

/** Null when all five scores are equal. */
export function strongestDimension(scores: Scores): Dimension | null {
  const strongest = DIMENSIONS.reduce((best, next) => (scores[next] > scores[best] ? next : best));
  return scores[strongest] === scores[lowestDimension(scores)] ? null : strongest;
}

/** One point is within the wobble of a self-rating, so it is not called a change. */
export function describeChange(score: number, earlierScore: number, earlier: string): string {
  const change = score - earlierScore;
  if (Math.abs(change) <= 1) return `About the same as ${earlier}`;
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} since ${earlier}`;
}
