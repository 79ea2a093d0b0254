import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../support/database';
import { button, expect, field, heading, launchChromium, link, sees } from '../support/journey';
import { startOutside } from '../support/outside';
import { ROOT, runAdmin, startProduction } from '../support/production';
import { scratchFile } from '../support/scratchFile';

const database = await scratchDatabase();
const outside = await startOutside();
const server = await startProduction(database.url, { SMTP_URL: outside.smtpUrl.href });
afterAll(() => server.stop().then(database.drop));
const admin = (...args) => runAdmin(database.url, ...args);

test('a school goes from an empty database to its results, on the production build alone', async () => {
  await admin('school', 'add', 'oak', '--name', 'Oak Academy', '--time-zone', 'Europe/London');
  await admin(
    'roster',
    'import',
    'oak',
    scratchFile('Forename,Surname,Email\nZoë,Hart,zoe@oak.example\n'),
  );
  await admin('cycle', 'add', 'oak', '--opens', 'now', '--closes', '2099-01-01');

  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  await page.goto(server.url);
  await button(page, 'First time, or forgot your password?').click();
  await field(page, 'School email').fill('zoe@oak.example');
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill(await outside.codeFor('zoe@oak.example'));
  for (const label of ['New password', 'New password again'])
    await field(page, label).fill('three random words');
  await button(page, 'Save and sign in').click();

  await button(page, 'Start the questionnaire').click();
  await button(page, 'Start').click();
  await expect(heading(page, '1 of 30')).toBeVisible();
  await page.keyboard.type('4\n'.repeat(30));
  await button(page, 'Submit').click();
  await button(page, 'Yes, submit').click();
  await expect(heading(page, 'Your report')).toBeVisible();

  const RESULTS = scratchFile('');
  execSync('npm run admin -- results oak 1 > "$RESULTS"', {
    cwd: ROOT,
    env: { ...process.env, DATABASE_URL: database.url, RESULTS },
  });
  expect(readFileSync(RESULTS, 'utf8')).toMatch(
    /^\ufeffEmail,.*\r\nzoe@oak.example,Zoë Hart,,submitted,8,7,7,7,7\r\n$/,
  );

  await admin(
    'comment',
    'send',
    'oak',
    'zoe@oak.example',
    '--role',
    'Form tutor',
    '--body',
    'A great start.',
  );
  await page.reload();
  await expect(link(page, 'Assignments, 1 new')).toBeVisible();

  await admin('school', 'change', 'oak', '--licence', 'off');
  await page.reload();
  await sees(page, 'Contact your teacher or programme lead');
}, 180_000);

test('a command that fails says why in a sentence, and exits with 1', async () => {
  await expect(admin('roster', 'list', 'elm')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('There is no school called "elm".'),
  });
});

test('the page is never cached and runs only our scripts, which are compressed and cached for good', async () => {
  const page = await fetch(`${server.url}/planner`);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");

  const [path] = /\/_expo\/[^"]+\.js/.exec(await page.text());
  const { headers } = await fetch(server.url + path, {
    method: 'HEAD',
    headers: { 'accept-encoding': 'br' },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
    vary: expect.stringMatching(/accept-encoding/i),
  });
  for (const missing of ['/_expo/gone.js', '/api/nothing']) {
    expect(await (await fetch(server.url + missing)).json()).toMatchObject({ code: 'not_found' });
  }
});

test('a shutdown finishes the requests under way', async () => {
  expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
  let stopped;
  async function* slowly() {
    yield Buffer.from('{"email":');
    await pause(500);
    stopped = server.stop();
    await pause(500);
    yield Buffer.from('"zoe@oak.example"}');
  }
  const reply = await fetch(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: slowly(),
    duplex: 'half',
  });
  expect([reply.status, await stopped]).toEqual([202, 0]);
}, 30_000);
