import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { freePort, isAnswering } from '@fivefold/dev/ports';

export const ROOT = join(import.meta.dirname, '../..');

/** The built server, as `npm start` runs it. */
export async function startProduction(databaseUrl, settings = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(process.execPath, ['server/dist/server.js'], {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      PUBLIC_URL: url,
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      MAIL_FROM: 'fivefold@school.example',
      ...settings,
    },
  });
  const exited = once(server, 'exit');
  while (!(await isAnswering(port))) {
    if (server.exitCode !== null) throw new Error('The server did not start');
    await pause(100);
  }
  return {
    url,
    pid: server.pid,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      server.kill(signal);
      return (await exited)[0];
    },
  };
}

export async function runAdmin(databaseUrl, ...args) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', 'admin', '--', ...args], {
    cwd: ROOT,
    env,
    maxBuffer: Infinity,
  });
  return stdout;
}
