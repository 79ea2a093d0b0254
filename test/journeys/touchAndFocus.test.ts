import { setTimeout as pause } from 'node:timers/promises';
import { test } from 'vitest';
import { seedYearsOfUse } from '../support/history';
import { button, expect, field, heading, link, startJourneys } from '../support/journey';

const { world, signedIn } = await startJourneys();

async function touchPlanner() {
  const maya = await world.addStudent();
  await seedYearsOfUse(world, maya, 0.2);
  const page = await signedIn(maya, { hasTouch: true, isMobile: true });
  await page.goto('/planner');
  const box = page.getByRole('checkbox', { name: 'Read chapter 10', exact: true });
  const { x, y } = await box.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function touch({ held = 0, slid = 0 }) {
    await send('touchStart', { x: x + 22, y: y + 22 });
    if (slid) await send('touchMove', { x: x + 22, y: y + 22 - slid });
    await pause(held);
    await send('touchEnd');
    await pause(300);
  }
  return { box, touch };
}

test.each([
  ['a quick tap ticks once', {}, 'true'],
  ['a slow tap ticks once', { held: 420 }, 'true'],
  ['a tap that wobbles ticks once', { slid: 3 }, 'true'],
  ['a swipe up ticks nothing', { slid: 60, held: 150 }, 'false'],
  ['a pull down from the top ticks nothing', { slid: -60 }, 'false'],
])('%s', async (_name, gesture, ticked) => {
  const { box, touch } = await touchPlanner();
  await touch(gesture);
  expect(await box.getAttribute('aria-checked')).toBe(ticked);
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
