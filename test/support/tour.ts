import { DEMO_PASSWORD, LOGINS } from '@fivefold/dev/demo/logins';
import { button, field, hub, link, radio, text, typeSignIn } from './chromium';

/** Walks the demo student through every screen and dialog, calling `look(name)` at each. It changes none of her work but her draft. */
export async function tour(page, look) {
  const press = (name) => button(page, name).first().click();
  async function visit(name, label = name) {
    await press(name);
    await look(String(label));
  }
  async function section(name) {
    const rail = await link(page, 'Planner').isVisible();
    if (!rail && !(await link(page, 'Menu').isVisible())) await press('Go back');
    await link(page, rail ? name : 'Menu').click();
    if (!rail && name === 'Report') await look('Menu');
    if (!rail) await press(new RegExp(name));
    await look(name);
  }

  await field(page, 'School email').waitFor();
  await look('Sign-in');
  await visit('Sign in', 'Sign-in errors');
  await visit('Privacy');
  await press('Go back');
  await visit('First time, or forgot your password?');
  await field(page, 'School email').fill(LOGINS.sam.email);
  await press('Email me a code');
  await field(page, 'Code').waitFor();
  await look('Code');
  await press('Go back');

  await typeSignIn(page, LOGINS.maya.email, DEMO_PASSWORD);
  await Promise.all([hub(page).waitFor(), text(page, 'Coming up').waitFor()]);
  await look('Hub');
  await visit('Start the questionnaire');
  await press('Start');
  await radio(page, 'Agree').click();
  await look('Statement');
  await page.keyboard.type('4\n'.repeat(30));
  await look('Review');
  await visit('Submit');
  for (const name of ['Not yet', 'Go back', 'Close']) await press(name);

  const STOPS = {
    Report: [],
    Activities: [['Have a go', 'Go back']],
    Assignments: [
      [/^Cell biology/, 'Close'],
      [/^Macbeth/, 'Done'],
      [/^Programme lead/, 'Go back'],
    ],
    Planner: [[/^Hand in/, 'Cancel']],
    Calendar: [],
    Revision: [
      ['Reviewed today', 'Cancel'],
      ['Add topic', 'Cancel'],
    ],
    Settings: [
      [/^Change password/, 'Go back'],
      [/^Request deletion/, 'Keep my account'],
    ],
  };
  for (const [name, stops] of Object.entries(STOPS)) {
    await section(name);
    for (const [wayIn, wayOut] of stops) {
      await visit(wayIn);
      await press(wayOut);
    }
  }

  await visit('Sign out');
  await press(/^Yes, sign out|^Sign out and/);
  await typeSignIn(page, LOGINS.sam.email, DEMO_PASSWORD);
  await button(page, 'Retry').waitFor();
  await look('No Access');
}
