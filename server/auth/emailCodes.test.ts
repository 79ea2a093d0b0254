import { expect, test } from 'vitest';
import { MINUTE } from '@fivefold/core/durations';
import { PASSWORD, startWorld } from '@fivefold/test/world';

const world = await startWorld();
const { outside } = world;
const ask = (email) => world.call('POST', '/auth/code', { email });
const setPassword = (email, code) =>
  world.call('POST', '/auth/set-password', { email, code, password: 'a new password' });

test('a code sets a password once, however it is typed, and ends other sessions', async () => {
  const maya = await world.addStudent();
  await ask(maya.email.toUpperCase());
  const code = await outside.codeFor(maya.email);
  expect((await setPassword((await world.addStudent()).email, code)).status).toBe(401);
  expect(
    (await setPassword(maya.email, code.toLowerCase().replace('-', ' '))).body.profile.id,
  ).toBe(maya.id);
  expect((await setPassword(maya.email, code)).status).toBe(401);
  expect((await maya.call('GET', '/me/access')).status).toBe(401);
  expect((await world.signIn(maya.email, 'a new password')).token).toBeDefined();
});

test('a code runs out after 15 minutes', async () => {
  const { email } = await world.addStudent();
  await ask(email);
  const code = await outside.codeFor(email);
  world.runClockFrom(world.at(15 * MINUTE));
  expect((await setPassword(email, code)).status).toBe(401);
});

test('asking tells nothing about the roster, and cannot flood a mailbox', async () => {
  const { email } = await world.addStudent();
  const replies = await Promise.all([...Array(20).fill(email), 'stranger@school.example'].map(ask));
  expect(replies).toEqual(Array(21).fill({ status: 202, body: {} }));
  await expect.poll(world.jobsInHand).toBe(0);
  expect([
    outside.mailsTo(email).length,
    outside.mailsTo('stranger@school.example').length,
  ]).toEqual([3, 0]);
});

test('a classmate’s guesses and requests cannot keep a student out', async () => {
  const { email } = await world.addStudent();
  for (let guess = 0; guess < 12; guess++)
    await Promise.all([
      world.signIn(email, 'guess'),
      ask(email),
      setPassword(email, 'AAAAA-AAAAA'),
    ]);
  expect((await setPassword(email, await outside.codeFor(email))).status).toBe(200);
  expect((await world.signIn(email, 'a new password')).token).toBeDefined();
});

test('with mail down the request still answers, and the code follows after a restart', async () => {
  const { email } = await world.addStudent();
  outside.down = true;
  expect((await ask(email)).status).toBe(202);
  await expect.poll(() => world.logLines.join()).toContain('job failed');
  await world.restartWorker();
  outside.down = false;
  expect((await setPassword(email, await outside.codeFor(email))).status).toBe(200);
});

test('changing a password needs the current one and 8 characters, and ends only the other sessions', async () => {
  const maya = await world.addStudent();
  const other = await world.signIn(maya.email);
  const change = async (currentPassword, newPassword) =>
    (await maya.call('POST', '/auth/change-password', { currentPassword, newPassword })).status;
  expect([
    await change('not it', 'eight888'),
    await change(PASSWORD, 'seven77'),
    await change(PASSWORD, 'eight888'),
  ]).toEqual([400, 400, 204]);
  expect([
    (await maya.call('GET', '/cycles')).status,
    (await other.call('GET', '/cycles')).status,
  ]).toEqual([200, 401]);
});
