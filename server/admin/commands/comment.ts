import type { Command } from 'commander';
import { MAX_LENGTH } from '@fivefold/core/limits';
import { sendComment, withdrawComment } from '../../assignments/comments';
import { rosteredStudent } from '../../roster/members';
import type { Admin } from '../Admin';
import { examples } from '../layout';
import * as values from '../values';
import { forSchool } from './forSchool';

export function commentCommands(program: Command, admin: Admin): void {
  const comment = program
    .command('comment')
    .description('pass on a teacher’s comment')
    .addHelpText(
      'after',
      examples('comment send oak zoe@oak.example --role "Form tutor" --body "A great start."'),
    );

  comment
    .command('send <slug>')
    .description('send a comment to one student')
    .argument('<email>', 'the student’s school email', values.email)
    .requiredOption('--role <role>', 'who it is from', values.text('role', MAX_LENGTH.authorRole))
    .requiredOption('--body <text>', 'what it says', values.text('comment', MAX_LENGTH.comment))
    .action(
      forSchool(
        admin,
        async (db, school, email: string, { role, body }: { role: string; body: string }) => {
          const student = await rosteredStudent(db, school.id, email);
          const id = await sendComment(
            db,
            { studentId: student.id, authorRole: role, body },
            admin.clock(),
          );
          return [`Sent to ${student.displayName}.`, `Its id is ${id}`];
        },
      ),
    );

  comment
    .command('withdraw <slug>')
    .description('take a comment back')
    .argument('<id>', 'from "comment send"', values.uuid)
    .action(
      forSchool(admin, (db, school, id: string) =>
        withdrawComment(db, school.id, id).then(() => 'Withdrew the comment.'),
      ),
    );
}
