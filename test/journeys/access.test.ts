import { test } from 'vitest';
import { DAY } from '@fivefold/core/durations';
import { giveDemoPassword } from '@fivefold/dev/demo/people';
import { enrol } from '@fivefold/server/roster/enrol';
import { changeSchool } from '@fivefold/server/schools/schools';
import {
  button,
  expect,
  heading,
  hub,
  offlineReady,
  radio,
  sees,
  startJourneys,
  storedOn,
  text,
  typeSignIn,
} from '../support/journey';
import { PASSWORD } from '../support/world';

const { world, openDevice, signedIn } = await startJourneys();

async function answerOneOffline(page) {
  await offlineReady(page);
  await page.context().setOffline(true);
  await button(page, 'Start the questionnaire').click();
  await button(page, 'Start').click();
  await radio(page, 'Agree').click();
  await sees(page, 'Saved on this device');
}

test('someone on no roster sees No Access and cannot reach the Hub, until Retry finds them', async () => {
  const email = 'sam@school.example';
  await giveDemoPassword(world.db, email);
  const page = await openDevice();
  await typeSignIn(page, email, PASSWORD);
  await sees(page, 'Contact your teacher or programme lead');
  await page.goto('/');
  await button(page, 'Retry').click();
  await sees(page, /nothing has changed/);
  await expect(hub(page)).toBeHidden();

  await enrol(world.db, (await world.addSchool()).id, [
    { email, displayName: 'Sam Reid', yearGroup: null },
  ]);
  await button(page, 'Retry').click();
  await expect(hub(page)).toBeVisible();
});

test('sign-in checks its fields, and never calls being offline a wrong password', async () => {
  const maya = await world.addStudent();
  const page = await openDevice();
  await typeSignIn(page, 'maya', '');
  await sees(page, 'That doesn’t look like an email address');
  await sees(page, 'Type your password');
  await typeSignIn(page, maya.email, 'not it');
  await sees(page, 'Email or password incorrect');

  await offlineReady(page);
  await page.context().setOffline(true);
  await typeSignIn(page, maya.email, PASSWORD);
  await sees(page, /We can’t reach Fivefold/);
  await expect(text(page, 'Email or password incorrect')).toBeHidden();
});

test('a link opens its screen after sign-in, and has a title', async () => {
  const maya = await world.addStudent();
  const page = await openDevice({ path: '/report' });
  await typeSignIn(page, maya.email, PASSWORD);
  await expect(heading(page, 'Your report')).toBeVisible();
  await expect(page).toHaveTitle('Report · Fivefold');
  await expect(page).toHaveURL('/report');
});

test('offline, the roster check is trusted for seven days; then the app asks to connect, and keeps the work', async () => {
  const maya = await world.addStudentInCycle();
  const page = await signedIn(maya);
  await answerOneOffline(page);

  await page.clock.setSystemTime(Date.now() + 6.9 * DAY);
  await page.goto('/');
  await expect(hub(page)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 7.1 * DAY);
  await page.goto('/');
  await sees(page, 'Connect to carry on');

  await page.context().setOffline(false);
  await expect(hub(page)).toBeVisible();
  await expect.poll(maya.saved).toEqual({ v1: 4 });
});

test('work left unsent by an ended session waits for that student, unseen by the next', async () => {
  const maya = await world.addStudentInCycle();
  const noah = await world.addStudent(maya.schoolId, { displayName: 'Noah Bennett' });
  const page = await signedIn(maya);
  await answerOneOffline(page);
  await world.endOtherSessions(maya);
  await page.context().setOffline(false);
  await sees(page, 'Please sign in again');

  await typeSignIn(page, noah.email, PASSWORD);
  await sees(page, '0/30');
  expect(await storedOn(page)).not.toContain('Maya');
  expect(
    (await noah.call('GET', `/questionnaire/draft?cycleId=${maya.cycle.id}`)).body.response,
  ).toBeNull();

  await world.endOtherSessions(noah);
  await page.reload();
  await typeSignIn(page, maya.email, PASSWORD);
  await expect.poll(maya.saved).toEqual({ v1: 4 });
});

test('a lapsed licence keeps unsent work; signing out warns of it, then clears the device', async () => {
  const maya = await world.addStudentInCycle();
  const page = await signedIn(maya);
  await answerOneOffline(page);
  await changeSchool(world.db, maya.schoolId, { licenceActive: false });
  await page.context().setOffline(false);
  await sees(page, 'Fivefold is paused at your school');

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Some work hasn’t been sent');
  await button(page, 'Sign out and lose it').click();
  await sees(page, 'Welcome to Fivefold');
  expect(await storedOn(page)).toBe('{}');
});

test.each([false, true])(
  'with "Keep me signed in" %s, new tabs stay in and closing the browser decides',
  async (kept) => {
    const maya = await world.addStudent();
    const page = await openDevice();
    if (kept) await page.getByRole('checkbox', { name: /Keep me signed in/ }).press('Space');
    await typeSignIn(page, maya.email, PASSWORD);
    await expect(hub(page)).toBeVisible();
    const tab = await page.context().newPage();
    await tab.goto('/');
    await expect(hub(tab)).toBeVisible();

    const { origins, cookies } = await page.context().storageState();
    const reopened = await openDevice({
      storageState: { origins, cookies: cookies.filter(({ expires }) => expires > 0) },
    });
    await sees(reopened, kept ? 'Latest scores' : 'Welcome to Fivefold');
    expect((await storedOn(reopened)) === '{}').toBe(!kept);
  },
);

test.each([200, 403])(
  'a Wi-Fi page that answers %i to everything counts as being offline',
  async (status) => {
    const maya = await world.addStudentInCycle();
    const page = await signedIn(maya);
    await answerOneOffline(page);
    await page
      .context()
      .route('**/api/**', (route) =>
        route.fulfill({ status, contentType: 'text/html', body: '<h1>Log in to the Wi-Fi</h1>' }),
      );
    await page.context().setOffline(false);
    await page.goto('/');
    await sees(page, 'You’re offline');
    await page.context().unrouteAll();
    await expect.poll(maya.saved).toEqual({ v1: 4 });
  },
);
