import { describe, test } from 'vitest';
import { DAY } from '@fivefold/core/durations';
import { DEMO_TENANT } from '@fivefold/dev/demo/logins';
import { startIdentityProvider } from '@fivefold/dev/standIns/identityProvider';
import {
  button,
  expect,
  field,
  heading,
  hub,
  offlineReady,
  sees,
  startJourneys,
  storedOn,
  text,
  typeSignIn,
} from '../support/journey';
import { PASSWORD } from '../support/world';

const { world, openDevice, signedIn } = await startJourneys({
  providersFor: async (url) => ({
    microsoft: await startIdentityProvider('microsoft', url),
    google: await startIdentityProvider('google', url),
  }),
});
const school = await world.addSchool({
  microsoftTenant: DEMO_TENANT,
  googleDomain: 'school.example',
});
const toggle = (page) => page.getByRole('switch', { name: 'Allow notifications' });

async function inSettings(student, device = {}) {
  const page = await signedIn(student, device);
  await button(page, /your account/).click();
  return page;
}

async function typeNewPassword(page, password) {
  await field(page, 'New password').fill(password);
  await field(page, 'New password again').fill(password);
  await field(page, 'New password again').press('Enter');
}

async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await sees(page, 'Welcome to Fivefold');
}

describe.each(['Microsoft', 'Google'])('with %s', (provider) => {
  async function visit(page, email, choice = 'Continue') {
    await button(page, `Sign in with ${provider}`).click();
    await field(page, 'Account').fill(email);
    await page.getByRole('button', { name: choice }).click();
  }

  test('a stranger meets No Access, and a rostered student then gets in at the same computer', async () => {
    const page = await openDevice();
    await visit(page, 'stranger@school.example');
    await sees(page, 'Contact your teacher or programme lead');
    await signOut(page);

    const maya = await world.addStudent(school.id);
    await visit(page, maya.email.toUpperCase());
    await button(page, /your account/).click();
    await sees(page, maya.email);
    await expect(text(page, 'Change password')).toBeHidden();
  });

  test('cancelling, and a school that has blocked the app, are each explained', async () => {
    const page = await openDevice();
    await visit(page, 'maya@school.example', 'Cancel');
    await sees(page, new RegExp(`^${provider} sign-in was cancelled`));
    await visit(page, 'maya@school.example', 'blocked');
    await sees(page, /^Your school hasn’t allowed/);
  });
});

test('a new password of 6 characters is refused, and one of 8 signs in', async () => {
  const maya = await world.addStudent();
  const page = await inSettings(maya);
  await button(page, /^Change password/).click();
  await field(page, 'Current password').fill(PASSWORD);
  await typeNewPassword(page, 'six666');
  await sees(page, 'Use at least 8 characters');
  await typeNewPassword(page, 'eight888');
  await sees(page, 'Password changed');

  await signOut(page);
  await typeSignIn(page, maya.email, 'eight888');
  await expect(hub(page)).toBeVisible();
});

test('signing out in one tab signs out the others', async () => {
  const page = await inSettings(await world.addStudent());
  const tab = await page.context().newPage();
  await tab.goto('/planner');
  await expect(heading(tab, 'Planner')).toBeVisible();
  await signOut(page);
  await sees(tab, 'Welcome to Fivefold');
  expect(await storedOn(tab)).toBe('{}');
});

test('a deletion request can be cancelled; left for 14 days, it clears the device too', async () => {
  world.runClockFrom('2037-03-08T09:00:00Z');
  const page = await inSettings(await world.addStudent());
  for (const cancel of [true, false]) {
    await button(page, /^Request deletion/).click();
    await button(page, 'Yes, request deletion').click();
    await sees(page, 'Request received');
    await sees(page, 'Your account will be deleted on 22 Mar');
    if (cancel) await button(page, 'Cancel request').click();
  }
  await world.letPass(14 * DAY);
  await expect.poll(world.jobsInHand).toBe(0);
  await page.reload();
  await sees(page, 'This account has been deleted');
  await expect.poll(() => storedOn(page)).not.toMatch(/cache|Maya/);
});

test('a refused permission leaves the toggle off, and says how to allow it', async () => {
  const page = await inSettings(await world.addStudent(), { permissions: [] });
  await toggle(page).click();
  await sees(page, 'Notifications are blocked here');
  await expect(toggle(page)).not.toBeChecked();
});

test('with notifications on, new homework arrives as a push, and opens', async () => {
  const maya = await world.addStudent();
  const page = await inSettings(maya, { permissions: ['notifications'] });
  await offlineReady(page);
  // The browser's own push service is out of reach: the test takes the subscription and carries the message.
  await page.evaluate(
    (endpoint) => void (PushManager.prototype.subscribe = async () => ({ endpoint })),
    maya.id,
  );
  const tokens = () =>
    world.db
      .selectFrom('deviceTokens')
      .select('platform')
      .where('studentId', '=', maya.id)
      .execute();
  await toggle(page).click();
  await expect.poll(tokens).toEqual([{ platform: 'web' }]);

  await world.setHomework(maya);
  await expect.poll(() => world.outside.pushesTo(maya.id)).toHaveLength(1);
  const devtools = await page.context().newCDPSession(page);
  const registered = new Promise((resolve) =>
    devtools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [first] }) => first && resolve(first),
    ),
  );
  await devtools.send('ServiceWorker.enable');
  const { registrationId } = await registered;
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin: world.url,
    registrationId,
    data: JSON.stringify(world.outside.pushesTo(maya.id)[0]),
  });

  await button(page, 'Open').click();
  await expect(heading(page, '1 of 4')).toBeVisible();
  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(
        ({ title, body }) => `${title}: ${body}`,
      ),
    );
  await expect.poll(shown).toEqual(['New homework: Forces']);

  await button(page, 'Close').click();
  await toggle(page).click();
  await expect.poll(tokens).toEqual([]);
});
