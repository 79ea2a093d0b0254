import { test } from 'vitest';
import { DAY } from '@fivefold/core/durations';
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
  text,
} from '../support/journey';

const { world, signedIn } = await startJourneys();
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
const tasksOf =
  ({ call }) =>
  async () =>
    (await call('GET', '/tasks')).body;

async function inSection(student, section, device = {}) {
  const page = await signedIn(student, device);
  await link(page, 'Menu').click();
  await button(page, new RegExp(`^${section}`)).click();
  return page;
}

async function addTask(page, title) {
  await button(page, 'Add task').click();
  await field(page, 'Title').fill(title);
  await field(page, 'Title').press('Enter');
  await expect(tick(page, title)).toBeVisible();
}

test('tasks added in two offline tabs both reach the student’s other session', async () => {
  const maya = await world.addStudent();
  const page = await inSection(maya, 'Planner');
  await offlineReady(page);
  await page.context().setOffline(true);
  const tab = await page.context().newPage();
  await tab.goto('/planner');
  await addTask(page, 'Read chapter 3');
  await addTask(tab, 'Pack PE kit');
  await expect(tick(page, 'Pack PE kit')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(tasksOf(maya)).toHaveLength(2);
  const laptop = await inSection(maya, 'Planner');
  await expect(tick(laptop, 'Read chapter 3')).toBeVisible();
});

test('a task is ticked, edited, deleted and brought back', async () => {
  const maya = await world.addStudent();
  const page = await inSection(maya, 'Planner');
  await addTask(page, 'Essay');
  await tick(page, 'Essay').click();
  await expect(heading(page, 'Done')).toBeVisible();

  await button(page, /^Essay/).click();
  await field(page, 'Title').fill('History essay');
  await page.keyboard.press('Escape');
  await sees(page, 'Save your changes, or discard them?');
  await button(page, 'Save').click();
  await expect.poll(tasksOf(maya)).toMatchObject([{ title: 'History essay' }]);

  await button(page, /^History essay/).click();
  await button(page, 'Delete').click();
  await expect.poll(tasksOf(maya)).toEqual([]);
  await button(page, 'Undo').click();
  await expect.poll(tasksOf(maya)).toMatchObject([{ title: 'History essay', done: true }]);
});

test('the form refuses an empty title, a long one and an impossible date', async () => {
  const page = await inSection(await world.addStudent(), 'Planner');
  await button(page, 'Add task').click();
  await button(page, 'Save').click();
  await sees(page, 'Give the task a title');
  await field(page, 'Title').fill('x'.repeat(121));
  await sees(page, 'Use 120 characters or fewer');

  // From a leap day, a year on is 29 February 2029, whichever order the browser puts its fields in.
  await field(page, 'Due date').fill('2028-02-29');
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowUp']) await page.keyboard.press(key);
  await button(page, 'Save').click();
  await sees(page, 'That isn’t a real date');
});

test.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'on 31 October, a date of 1 November picked in %s is tomorrow',
  async (timezoneId) => {
    world.runClockFrom('2027-10-31T22:00:00Z');
    const maya = await world.addStudent();
    const page = await inSection(maya, 'Planner', { timezoneId });
    await button(page, 'Add task').click();
    await field(page, 'Title').fill('Essay');
    await field(page, 'Due date').fill('2027-11-01');
    await button(page, 'Save').click();
    await expect(button(page, /^Essay/)).toContainText('Tomorrow');
    await expect.poll(tasksOf(maya)).toMatchObject([{ dueAt: '2027-11-01T12:00:00.000Z' }]);
  },
);

test('the Calendar shows cycles, homework and tasks on their days, and each opens', async () => {
  world.runClockFrom('2027-03-08T09:00:00Z');
  const maya = await world.addStudentInCycle('2027-03-01T08:00:00Z', '2027-03-13T00:00:00Z');
  await world.setHomework(maya, { dueAt: new Date('2027-03-11T00:00:00Z') });
  const page = await inSection(maya, 'Calendar', { timezoneId: 'America/Los_Angeles' });
  await expect(button(page, /questionnaire open$/)).toHaveCount(12);

  await button(page, /^Wednesday 10\sMarch, 1 homework/).click();
  await button(page, 'Add a task on this day').click();
  await page.keyboard.type('Revise forces\n');
  await expect(button(page, /^Wednesday 10\sMarch, 1 task, 1 homework/)).toBeVisible();
  await button(page, /^Forces/).click();
  await expect(heading(page, '1 of 4')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Next month').click();
  await expect(button(page, /^Friday 30\sApril$/)).toBeVisible();
});

test('Revision offers the most overdue topic, and a review asks for the new confidence', async () => {
  world.runClockFrom('2027-03-08T09:00:00Z');
  const maya = await world.addStudent();
  const moles = {
    subject: 'Chemistry',
    topic: 'Moles',
    confidence: 1,
    lastReviewedAt: '2027-03-01',
    updatedAt: world.at(-DAY),
  };
  await maya.call('PUT', '/revision-topics/moles', moles);
  const page = await inSection(maya, 'Revision');
  await button(page, 'Add topic').click();
  await field(page, 'Subject').fill('chemistry');
  await field(page, 'Topic').fill('Bonding');
  await field(page, 'Topic').press('Enter');
  await sees(page, '2 topics');

  await expect(heading(page, 'Moles')).toBeVisible();
  await button(page, 'Reviewed today').click();
  await radio(page, '4: Fairly sure').click();
  await sees(page, 'Next visit: 15 Mar');
  await button(page, 'Save').click();
  await expect(heading(page, 'Bonding')).toBeVisible();
  await expect
    .poll(async () => (await maya.call('GET', '/revision-topics')).body)
    .toContainEqual(
      expect.objectContaining({ id: 'moles', confidence: 4, lastReviewedAt: '2027-03-08' }),
    );
});

test('a full device is reported, never shown as saved, and the work still goes once online', async () => {
  const page = await signedIn(await world.addStudent());
  await page.goto('/activities/launch-pad');
  await page.context().route('**/activity-progress/*', (route) => route.abort());
  await field(page, 'Where is your launch pad?').focus();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await page.keyboard.type('The hall');
  await sees(page, 'Not saved: this device is full');
  await expect(text(page, /^Saved/)).toBeHidden();

  await page.context().unrouteAll();
  await sees(page, 'Saved');
});

test('the Planner shows a task that was added while it was out of sight', async () => {
  const maya = await world.addStudent();
  const page = await inSection(maya, 'Planner');
  await addTask(page, 'First');
  await tick(page, 'First').click();
  await expect(heading(page, 'Done')).toBeVisible();

  await button(page, 'Go back').click();
  await link(page, 'Hub').click();
  await button(page, /No tasks for today/).click();
  await page.keyboard.type('Second\n');
  await expect.poll(tasksOf(maya)).toHaveLength(2);
  await button(page, 'Open Planner').click();
  await expect(heading(page, 'Planner')).toBeVisible();
  await expect(tick(page, 'Second')).toBeVisible({ timeout: 5000 });
});

test('a task that a web filter blocks holds up nothing behind it', async () => {
  const maya = await world.addStudent();
  const page = await inSection(maya, 'Planner');
  await page
    .context()
    .route('**/api/tasks/*', (route) =>
      route.request().postData().includes('Blocked')
        ? route.fulfill({ status: 403, body: 'Filtered' })
        : route.continue(),
    );
  await addTask(page, 'Blocked');
  await addTask(page, 'Harmless');
  await expect.poll(tasksOf(maya)).toMatchObject([{ title: 'Harmless' }]);
  await expect(tick(page, 'Blocked')).toBeVisible();
});
