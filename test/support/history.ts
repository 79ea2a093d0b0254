import { DAY } from '@fivefold/core/durations';
import { markRead, sendComment } from '@fivefold/server/assignments/comments';
import { markAnswers } from '@fivefold/server/assignments/homework';
import { assignHomework } from '@fivefold/server/assignments/setting';
import { changeRecord, TASKS, TOPICS } from '@fivefold/server/planning/lists';
import { STATEMENTS } from '@fivefold/server/programme/statements';
import { submit } from '@fivefold/server/questionnaire/submit';

/** Gives every student a Report for each closed cycle: one is made by the server, and the rest are copies. */
export async function seedPastCycles({ db, pool }, [first]) {
  const {
    rows: [cycle],
  } = await pool.query('select id, opens_at from cycles where school_id = $1 and number = 1', [
    first.schoolId,
  ]);
  const answers = Object.fromEntries(STATEMENTS.map(({ id }, at) => [id, 1 + ((at * at) % 5)]));
  await submit(
    { db, pool },
    first,
    { cycleId: cycle.id, answers },
    new Date(Date.parse(cycle.opens_at) + DAY),
  );
  await pool.query(`
    insert into responses (student_id, cycle_id, submitted_at)
    select students.id, cycles.id, opens_at from students join cycles using (school_id)
    where closes_at < now() on conflict do nothing;
    analyze responses;

    insert into reports (student_id, cycle_id, created_at, scores, coaching_text, questions, suggestions)
    select responses.student_id, responses.cycle_id, submitted_at, scores, coaching_text, questions, suggestions
    from responses, reports on conflict do nothing;

    insert into answers select id, item_id, value, submitted_at from responses, answers
    where id <> response_id order by id`);
  await pool.query('vacuum analyze');
}

/** Each year brings 200 homework sets, 100 comments, 400 tasks and 100 topics. */
export function seedYearsOfUse({ db }, { id: studentId, schoolId }, years) {
  const now = new Date();
  return db.transaction().execute(async (tx) => {
    async function yearly(count, add) {
      for (let n = 0; n < count * years; n++) {
        const due = new Date(now.getTime() + (7 - (n * 365) / count) * DAY);
        await add(n, due, new Date(due.getTime() - 8 * DAY));
      }
    }
    const put = (list, n, fields, made) =>
      changeRecord(
        tx,
        list,
        { id: `${studentId}-${n}`, studentId, fields, updatedAt: made.toISOString() },
        now,
      );

    await yearly(200, async (n, dueAt, made) => {
      const questions = Array.from({ length: 8 }, (_, at) => ({
        prompt: `A train covers ${n * at} km in ${at} hours. What is its mean speed?`,
        answer: `${n} km/h`,
      }));
      const setId = await assignHomework(
        tx,
        {
          schoolId,
          studentIds: [studentId],
          title: `Speed and distance ${n}`,
          questions,
          xpPerItem: 10,
          dueAt,
        },
        made,
      );
      const answers = Object.fromEntries(
        questions.map((_, at) => [at + 1, `${n + (at % 3)} km/h`]),
      );
      if (dueAt < now && n % 20 > 0) await markAnswers(tx, studentId, setId, { answers });
    });
    await yearly(100, async (n, _due, made) => {
      const id = await sendComment(
        tx,
        {
          studentId,
          authorRole: 'Form tutor',
          body: `Week ${n}. ${'You have kept going well, so now try the harder ones. '.repeat(4)}`,
        },
        made,
      );
      if (n > 1) await markRead(tx, studentId, id, made);
    });
    await yearly(400, (n, dueAt, made) =>
      put(
        TASKS,
        n,
        {
          title: `Read chapter ${n}`,
          dueAt,
          dimension: 'VESPA'[n % 7],
          done: n > 10 && n % 10 > 0,
        },
        made,
      ),
    );
    await yearly(100, (n, _due, made) =>
      put(
        TOPICS,
        n,
        {
          subject: `Subject ${n % 12}`,
          topic: `Topic ${n}`,
          confidence: 1 + (n % 5),
          lastReviewedAt: made.toISOString().slice(0, 10),
        },
        made,
      ),
    );
  });
}
