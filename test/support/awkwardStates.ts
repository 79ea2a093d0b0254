import { DAY } from '@fivefold/core/durations';
import { button, field, text, typeSignIn } from './chromium';
import { everyAnswer, PASSWORD } from './world';

const LONG_WORD = 'Pneumonoultramicroscopicsilicovolcanoconiosis';
const LONG_TITLE = `${LONG_WORD} and other long words from the whole of the spring term`;

async function giveLongWork(world, student) {
  const updatedAt = world.at();
  const questions = [1, 2, 3].map(() => ({ prompt: `Spell ${LONG_TITLE}`, answer: LONG_WORD }));
  const cycle = await world.addCycle(student.schoolId);
  const answers = everyAnswer(3);
  await student.call('PUT', '/questionnaire/draft', {
    cycleId: cycle.id,
    answers,
    answeredAt: everyAnswer(updatedAt),
  });
  await student.call('PUT', `/tasks/${student.id}`, {
    title: LONG_TITLE,
    dueAt: updatedAt,
    dimension: 'A',
    done: false,
    updatedAt,
  });
  await student.call('PUT', `/revision-topics/${student.id}`, {
    subject: LONG_WORD,
    topic: LONG_TITLE,
    confidence: 2,
    lastReviewedAt: null,
    updatedAt,
  });
  return {
    homework: await world.setHomework(student, {
      title: LONG_TITLE,
      questions,
      dueAt: world.at(DAY),
    }),
    comment: await world.sendComment(student, `${LONG_TITLE}.\n\n`.repeat(3)),
  };
}

/** Walks a new student through loading, failing, empty, overfull and offline screens, calling `look(name)` at each. */
export async function awkwardStates(world, page, look) {
  const school = await world.addSchool({
    name: 'The Llanfairpwllgwyngyll Church in Wales Secondary School',
  });
  const student = await world.addStudent(school.id, {
    displayName: 'Oluwatamilore-Anastasia Featherstonehaugh-Cholmondeley',
  });
  const press = (name) => button(page, name).first().click();
  async function see(name, words) {
    await text(page, words).first().waitFor();
    await look(name);
  }
  async function visit(path, state, words) {
    await page.goto(path);
    await see(`${path.split('/')[1] || 'hub'}, ${state}`, words);
  }

  // At first, calls for the student's records are never answered.
  let network = (_route) => undefined;
  await page.route(/\/api\/(?!auth|me)/, (route) => network(route));
  await typeSignIn(page, student.email, 'not the password');
  await see('wrong password', 'Email or password incorrect');
  await typeSignIn(page, student.email, PASSWORD);
  await see('hub, loading', /, Oluwa/);
  network = (route) =>
    route.fulfill({ status: 429, json: { code: 'too_many_tries', message: 'Busy' } });
  await visit('/planner', 'failing', 'This hasn’t loaded yet');
  await visit('/menu', 'failing', 'Not loaded yet');

  network = (route) => route.continue();
  await visit('/', 'empty', 'Nothing coming up');
  await visit('/questionnaire', 'closed', 'Your questionnaire cycle is closed');
  await visit('/report', 'empty', 'No report yet');
  await visit('/assignments', 'empty', 'Nothing set yet');
  await visit('/planner', 'empty', 'A clear page');
  await visit('/calendar', 'empty', 'Nothing on this day');
  await visit('/revision', 'empty', 'No topics yet');
  await visit('/menu', 'empty', 'A clear week');
  await visit('/homework/withdrawn', 'missing', 'We can’t find this one');

  const { homework, comment } = await giveLongWork(world, student);
  await visit('/', 'long', LONG_TITLE);
  await visit('/revision', 'long', LONG_TITLE);
  await visit('/assignments', 'long', LONG_TITLE);
  await visit(`/comments/${comment}`, 'long', 'Form tutor');
  await visit('/settings', 'long', 'Allow notifications');
  await press(/^Request deletion/);
  await press(/^Yes/);
  await see('deletion requested', 'Request received');
  await page.goto(`/homework/${homework}`);
  for (const [mark, answer] of [
    ['right', LONG_WORD],
    ['wrong', 'No idea'],
  ]) {
    await field(page, 'Your answer').fill(answer);
    await press('Check my answer');
    await see(`homework, ${mark}`, 'Saved');
    await press('Next question');
  }

  network = (route) => route.abort();
  await field(page, 'Your answer').fill('A guess');
  await press('Check my answer');
  await see('homework, offline', 'Waiting to be marked');
  await press('Finish');
  await look('homework, finished offline');
  await visit('/questionnaire', 'offline', 'Connect to submit');
  await visit('/planner', 'offline', 'You’re offline');
  await press(new RegExp(`^${LONG_WORD}`));
  await field(page, 'Title').fill('');
  await press('Save');
  await press('Cancel');
  await see('task, refused and unsaved', 'Give the task a title');
  await press('Delete');
  await see('task, deleted', 'Task deleted');
  await page.goto('/settings');
  await press('Sign out');
  await see('signing out with unsent work', 'Some work hasn’t been sent');
}
