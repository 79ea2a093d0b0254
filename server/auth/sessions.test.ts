import { hash } from '@node-rs/argon2';
import { describe, expect, test } from 'vitest';
import { DAY } from '@fivefold/core/durations';
import { giveDemoPassword } from '@fivefold/dev/demo/people';
import { PASSWORD, startWorld } from '@fivefold/test/world';
import { STATEMENTS } from '../programme/statements';
import { enrol } from '../roster/enrol';
import { changeSchool } from '../schools/schools';

const world = await startWorld();
const signIn = (email, password = PASSWORD) =>
  world.call('POST', '/auth/password', { email, password });

test('an address signs in whatever its letter case or stray spaces', async () => {
  const lee = await world.addStudent(undefined, { email: 'a.lee@school.example' });
  expect((await signIn(' A.Lee@School.example ')).body.profile).toMatchObject({
    id: lee.id,
    authMethod: 'password',
  });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const maya = await world.addStudent();
  const refusal = {
    status: 401,
    body: { code: 'wrong_credentials', message: 'Email or password incorrect' },
  };
  expect(await signIn(maya.email, 'not it')).toEqual(refusal);
  expect(await signIn('nobody@school.example')).toEqual(refusal);
});

test('guessing is cut short after ten tries, however many are made at once', async () => {
  const maya = await world.addStudent();
  const guesses = await Promise.all(
    Array.from({ length: 25 }, (_, n) => signIn(maya.email, `guess ${n}`)),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await signIn(maya.email)).status).toBe(429);
  expect((await maya.call('GET', '/me/access')).status).toBe(200);
});

test('someone on no roster is kept out until the school adds them', async () => {
  const email = 'late@school.example';
  await giveDemoPassword(world.db, email);
  expect((await signIn(email)).body.profile).toBeNull();
  const { call } = await world.signIn(email);
  expect(await call('GET', '/reports')).toMatchObject({
    status: 403,
    body: { code: 'not_rostered' },
  });

  await enrol(world.db, (await world.addSchool()).id, [
    { email, displayName: 'Late Joiner', yearGroup: null },
  ]);
  expect((await call('GET', '/me/access')).body.profile.displayName).toBe('Late Joiner');
});

test('with the licence off, a student can only sign out', async () => {
  const maya = await world.addStudent();
  await changeSchool(world.db, maya.schoolId, { licenceActive: false });
  expect(await maya.call('GET', '/cycles')).toMatchObject({
    status: 403,
    body: { code: 'no_licence' },
  });
  expect((await maya.call('POST', '/auth/logout')).status).toBe(204);
  expect((await maya.call('GET', '/cycles')).status).toBe(401);
});

test('a session lasts 90 days from its last use', async () => {
  const maya = await world.addStudent();
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    world.runClockFrom(world.at(days * DAY));
    expect((await maya.call('GET', '/me/access')).status).toBe(status);
  }
});

describe('the draft save, which checks the session in its own statement,', () => {
  const [{ id: item }] = STATEMENTS;
  const change = (table, id, values) =>
    world.db.updateTable(table).set(values).where('id', '=', id).execute();

  test.each([
    ['no_licence', 403, (maya) => change('schools', maya.schoolId, { licenceActive: false })],
    ['not_rostered', 403, (maya) => change('students', maya.id, { rostered: false })],
    ['deleted', 403, (maya) => change('accounts', maya.accountId, { deleted: true })],
    ['no_session', 401, (maya) => maya.call('POST', '/auth/logout')],
    ['no_session', 401, () => world.runClockFrom(world.at(91 * DAY))],
  ])('refuses with %s, even a bad body, and stores nothing (%#)', async (code, status, lockOut) => {
    const maya = await world.addStudentInCycle(world.at(-DAY), world.at(100 * DAY));
    await lockOut(maya);
    for (const value of [3, 9])
      expect(await maya.save({ [item]: value })).toMatchObject({ status, body: { code } });
    expect(
      await world.db
        .selectFrom('responses')
        .select('id')
        .where('studentId', '=', maya.id)
        .execute(),
    ).toEqual([]);
  });

  test('counts as a use of the session', async () => {
    const maya = await world.addStudentInCycle(world.at(-DAY), world.at(200 * DAY));
    for (const value of [2, 4]) {
      world.runClockFrom(world.at(89 * DAY));
      expect((await maya.save({ [item]: value })).body.answers).toEqual({ [item]: value });
    }
  });
});

test('tokens and passwords are stored hashed, and logs hold no secret or address', async () => {
  const maya = await world.addStudent();
  const { rows } = await world.pool.query(
    'select * from accounts join sessions on account_id = id where id = $1',
    [maya.accountId],
  );
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  const kept = JSON.stringify([rows, world.logLines]);
  for (const secret of [maya.token, PASSWORD, maya.email]) expect(kept).not.toContain(secret);
});

test('1,100 students signing in from one address are all let in', async () => {
  const { id: schoolId } = await world.addSchool();
  const roster = Array.from({ length: 1100 }, (_, n) => ({
    email: `pupil${n}@big.example`,
    displayName: `Pupil ${n}`,
    yearGroup: null,
  }));
  const students = await enrol(world.db, schoolId, roster);
  // A cheap hash, because this is about the limits and not about Argon2.
  const passwordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });
  await world.db
    .updateTable('accounts')
    .set({ passwordHash })
    .where(
      'id',
      'in',
      students.map(({ accountId }) => accountId),
    )
    .execute();

  const statuses = [];
  while (roster.length > 0)
    statuses.push(
      ...(await Promise.all(
        roster.splice(0, 100).map(async ({ email }) => (await signIn(email)).status),
      )),
    );
  expect(statuses).toEqual(Array(1100).fill(200));
});
