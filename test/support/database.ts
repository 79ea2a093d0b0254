import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '@fivefold/dev/localPostgres';

export async function scratchDatabase() {
  const name = `fivefold_test_${randomUUID().slice(0, 8)}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
