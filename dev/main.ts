import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import proxy from '@fastify/http-proxy';
import { MINUTE } from '@fivefold/core/durations';
import { buildServer } from '@fivefold/server/buildServer';
import { openDatabase } from '@fivefold/server/database/connection';
import { openMigrated } from '@fivefold/server/database/migrate';
import { startWorker } from '@fivefold/server/jobs/worker';
import { createLog } from '@fivefold/server/log';
import type { Parts } from '@fivefold/server/parts';
import { DEMO_PASSWORD, LOGINS } from './demo/logins';
import { refuseRealSchools, seedDemo } from './demo/seed';
import { startExpo } from './expo';
import { devDatabaseUrl } from './localPostgres';
import { freePort, isAnswering } from './ports';
import { startStandIns } from './standIns';

async function main(): Promise<void> {
  const forPhone = parseArgs({ options: { phone: { type: 'boolean', default: false } } }).values
    .phone;
  const port = Number(process.env.PORT ?? 3000);
  if (await isAnswering(port)) {
    throw new Error(
      `Port ${port} is taken. Stop what is using it, or run: PORT=${port + 1} npm run dev`,
    );
  }

  const databaseUrl = await devDatabaseUrl();
  const asFound = openDatabase(databaseUrl);
  await refuseRealSchools(asFound);
  await asFound.pool.end();
  const database = await openMigrated(databaseUrl);
  await seedDemo(database);

  const expoPort = await freePort();
  const expo = startExpo({ port: expoPort, serverPort: port, forPhone });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  const publicUrl = new URL(`http://localhost:${port}`);
  const standIns = await startStandIns(publicUrl);
  const parts: Parts = {
    ...database,
    ...standIns.parts,
    publicUrl,
    clock: () => new Date(),
    log: createLog('warn'),
  };
  // The stand-in providers listen on this computer alone, where a phone cannot reach them.
  if (forPhone) parts.providers = {};
  await startWorker(parts);

  const server = buildServer(parts);
  await server.register(standIns.routes);
  // The app and the API share one address, as they do in production.
  await server.register(proxy, {
    upstream: `http://localhost:${expoPort}`,
    websocket: true,
    undici: { headersTimeout: 5 * MINUTE },
  });
  while (!(await isAnswering(expoPort))) await pause(200);
  await server.listen({ port, host: forPhone ? '0.0.0.0' : 'localhost' });

  const logins = Object.values(LOGINS).map(({ email, about }) => `  ${email.padEnd(26)}${about}`);
  console.log(`
Fivefold is at http://localhost:${port} (the first visit takes a little while to build).

Test logins, all with the password ${DEMO_PASSWORD}
${logins.join('\n')}

Emailed codes appear here and at ${publicUrl}dev/mail
Press Ctrl-C to stop.`);
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
