import { sql, type Selectable } from 'kysely';
import { Refusal } from '@fivefold/core/refusals';
import type {
  Assignments,
  HomeworkAnswers,
  HomeworkProgress,
  Mark,
} from '@fivefold/core/shapes/assignments';
import type { Queries } from '../database/connection';
import type { Tables } from '../database/tables';
import { isCorrect } from './marking';

type SetRow = Selectable<Tables['homeworkSets']>;

function progressOf(set: SetRow, row: Selectable<Tables['homeworkProgress']>): HomeworkProgress {
  const answeredItemIds = Object.keys(row.marks);
  const correctCount = Object.values(row.marks).filter(({ correct }) => correct).length;
  const unfinished = answeredItemIds.length > 0 ? 'inProgress' : 'assigned';
  return {
    ...row,
    answeredItemIds,
    correctCount,
    xpEarned: correctCount * set.xpPerItem,
    state: answeredItemIds.length === set.items.length ? 'done' : unfinished,
  };
}

export async function listHomework(
  db: Queries,
  studentId: string,
): Promise<Assignments['homework']> {
  const rows = await db
    .selectFrom('homeworkProgress')
    .innerJoin('homeworkSets', 'homeworkSets.id', 'setId')
    .selectAll('homeworkSets')
    .select(['homeworkProgress.id as progressId', 'marks'])
    .where('studentId', '=', studentId)
    .orderBy('assignedAt', 'desc')
    .orderBy('setId')
    .execute();
  return rows.map(({ progressId, marks, ...set }) => ({
    // An item's answer leaves the server only inside its mark.
    set: { ...set, items: set.items.map(({ id, prompt }) => ({ id, prompt })) },
    progress: progressOf(set, { id: progressId, studentId, setId: set.id, marks }),
  }));
}

export async function markAnswers(
  db: Queries,
  studentId: string,
  setId: string,
  { answers }: HomeworkAnswers,
): Promise<HomeworkProgress> {
  const notTheirs = (): Refusal => new Refusal('not_found', 'That homework could not be found');
  const set = await db
    .selectFrom('homeworkSets')
    .innerJoin('homeworkProgress', 'setId', 'homeworkSets.id')
    .selectAll('homeworkSets')
    .where((eb) => eb.and({ studentId, setId }))
    .executeTakeFirstOrThrow(notTheirs);

  const marks = Object.entries(answers).map(([itemId, given]): [string, Mark] => {
    const item = set.items.find(({ id }) => id === itemId);
    if (!item) throw new Refusal('invalid', `This homework has no item "${itemId.slice(0, 64)}"`);
    return [itemId, { given, correct: isCorrect(given, item.answer), answer: item.answer }];
  });

  const row = await db
    .updateTable('homeworkProgress')
    // The stored marks are on the right, where they win: the first answer stands.
    .set({ marks: sql`${JSON.stringify(Object.fromEntries(marks))}::jsonb || marks` })
    .where((eb) => eb.and({ studentId, setId }))
    .returningAll()
    .executeTakeFirstOrThrow(notTheirs);
  return progressOf(set, row);
}

/** Moves only forward, and never past the newest set, so that it cannot hide sets yet to come. */
export async function markSeen(db: Queries, studentId: string, seenAt: string): Promise<void> {
  await sql`
    update students set assignments_seen_at = greatest(assignments_seen_at, (
      select least(${seenAt}, max(assigned_at))
      from homework_progress join homework_sets on homework_sets.id = set_id
      where student_id = ${studentId}
      having count(*) > 0
    ))
    where id = ${studentId}`.execute(db);
}

export async function lastSeen(db: Queries, studentId: string): Promise<string | null> {
  const student = await db
    .selectFrom('students')
    .select('assignmentsSeenAt')
    .where('id', '=', studentId)
    .executeTakeFirst();
  return student?.assignmentsSeenAt ?? null;
}
