import { expect, test } from 'vitest';
import { scratchFile } from '@fivefold/test/scratchFile';
import { everyAnswer, startWorld } from '@fivefold/test/world';
import { adminProgram } from '../program';

const world = await startWorld();

/** Runs a command. Values put into the template are single arguments. */
async function admin(words, ...values) {
  const args = words.flatMap((part, at) => [
    ...part.split(' ').filter(Boolean),
    ...values.slice(at, at + 1),
  ]);
  const output = [];
  const print = (text) => output.push(text);
  await adminProgram({
    database: async () => world.db,
    clock: world.clock,
    folder: '/',
    print,
    printFile: print,
  }).parseAsync(args, { from: 'user' });
  return output.join('\n');
}

const roster = (...rows) => scratchFile(['Name,Email,Year', ...rows].join('\n'));

async function mayaWithReport() {
  const maya = await world.addStudentInCycle();
  await maya.submit(everyAnswer(5));
  const { slug } = await world.db
    .selectFrom('schools')
    .select('slug')
    .where('id', '=', maya.schoolId)
    .executeTakeFirst();
  return { ...maya, slug };
}

test('an import reports its changes, repeats harmlessly, and removes nobody unasked', async () => {
  await admin`school add oak --name Oak --time-zone Europe/London`;
  const september = roster('Al Lee,al@oak.example,7', 'Bo Ray,bo@oak.example,7');
  expect(await admin`roster import oak ${september} --dry-run`).toContain('2 added');
  expect(await admin`roster import oak ${september}`).toContain('2 added');
  expect(await admin`roster import oak ${september}`).toBe(
    '0 added, 0 changed, 2 unchanged, 0 missing.',
  );

  const nextYear = roster('Al Lee,al@oak.example,8');
  expect(await admin`roster import oak ${nextYear}`).toMatch(
    /Changed: Al Lee.*Year 8\nMissing, but kept: Bo Ray/,
  );
  expect(await admin`roster list oak`).not.toContain('removed');
  await admin`roster import oak ${nextYear} --remove-missing`;
  expect(await admin`roster list oak`).toMatch(/Bo Ray.*removed/);
});

test('every bad row is listed, and stops the whole import', async () => {
  const [maya, elsewhere] = [await mayaWithReport(), await world.addStudent()];
  const file = roster(
    'Good Row,good@elm.example,7',
    'No Address,,7',
    `Far Away,${elsewhere.email},7`,
    `Mina Okafor,${maya.email},7`,
    'Twin,good@elm.example,7',
  );
  await expect(admin`roster import ${maya.slug} ${file}`).rejects.toThrow(
    /^Row 3: .*missing.\nRow 4: .*another school.*\nRow 5: .*belongs to Maya.*\nRow 6: .*also in row 2/,
  );
  expect(await admin`roster list ${maya.slug}`).not.toContain('Good Row');
});

test('a new surname is a change of name, unless it comes with a lower year', async () => {
  const { slug, email } = await mayaWithReport();
  await expect(admin`roster import ${slug} ${roster(`Maya Jones,${email},7`)}`).rejects.toThrow(
    'belongs to Maya Okafor',
  );
  expect(await admin`roster import ${slug} ${roster(`Maya Jones,${email},12`)}`).toContain(
    '1 changed',
  );
});

test('a leaver keeps their work if put back, and their address is not given away until they are erased', async () => {
  const { slug, email, call, reports } = await mayaWithReport();
  await admin`roster remove ${slug} ${email}`;
  expect((await call('GET', '/reports')).body.code).toBe('not_rostered');
  const newcomer = roster(`Max Okafor,${email},7`);
  await expect(admin`roster import ${slug} ${newcomer}`).rejects.toThrow('belongs to a leaver');
  await admin`roster add ${slug} ${email} --name ${'Maya Okafor'}`;
  expect(await reports()).toHaveLength(1);

  await admin`roster erase ${slug} ${email}`;
  expect(await admin`roster import ${slug} ${newcomer}`).toContain('1 added');
  expect((await call('GET', '/reports')).body.code).toBe('deleted');
  expect(await admin`results ${slug} 1`).toContain('Max Okafor,Year 7,not started');
});

