import { expect, test } from 'vitest';
import { scratchFile } from '@fivefold/test/scratchFile';
import { readHomeworkFile } from './homeworkFile';
import { readRosterFile } from './rosterFile';

const CLEAN = 'Forename,Surname,Email,Year Group\nZoë,Hart,zoe@oak.example,9\n';
const ZOE = { email: 'zoe@oak.example', displayName: 'Zoë Hart' };

test.each(
  Object.entries({
    'a byte-order mark': `\ufeff${CLEAN}`,
    'semicolons and CRLF': `sep=;\n${CLEAN}`.replaceAll(',', ';').replaceAll('\n', '\r\n'),
    'tabs and an empty cell':
      'Forename\tMiddle\tSurname\tEmail\tYear\nZoë\t\tHart\tzoe@oak.example\t9',
    'titles and empty rows': `Oak Academy; "all" pupils\n\n,,,\n${CLEAN},,,\n\n`,
    'capitals and stray spaces':
      ' FORENAME , surname,E-MAIL,year_group\n Zoe\u0308 , "Hart",Zoe@OAK.example ,Y9',
    'a repeated page': CLEAN + CLEAN,
    SIMS: 'Surname,Forename,Preferred Forename,UPN,Year Group,Home Email,Primary Email\nHart,Zoella,Zoë,A123456789012,Year  9,mum@home.example,zoe@oak.example',
    'SIMS with one name': 'Name,Year Group,Primary Email\n"Hart, Zoë",9,zoe@oak.example',
    Arbor:
      'Legal First Name,Legal Last Name,Year group(s) this academic year,Email Address\nZoë,Hart,Year 9,zoe@oak.example',
    OneRoster:
      'givenName,familyName,email,role,grades\nAnn,Teach,ann@oak.example,teacher,\nZoë,Hart,zoe@oak.example,student,09',
  }),
)('a roster with %s gives the same student', async (_form, content) => {
  expect(await readRosterFile(scratchFile(content))).toMatchObject({
    items: [{ ...ZOE, yearGroup: 'Year 9' }],
    problems: [],
  });
});

test.each([
  'First Name [Required],Last Name [Required],Email Address [Required]\nZoë,Hart,zoe@oak.example',
  'userPrincipalName,displayName,mail,accountEnabled\nzoe@oak.example,Zoë Hart,,True\nold@oak.example,Old Pupil,,False',
  'version:v1.0\nName [displayName] Required,User name [userPrincipalName] Required,Block sign in (Yes/No) [accountEnabled] Required\nZoë Hart,zoe@oak.example,No\nOld Pupil,old@oak.example,Yes',
])('directory export %# is read, and leaves years alone', async (content) => {
  expect(await readRosterFile(scratchFile(content))).toMatchObject({
    items: [{ ...ZOE, yearGroup: undefined }],
    problems: [],
  });
});

test.each([
  [/CSV UTF-8/, () => Buffer.from(CLEAN, 'latin1')],
  [/no header row.*never "Home Email"/, () => 'Name,Home Email\nZoë Hart,mum@home.example'],
  [/lists no students/, () => 'Name,Email\n'],
  [/Row 3: A quotation mark/, () => `${CLEAN}"Al,Lee,al@oak.example,9\n`],
  [/larger than 20 MB/, () => Buffer.alloc(21 * 2 ** 20, 'a')],
])('a roster is refused with %s', async (cause, content) => {
  await expect(readRosterFile(scratchFile(content()))).rejects.toThrow(cause);
});

test('homework keeps its text, and an unquoted comma is never read as the answer', async () => {
  expect(
    await readHomeworkFile(scratchFile('Week 3\nAnswer;PROMPT\n007;"Say ""Bond"";\ntwice"\n')),
  ).toEqual([{ prompt: 'Say "Bond";\ntwice', answer: '007' }]);
  await expect(
    readHomeworkFile(scratchFile('prompt,answer\nAdd 1, 2,3\nNo answer,\n')),
  ).rejects.toThrow(/Row 2: It has more cells.*\nRow 3: The answer is missing/);
});

test('a stray quotation mark never swallows the rows after it', async () => {
  const file = scratchFile(
    'prompt,answer\n"To be?,Hamlet\n2 + 2,4\nWho says "Out"?,Lady Macbeth\n',
  );
  await expect(readHomeworkFile(file)).rejects.toThrow('Row 2: A quotation mark');
});

test('a spreadsheet’s error is never taken for a name or a year', async () => {
  const { problems } = await readRosterFile(
    scratchFile(`${CLEAN}#N/A,Lee,al@oak.example,9\nBo,Ray,bo@oak.example,#REF!`),
  );
  expect(problems.map(({ row }) => row)).toEqual([3, 4]);
});
