import type { Command } from 'commander';
import { cycleState } from '@fivefold/core/cycles';
import type { Cycle } from '@fivefold/core/shapes/questionnaire';
import { cycleByNumber, listCycles } from '../../cycles/cycles';
import { scheduleCycle } from '../../cycles/scheduling';
import type { SchoolRow } from '../../schools/schools';
import type { Admin } from '../Admin';
import { columns, examples } from '../layout';
import { readTime, showDeadline, showTime } from '../times';
import { forSchool } from './forSchool';

const OPENS = ['--opens <time>', 'a bare date is the start of that day'] as const;
const CLOSES = ['--closes <time>', 'a bare date is the end of that day'] as const;

export function cycleCommands(program: Command, admin: Admin): void {
  const describe = ({ timeZone }: SchoolRow, cycles: Omit<Cycle, 'state'>[]): string[] =>
    columns(
      ['Cycle', 'Opens', 'Closes', 'State'],
      cycles.map((c) => [
        c.number,
        showTime(c.opensAt, timeZone),
        showDeadline(c.closesAt, timeZone),
        cycleState(c, admin.clock().getTime()),
      ]),
    );
  const timesOf = (
    { timeZone }: SchoolRow,
    opens: string,
    closes: string,
  ): { opensAt: Date; closesAt: Date } => ({
    opensAt: readTime(opens, timeZone, 'start', admin.clock()),
    closesAt: readTime(closes, timeZone, 'end', admin.clock()),
  });

  const cycle = program
    .command('cycle')
    .description('say when the questionnaire is open')
    .addHelpText(
      'after',
      examples(
        'cycle add oak --opens 2027-03-22 --closes "2027-03-29 16:00"',
        'cycle change oak 1 --closes now',
      ),
    );

  cycle
    .command('add <slug>')
    .description('schedule a cycle')
    .requiredOption(...OPENS)
    .requiredOption(...CLOSES)
    .action(
      forSchool(admin, async (db, school, { opens, closes }: { opens: string; closes: string }) =>
        describe(school, [await scheduleCycle(db, school.id, timesOf(school, opens, closes))]),
      ),
    );

  cycle
    .command('change <slug> <number>')
    .description('move a cycle, close it early or extend it')
    .option(...OPENS)
    .option(...CLOSES)
    .action(
      forSchool(
        admin,
        async (
          db,
          school,
          typed: string,
          { opens, closes }: { opens?: string; closes?: string },
        ) => {
          if (!opens && !closes) throw new Error('Say what to change, with --opens or --closes.');
          const { number, opensAt, closesAt } = await cycleByNumber(db, school.id, typed);
          return describe(school, [
            await scheduleCycle(db, school.id, {
              number,
              ...timesOf(school, opens ?? opensAt, closes ?? closesAt),
            }),
          ]);
        },
      ),
    );

  cycle
    .command('list <slug>')
    .description('list the cycles')
    .action(
      forSchool(admin, async (db, school) =>
        describe(school, await listCycles(db, school.id, admin.clock())),
      ),
    );
}
