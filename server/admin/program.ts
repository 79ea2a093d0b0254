import { Command } from 'commander';
import type { Admin } from './Admin';
import { commentCommands } from './commands/comment';
import { cycleCommands } from './commands/cycle';
import { homeworkCommands } from './commands/homework';
import { resultsCommand } from './commands/results';
import { rosterCommands } from './commands/roster';
import { schoolCommands } from './commands/school';
import { examples } from './layout';

export function adminProgram(admin: Admin): Command {
  const program = new Command('npm run admin --')
    .description(
      'Looks after schools in the database that DATABASE_URL names. A time is "now", a date, or a date and time, on the school’s clock.',
    )
    .addHelpText(
      'after',
      examples(
        'school add oak --name "Oak Academy" --time-zone Europe/London',
        'roster import oak students.csv',
        'cycle add oak --opens now --closes 2027-03-29',
        'results oak 1 > results.csv',
        'roster --help',
      ),
    )
    .exitOverride();
  for (const addTo of [
    schoolCommands,
    rosterCommands,
    cycleCommands,
    homeworkCommands,
    commentCommands,
    resultsCommand,
  ]) {
    addTo(program, admin);
  }
  return program;
}