test('a change of address keeps the work and closes the old ways in', async () => {
  const { slug, email, call } = await mayaWithReport();
  await expect(
    admin`roster change-email ${slug} ${email} ${(await world.addStudent()).email}`,
  ).rejects.toThrow('someone else');
  await admin`roster change-email ${slug} ${email} Moved@school.example`;
  expect((await call('GET', '/reports')).status).toBe(401);
  expect((await world.signIn('moved@school.example')).token).toBeUndefined();
  expect(await admin`results ${slug} 1`).toContain(
    'moved@school.example,Maya Okafor,Year 11,submitted',
  );
});

test('cycles are scheduled, closed early and extended on the school’s clock, and never overlap', async () => {
  world.stopClockAt('2027-03-25T10:00:00Z');
  const { slug } = await world.addSchool();
  expect(await admin`cycle add ${slug} --opens 2027-03-22 --closes ${'2027-03-29 16:00'}`).toMatch(
    /Mon 29 Mar 2027 16:00 BST +open/,
  );
  expect(await admin`cycle add ${slug} --opens 2027-06-07 --closes 2027-06-11`).toMatch(
    /2 .*end of Fri 11 Jun 2027 BST +scheduled/,
  );
  expect(await admin`cycle change ${slug} 1 --closes now`).toContain('closed');
  expect(await admin`cycle change ${slug} 1 --closes 2027-06-06`).toContain('open');
  await expect(admin`cycle change ${slug} 1 --closes 2027-06-07`).rejects.toThrow(
    'overlap cycle 2',
  );
  await expect(admin`cycle change ${slug} 2 --closes 2027-06-01`).rejects.toThrow(
    'close after it opens',
  );
  await expect(admin`cycle change ${slug} 3 --closes now`).rejects.toThrow('no cycle 3');
});

test('results open in Excel: accents survive, a formula stays text, and a leaver who answered is listed', async () => {
  const { slug, email } = await mayaWithReport();
  await admin`roster add ${slug} a@ash.example --name =1+1`;
  await admin`roster add ${slug} b@ash.example --name ${'Zoë "Z" Hart'} --year 9`;
  await admin`roster remove ${slug} ${email}`;
  expect((await admin`results ${slug} 1`).split('\r\n')).toEqual([
    '\ufeffEmail,Name,Year group,State,Vision,Effort,Systems,Practice,Attitude',
    "a@ash.example,'=1+1,,not started,,,,,",
    'b@ash.example,"Zoë ""Z"" Hart",Year 9,not started,,,,,',
    `${email},Maya Okafor,Year 11,submitted,10,9,9,9,9`,
    '',
  ]);
});

test('homework and comments reach only whom they are for, and only their own school can withdraw them', async () => {
  const { slug, email, call, schoolId } = await mayaWithReport();
  await world.addStudent(schoolId, { yearGroup: 'Year 7' });
  const file = scratchFile('prompt,answer\n2 + 2,4');
  const idIn = (output) => output.split(' ').at(-1);
  await expect(
    admin`homework assign ${slug} ${file} --title Sums --xp 5 --to nobody@school.example`,
  ).rejects.toThrow('Not on this school’s roster');
  const setId = idIn(await admin`homework assign ${slug} ${file} --title Sums --xp 5 --year y11`);
  const commentId = idIn(await admin`comment send ${slug} ${email} --role Tutor --body Hello`);
  await call('PUT', `/homework-progress/${setId}`, { answers: { 1: '4' } });
  expect(await admin`homework list ${slug}`).toContain('1 of 1');

  const other = await world.addSchool();
  await expect(admin`homework withdraw ${other.slug} ${setId}`).rejects.toThrow('no homework');
  await expect(admin`comment withdraw ${other.slug} ${commentId}`).rejects.toThrow(
    'could not be found',
  );
  await admin`homework withdraw ${slug} ${setId}`;
  await admin`comment withdraw ${slug} ${commentId}`;
  expect((await call('GET', '/assignments')).body).toMatchObject({ homework: [], comments: [] });
});
