import { AxeBuilder } from '@axe-core/playwright';
import { beforeEach, test } from 'vitest';
import { seedDemo } from '@fivefold/dev/demo/seed';
import { expect, LAPTOP, PHONE, startJourneys } from '../support/journey';
import { tour } from '../support/tour';

const { world, openDevice } = await startJourneys();
await seedDemo(world);
beforeEach(() => world.db.deleteFrom('responses').where('submittedAt', 'is', null).execute());

const A_LONG_WALK = 240_000;

test.each([
  ['light', PHONE],
  ['dark', LAPTOP],
])(
  'axe finds nothing on any screen in the %s theme',
  async (colorScheme, viewport) => {
    const page = await openDevice({ colorScheme, viewport, reducedMotion: 'reduce' });
    const findings = [];
    await tour(page, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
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

test(
  'at 200% text on a 320 px screen, everything can be read and reached',
  async () => {
    const page = await openDevice({ viewport: { width: 320, height: 568 } });
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.reload();
    await expect(page.getByText('Keep me signed in')).toHaveCSS('font-size', '30px');

    const findings = [];
    await tour(page, async (screen) =>
      findings.push(...(await page.evaluate(clippedText)).map((words) => `${screen}: ${words}`)),
    );
    expect(findings).toEqual([]);
  },
  A_LONG_WALK,
);
