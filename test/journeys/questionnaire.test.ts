import { describe, test } from 'vitest';
import { DAY, HOUR, SECOND } from '@fivefold/core/durations';
import { STATEMENTS } from '@fivefold/server/programme/statements';
import {
  button,
  expect,
  heading,
  LAPTOP,
  offlineReady,
  radio,
  sees,
  startJourneys,
  storedOn,
} from '../support/journey';
import { everyAnswer } from '../support/world';

const { world, signedIn } = await startJourneys();
const chart = (page) => page.getByRole('img', { name: /^Vision \d+ out of 10/ });

async function atFirstStatement(student, device = {}) {
  const page = await signedIn(student, device);
  await button(page, 'Start the questionnaire').press('Enter');
  await button(page, 'Start').press('Enter');
  await expect(heading(page, '1 of 30')).toBeVisible();
  return page;
}

async function atLastStatement(student) {
  await student.save({ ...everyAnswer(3), a6: undefined });
  const page = await signedIn(student);
  await button(page, 'Carry on').click();
  await expect(heading(page, '30 of 30')).toBeVisible();
  return page;
}

async function submit(page) {
  await button(page, 'Submit').press('Enter');
  await button(page, 'Yes, submit').press('Enter');
}

async function answerAndGoOn(page, label) {
  await radio(page, label).click();
  await button(page, 'Next').click();
}

describe('from start to Report', () => {
  test('by touch, with every answer 5: Vision is 10', async () => {
    const page = await atFirstStatement(await world.addStudentInCycle());
    for (const { text } of STATEMENTS) {
      await expect(heading(page, text)).toBeVisible();
      await answerAndGoOn(page, 'Strongly agree');
    }
    await submit(page);
    await expect(page).toHaveURL('/report');
    await expect(chart(page)).toHaveAccessibleName(
      'Vision 10 out of 10. Effort 9 out of 10. Systems 9 out of 10. Practice 9 out of 10. Attitude 9 out of 10',
    );
  });

  test('by keyboard, with every answer 1: Vision is 1', async () => {
    const page = await atFirstStatement(await world.addStudentInCycle(), { viewport: LAPTOP });
    for (const { text } of STATEMENTS) {
      await expect(page.locator('h2[aria-live]')).toHaveText(text);
      await page.keyboard.press('1');
      await page.keyboard.press('Enter');
    }
    await submit(page);
    await expect(chart(page)).toHaveAccessibleName(/^Vision 1 out of 10. Effort 3 out/);
  });
});

