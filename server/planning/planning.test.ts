import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '@fivefold/core/durations';
import { startWorld } from '@fivefold/test/world';

const world = await startWorld();
const TASK = {
  title: 'Read chapter 3',
  dueAt: '2027-03-10T12:00:00.000Z',
  dimension: 'E',
  done: false,
};
const TOPIC = {
  subject: 'Chemistry',
  topic: 'Read chapter 3',
  confidence: 2,
  lastReviewedAt: '2027-03-01',
};

describe.each([
  [
    '/tasks',
    'tasks',
    TASK,
    [
      { title: '' },
      { title: '  ' },
      { title: 'x'.repeat(121) },
      { dueAt: '2027-02-30T12:00:00Z' },
      { dimension: 'X' },
      { done: 1 },
    ],
  ],
  [
    '/revision-topics',
    'revision_topics',
    TOPIC,
    [{ confidence: 6 }, { confidence: 0 }, { lastReviewedAt: '2027-02-30' }, { subject: '' }],
  ],
])('%s', (path, table, record, faults) => {
  async function studentWithRecord() {
    const student = await world.addStudent();
    const id = randomUUID();
    const put = (changes, updatedAt = world.at(), call = student.call) =>
      call('PUT', `${path}/${id}`, { ...record, ...changes, updatedAt });
    const remove = (updatedAt = world.at(), call = student.call) =>
      call('DELETE', `${path}/${id}?updatedAt=${updatedAt}`);
    const { body: saved } = await put({}, world.at(-HOUR));
    return {
      ...student,
      saved,
      put,
      remove,
      list: async () => (await student.call('GET', path)).body,
    };
  }

  test('a bad field is refused, and changes nothing', async () => {
    const { put, list, saved, id } = await studentWithRecord();
    expect(saved).toEqual({ ...record, id: saved.id, studentId: id, updatedAt: saved.updatedAt });
    for (const fault of faults)
      expect(await put(fault)).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining(Object.keys(fault)[0]) },
      });
    expect(await list()).toEqual([saved]);
  });

  test('a delete drops the text and outlasts an older or tied edit, but can be undone', async () => {
    const { put, remove, list, saved } = await studentWithRecord();
    const updatedAt = world.at(-MINUTE);
    const tombstone = { id: saved.id, deleted: true, updatedAt };
    expect((await remove(updatedAt)).body).toEqual(tombstone);
    for (const stale of [world.at(-2 * MINUTE), updatedAt])
      expect((await put({}, stale)).body).toEqual(tombstone);
    expect(await list()).toEqual([]);
    expect(
      JSON.stringify(
        (await world.pool.query(`select * from ${table} where id = $1`, [saved.id])).rows,
      ),
    ).not.toContain('chapter');

    await put({});
    expect(await list()).toMatchObject([record]);
  });

  test('a fast clock’s edits keep their order, and do not block a clock that is less fast', async () => {
    const { put, remove, list } = await studentWithRecord();
    const [earlier, later] = [world.at(24 * HOUR), world.at(24 * HOUR + MINUTE)];
    await remove(later);
    await put({}, earlier);
    expect(await list()).toEqual([]);
    await put({}, world.at(HOUR));
    expect(await list()).toMatchObject([record]);
  });

  test('another student’s id can be neither read, overwritten nor deleted', async () => {
    const { put, remove, list, saved, schoolId } = await studentWithRecord();
    const { call } = await world.addStudent(schoolId);
    const attempts = [
      await put({}, world.at(), call),
      await put({}, world.at(-2 * HOUR), call),
      await remove(world.at(), call),
    ];
    expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404]);
    expect([(await call('GET', path)).body, await list()]).toEqual([[], [saved]]);
  });
});

test('a task needs no date or tag, and a full list takes changes but nothing new', async () => {
  const maya = await world.addStudent();
  await world.pool.query(
    `insert into tasks (id, student_id, deleted, updated_at) select n, $1, true, now() from generate_series(2, 50000) n`,
    [maya.id],
  );
  const put = (id) =>
    maya.call('PUT', `/tasks/${id}`, { title: 'Last', done: false, updatedAt: world.at() });
  expect((await put('last')).body).toMatchObject({ dueAt: null, dimension: null });
  expect([(await put('one-more')).body.code, (await put('last')).status]).toEqual([
    'too_many_records',
    200,
  ]);
});
