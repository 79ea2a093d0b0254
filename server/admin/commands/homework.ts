import { resolve } from 'node:path';
import type { Command } from 'commander';
import { MAX_LENGTH } from '@fivefold/core/limits';
import { plural } from '@fivefold/core/text';
import { assignHomework, summariseHomework, withdrawHomework } from '../../assignments/setting';
import type { Queries } from '../../database/connection';
import { listRoster } from '../../roster/members';
import type { Admin } from '../Admin';
import { readHomeworkFile } from '../files/homeworkFile';
import { columns, examples } from '../layout';
import { readTime, showDeadline } from '../times';
import * as values from '../values';
import { forSchool } from './forSchool';

const MAX_XP = 1000;

interface Audience {
  to?: string[];
  year?: string;
  all?: boolean;
}

async function studentIdsFor(
  db: Queries,
  schoolId: string,
  { to, year, all }: Audience,
): Promise<string[]> {
  if ([to, year, all].filter(Boolean).length !== 1)
    throw new Error('Say who it is for, with just one of --to, --year and --all.');
  const roster = (await listRoster(db, schoolId)).filter(({ rostered }) => rostered);
  const unmatched = new Set(to);
  const chosen = roster.filter(
    ({ email, yearGroup }) =>
      all || unmatched.delete(email) || (year && yearGroup?.toLowerCase() === year.toLowerCase()),
  );
  if (unmatched.size > 0)
    throw new Error(`Not on this school’s roster: ${[...unmatched].join(', ')}.`);
  if (chosen.length === 0) throw new Error(`Nobody is on the roster${year ? ` in ${year}` : ''}.`);
  return chosen.map(({ id }) => id);
}

export function homeworkCommands(program: Command, admin: Admin): void {
  const homework = program
    .command('homework')
    .description('set homework that Fivefold marks')
    .addHelpText(
      'after',
      examples('homework assign oak cells.csv --title "Cells" --xp 10 --due 2027-03-12 --year 9'),
    );

  homework
    .command('assign <slug> <file>')
    .description('set the questions in a CSV file with the columns prompt and answer')
    .requiredOption(
      '--title <title>',
      'as students see it',
      values.text('title', MAX_LENGTH.homeworkTitle),
    )
    .requiredOption('--xp <points>', 'for each right answer', values.wholeNumber(MAX_XP))
    .option('--due <time>', 'a bare date is the end of that day')
    .option('--to <email...>', 'for these students', values.emails)
    .option('--year <year>', 'for a year group', values.yearGroup)
    .option('--all', 'for the whole school')
    .action(
      forSchool(
        admin,
        async (
          db,
          { id: schoolId, timeZone },
          file: string,
          { title, xp, due, ...audience }: Audience & { title: string; xp: number; due?: string },
        ) => {
          const dueAt = due ? readTime(due, timeZone, 'end', admin.clock()) : null;
          const questions = await readHomeworkFile(resolve(admin.folder, file));
          const studentIds = await studentIdsFor(db, schoolId, audience);
          const id = await assignHomework(
            db,
            { schoolId, studentIds, title, questions, xpPerItem: xp, dueAt },
            admin.clock(),
          );
          const when = dueAt ? `, due ${showDeadline(dueAt, timeZone)}` : '';
          return [
            `Set "${title}" (${plural(questions.length, 'question')}) for ${plural(studentIds.length, 'student')}${when}.`,
            `Its id is ${id}`,
          ];
        },
      ),
    );

  homework
    .command('withdraw <slug>')
    .description('take a set back, with its answers and XP')
    .argument('<id>', 'from "homework list"', values.uuid)
    .action(
      forSchool(
        admin,
        async (db, school, id: string) =>
          `Withdrew "${await withdrawHomework(db, school.id, id)}".`,
      ),
    );

  homework
    .command('list <slug>')
    .description('list the sets')
    .action(
      forSchool(admin, async (db, { id, timeZone }) =>
        columns(
          ['Id', 'Title', 'Due', 'Finished'],
          (await summariseHomework(db, id)).map((set) => [
            set.id,
            set.title,
            set.dueAt && showDeadline(set.dueAt, timeZone),
            `${set.finished} of ${set.students}`,
          ]),
        ),
      ),
    );
}
