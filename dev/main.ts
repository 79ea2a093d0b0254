import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import proxy from '@fastify/http-proxy';
import { MINUTE } from '@fivefold/core/durations';
import { buildServer } from '@fivefold/server/buildServer';
import { openDatabase } from '@fivefold/server/database/connection';
import { migrate } from '@fivefold/server/database/migrate';
import { createLog } from '@fivefold/server/log';
import { DEMO_PASSWORD, LOGINS } from './demo/logins';
import { seedDemo } from './demo/seed';
import { startExpo } from './expo';
import { devDatabaseUrl } from './localPostgres';
import { freePort, isAnswering } from './ports';

async function main(): Promise<void> {
  const forPhone = parseArgs({ options: { phone: { type: 'boolean', default: false } } }).values
    .phone;
  const port = Number(process.env.PORT ?? 3000);
  if (await isAnswering(port)) {
    throw new Error(
      `Port ${port} is taken. Stop what is using it, or run: PORT=${port + 1} npm run dev`,
    );
  }

  const database = openDatabase(await devDatabaseUrl());
  await migrate(database);
  await seedDemo(database.db);

  const expoPort = await freePort();
  const expo = startExpo({ port: expoPort, serverPort: port, forPhone });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  const server = buildServer({ ...database, clock: () => new Date(), log: createLog('warn') });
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

Press Ctrl-C to stop.`);
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
