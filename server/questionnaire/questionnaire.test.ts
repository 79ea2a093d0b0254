import { describe, expect, test } from 'vitest';
import { DAY, HOUR, SECOND } from '@fivefold/core/durations';
import { everyAnswer, startWorld } from '@fivefold/test/world';

const world = await startWorld();
const CYCLE_CLOSED = { status: 409, body: { code: 'cycle_closed', message: 'Cycle closed' } };

describe('the cycle', () => {
  test.each([
    ['opensAt', -1, false],
    ['opensAt', 0, true],
    ['closesAt', -1, true],
    ['closesAt', 0, false],
  ])('at %s %i ms, open is %s', async (edge, offset, open) => {
    const maya = await world.addStudentInCycle();
    world.stopClockAt(Date.parse(maya.cycle[edge]) + offset);
    const { body: current } = await maya.call('GET', '/cycles/current');
    expect(current.cycle?.state).toBe(open ? 'open' : undefined);
    expect((await maya.save({ v1: 3 })).status).toBe(open ? 200 : 409);
    expect((await maya.submit(everyAnswer(3))).status).toBe(open ? 200 : 409);
  });

  test('after it closes, answers made in time are kept, and an extension lets them be finished', async () => {
    const maya = await world.addStudentInCycle(world.at(-DAY), world.at(-HOUR));
    expect((await maya.save({ v1: 4 }, world.at(-2 * HOUR))).status).toBe(200);
    expect(await maya.save({ e1: 4 })).toEqual(CYCLE_CLOSED);
    expect(await maya.submit(everyAnswer(3))).toEqual(CYCLE_CLOSED);
    expect(await maya.saved()).toEqual({ v1: 4 });

    await world.moveClose(maya.cycle, world.at(DAY));
    expect((await maya.submit(everyAnswer(3))).status).toBe(200);
  });
});

describe('a draft', () => {
  test('merges answer by answer, even when the first saves race', async () => {
    const maya = await world.addStudentInCycle();
    await Promise.all(Object.keys(everyAnswer(2)).map((id) => maya.save({ [id]: 2 })));
    const { body } = await maya.save({ v1: 5 }, world.at(-HOUR));
    expect(body).toMatchObject({
      answers: everyAnswer(2),
      state: 'draft',
      submittedAt: null,
      studentId: maya.id,
    });
  });

  test.each([
    [2, 4],
    [4, 2],
  ])('settles a tie the same way when %i arrives before %i', async (first, second) => {
    const maya = await world.addStudentInCycle();
    const at = world.at(-SECOND);
    await maya.save({ v1: first }, at);
    expect((await maya.save({ v1: second }, at)).body).toMatchObject({
      answers: { v1: 4 },
      answeredAt: { v1: at },
    });
  });

  test('from a fast clock is kept, blocks nothing later, and does not return when sent again', async () => {
    const maya = await world.addStudentInCycle();
    const tomorrow = world.at(DAY);
    expect((await maya.save({ v1: 5 }, tomorrow)).body.answers).toEqual({ v1: 5 });
    world.runClockFrom(world.at(SECOND));
    expect((await maya.save({ v1: 2 })).body.answers).toEqual({ v1: 2 });
    expect((await maya.save({ v1: 5 }, tomorrow)).body.answers).toEqual({ v1: 2 });
  });

  test('that races or follows the submit changes nothing', async () => {
    const maya = await world.addStudentInCycle();
    const lateSave = (index) => maya.save({ v1: 1 }, world.at(HOUR + index));
    await Promise.all([
      lateSave(0),
      maya.submit(everyAnswer(5)),
      ...Array.from({ length: 20 }, (_, index) => lateSave(index + 1)),
    ]);
    expect(await lateSave(99)).toMatchObject({
      status: 200,
      body: { state: 'submitted', answers: everyAnswer(5) },
    });
  });
});

