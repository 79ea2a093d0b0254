import type { Command } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { DIMENSION_NAMES, DIMENSIONS } from '@fivefold/core/dimensions';
import { cycleByNumber } from '../../cycles/cycles';
import { cycleResults } from '../../reports/results';
import type { Admin } from '../Admin';
import { examples } from '../layout';
import { forSchool } from './forSchool';

const HEADINGS = [
  'Email',
  'Name',
  'Year group',
  'State',
  ...DIMENSIONS.map((d) => DIMENSION_NAMES[d]),
];

// Excel needs the byte-order mark to read accents, and would run a name such as =1+1.
const FOR_EXCEL = {
  bom: true,
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: ';',
} as const;

export function resultsCommand(program: Command, admin: Admin): void {
  program
    .command('results <slug> <number>')
    .description('print a cycle’s scores as CSV')
    .addHelpText('after', examples('results oak 1 > results.csv'))
    .action(
      forSchool(admin, async (db, school, number: string) => {
        const cycle = await cycleByNumber(db, school.id, number);
        const results = await cycleResults(db, school.id, cycle.id);
        const rows = results.map(({ email, displayName, yearGroup, state, scores }) => [
          email,
          displayName,
          yearGroup,
          state,
          ...DIMENSIONS.map((d) => scores?.[d]),
        ]);
        admin.printFile(stringify([HEADINGS, ...rows], FOR_EXCEL));
        return [];
      }),
    );
}
