import { describe, expect, test } from 'vitest';
import { DIMENSIONS } from '@fivefold/core/dimensions';
import { ACTIVITIES, activityById } from './activities';
import { coachingFor } from './coaching';
import { STATEMENTS } from './statements';

test('thirty short statements take the dimensions in turn, with one reversed in each but Vision', () => {
  expect(STATEMENTS.map(({ dimension }) => dimension).join('')).toBe('VESPA'.repeat(6));
  expect(new Set(STATEMENTS.map(({ id }) => id)).size).toBe(30);
  expect(STATEMENTS.filter(({ text }) => text.split(' ').length > 15)).toEqual([]);
  expect(
    STATEMENTS.filter(({ reversed }) => reversed)
      .map(({ dimension }) => dimension)
      .sort(),
  ).toEqual(['A', 'E', 'P', 'S']);
});

test('no two activities share an id', () => {
  expect(new Set(ACTIVITIES.map(({ id }) => id)).size).toBe(30);
});

describe.each(DIMENSIONS)('%s', (dimension) => {
  test('has coaching in four bands, each with a question and an activity of its own dimension', () => {
    const byScore = Array.from({ length: 10 }, (_, index) => coachingFor(dimension, index + 1));
    const bands = [...new Set(byScore)];
    expect(byScore.map((coaching) => bands.indexOf(coaching))).toEqual([
      0, 0, 0, 0, 1, 1, 2, 2, 3, 3,
    ]);
    for (const { text, question, activityId } of bands) {
      expect(text.match(/\./g).length).toBeOneOf([2, 3]);
      expect(question).toMatch(/\?$/);
      expect(activityById(activityId).dimension).toBe(dimension);
    }
  });

  test('has six activities of 5 to 20 minutes, with two to four prompts', () => {
    const activities = ACTIVITIES.filter((activity) => activity.dimension === dimension);
    expect(activities).toHaveLength(6);
    for (const { minutes, prompts } of activities) {
      expect(minutes).toBeOneOf([5, 10, 15, 20]);
      expect(prompts.length).toBeOneOf([2, 3, 4]);
    }
  });
});
