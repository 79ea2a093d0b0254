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

const WALKS = {
  'filled screen or dialog': tour,
  'empty, overfull or failing screen': (page, look) => awkwardStates(world, page, look),
};
const [FILLED, AWKWARD] = Object.keys(WALKS);

test.each([
  [FILLED, 'light', PHONE],
  [FILLED, 'dark', LAPTOP],
  [AWKWARD, 'light', LAPTOP],
  [AWKWARD, 'dark', PHONE],
])(
  'axe finds nothing on any %s in the %s theme',
  async (walk, colorScheme, viewport) => {
    const page = await openDevice({ colorScheme, viewport, reducedMotion: 'reduce' });
    const findings = [];
    await WALKS[walk](page, async (screen) => {
      const violations = await violationsOn(page);
      findings.push(
        ...violations.map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html.slice(0, 200)}`),
      );
    });
    expect(findings).toEqual([]);
  },
  A_LONG_WALK,
);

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

test.each([FILLED, AWKWARD])(
  'every %s can be read and reached with double-size text at 320 px',
  async (walk) => {
    const page = await openDevice({ viewport: { width: 320, height: 568 } });
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.reload();
    await expect(page.getByText('Keep me signed in')).toHaveCSS('font-size', '30px');

    const findings = [];
    await WALKS[walk](page, async (screen) =>
      findings.push(...(await page.evaluate(clippedText)).map((words) => `${screen}: ${words}`)),
    );
    expect(findings).toEqual([]);
  },
  A_LONG_WALK,
);
