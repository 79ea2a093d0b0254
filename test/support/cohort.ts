import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { scoreAnswers } from '@fivefold/core/scoring';
import { STATEMENTS } from '@fivefold/server/programme/statements';
import { caller } from './http';

const answersOf = ({ id }) =>
  Object.fromEntries(STATEMENTS.map((item, at) => [item.id, 1 + (id.charCodeAt(at) % 5)]));

/**
 * Every student answers each statement and submits, through `send(student, method, path, body)`.
 * Gives how often a reply lacked an answer that the server had acknowledged.
 */
export async function sitQuestionnaire(students, send, gap) {
  let lostAnswers = 0;
  const start = performance.now();
  await Promise.all(
    students.map(async (student, index) => {
      const { cycleId } = student;
      const acknowledged = {};
      const waitForTurn = () =>
        pause(
          Math.max(
            1,
            start +
              gap * (index / students.length + Object.keys(acknowledged).length) -
              performance.now(),
          ),
        );
      for (const [itemId, value] of Object.entries(answersOf(student))) {
        await waitForTurn();
        const draft = {
          cycleId,
          answers: { [itemId]: value },
          answeredAt: { [itemId]: new Date().toISOString() },
        };
        const { answers } = await send(student, 'PUT', '/questionnaire/draft', draft);
        acknowledged[itemId] = value;
        if (!isDeepStrictEqual(answers, acknowledged)) lostAnswers++;
      }
      await waitForTurn();
      await send(student, 'POST', '/questionnaire/submit', { cycleId, answers: acknowledged });
    }),
  );
  return lostAnswers;
}

/** How many students have exactly one Report for their cycle, with the right scores. */
export async function countRightReports(pool, students) {
  let right = 0;
  for (const student of students) {
    const { rows } = await pool.query(
      'select scores from reports where student_id = $1 and cycle_id = $2',
      [student.id, student.cycleId],
    );
    if (isDeepStrictEqual(rows, [{ scores: scoreAnswers(STATEMENTS, answersOf(student)) }]))
      right++;
  }
  return right;
}

/** A sitting on two copies of the server, while replies are lost, connections cut and one copy killed. */
export async function sitThroughFaults(pool, copies, students, gap) {
  const calls = students.length * (STATEMENTS.length + 1);
  const cutConnections = () =>
    pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  const faults = new Map([
    [Math.round(calls * 0.3), cutConnections],
    [Math.round(calls * 0.6), () => copies[0].stop('SIGKILL')],
    [Math.round(calls * 0.98), cutConnections],
  ]);

  let [tries, answered] = [0, 0];
  async function send({ token }, ...request) {
    for (let attempt = 0; attempt < 50; attempt++) {
      const replyIsLost = ++tries % 11 === 0;
      const reply = await caller(copies[tries % 2].url, token)(...request).catch(() => null);
      if (reply?.status === 200 && !replyIsLost) {
        await faults.get(++answered)?.();
        return reply.body;
      }
      if (reply?.status >= 400 && reply.status < 500) throw new Error(reply.body.message);
      await pause(20 * attempt);
    }
    throw new Error('The server did not recover');
  }

  const lostAnswers = await sitQuestionnaire(students, send, gap);
  return {
    lostAnswers,
    retries: tries - calls,
    rightReports: await countRightReports(pool, students),
  };
}
