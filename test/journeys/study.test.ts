import { test } from 'vitest';
import { DAY } from '@fivefold/core/durations';
import { answersScoring } from '@fivefold/dev/demo/people';
import {
  button,
  expect,
  field,
  heading,
  link,
  offlineReady,
  radio,
  sees,
  startJourneys,
  storedOn,
} from '../support/journey';

const { world, signedIn } = await startJourneys();
const AWKWARD = '<img src=x onerror=alert(1)> 🎉 مرحبا & "so on"';
const assignmentsOf = async ({ call }) => (await call('GET', '/assignments')).body;

async function answer(page, typed, outcome) {
  await field(page, 'Your answer').fill(typed);
  await field(page, 'Your answer').press('Enter');
  await sees(page, outcome);
  await field(page, 'Your answer').press('Enter');
}

test('the Report leads to its activities, and an activity to the Planner', async () => {
  const maya = await world.addStudentInCycle();
  await maya.submit(answersScoring({ V: 8, E: 7, S: 4, P: 6, A: 9 }));
  const page = await signedIn(maya);
  await link(page, 'Report').click();
  await button(page, 'Practice activities').click();
  await expect(radio(page, 'Practice')).toBeChecked();
  await expect(button(page, /\d+ min/)).toHaveCount(6);

  await page.goBack();
  await button(page, 'Try: Empty your head').click();
  await button(page, 'Add to Planner').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await maya.call('GET', '/tasks')).body)
    .toMatchObject([{ title: 'Empty your head', dimension: 'S' }]);

  await button(page, 'Mark complete').click();
  await sees(page, 'Complete. Well done!');
  await button(page, 'Mark as not complete').click();
  await expect(button(page, 'Mark complete')).toBeVisible();
});

test('a reflection typed offline, with the app closed straight after, reaches the server as typed', async () => {
  const maya = await world.addStudent();
  const page = await signedIn(maya);
  await offlineReady(page);
  await page.context().setOffline(true);
  await page.goto('/activities/launch-pad');
  await page.getByRole('textbox').last().focus();
  await page.keyboard.insertText('x'.repeat(2050));
  await sees(page, '0 characters left');
  await field(page, 'Where is your launch pad?').pressSequentially(AWKWARD);
  await page.close();

  await page.context().setOffline(false);
  const later = await page.context().newPage();
  await later.goto('/activities/launch-pad');
  await sees(later, 'Saved');
  await expect(field(later, 'Where is your launch pad?')).toHaveValue(AWKWARD);
  expect((await maya.call('GET', '/activities')).body.progress).toMatchObject([
    { responses: [AWKWARD, 'x'.repeat(2000)] },
  ]);
});

test('three right out of four finishes with 30 XP, across two devices', async () => {
  const maya = await world.addStudent();
  await world.setHomework(maya, { dueAt: new Date(world.at(-DAY)) });
  const phone = await signedIn(maya);
  await link(phone, 'Assignments').click();
  await button(phone, /^Forces.*Overdue/).click();
  await answer(phone, ' newton’s ', 'That’s right');
  await answer(phone, '.6', 'That’s right');
  expect(await storedOn(phone)).not.toContain('Joule');

  const laptop = await signedIn(maya);
  await laptop.goto(phone.url());
  await expect(heading(laptop, '3 of 4')).toBeVisible();
  await answer(laptop, 'Watt', 'The answer is Joule');
  await answer(laptop, 'friction', 'That’s right');
  await sees(laptop, 'You earned 30 XP');
  expect((await assignmentsOf(maya)).homework[0].progress).toMatchObject({
    xpEarned: 30,
    state: 'done',
  });
});

test('a whole set done offline is marked on reconnecting, once', async () => {
  const maya = await world.addStudent();
  const setId = await world.setHomework(maya);
  const page = await signedIn(maya);
  await offlineReady(page);
  await page.context().setOffline(true);
  await page.goto(`/homework/${setId}`);
  for (const typed of ['Newton’s', '0.60', 'joule', 'friction'])
    await answer(page, typed, 'Waiting to be marked');
  await sees(page, /4 answers will be marked/);

  await page.context().setOffline(false);
  await sees(page, 'You earned 40 XP');
  expect((await assignmentsOf(maya)).homework[0].progress.xpEarned).toBe(40);
});

test('a comment raises the badge, and opening it, even offline, brings it down', async () => {
  const maya = await world.addStudent();
  const page = await signedIn(maya);
  await offlineReady(page);
  await world.sendComment(maya, AWKWARD);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(link(page, 'Assignments')).toHaveAccessibleName('Assignments, 1 new');

  await page.context().setOffline(true);
  await link(page, 'Assignments').click();
  await button(page, /^Form tutor/).click();
  await sees(page, AWKWARD);
  await button(page, 'Go back').click();
  await expect(link(page, 'Assignments')).toHaveAccessibleName('Assignments');

  await page.context().setOffline(false);
  await expect.poll(async () => (await assignmentsOf(maya)).comments[0].readAt).not.toBeNull();
});

test('a sync brings new homework to the badge, until Assignments has been opened', async () => {
  const maya = await world.addStudent();
  const page = await signedIn(maya);
  await button(page, /No tasks for today/).click();
  await world.setHomework(maya);
  await page.keyboard.type('Pack my bag\n');
  await link(page, 'Assignments, 1 new').click();
  await expect(link(page, 'Assignments')).toHaveAccessibleName('Assignments');
});
