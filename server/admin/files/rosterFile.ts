import type { RosterLine } from '../../roster/changes';
import * as values from '../values';
import { readTable, type Cells, type Table } from './readTable';

// Each list is in order of preference. "Home Email" is in none, since it may be a parent's.
const EMAIL = [
  'schoolemail',
  'schoolemailaddress',
  'studentemail',
  'studentemailaddress',
  'primaryemail',
  'primaryemailaddress',
  'emailaddress',
  'email',
  'mail',
  'userprincipalname',
];
// "UPN" is an address at Microsoft, and a pupil number in England.
const PERHAPS_EMAIL = ['upn', 'username'];
const FIRST_NAME = [
  'preferredforename',
  'preferredfirstname',
  'forename',
  'firstname',
  'givenname',
  'legalfirstname',
  'legalforename',
];
const LAST_NAME = [
  'preferredsurname',
  'preferredlastname',
  'surname',
  'lastname',
  'familyname',
  'legallastname',
  'legalsurname',
];
const WHOLE_NAME = ['displayname', 'name', 'fullname', 'studentname', 'pupilname', 'student'];
const YEAR = ['yeargroup', 'yeargroupsthisacademicyear', 'year', 'ncyear', 'grades', 'grade'];

function firstFilled(cells: Cells, headings: string[]): string {
  return headings.map((heading) => cells.get(heading)).find(Boolean) ?? '';
}

/** Staff, guests and switched-off accounts come in the same exports as students. */
function isCurrentStudent(cells: Cells): boolean {
  return (
    /^(student|pupil|)$/i.test(firstFilled(cells, ['role'])) &&
    !/^(false|no|0)$/i.test(firstFilled(cells, ['accountenabled', 'enableduser'])) &&
    !/^(tobedeleted|suspended|archived|inactive)$/i.test(firstFilled(cells, ['status'])) &&
    !/^(true|yes)$/i.test(firstFilled(cells, ['blocksignin'])) &&
    !/^guest$/i.test(firstFilled(cells, ['usertype']))
  );
}

function nameIn(cells: Cells): string {
  const parts = [firstFilled(cells, FIRST_NAME), firstFilled(cells, LAST_NAME)];
  const whole = firstFilled(cells, WHOLE_NAME).replace(/^([^,]+),([^,]+)$/, '$2 $1');
  return values.name(parts.every(Boolean) || !whole ? parts.join(' ') : whole);
}

function emailIn(cells: Cells): string {
  const perhaps = PERHAPS_EMAIL.map((heading) => cells.get(heading)).find((cell) =>
    cell?.includes('@'),
  );
  return values.email(firstFilled(cells, EMAIL) || (perhaps ?? ''));
}

function yearIn(cells: Cells): RosterLine['yearGroup'] {
  if (!YEAR.some((heading) => cells.has(heading))) return undefined;
  const year = firstFilled(cells, YEAR);
  return year ? values.yearGroup(year) : null;
}

export async function readRosterFile(path: string): Promise<Table<RosterLine>> {
  const seen = new Map<string, RosterLine>();
  const table = await readTable<RosterLine>(path, {
    needs:
      'a column for the school email, such as "Email" (never "Home Email"), and for the name, such as "Forename" and "Surname"',
    isHeader: (headings) =>
      [
        [...EMAIL, ...PERHAPS_EMAIL],
        [...FIRST_NAME, ...WHOLE_NAME],
      ].every((known) => known.some((heading) => headings.includes(heading))),
    read(cells, row) {
      if (!isCurrentStudent(cells)) return null;
      const line = {
        email: emailIn(cells),
        displayName: nameIn(cells),
        yearGroup: yearIn(cells),
        row,
      };
      const earlier = seen.get(line.email);
      if (!earlier) seen.set(line.email, line);
      else if (earlier.displayName !== line.displayName || earlier.yearGroup !== line.yearGroup) {
        throw new Error(
          `${line.email} is also in row ${earlier.row}, with a different name or year.`,
        );
      }
      return earlier ? null : line;
    },
  });
  if (table.items.length + table.problems.length === 0)
    throw new Error('The file lists no students.');
  return table;
}
