import { expect, test } from 'vitest';
import { startWorld } from '@fivefold/test/world';
import { LOGINS } from './logins';
import { refuseRealSchools, seedDemo } from './seed';

const world = await startWorld();

test('the demo is seeded once, gives each login its story, and stays out of a real school’s database', async () => {
  await seedDemo(world);
  await seedDemo(world);

  const stories = Object.values(LOGINS).map(async ({ email }) => {
    const { call } = await world.signIn(email);
    const [reports, current] = [
      await call('GET', '/reports'),
      await call('GET', '/cycles/current'),
    ];
    return reports.body.code ?? [reports.body.length, current.body.cycle?.state];
  });
  expect(await Promise.all(stories)).toEqual([
    [2, 'open'],
    [0, 'open'],
    [0, undefined],
    'not_rostered',
  ]);

  await refuseRealSchools(world);
  await world.addSchool({ name: 'Oak Academy' });
  await expect(refuseRealSchools(world)).rejects.toThrow('real school (Oak Academy)');
});
