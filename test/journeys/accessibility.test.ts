import axe from 'axe-core';
import { beforeEach, test } from 'vitest';
import { seedDemo } from '@fivefold/dev/demo/seed';
import { awkwardStates } from '../support/awkwardStates';
import { expect, LAPTOP, PHONE, startJourneys } from '../support/journey';
import { tour } from '../support/tour';

const { world, openDevice } = await startJourneys();
await seedDemo(world);
beforeEach(() => world.db.deleteFrom('responses').where('submittedAt', 'is', null).execute());

const A_LONG_WALK = 240_000;

async function violationsOn(page) {
  // Loading axe takes longer than running it, so each page load does it once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'], preload: false })).violations,
  );
}

/** The text that runs off the side of the screen, or out of its own box. */
function clippedText() {
  const inSelector = (element) => element.closest('[aria-label="Cycle"]');
  return [...document.querySelectorAll('[dir="auto"]:not([aria-hidden])')]
    .filter((element) => element.checkVisibility() && !inSelector(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        left < 0 ||
        right > window.innerWidth ||
        (element.tagName !== 'INPUT' && element.scrollWidth > element.clientWidth + 1)
      );
    })
    .map((element) => element.textContent);
}

async function doubleTextSize(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await expect(page.getByText('Keep me signed in')).toHaveCSS('font-size', '30px');
}

const WALKS = {
  'screen and dialog': tour,
  'awkward state': (page, look) => awkwardStates(world, page, look),
};
const TINY = { width: 320, height: 568 };

test.each([
  ['screen and dialog', 'light', 'a phone', PHONE],
  ['screen and dialog', 'dark', 'a laptop', LAPTOP],
  ['screen and dialog', 'dark', '320 px with double-size text', TINY],
  ['awkward state', 'light', 'a laptop', LAPTOP],
  ['awkward state', 'dark', '320 px with double-size text', TINY],
])(
  'every %s passes axe and clips nothing: %s, %s',
  async (walk, colorScheme, _device, viewport) => {
    const page = await openDevice({ colorScheme, viewport, reducedMotion: 'reduce' });
    if (viewport === TINY) await doubleTextSize(page);
    const findings = [];
    await WALKS[walk](page, async (screen) => {
      for (const { id, nodes } of await violationsOn(page))
        findings.push(`${screen}: ${id}: ${nodes[0].html.slice(0, 200)}`);
      for (const words of await page.evaluate(clippedText))
        findings.push(`${screen}: clipped: ${words}`);
    });
    expect(findings).toEqual([]);
  },
  A_LONG_WALK,
);
