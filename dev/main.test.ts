import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '@fivefold/test/database';
import { caller } from '@fivefold/test/http';
import { ROOT } from '@fivefold/test/production';
import { scratchFolder } from '@fivefold/test/scratchFile';
import { DEMO_PASSWORD, LOGINS } from './demo/logins';
import { freePort, isAnswering } from './ports';

function runDev(settings) {
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: ROOT,
    env: { ...process.env, NODE_ENV: undefined, ...settings },
  });
  onTestFinished(() => child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return {
    child,
    output: () => output,
    ended: once(child, 'close').then(([code]) => ({ code, output })),
  };
}

test('npm run dev serves the page and the API at one address, and stops cleanly', async () => {
  const { url: DATABASE_URL, drop } = await scratchDatabase();
  onTestFinished(drop);
  const PORT = await freePort();
  const dev = runDev({ DATABASE_URL, PORT });
  await expect.poll(dev.output, { timeout: 120_000 }).toContain(LOGINS.maya.email);

  const address = `http://localhost:${PORT}`;
  expect(await (await fetch(address)).text()).toContain('<title>Fivefold</title>');
  const login = { email: LOGINS.maya.email, password: DEMO_PASSWORD };
  expect((await caller(address)('POST', '/auth/password', login)).status).toBe(200);
  expect(await runDev({ DATABASE_URL, PORT }).ended).toEqual({
    code: 1,
    output: expect.stringContaining(`Port ${PORT} is taken`),
  });

  // Expo shares the output, which therefore closes only once it has gone too.
  dev.child.kill('SIGINT');
  await dev.ended;
  expect(await isAnswering(PORT)).toBe(false);
}, 180_000);

test('with no database, it says what to do', async () => {
  const { ended } = runDev({
    DATABASE_URL: undefined,
    PGHOST: scratchFolder(),
    PORT: await freePort(),
  });
  expect(await ended).toEqual({
    code: 1,
    output: expect.stringMatching(/not answering.*\n.*createuser/),
  });
});
