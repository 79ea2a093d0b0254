import { expect, test } from 'vitest';
import { DIMENSIONS } from '../dimensions';
import { describeChange, lowestDimension, scoreAnswers, strongestDimension } from '../scoring';

const items = DIMENSIONS.flatMap((dimension) =>
  [0, 1, 2, 3, 4, 5].map((order) => ({
    id: `${dimension}${order}`,
    dimension,
    order,
    text: '',
    reversed: dimension === 'E' && order === 0,
  })),
);

// Worked from the formula for totals 6 to 30. A total of 10 gives 2.5, 18 gives 5.5 and 26 gives 8.5.
const SCORE_BY_TOTAL = [
  1, 1, 2, 2, 3, 3, 3, 4, 4, 4, 5, 5, 6, 6, 6, 7, 7, 7, 8, 8, 9, 9, 9, 10, 10,
];

test('every combination of six answers scores by the formula, plain and with one reversed', () => {
  const wrong = [];
  for (let combination = 0; combination < 5 ** 6; combination++) {
    const six = [...combination.toString(5).padStart(6, '0')].map((digit) => Number(digit) + 1);
    const total = six.reduce((sum, answer) => sum + answer);
    const { V, E } = scoreAnswers(
      items,
      Object.fromEntries(items.map(({ id, order }) => [id, six[order]])),
    );
    const totalReversed = total - six[0] + (6 - six[0]);
    if (V !== SCORE_BY_TOTAL[total - 6] || E !== SCORE_BY_TOTAL[totalReversed - 6]) wrong.push(six);
  }
  expect(wrong).toEqual([]);
});

test('ties follow V, E, S, P, A, and five equal scores name no strongest', () => {
  const tied = { V: 6, E: 3, S: 9, P: 3, A: 9 };
  expect([lowestDimension(tied), strongestDimension(tied)]).toEqual(['E', 'S']);
  const level = { V: 5, E: 5, S: 5, P: 5, A: 5 };
  expect([lowestDimension(level), strongestDimension(level)]).toEqual(['V', null]);
});

test.each([
  [6, 'About the same as October'],
  [4, 'About the same as October'],
  [7, 'Up 2 since October'],
  [2, 'Down 3 since October'],
])('a move from 5 to %i reads "%s"', (score, words) => {
  expect(describeChange(score, 5, 'October')).toBe(words);
});