describe('submitting', () => {
  test('scores on the server, reversed statements included', async () => {
    const maya = await world.addStudentInCycle();
    const { body: report } = await maya.submit(everyAnswer(5));
    expect(report.scores).toEqual({ V: 10, E: 9, S: 9, P: 9, A: 9 });
    expect(report.suggestions.V).toEqual({ activityId: 'two-roads', title: 'Two roads there' });
    expect(await maya.reports()).toEqual([report]);
  });

  test('twenty times at once makes one Report', async () => {
    const maya = await world.addStudentInCycle();
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => maya.submit(everyAnswer(4))),
    );
    const reports = await maya.reports();
    expect(reports).toHaveLength(1);
    expect(replies).toEqual(Array(20).fill({ status: 200, body: reports[0] }));
  });

  test('again gives the same Report, even after closing time, unless the answers differ', async () => {
    const maya = await world.addStudentInCycle();
    const first = await maya.submit(everyAnswer(4));
    world.stopClockAt(maya.cycle.closesAt);
    expect(await maya.submit(everyAnswer(4))).toEqual(first);
    expect(await maya.submit(everyAnswer(3))).toMatchObject({
      status: 409,
      body: { message: 'Already submitted' },
    });
  });
});

describe('a refusal changes nothing', () => {
  test.each([
    ...[0, 6, 2.5, '3', null, true].map((value) => [{ v1: value }, 400, 'answers.v1 must be']),
    [{ z9: 3 }, 400, 'There is no statement "z9"'],
    [{ v1: 'x'.repeat(70_000) }, 413, 'too large'],
  ])('bad answer %#', async (bad, status, words) => {
    const maya = await world.addStudentInCycle();
    await maya.save({ e1: 2 });
    for (const send of [maya.save, maya.submit]) {
      expect(await send({ ...everyAnswer(3), ...bad })).toMatchObject({
        status,
        body: { message: expect.stringContaining(words) },
      });
    }
    expect([await maya.saved(), await maya.reports()]).toEqual([{ e1: 2 }, []]);
  });

  test('a missing answer is named', async () => {
    const maya = await world.addStudentInCycle();
    const { body } = await maya.submit({ ...everyAnswer(3), p4: undefined });
    expect(body.message).toBe('These statements have no answer: p4');
    expect(await maya.saved()).toEqual({});
  });

  test.each(['{"cycleId":', '['.repeat(30_000) + ']'.repeat(30_000), 'null'])(
    'a malformed body %#',
    async (body) => {
      const maya = await world.addStudent();
      expect(await maya.call('PUT', '/questionnaire/draft', body)).toMatchObject({
        status: 400,
        body: { code: 'invalid' },
      });
    },
  );

  test.each(['0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '2027-01-01T00:00:00+23:00', 'soon'])(
    'an impossible time, %s',
    async (time) => {
      const maya = await world.addStudentInCycle();
      expect((await maya.save({ v1: 3 }, time)).status).toBe(400);
    },
  );
});

test('nobody reaches another student’s answers or another school’s cycle', async () => {
  const maya = await world.addStudentInCycle();
  await maya.submit(everyAnswer(5));
  const cycleId = maya.cycle.id;

  const classmate = await world.addStudent(maya.schoolId);
  expect(
    (await classmate.call('GET', `/questionnaire/draft?cycleId=${cycleId}`)).body.response,
  ).toBeNull();
  expect((await classmate.call('GET', '/reports')).body).toEqual([]);

  const outsider = await world.addStudent();
  const attempts = await Promise.all([
    outsider.call('GET', `/questionnaire/draft?cycleId=${cycleId}`),
    outsider.call('PUT', '/questionnaire/draft', {
      cycleId,
      answers: { v1: 1 },
      answeredAt: { v1: world.at() },
    }),
    outsider.call('POST', '/questionnaire/submit', { cycleId, answers: everyAnswer(1) }),
  ]);
  expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await outsider.call('GET', '/cycles')).body).toEqual([]);
});
