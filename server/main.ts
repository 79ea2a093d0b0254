import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { buildServer } from './buildServer';
import { openMigrated } from './database/migrate';
import { webApp } from './http/webApp';
import { startWorker } from './jobs/worker';
import { createLog } from './log';
import { smtpMailer } from './mail/mailer';
import { gatewaySender } from './notifications/gateway';
import { webPushSender } from './notifications/webPush';
import type { Parts } from './parts';
import { openIdProvider } from './providers/openId';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const {
    databaseUrl,
    host,
    port,
    publicUrl,
    smtpUrl,
    mailFrom,
    microsoft,
    google,
    vapid,
    gateway,
  } = readSettings(process.env);
  const root = resolve('mobile/dist/web');
  if (!existsSync(root)) throw new Error('The web app has not been built. Run: npm run build');

  const parts: Parts = {
    ...(await openMigrated(databaseUrl)),
    clock: () => new Date(),
    log: createLog('info'),
    publicUrl,
    mailer: smtpMailer(smtpUrl, mailFrom),
    push: { web: vapid && webPushSender(vapid), phones: gateway && gatewaySender(gateway) },
    providers: {
      microsoft: microsoft && openIdProvider('microsoft', microsoft),
      google: google && openIdProvider('google', google),
    },
  };

  // The queue does not wait for its own bookkeeping, which fails while the database is away.
  process.on('unhandledRejection', (err) => parts.log.error({ err }, 'unhandled rejection'));

  const server = buildServer(parts);
  await server.register(webApp, { root });
  const worker = await startWorker(parts);

  // Requests and jobs under way are finished first. npm passes on a signal that the terminal also sends.
  let stopping: Promise<void> | undefined;
  const stop = (): void => {
    // A connection that was busy would otherwise be kept alive for over a minute.
    setInterval(() => server.server.closeIdleConnections(), 100).unref();
    stopping ??= Promise.all([server.close(), worker.stop()]).then(() => parts.pool.end());
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);

  await server.listen({ host, port });
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
