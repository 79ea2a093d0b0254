import { expect, test } from 'vitest';
import { HOUR } from '@fivefold/core/durations';
import { startWorld } from '@fivefold/test/world';

const world = await startWorld();
const save = ({ call }, responses, { id = 'blank-page', updatedAt = world.at() } = {}) =>
  call('PUT', `/activity-progress/${id}`, { responses, state: 'inProgress', updatedAt });

test('reflections come back as typed, only to their writer, and an older save loses', async () => {
  const maya = await world.addStudent();
  const responses = ['<b>{"a",\\b}</b> 🎉\n', 'مرحبا', 'NULL'];
  await save(maya, responses);
  expect((await save(maya, ['older'], { updatedAt: world.at(-HOUR) })).body.responses).toEqual(
    responses,
  );
  expect((await maya.call('GET', '/activities')).body.progress).toMatchObject([
    { activityId: 'blank-page', responses },
  ]);
  const classmate = await world.addStudent(maya.schoolId);
  expect((await classmate.call('GET', '/activities')).body.progress).toEqual([]);
});

test('too much text, too many responses and an unknown activity are refused', async () => {
  const maya = await world.addStudent();
  const replies = [
    await save(maya, ['x'.repeat(2001)]),
    await save(maya, ['a', 'b', 'c', 'd']),
    await save(maya, [], { id: 'nope' }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 404]);
});

test('a device that is behind keeps the reflections that it never saw', async () => {
  const maya = await world.addStudent();
  await save(maya, ['From the school computer', 'Old'], { updatedAt: world.at(-HOUR) });
  const fromPhone = {
    responses: ['', 'New', ''],
    changedPrompts: [1],
    state: 'complete',
    updatedAt: world.at(),
  };
  expect((await maya.call('PUT', '/activity-progress/blank-page', fromPhone)).body).toMatchObject({
    responses: ['From the school computer', 'New', ''],
    state: 'complete',
  });
});