test('the arrow keys move through the scale and leave the statement where it is', async () => {
  const page = await atFirstStatement(await world.addStudentInCycle());
  await radio(page, 'Strongly disagree').focus();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp'])
    await page.keyboard.press(key);
  await expect(radio(page, 'In between')).toBeChecked();
  await expect(heading(page, '1 of 30')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(heading(page, '2 of 30')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('on a small phone, the whole scale shows under every statement', async () => {
  const page = await atFirstStatement(await world.addStudentInCycle(), {
    viewport: { width: 320, height: 568 },
  });
  for (const { text } of STATEMENTS) {
    await expect(heading(page, text)).toBeInViewport();
    await expect(radio(page, 'Strongly agree')).toBeInViewport({ ratio: 1 });
    await page.keyboard.type('3\n');
  }
});

test('the review holds Submit back until a skipped statement is answered', async () => {
  const page = await atLastStatement(await world.addStudentInCycle());
  await button(page, 'Skip for now').click();
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, /Not answered yet/).click();
  await radio(page, 'Agree').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Submit')).toBeEnabled();
});

test('a double tap on the last Next does not submit', async () => {
  const maya = await world.addStudentInCycle();
  const page = await atLastStatement(maya);
  await radio(page, 'Agree').click();
  await button(page, 'Next').dblclick();
  await expect.poll(maya.saved).toMatchObject({ a6: 4 });
  expect(await maya.reports()).toEqual([]);
});

describe('no answer is lost', () => {
  test('by a reload straight after a tap', async () => {
    const maya = await world.addStudentInCycle();
    const page = await atFirstStatement(maya);
    for (const place of ['2 of 30', '3 of 30']) {
      await radio(page, 'Agree').click();
      await page.reload();
      await expect(heading(page, place)).toBeVisible();
    }
    await sees(page, 'Saved');
    expect(await maya.saved()).toEqual({ v1: 4, e1: 4 });
  });

  test('by answering offline and restarting; Submit waits for a connection', async () => {
    const maya = await world.addStudentInCycle();
    const page = await atLastStatement(maya);
    await offlineReady(page);
    await page.context().setOffline(true);
    await radio(page, 'Agree').click();
    await page.reload();
    await submit(page);
    await sees(page, 'Connect to submit');

    await page.context().setOffline(false);
    await expect.poll(maya.saved).toMatchObject({ a6: 4 });
    expect(await maya.reports()).toEqual([]);
    await submit(page);
    await expect(heading(page, 'Your report')).toBeVisible();
  });

  test('by two devices answering different statements', async () => {
    const maya = await world.addStudentInCycle();
    const [phone, laptop] = [await atFirstStatement(maya), await atFirstStatement(maya)];
    await radio(phone, 'Agree').click();
    await button(laptop, 'Skip for now').click();
    await radio(laptop, 'Disagree').click();
    await expect.poll(maya.saved).toEqual({ v1: 4, e1: 2 });
    await phone.reload();
    await expect(heading(phone, '3 of 30')).toBeVisible();
  });

  test('by the cycle closing midway, even for answers that came too late', async () => {
    const maya = await world.addStudentInCycle();
    const page = await atFirstStatement(maya);
    await offlineReady(page);
    await page.context().setOffline(true);
    await answerAndGoOn(page, 'Agree');
    await world.moveClose(maya.cycle, world.at(HOUR));
    world.runClockFrom(world.at(2 * HOUR));
    await page.clock.setSystemTime(world.at());
    await answerAndGoOn(page, 'Disagree');

    await page.context().setOffline(false);
    await sees(page, 'Cycle closed');
    await sees(page, /We have kept your 2 answers/);
    await expect.poll(() => storedOn(page)).toContain('refusal');
    expect(await maya.saved()).toEqual({ v1: 4 });

    await world.moveClose(maya.cycle, world.at(DAY));
    await page.reload();
    await expect(heading(page, '3 of 30')).toBeVisible();
    await expect.poll(maya.saved).toEqual({ v1: 4, e1: 2 });
  });

  test('by a device’s clock being a day out: the newest answer wins', async () => {
    const maya = await world.addStudentInCycle(world.at(-HOUR), world.at(HOUR));
    const fast = await atFirstStatement(maya, { clockError: DAY });
    const slow = await atFirstStatement(maya, { clockError: -DAY });
    await radio(fast, 'Strongly agree').click();
    await sees(fast, 'Saved');
    world.runClockFrom(world.at(30 * SECOND));
    await slow.clock.setSystemTime(world.at(-DAY));
    await radio(slow, 'Disagree').click();
    await expect.poll(maya.saved).toEqual({ v1: 2 });
  });
});

describe('submitting', () => {
  test('again after a lost reply gives the one Report, and a queued draft moves on', async () => {
    const maya = await world.addStudentInCycle();
    const page = await atLastStatement(maya);
    await page.context().route('**/questionnaire/draft', (route) => route.abort());
    await page
      .context()
      .route('**/submit', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await answerAndGoOn(page, 'Agree');
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url().endsWith('/submit')),
      submit(page),
    ]);
    await sees(page, 'Connect to submit');
    await expect(button(page, 'Submit')).not.toHaveAttribute('aria-busy', 'true');
    await submit(page);

    await expect(heading(page, 'Your report')).toBeVisible();
    expect(await maya.reports()).toHaveLength(1);
    expect(await maya.saved()).toMatchObject({ a6: 4 });
    expect(await storedOn(page)).not.toContain('outbox');
  });

  test('after another device did opens the Report that stands', async () => {
    const maya = await world.addStudentInCycle();
    const page = await atLastStatement(maya);
    await radio(page, 'Agree').click();
    await expect.poll(maya.saved).toMatchObject({ a6: 4 });
    await button(page, 'Next').click();
    await maya.submit(everyAnswer(5));
    await submit(page);
    await expect(chart(page)).toHaveAccessibleName(/^Vision 10/);
  });

  test('just after the school closed the cycle says "Cycle closed" and keeps the draft', async () => {
    const maya = await world.addStudentInCycle();
    await maya.save(everyAnswer(3));
    const page = await signedIn(maya);
    await button(page, 'Check and send').click();
    await world.moveClose(maya.cycle, world.at(-SECOND));
    await submit(page);
    await sees(page, 'Cycle closed');
    expect([await maya.saved(), await maya.reports()]).toEqual([everyAnswer(3), []]);
  });
});
