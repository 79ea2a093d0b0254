import { expect, test } from 'vitest';
import { DAY } from '@fivefold/core/durations';
import { QUESTIONS, startWorld } from '@fivefold/test/world';
import { isCorrect } from './marking';

const world = await startWorld();

test.each([
  [' newton’s ', "Newton's"],
  ['.6', '0.6'],
  ['90,180', '90, 180'],
  ['90.0, 180', '90, 180'],
  ['.5 .6', '0.5 0.6'],
  ['no.1', 'No. 1'],
  ['0.60', '0.6'],
  ['1,000', '1000'],
  ['+5', '5.0'],
  ['−3', '-3'],
  ['2 : 3', '2:3'],
  ['5cm', '5.0 cm'],
  ['cell   WALL.', 'Cell wall'],
  ['“cafe\u0301”', '"café"'],
])('"%s" is right for "%s"', (given, answer) => {
  expect(isCorrect(given, answer)).toBe(true);
});

test.each([
  ['6', '0.6'],
  ['No. 1', 'No. 10'],
  ['c.150', 'c.1500'],
  ['90180', '90, 180'],
  ['10', '100'],
  ['1.05', '1.5'],
  ['3', '-3'],
  ['2/4', '1/2'],
  ['102', '10²'],
  ['1 2', '12'],
  ['1,5', '15'],
  ['0x10', '16'],
  ['cafe', 'café'],
  ['.', '0'],
  ['12345678901234567891', '12345678901234567890'],
])('"%s" is wrong for "%s"', (given, answer) => {
  expect(isCorrect(given, answer)).toBe(false);
});

async function studentWithHomework() {
  const student = await world.addStudent();
  const setId = await world.setHomework(student, { dueAt: new Date(world.at(-DAY)) });
  return {
    ...student,
    setId,
    answer: (answers, extra = {}) =>
      student.call('PUT', `/homework-progress/${setId}`, { answers, ...extra }),
    assignments: async () => (await student.call('GET', '/assignments')).body,
  };
}

test('an item’s answer is sent only once the student has answered it', async () => {
  const maya = await studentWithHomework();
  await maya.answer({ 3: 'watt' });
  const sent = JSON.stringify(await maya.assignments());
  expect(QUESTIONS.map(({ answer }) => sent.includes(`"${answer}"`))).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test('XP counts once, the first answer stands, and a device cannot claim XP', async () => {
  const maya = await studentWithHomework();
  await Promise.all(Array.from({ length: 10 }, () => maya.answer({ 1: 'newton’s', 2: '7' })));
  const { body } = await maya.answer(
    { 2: '0.6', 3: 'joule', 4: 'friction' },
    { xpEarned: 999, correctCount: 4 },
  );
  expect(body).toMatchObject({
    correctCount: 3,
    xpEarned: 30,
    state: 'done',
    marks: { 2: { given: '7', correct: false, answer: '0.6' } },
  });
});

test.each([{ 9: 'x' }, { 1: ' ' }, { 1: 'x'.repeat(201) }, { 1: 'a\0b' }, { 1: '\ud83d' }])(
  'bad answer %# is refused, and marks nothing',
  async (bad) => {
    const maya = await studentWithHomework();
    expect((await maya.answer({ 2: '0.6', ...bad })).status).toBe(400);
    expect((await maya.assignments()).homework[0].progress.state).toBe('assigned');
  },
);

test('a classmate’s homework and comments are 404, and unlisted', async () => {
  const maya = await studentWithHomework();
  const commentId = await world.sendComment(maya);
  const { call } = await world.addStudent(maya.schoolId);
  expect(
    (await call('PUT', `/homework-progress/${maya.setId}`, { answers: { 1: 'x' } })).status,
  ).toBe(404);
  expect((await call('POST', `/comments/${commentId}/read`)).status).toBe(404);
  expect((await call('GET', '/assignments')).body).toEqual({
    homework: [],
    comments: [],
    seenAt: null,
  });
});

test('seenAt moves only forward, and never past the newest set', async () => {
  const maya = await studentWithHomework();
  for (const offset of [DAY, -DAY])
    await maya.call('POST', '/assignments/seen', { seenAt: world.at(offset) });
  const { seenAt, homework } = await maya.assignments();
  expect(seenAt).toBe(homework[0].set.assignedAt);
});
