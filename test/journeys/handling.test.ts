import { setTimeout as pause } from 'node:timers/promises';
import { test } from 'vitest';
import { STATEMENTS } from '@fivefold/server/programme/statements';
import { seedYearsOfUse } from '../support/history';
import { button, expect, field, heading, link, startJourneys } from '../support/journey';

const { world, signedIn } = await startJourneys();

const SMALL_WITH_KEYBOARD = { width: 320, height: 380 };

async function touchScreen(path, years) {
  const maya = await world.addStudent();
  await seedYearsOfUse(world, maya, years);
  const page = await signedIn(maya, { hasTouch: true, isMobile: true });
  await page.goto(path);
  const box = page.getByRole('checkbox', { name: 'Read chapter 10', exact: true });
  const devtools = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function touch({ held = 0, slid = 0 }) {
    const { x, y } = await box.boundingBox();
    await send('touchStart', { x: x + 22, y: y + 22 });
    if (slid) await send('touchMove', { x: x + 22, y: y + 22 - slid });
    await pause(held);
    await send('touchEnd');
    await pause(300);
  }
  return { page, box, touch, send };
}

test('any kind of tap ticks a task once, and no swipe does', async () => {
  const { box, touch } = await touchScreen('/', 0.03);
  for (const [name, gesture, ticked] of [
    ['a quick tap', {}, 'true'],
    ['a slow tap', { held: 420 }, 'false'],
    ['a pull down from the top', { slid: -60 }, 'false'],
    ['a swipe up', { slid: 60, held: 150 }, 'false'],
    ['a tap that wobbles', { slid: 3 }, 'true'],
  ]) {
    await touch(gesture);
    await expect(box, name).toHaveAttribute('aria-checked', ticked);
  }
});

test('a touch that stops a flying list opens nothing', async () => {
  const { page, send } = await touchScreen('/planner', 1);
  await button(page, /^Show all/)
    .first()
    .tap();
  await pause(500);
  const steps = [700, 620, 540, 460, 380].map((y, at) => [
    at ? 'touchMove' : 'touchStart',
    { x: 200, y },
  ]);
  for (const step of [...steps, ['touchEnd'], ['touchStart', { x: 200, y: 400 }], ['touchEnd']])
    await send(...step);
  await pause(500);
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('the focus moves to each new screen, and Tab never reaches one that is hidden', async () => {
  const maya = await world.addStudent();
  await world.setHomework(maya);
  const page = await signedIn(maya);
  await link(page, 'Assignments').press('Enter');
  await expect(heading(page, 'Assignments')).toBeFocused();
  await button(page, /^Forces/).press('Enter');
  await pause(300);
  await expect(field(page, 'Your answer')).toBeFocused();

  const reached = new Set();
  for (let presses = 0; presses < 8; presses++) {
    await page.keyboard.press('Tab');
    reached.add(
      await page.evaluate(() => {
        const { tagName, ariaLabel, textContent } = document.activeElement;
        return tagName !== 'BODY' && (ariaLabel ?? textContent);
      }),
    );
  }
  expect([...reached].filter(Boolean).sort()).toEqual(['Check my answer', 'Close', 'Your answer']);

  await button(page, 'Close').press('Enter');
  await expect(heading(page, 'Assignments')).toBeFocused();
});

test('a screen reader is given the first statement with the title, and each later one as it comes', async () => {
  const page = await signedIn(await world.addStudentInCycle());
  for (const name of ['Start the questionnaire', 'Start']) await button(page, name).press('Enter');
  await expect(heading(page, '1 of 30')).toBeFocused();
  await expect(heading(page, '1 of 30')).toHaveAccessibleDescription(STATEMENTS[0].text);
  await page.keyboard.type('4\n');
  await expect(heading(page, STATEMENTS[1].text)).toHaveAttribute('aria-live', 'polite');

  await page.keyboard.type('4');
  await button(page, 'Back').press('Enter');
  await expect(heading(page, '1 of 30')).toBeVisible();
});

test('on a small phone, a dialog keeps Save in view, and the browser’s Back asks before dropping text', async () => {
  const page = await signedIn(await world.addStudent(), { viewport: SMALL_WITH_KEYBOARD });
  await button(page, 'Open Planner').click();
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Read chapter 3');
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await page.goBack();
  await expect(button(page, 'Discard')).toBeInViewport({ ratio: 1 });
  await expect(field(page, 'Title')).toHaveValue('Read chapter 3');
});

test('on a small phone, the right answer to a homework question scrolls into view', async () => {
  const maya = await world.addStudent();
  const page = await signedIn(maya, { viewport: SMALL_WITH_KEYBOARD });
  await page.goto(`/homework/${await world.setHomework(maya)}`);
  await field(page, 'Your answer').fill('Einstein');
  await button(page, 'Check my answer').click();
  await expect(page.getByText(/^The answer is/)).toBeInViewport({ ratio: 1 });
});
