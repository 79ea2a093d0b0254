import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MINUTE } from '@fivefold/core/durations';
import { startWorld } from '@fivefold/test/world';
import { sendComment } from '../assignments/comments';
import { takeOffRoster } from '../roster/members';

const world = await startWorld();
const { outside } = world;
const allSent = () => expect.poll(world.jobsInHand).toBe(0);

async function subscriber(device = randomUUID()) {
  const student = await world.addStudent();
  await student.call('PUT', '/me/settings', { notificationsEnabled: true });
  await student.call('POST', '/me/device-tokens', { token: device, platform: 'android' });
  return { ...student, device };
}

test('new homework and comments are pushed, but never a comment’s text', async () => {
  const maya = await subscriber();
  const setId = await world.setHomework(maya);
  await allSent();
  const commentId = await world.sendComment(maya, 'Something private');
  await allSent();
  expect(outside.pushesTo(maya.device)).toEqual([
    { title: 'New homework', body: 'Forces', path: `/homework/${setId}` },
    { title: 'New comment', body: 'Open Fivefold to read it.', path: `/comments/${commentId}` },
  ]);
});

test.each([
  ['turning it off', (maya) => maya.call('PUT', '/me/settings', { notificationsEnabled: false })],
  [
    'removing the token',
    (maya) => maya.call('DELETE', '/me/device-tokens', { token: maya.device, platform: 'android' }),
  ],
  ['signing out', (maya) => maya.call('POST', '/auth/logout')],
  ['leaving the roster', (maya) => takeOffRoster(world.db, [maya.id])],
  ['another student taking the device', (maya) => subscriber(maya.device)],
])('%s stops them', async (_way, stop) => {
  const maya = await subscriber();
  await stop(maya);
  await world.sendComment(maya);
  await allSent();
  expect(outside.pushesTo(maya.device)).toEqual([]);
});

test('a dead token is removed', async () => {
  const maya = await subscriber('dead token');
  await world.sendComment(maya);
  await allSent();
  expect(
    await world.db
      .selectFrom('deviceTokens')
      .select('id')
      .where('studentId', '=', maya.id)
      .execute(),
  ).toEqual([]);
});

test('with push down, delivery follows later', async () => {
  const maya = await subscriber();
  outside.down = true;
  await world.sendComment(maya);
  await expect.poll(() => world.logLines.join()).toContain('job failed');
  outside.down = false;
  await world.letPass(MINUTE);
  await expect.poll(() => outside.pushesTo(maya.device)).toHaveLength(1);
});

test('a comment that is rolled back is never pushed', async () => {
  const maya = await subscriber();
  const tx = await world.db.startTransaction().execute();
  await sendComment(tx, { studentId: maya.id, authorRole: 'Tutor', body: 'Hello' }, new Date());
  await tx.rollback().execute();
  await allSent();
  expect(outside.pushesTo(maya.device)).toEqual([]);
});
