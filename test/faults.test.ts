import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '@fivefold/server/database/connection';
import { sitThroughFaults } from './support/cohort';
import { scratchDatabase } from './support/database';
import { startProduction } from './support/production';
import { seedTrust } from './support/trust';

test('two copies start together on an empty database, and a cohort loses nothing to their faults', async () => {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  const copies = await Promise.all([startProduction(url), startProduction(url)]);
  const { pool } = openDatabase(url);
  onTestFinished(() => Promise.all([pool.end(), ...copies.map((copy) => copy.stop())]));

  const outcome = await sitThroughFaults(pool, copies, await seedTrust(pool, { students: 30 }), 20);
  expect(outcome).toMatchObject({ lostAnswers: 0, rightReports: 30 });
  expect(outcome.retries).toBeGreaterThan(100);
});
