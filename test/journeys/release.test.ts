import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, test } from 'vitest';
import { DEMO_PASSWORD } from '@fivefold/dev/demo/logins';
import {
  button,
  expect,
  heading,
  link,
  offlineReady,
  sees,
  startJourneys,
} from '../support/journey';
import { WEB_BUILD } from '../support/world';

const webRoot = mkdtempSync(join(tmpdir(), 'fivefold-web-'));
cpSync(WEB_BUILD, webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
afterAll(() => rmSync(webRoot, { recursive: true }));
const { world, openDevice, signedIn } = await startJourneys({ webRoot });

const codeFilesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.(js|html)$/.test(file))
    .map((file) => join(folder, file));

/** Gives every script a new name and removes the old, as a release does. */
function release() {
  const renamed = (content) =>
    content.replace(/(?<=index-|SignedInApp-|"revision":")[0-9a-f]{8}/g, '00000000');
  for (const path of codeFilesIn(webRoot)) {
    const content = readFileSync(path, 'utf8');
    rmSync(path);
    writeFileSync(renamed(path), renamed(content));
  }
}

test('a new release takes over without stranding an open tab or its unsent work', async () => {
  const maya = await world.addStudent();
  const page = await signedIn(maya);
  await offlineReady(page);
  await page.context().route('**/api/tasks/*', (route) => route.abort());
  await button(page, /No tasks for today/).click();
  await page.keyboard.type('Survive the release\n');

  release();
  await page.evaluate(async () => {
    const replaced = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    await (await navigator.serviceWorker.ready).update();
    await replaced;
  });
  await link(page, 'Menu').click();
  await button(page, /^Calendar/).click();
  await expect(heading(page, 'Calendar')).toBeVisible();

  await page.reload();
  await expect(page.locator('script[src*="index-00000000"]')).toBeAttached();
  await sees(page, 'Survive the release');
  await page.context().unrouteAll();
  await expect.poll(async () => (await maya.call('GET', '/tasks')).body).toHaveLength(1);
});

test('the browser finds nothing wrong with the app’s manifest', async () => {
  const page = await openDevice();
  const devtools = await page.context().newCDPSession(page);
  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  expect([errors, manifest.name, manifest.display]).toEqual([[], 'Fivefold', 'kStandalone']);
});

test('nothing of dev/ is in the built apps or the built server', () => {
  const built = [join(WEB_BUILD, '..'), join(WEB_BUILD, '../../../server/dist')].flatMap(
    codeFilesIn,
  );
  const traces = new RegExp(
    [DEMO_PASSWORD, 'larkfield', '/dev/push', 'oidc-provider', 'smtp-server'].join('|'),
    'i',
  );
  expect(built.length).toBeGreaterThan(4);
  expect(built.filter((path) => traces.test(readFileSync(path, 'utf8')))).toEqual([]);
});
