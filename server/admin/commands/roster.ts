import { resolve } from 'node:path';
import type { Command } from 'commander';
import { plural } from '@fivefold/core/text';
import { addToRoster, importRoster, type RosterReport } from '../../roster/importRoster';
import {
  changeEmail,
  eraseLeavers,
  listRoster,
  studentByEmail,
  takeOffRoster,
  type StudentRow,
} from '../../roster/members';
import type { Admin } from '../Admin';
import { readRosterFile } from '../files/rosterFile';
import { columns, examples } from '../layout';
import * as values from '../values';
import { forSchool } from './forSchool';

interface ImportFlags {
  dryRun?: boolean;
  removeMissing?: boolean;
}

function describe(report: RosterReport, { removeMissing }: ImportFlags = {}): string[] {
  const { added, restored, changed, skipped, missing, unchanged } = report;
  const groups = Object.entries({
    Added: added,
    'Put back': restored,
    Changed: changed,
    'Skipped, as their account was deleted': skipped,
    [removeMissing ? 'Missing, so removed' : 'Missing, but kept']: missing,
  });
  return [
    ...groups.flatMap(([label, entries]) =>
      entries.map(
        ({ email, displayName, yearGroup }) =>
          `${label}: ${displayName} <${email}>${yearGroup ? `, ${yearGroup}` : ''}`,
      ),
    ),
    `${added.length + restored.length} added, ${changed.length} changed, ${unchanged.length} unchanged, ${missing.length} missing.`,
  ];
}

function standingOf({ rostered, deletionRequestedAt }: StudentRow): string {
  return `${rostered ? 'on the roster' : 'removed'}${deletionRequestedAt ? ', asked for deletion' : ''}`;
}

export function rosterCommands(program: Command, admin: Admin): void {
  const roster = program
    .command('roster')
    .description('say who may use Fivefold at a school')
    .addHelpText(
      'after',
      examples(
        'roster import oak students.csv --dry-run',
        'roster add oak zoe@oak.example --name "Zoë Hart" --year 9',
      ),
    );
  const aboutStudent = (name: string, description: string): Command =>
    roster
      .command(`${name} <slug>`)
      .description(description)
      .argument('<email>', 'the student’s school email', values.email);

  roster
    .command('import <slug> <file>')
    .description('add and update students from a CSV export')
    .option('--dry-run', 'show what would happen, and change nothing')
    .option('--remove-missing', 'remove students who are not in the file')
    .action(
      forSchool(admin, async (db, school, file: string, flags: ImportFlags) => {
        const { items, problems, passedOver } = await readRosterFile(resolve(admin.folder, file));
        const lines = describe(
          await importRoster(db, school.id, items, { ...flags, problems }),
          flags,
        );
        if (passedOver > 0)
          lines.push(
            `Passed over ${plural(passedOver, 'row')}: staff, switched-off accounts or repeats.`,
          );
        if (flags.dryRun) lines.push('This was a dry run. Nothing was changed.');
        return lines;
      }),
    );

  roster
    .command('list <slug>')
    .description('list the students')
    .action(
      forSchool(admin, async (db, school) =>
        columns(
          ['Email', 'Name', 'Year', 'Standing'],
          (await listRoster(db, school.id)).map((s) => [
            s.email,
            s.displayName,
            s.yearGroup,
            standingOf(s),
          ]),
        ),
      ),
    );

  aboutStudent('add', 'add, rename or put back one student')
    .requiredOption('--name <name>', 'first name, then last', values.name)
    .option('--year <year>', 'such as 9', values.yearGroup)
    .action(
      forSchool(
        admin,
        async (db, school, email: string, { name, year }: { name: string; year?: string }) =>
          describe(await addToRoster(db, school.id, { email, displayName: name, yearGroup: year })),
      ),
    );

  aboutStudent('remove', 'take a student off the roster, keeping their work').action(
    forSchool(admin, async (db, school, email: string) => {
      await takeOffRoster(db, [(await studentByEmail(db, school.id, email)).id]);
      return `Removed ${email}. Their work is kept.`;
    }),
  );

  aboutStudent('change-email', 'move a student and their work to another address')
    .argument('<new>', 'their new address', values.email)
    .action(
      forSchool(admin, async (db, school, email: string, newEmail: string) => {
        await changeEmail(db, await studentByEmail(db, school.id, email), newEmail);
        return `Changed to ${newEmail}. They sign in afresh, with Microsoft, Google or an emailed code.`;
      }),
    );

  roster
    .command('erase <slug>')
    .description('delete leavers and all their work, for good')
    .argument('<email...>', 'their school emails', values.emails)
    .action(
      forSchool(admin, async (db, school, emails: string[]) => {
        await eraseLeavers(db, school.id, emails);
        return emails.map((email) => `Erased ${email}.`);
      }),
    );
}
