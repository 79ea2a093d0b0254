import { expect, test } from 'vitest';
import { DAY } from '@fivefold/core/durations';
import { everyAnswer, startWorld } from '@fivefold/test/world';
import { sweep } from '../jobs/sweep';
import { addToRoster, importRoster } from '../roster/importRoster';

const world = await startWorld();

/** Every row of every table, found by walking the schema, so that a new table cannot be forgotten. */
async function everyRow() {
  const { rows: tables } = await world.pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  const contents = tables.map(async ({ tablename }) => [
    tablename,
    (await world.pool.query(`select * from ${tablename}`)).rows,
  ]);
  return Object.fromEntries(await Promise.all(contents));
}
const namesOf = (tables, filled) =>
  Object.keys(tables)
    .filter((name) => tables[name].length > 0 === filled)
    .sort();

test('on day 14 no table holds the student’s records, and only "roster add" lets them back', async () => {
  const maya = await world.addStudentInCycle();
  const updatedAt = world.at();
  await maya.submit(everyAnswer(3));
  await maya.call('PUT', `/homework-progress/${await world.setHomework(maya)}`, {
    answers: { 1: 'private' },
  });
  await world.sendComment(maya, 'private');
  await maya.call('PUT', '/activity-progress/blank-page', {
    responses: ['private'],
    state: 'complete',
    updatedAt,
  });
  await maya.call('PUT', '/tasks/one', { title: 'private', done: false, updatedAt });
  await maya.call('PUT', '/revision-topics/one', {
    subject: 'private',
    topic: 'private',
    confidence: 1,
    updatedAt,
  });
  await maya.call('POST', '/me/device-tokens', { token: 'private', platform: 'ios' });
  await world.call('POST', '/auth/code', { email: maya.email });
  await world.outside.codeFor(maya.email);
  expect(namesOf(await everyRow(), false)).toEqual(['handovers', 'identities']);

  await maya.call('POST', '/me/deletion-request');
  await world.letPass(14 * DAY);
  await expect.poll(async () => (await maya.call('GET', '/me/access')).body.code).toBe('deleted');

  const left = await everyRow();
  expect(namesOf(left, true)).toEqual([
    'accounts',
    'cycles',
    'homework_sets',
    'rate_limits',
    'schools',
    'sessions',
  ]);
  for (const trace of [maya.id, maya.email, maya.displayName, 'private'])
    expect(JSON.stringify(left)).not.toContain(trace);
  expect((await (await world.signIn(maya.email)).call('GET', '/me/access')).body.code).toBe(
    'deleted',
  );

  const line = { email: maya.email, displayName: maya.displayName, yearGroup: null };
  expect(await importRoster(world.db, maya.schoolId, [line])).toMatchObject({
    added: [],
    skipped: [line],
  });
  expect(await addToRoster(world.db, maya.schoolId, line)).toMatchObject({ added: [line] });
  expect((await maya.call('GET', '/me/access')).body.code).toBe('deleted');
  expect((await world.signIn(maya.email)).token).toBeUndefined();

  world.runClockFrom(world.at(91 * DAY));
  await sweep(world);
  expect(JSON.stringify(await everyRow())).not.toContain(maya.accountId);
});

test('asking twice keeps the first date, and cancelling on day 13 keeps everything', async () => {
  const maya = await world.addStudentInCycle();
  await maya.submit(everyAnswer(3));
  const { body: first } = await maya.call('POST', '/me/deletion-request');
  await world.letPass(13 * DAY);
  expect((await maya.call('POST', '/me/deletion-request')).body).toEqual(first);
  expect((await maya.call('DELETE', '/me/deletion-request')).body.deletionRequestedAt).toBeNull();
  await world.letPass(2 * DAY);
  await expect.poll(world.jobsInHand).toBe(0);
  expect(await maya.reports()).toHaveLength(1);
});
