import { Option, type Command } from 'commander';
import { addSchool, changeSchool, listSchools, type SchoolRow } from '../../schools/schools';
import type { Admin } from '../Admin';
import { columns, examples } from '../layout';
import * as values from '../values';
import { forSchool } from './forSchool';

type Details = Pick<SchoolRow, 'name' | 'timeZone' | 'microsoftTenant' | 'googleDomain'>;

function withDetails(command: Command, required: boolean): Command {
  return command
    .addOption(
      new Option('--name <name>', 'as students see it')
        .argParser(values.name)
        .makeOptionMandatory(required),
    )
    .addOption(
      new Option('--time-zone <zone>', 'such as Europe/London')
        .argParser(values.timeZone)
        .makeOptionMandatory(required),
    )
    .option(
      '--microsoft-tenant <id>',
      'lets that tenant’s members sign in with Microsoft',
      values.uuid,
    )
    .option(
      '--google-domain <domain>',
      'lets that domain’s users sign in with Google',
      values.domain,
    );
}

function describe(schools: SchoolRow[]): string {
  return columns(
    ['Slug', 'Name', 'Time zone', 'Licence', 'Microsoft tenant', 'Google domain'],
    schools.map((s) => [
      s.slug,
      s.name,
      s.timeZone,
      s.licenceActive ? 'on' : 'off',
      s.microsoftTenant,
      s.googleDomain,
    ]),
  ).join('\n');
}

export function schoolCommands(program: Command, admin: Admin): void {
  const school = program
    .command('school')
    .description('add, change and list schools')
    .addHelpText(
      'after',
      examples(
        'school add oak --name "Oak Academy" --time-zone Europe/London',
        'school change oak --licence off',
      ),
    );

  withDetails(school.command('add'), true)
    .description('add a school, with its licence on')
    .argument('<slug>', 'a short name for use in commands', values.slug)
    .action(async (slug: string, details: Details) =>
      admin.print(describe([await addSchool(await admin.database(), { slug, ...details })])),
    );

  withDetails(school.command('change <slug>'), false)
    .description('change a school’s details or licence')
    .addOption(
      new Option('--licence <state>', 'off keeps students out, and keeps their work').choices([
        'on',
        'off',
      ]),
    )
    .action(
      forSchool(
        admin,
        async (db, { id }, { licence, ...details }: Partial<Details> & { licence?: string }) => {
          const changes = { ...details, ...(licence && { licenceActive: licence === 'on' }) };
          if (Object.keys(changes).length === 0)
            throw new Error('Say what to change, such as --licence off.');
          return describe([await changeSchool(db, id, changes)]);
        },
      ),
    );

  school
    .command('list')
    .description('list the schools')
    .action(async () => admin.print(describe(await listSchools(await admin.database()))));
}
