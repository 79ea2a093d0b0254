import { test } from 'vitest';
import { DAY } from '@fivefold/core/durations';
import { answersScoring } from '@fivefold/dev/demo/people';
import { submit } from '@fivefold/server/questionnaire/submit';
import { button, expect, link, offlineReady, radio, sees, startJourneys } from '../support/journey';
import { everyAnswer } from '../support/world';

const { world, signedIn } = await startJourneys();

test('with no open cycle, the Hub says so and the questionnaire is closed', async () => {
  world.runClockFrom('2027-03-01T10:00:00Z');
  const page = await signedIn(
    await world.addStudentInCycle('2027-04-19T07:00:00Z', '2027-04-26T15:00:00Z'),
  );
  await sees(page, 'No open cycle');
  await sees(page, 'The next one opens on 19 Apr.');
  await page.goto('/questionnaire');
  await sees(page, 'Your questionnaire cycle is closed');
});

test('a Hub left open follows midnight and closing time, on the school’s clock', async () => {
  world.runClockFrom('2027-03-28T22:50:00Z');
  const maya = await world.addStudentInCycle('2027-03-22T08:00:00Z', '2027-03-29T15:00:00Z');
  await maya.save({ v1: 3 });
  const page = await signedIn(maya, {
    timezoneId: 'Pacific/Auckland',
    clockError: Date.parse(world.at()) - Date.now(),
  });
  await sees(page, 'Sunday 28 March');
  await sees(page, 'Questionnaire open until 29 Mar');
  await sees(page, '1/30');

  await page.clock.setSystemTime('2027-03-28T23:01:00Z');
  await sees(page, 'Monday 29 March');
  await sees(page, 'Questionnaire closes today at 4 pm');

  await page.clock.setSystemTime('2027-03-29T15:01:00Z');
  await sees(page, 'No open cycle');
  await sees(page, /closed before you submitted. We have kept your 1 answer/);
});

test('a new student’s Report says what to do first', async () => {
  const page = await signedIn(await world.addStudentInCycle());
  await link(page, 'Report').click();
  await sees(page, 'Complete your first questionnaire to see your report.');
  await button(page, 'Go to the questionnaire').click();
  await sees(page, 'Before you start');
  await page.goBack();
  await sees(page, 'No report yet');
});

test('the Report compares cycles, switches between nine, and reads offline', async () => {
  world.runClockFrom('2027-03-10T10:00:00Z');
  const maya = await world.addStudent();
  for (let number = 1; number <= 9; number++) {
    const opens = (number - 10) * 120 * DAY;
    const { id: cycleId } = await world.addCycle(
      maya.schoolId,
      world.at(opens),
      world.at(opens + DAY),
    );
    const answers = answersScoring({ V: number, E: 7, S: 4, P: number % 2 ? 8 : 5, A: 10 });
    await submit(world, maya, { cycleId, answers }, new Date(world.at(opens)));
  }
  const page = await signedIn(maya);
  await offlineReady(page);
  await page.context().setOffline(true);
  await page.goto('/report');
  await sees(page, 'Cycle 9 · 10 Nov 2026');
  await sees(page, 'Strongest: Attitude');
  await sees(page, 'Up 3 since July');
  await expect(page.getByText('Start here').locator('..')).toContainText('Systems');

  await radio(page, 'Mar 2024').click();
  await expect(page).toHaveURL('/report?cycle=1');
  await page.reload();
  await expect(radio(page, 'Mar 2024')).toBeInViewport();
  await expect(page.getByRole('img', { name: /^Vision 1 out of 10. Effort/ })).toBeVisible();
});

test('the Report prints on one page, with the student’s name as text', async () => {
  const maya = await world.addStudentInCycle();
  const displayName = 'Maya <img src=x> O’Kafor';
  await world.db.updateTable('students').set({ displayName }).where('id', '=', maya.id).execute();
  await maya.submit(everyAnswer(2));
  const page = await signedIn(maya, { colorScheme: 'dark' });
  await button(page, 'Read your report').click();
  const printed = new Promise((resolve) => page.exposeFunction('onPrint', resolve));
  await page.evaluate('window.print = () => window.onPrint(); null');
  await Promise.all([printed, button(page, 'Print or save as PDF').click()]);

  const pdf = (await page.pdf({ format: 'A4' })).toString('latin1');
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(displayName);
  await expect(page.getByRole('navigation')).toBeHidden();
});
