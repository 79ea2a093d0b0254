import { expect, onTestFinished, test } from 'vitest';
import { httpApi } from '@fivefold/mobile/services/api/httpApi';
import { createSession } from '@fivefold/mobile/stores/session';
import { memoryDevice } from './support/memoryDevice';
import { startWorld } from './support/world';

const world = await startWorld();
const api = httpApi(world.url);

// Released devices hold exactly these shapes. Never change the sample: migrate it.
function formatOne({ accountId, email, cycle }, check, setId) {
  const updatedAt = '2027-01-04T09:00:00.000Z';
  const rows = {
    answers: { id: `${cycle.id}/v1`, cycleId: cycle.id, itemId: 'v1', value: 4 },
    activityProgress: {
      id: 'blank-page',
      responses: ['A thought', '', ''],
      state: 'inProgress',
      changedPrompts: [0],
    },
    homeworkAnswers: { id: `${setId}/2`, setId, itemId: '2', text: '0.6' },
    tasks: { id: 'task', title: 'A task', dueAt: null, dimension: 'E', done: false },
    topics: {
      id: 'topic',
      subject: 'Maths',
      topic: 'Surds',
      confidence: 2,
      lastReviewedAt: '2027-01-03',
    },
  };
  return [
    ['fivefold/1/session', { email, accountId, kept: true, check, clockOffset: 0 }],
    ...Object.entries(rows).map(([table, row]) => [
      `fivefold/1/outbox/${accountId}/${table}/${row.id}/${updatedAt}`,
      { table, row: { ...row, updatedAt } },
    ]),
  ].map(([key, value]) => [key, JSON.stringify(value)]);
}

test('unsent work that a device stored in format 1 reaches the server', async () => {
  const maya = await world.addStudentInCycle();
  const get = async (path) => (await maya.call('GET', path)).body;
  const entries = formatOne(maya, await get('/me/access'), await world.setHomework(maya));
  onTestFinished(createSession(api, memoryDevice(maya.token, Date.now, entries)).launch());

  await expect
    .poll(() =>
      Promise.all([
        maya.saved(),
        ...['/activities', '/assignments', '/tasks', '/revision-topics'].map(get),
      ]),
    )
    .toMatchObject([
      { v1: 4 },
      { progress: [{ responses: ['A thought', '', ''] }] },
      { homework: [{ progress: { xpEarned: 10 } }] },
      [{ title: 'A task' }],
      [{ topic: 'Surds' }],
    ]);
});

test('a tab that slept through a change of student takes up the new one, and leaves their sign-in alone', async () => {
  const [maya, noah] = [await world.addStudent(), await world.addStudent()];
  const device = memoryDevice(null, Date.now);
  const [asleep, awake] = [createSession(api, device), createSession(api, device)];
  await asleep.signIn({ ...maya, authUserId: maya.accountId }, true);
  await awake.signIn({ ...noah, authUserId: noah.accountId }, true);

  await asleep.refresh();
  expect(asleep.store.getState().student.profile.id).toBe(noah.id);
  expect((await device.storage.read('fivefold/1/session')).join()).not.toContain(maya.id);
});
