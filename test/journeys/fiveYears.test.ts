import { test } from 'vitest';
import { seedYearsOfUse } from '../support/history';
import { button, expect, link, offlineReady, sees, startJourneys } from '../support/journey';

const { world, signedIn } = await startJourneys();

test('five years of use fit on the device, open offline, and draw only the rows near the screen', async () => {
  const maya = await world.addStudent();
  await seedYearsOfUse(world, maya, 5);
  const page = await signedIn(maya);
  await sees(page, /topics to revisit/);
  await offlineReady(page);
  await page.context().setOffline(true);
  await page.reload();

  await link(page, 'Assignments').click();
  await page.mouse.move(200, 400);
  const scrollTo = (target) =>
    expect(async () => {
      await page.mouse.wheel(0, 500);
      await expect(target).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 60_000 });

  await scrollTo(button(page, 'Show all 500'));
  await button(page, 'Show all 500').click();
  await scrollTo(page.getByText(/^Week 90\./));
  expect(await page.getByText(/^Week \d+\./).count()).toBeLessThan(70);
}, 180_000);
