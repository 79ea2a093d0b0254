import { sql } from 'kysely';
import { homeworkMessage } from '@fivefold/core/notifications';
import { Refusal } from '@fivefold/core/refusals';
import { atomically, type Queries } from '../database/connection';
import { notify } from '../notifications/delivery';

export interface Question {
  prompt: string;
  answer: string;
}

interface NewHomework {
  schoolId: string;
  studentIds: string[];
  title: string;
  questions: Question[];
  xpPerItem: number;
  dueAt: Date | null;
}

/** Gives the new set's id. */
export function assignHomework(
  db: Queries,
  { studentIds, questions, ...set }: NewHomework,
  assignedAt: Date,
): Promise<string> {
  const items = questions.map(({ prompt, answer }, index) => ({
    id: String(index + 1),
    prompt,
    answer,
  }));
  return atomically(db, async (tx) => {
    const { id } = await tx
      .insertInto('homeworkSets')
      .values({ ...set, items: JSON.stringify(items), assignedAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await sql`
      insert into homework_progress (set_id, student_id)
      select distinct ${id}::uuid, unnest(${studentIds}::uuid[])`.execute(tx);
    await notify(tx, studentIds, homeworkMessage({ id, title: set.title }));
    return id;
  });
}

/** Takes a set back, with its answers and the XP that they earned. Gives its title. */
export async function withdrawHomework(db: Queries, schoolId: string, id: string): Promise<string> {
  const { title } = await db
    .deleteFrom('homeworkSets')
    .where((eb) => eb.and({ id, schoolId }))
    .returning('title')
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', `This school has no homework with the id ${id}.`),
    );
  return title;
}

interface SetSummary {
  id: string;
  title: string;
  dueAt: string | null;
  students: number;
  finished: number;
}

export async function summariseHomework(db: Queries, schoolId: string): Promise<SetSummary[]> {
  const { rows } = await sql<SetSummary>`
    select id, title, due_at, tally.*
    from homework_sets, lateral (
      select count(*)::int as students,
        count(*) filter (
          where marks ?& array(select jsonb_array_elements(items) ->> 'id')
        )::int as finished
      from homework_progress where set_id = homework_sets.id
    ) tally
    where school_id = ${schoolId}
    order by assigned_at`.execute(db);
  return rows;
}
