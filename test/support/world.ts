import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { afterAll, afterEach } from 'vitest';
import { DAY } from '@fivefold/core/durations';
import { DEMO_PASSWORD } from '@fivefold/dev/demo/logins';
import { addDemoStudent } from '@fivefold/dev/demo/people';
import { freePort } from '@fivefold/dev/ports';
import { digest } from '@fivefold/server/auth/secrets';
import { buildServer } from '@fivefold/server/buildServer';
import { scheduleCycle } from '@fivefold/server/cycles/scheduling';
import { openDatabase } from '@fivefold/server/database/connection';
import { migrate } from '@fivefold/server/database/migrate';
import { webApp } from '@fivefold/server/http/webApp';
import { createLog } from '@fivefold/server/log';
import { STATEMENTS } from '@fivefold/server/programme/statements';
import { addSchool } from '@fivefold/server/schools/schools';
import { scratchDatabase } from './database';
import { caller } from './http';

export const PASSWORD = DEMO_PASSWORD;
export const WEB_BUILD = join(import.meta.dirname, '../../mobile/dist/web');

export const everyAnswer = (value) => Object.fromEntries(STATEMENTS.map(({ id }) => [id, value]));

/** The real server on a database of its own, for one test file, with a clock that tests can move. */
export async function startWorld({ webRoot = undefined } = {}) {
  const scratch = await scratchDatabase();
  const database = openDatabase(scratch.url);
  const { db } = database;
  await migrate(database);

  let now = () => Date.now();
  const logLines = [];
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const parts = {
    ...database,
    clock: () => new Date(now()),
    log: createLog('info', { write: (line) => logLines.push(line) }),
  };
  const server = buildServer(parts);
  if (webRoot) await server.register(webApp, { root: webRoot });
  await server.listen({ port, host: '127.0.0.1' });

  afterEach(() => {
    now = () => Date.now();
  });
  afterAll(async () => {
    server.server.closeAllConnections();
    await server.close();
    await db.destroy();
    await scratch.drop();
  });

  const world = {
    ...parts,
    url,
    databaseUrl: scratch.url,
    logLines,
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
