import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { afterAll, afterEach } from 'vitest';
import { DAY } from '@fivefold/core/durations';
import { DEMO_PASSWORD } from '@fivefold/dev/demo/logins';
import { addDemoStudent } from '@fivefold/dev/demo/people';
import { freePort } from '@fivefold/dev/ports';
import { sendComment } from '@fivefold/server/assignments/comments';
import { assignHomework } from '@fivefold/server/assignments/setting';
import { digest } from '@fivefold/server/auth/secrets';
import { buildServer } from '@fivefold/server/buildServer';
import { scheduleCycle } from '@fivefold/server/cycles/scheduling';
import { openMigrated } from '@fivefold/server/database/migrate';
import { webApp } from '@fivefold/server/http/webApp';
import { startWorker } from '@fivefold/server/jobs/worker';
import { createLog } from '@fivefold/server/log';
import { STATEMENTS } from '@fivefold/server/programme/statements';
import { addSchool } from '@fivefold/server/schools/schools';
import { scratchDatabase } from './database';
import { caller } from './http';
import { startOutside } from './outside';

export const PASSWORD = DEMO_PASSWORD;
export const WEB_BUILD = join(import.meta.dirname, '../../mobile/dist/web');

export const QUESTIONS = [
  { prompt: 'Whose laws describe motion?', answer: "Newton's" },
  { prompt: 'Write 3/5 as a decimal.', answer: '0.6' },
  { prompt: 'What is the unit of energy?', answer: 'Joule' },
  { prompt: 'What slows a sliding box?', answer: 'Friction' },
];

export const everyAnswer = (value) => Object.fromEntries(STATEMENTS.map(({ id }) => [id, value]));

/** The real server on a database of its own, for one test file, with a clock that tests can move. */
export async function startWorld({
  webRoot = undefined,
  providersFor = async (_publicUrl) => ({}),
} = {}) {
  const scratch = await scratchDatabase();
  const database = await openMigrated(scratch.url);
  const { db } = database;

  let now = () => Date.now();
  const logLines = [];
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const publicUrl = new URL(url);
  const outside = await startOutside();
  const parts = {
    ...outside.parts,
    publicUrl,
    providers: await providersFor(publicUrl),
    ...database,
    clock: () => new Date(now()),
    log: createLog('info', { write: (line) => logLines.push(line) }),
  };
  const server = buildServer(parts);
  if (webRoot) await server.register(webApp, { root: webRoot });
  await server.listen({ port, host: '127.0.0.1' });

  let worker = await startWorker(parts);

  afterEach(() => {
    outside.down = false;
    now = () => Date.now();
  });
  afterAll(async () => {
    server.server.closeAllConnections();
    await Promise.all([server.close(), worker.stop()]);
    await database.pool.end();
    await scratch.drop();
  });

  const world = {
    ...parts,
    url,
    databaseUrl: scratch.url,
    logLines,
    outside,
    /** How many jobs are due, running or waiting to be tried again. */
    jobsInHand: async () =>
      (
        await database.pool.query(
          'select from graphile_worker.jobs where run_at <= now() or attempts > 0',
        )
      ).rowCount,
    async restartWorker() {
      await worker.stop();
      worker = await startWorker(parts);
    },
    /** Moves the server's clock on, and runs the jobs whose time that passes. */
    async letPass(time) {
      world.runClockFrom(world.at(time));
      await database.pool.query(
        'select graphile_worker.reschedule_jobs(array[id], run_at => now()) from graphile_worker.jobs where run_at <= $1',
        [world.at()],
      );
    },
    call: caller(url),
    /** An ISO time, some milliseconds from the server's now. */
    at: (offset = 0) => new Date(now() + offset).toISOString(),
    stopClockAt(time) {
      now = () => new Date(time).getTime();
    },
    runClockFrom(time) {
      const offset = new Date(time).getTime() - Date.now();
      now = () => Date.now() + offset;
    },
    addSchool: (details = {}) =>
      addSchool(db, {
        slug: `s-${randomUUID()}`,
        name: 'Larkfield High School',
        timeZone: 'Europe/London',
        ...details,
      }),
    addCycle: (
      schoolId,
      opensAt = world.at(-DAY),
      closesAt = world.at(5 * DAY),
      number = undefined,
    ) =>
      scheduleCycle(db, schoolId, {
        number,
        opensAt: new Date(opensAt),
        closesAt: new Date(closesAt),
      }),
    moveClose: (cycle, closesAt) =>
      world.addCycle(cycle.schoolId, cycle.opensAt, closesAt, cycle.number),
    async signIn(email, password = PASSWORD) {
      const { body } = await world.call('POST', '/auth/password', { email, password });
      return { token: body.token, call: caller(url, body.token) };
    },
    /** A rostered, signed-in student, at a new school unless one is given. */
    async addStudent(schoolId = undefined, details = {}) {
      const entry = {
        email: `s${randomUUID().slice(0, 8)}@school.example`,
        displayName: 'Maya Okafor',
        yearGroup: 'Year 11',
        ...details,
      };
      const student = await addDemoStudent(db, schoolId ?? (await world.addSchool()).id, entry);
      return { ...student, ...entry, ...(await world.signIn(entry.email)) };
    },
    /** A student whose school has a cycle, which is open unless times are given. */
    async addStudentInCycle(opensAt = undefined, closesAt = undefined) {
      const student = await world.addStudent();
      const cycle = await world.addCycle(student.schoolId, opensAt, closesAt);
      const cycleId = cycle.id;
      return {
        ...student,
        cycle,
        save: (answers, at = world.at()) =>
          student.call('PUT', '/questionnaire/draft', {
            cycleId,
            answers,
            answeredAt: Object.fromEntries(Object.keys(answers).map((id) => [id, at])),
          }),
        submit: (answers) => student.call('POST', '/questionnaire/submit', { cycleId, answers }),
        saved: async () =>
          (await student.call('GET', `/questionnaire/draft?cycleId=${cycleId}`)).body.response
            ?.answers ?? {},
        reports: async () => (await student.call('GET', '/reports')).body,
      };
    },
    setHomework: ({ id, schoolId }, details = {}) =>
      assignHomework(
        db,
        {
          schoolId,
          studentIds: [id],
          title: 'Forces',
          questions: QUESTIONS,
          xpPerItem: 10,
          dueAt: null,
          ...details,
        },
        parts.clock(),
      ),
    sendComment: ({ id }, body = 'Well done this week.') =>
      sendComment(db, { studentId: id, authorRole: 'Form tutor', body }, parts.clock()),
    /** Ends a student's sessions, all but the one that the test itself calls with. */
    endOtherSessions: (student) =>
      db
        .deleteFrom('sessions')
        .where('accountId', '=', student.accountId)
        .where('tokenHash', '<>', digest(student.token))
        .execute(),
  };
  return world;
}
