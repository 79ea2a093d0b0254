import type { Student } from '@fivefold/server/auth/sessions';
import { scheduleCycle } from '@fivefold/server/cycles/scheduling';
import { atomically, type Database, type Queries } from '@fivefold/server/database/connection';
import { submit } from '@fivefold/server/questionnaire/submit';
import { addSchool, listSchools } from '@fivefold/server/schools/schools';
import { seedAssignments } from './assignments';
import { at, DEMO_TIME_ZONE } from './dates';
import { DEMO_TENANT, LOGINS } from './logins';
import { addDemoStudent, answersScoring, giveDemoPassword } from './people';
import { seedPlans } from './plans';

const LARKFIELD = {
  slug: 'demo-larkfield',
  name: 'Larkfield High School',
  googleDomain: 'larkfield.example',
  microsoftTenant: DEMO_TENANT,
  timeZone: DEMO_TIME_ZONE,
};
const HARBOUR = {
  slug: 'demo-harbour',
  name: 'Harbour Academy',
  googleDomain: 'harbour.example',
  microsoftTenant: DEMO_TENANT,
  timeZone: DEMO_TIME_ZONE,
};

const MAYAS_REPORTS = [
  { daysAgo: 200, scores: { V: 5, E: 6, S: 3, P: 4, A: 7 } },
  { daysAgo: 90, scores: { V: 8, E: 7, S: 4, P: 6, A: 9 } },
];

/** Works on a database at any stage of migration, so that it can come before this checkout's. */
export async function refuseRealSchools({ pool }: Database): Promise<void> {
  if (!(await pool.query(`select from pg_tables where tablename = 'schools'`)).rowCount) return;
  const {
    rows: [real],
  } = await pool.query('select name from schools where slug <> all($1)', [
    [LARKFIELD.slug, HARBOUR.slug],
  ]);
  if (!real) return;
  throw new Error(
    `This database holds a real school (${real.name}), so the demo will not run in it.\nUnset DATABASE_URL, or point it at an empty database.`,
  );
}

/** Fills a database that has no schools with the demo ones. */
export async function seedDemo(database: Database): Promise<void> {
  if ((await listSchools(database.db)).length > 0) return;
  const maya = await atomically(database.db, async (tx) => {
    await seedHarbour(tx);
    await giveDemoPassword(tx, LOGINS.sam.email);
    return seedLarkfield(tx);
  });
  await seedCycles(database, maya);
}

async function seedLarkfield(db: Queries): Promise<Student> {
  const { id } = await addSchool(db, LARKFIELD);
  const maya = await addDemoStudent(db, id, {
    email: LOGINS.maya.email,
    displayName: 'Maya Okafor',
    yearGroup: 'Year 11',
  });
  await addDemoStudent(db, id, {
    email: LOGINS.noah.email,
    displayName: 'Noah Bennett',
    yearGroup: 'Year 7',
  });

  await seedAssignments(db, maya);
  await seedPlans(db, maya.id);
  return maya;
}

async function seedCycles(database: Database, maya: Student): Promise<void> {
  for (const { daysAgo, scores } of MAYAS_REPORTS) {
    const cycle = await scheduleCycle(database.db, maya.schoolId, {
      opensAt: at(-daysAgo - 2, 8),
      closesAt: at(-daysAgo + 5, 16),
    });
    await submit(
      database,
      maya,
      { cycleId: cycle.id, answers: answersScoring(scores) },
      at(-daysAgo, 9),
    );
  }
  await scheduleCycle(database.db, maya.schoolId, { opensAt: at(-2, 8), closesAt: at(12, 16) });
}

async function seedHarbour(db: Queries): Promise<void> {
  const { id } = await addSchool(db, HARBOUR);
  await addDemoStudent(db, id, {
    email: LOGINS.priya.email,
    displayName: 'Priya Shah',
    yearGroup: 'Year 9',
  });
  await scheduleCycle(db, id, { opensAt: at(45, 8), closesAt: at(52, 16) });
}
