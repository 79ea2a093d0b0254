import { CommanderError, InvalidArgumentError } from 'commander';
import type { Database } from '../database/connection';
import { openMigrated } from '../database/migrate';
import { checkSettings } from '../settings';
import { printFile } from './printFile';
import { adminProgram } from './program';

let database: Database | undefined;

const program = adminProgram({
  async database() {
    database = await openMigrated(checkSettings(process.env, ['DATABASE_URL']).DATABASE_URL);
    return database.db;
  },
  clock: () => new Date(),
  // npm runs a script from the project's root, wherever it was typed.
  folder: process.env.INIT_CWD ?? process.cwd(),
  print: console.log,
  printFile,
});

try {
  await program.parseAsync();
} catch (error) {
  // Commander has already printed its own help or complaint.
  const told = error instanceof CommanderError && !(error instanceof InvalidArgumentError);
  if (!told) console.error((error as Error).message);
  process.exitCode = told ? error.exitCode : 1;
} finally {
  await database?.pool.end();
}
