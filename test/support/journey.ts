import { expect as playwrightExpect } from '@playwright/test';
import { afterAll, afterEach } from 'vitest';
import { hub, launchChromium, PHONE, text, typeSignIn } from './chromium';
import { PASSWORD, startWorld, WEB_BUILD } from './world';

export * from './chromium';

export const expect = playwrightExpect.configure({ timeout: 20_000 });
export const sees = (page, words) => expect(text(page, words).first()).toBeVisible();
export const storedOn = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

// Chromium itself logs every request that fails, and tests make many fail on purpose.
const FAILED_REQUEST = /Failed to load resource/;

/** The production web build in Chromium, against the real server. Anything in the console fails the test. */
export async function startJourneys({ webRoot = WEB_BUILD, ...options } = {}) {
  const world = await startWorld({ webRoot, ...options });
  const browser = await launchChromium();
  const complaints = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(complaints.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  /** A page on a device of its own, whose clock may be wrong by `clockError` milliseconds. */
  async function openDevice({ path = '/', clockError = 0, ...contextOptions } = {}) {
    const context = await browser.newContext({
      viewport: PHONE,
      baseURL: world.url,
      ...contextOptions,
    });
    context.setDefaultTimeout(20_000);
    context.on('weberror', (error) => complaints.push(error.error().stack));
    context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !FAILED_REQUEST.test(message.text())) {
        complaints.push(message.text());
      }
    });
    if (clockError) await context.clock.setSystemTime(Date.now() + clockError);
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  async function signedIn(student, deviceOptions = {}) {
    const page = await openDevice(deviceOptions);
    await typeSignIn(page, student.email, PASSWORD);
    await expect(hub(page)).toBeVisible();
    return page;
  }

  return { world, openDevice, signedIn };
}
