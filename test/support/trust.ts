import { DEMO_PASSWORD } from '@fivefold/dev/demo/logins';
import { hashPassword } from '@fivefold/server/auth/passwords';

export const STUDENTS_A_SCHOOL = 1100;

/**
 * Fills an empty database with signed-in students, in schools with one open cycle and some closed.
 * Student n is s<n>@trust.example, with the session token t<n>.
 */
export async function seedTrust(pool, { students, perSchool = STUDENTS_A_SCHOOL, pastCycles = 0 }) {
  const id = (kind, number) => `md5('${kind}' || (${number}))::uuid`;
  const digest = (text) => `encode(sha256((${text})::bytea), 'hex')`;
  const email = `'s' || n || '@trust.example'`;
  const eachStudent = `generate_series(0, ${students - 1}) n`;
  const passwordHash = await hashPassword(DEMO_PASSWORD);

  await pool.query(`
    insert into schools (id, slug, name, time_zone)
    select ${id('school', 'n')}, 'school-' || n, 'School ' || n, 'Europe/London'
    from generate_series(0, ${Math.ceil(students / perSchool) - 1}) n;

    insert into cycles (id, school_id, number, opens_at, closes_at)
    select md5(id::text || back)::uuid, id, ${pastCycles + 1} - back, now() - (back * 120 + 1) * interval '1 day', now() - (back * 120 - 6) * interval '1 day'
    from schools, generate_series(0, ${pastCycles}) back;

    insert into accounts (id, email_hash, password_hash)
    select ${id('account', 'n')}, ${digest(email)}, '${passwordHash}' from ${eachStudent};

    insert into students (id, account_id, school_id, email, display_name, year_group)
    select ${id('student', 'n')}, ${id('account', 'n')}, ${id('school', `n / ${perSchool}`)},
      ${email}, 'Student ' || n, 'Year ' || 7 + n % 7
    from ${eachStudent};

    insert into sessions (token_hash, account_id, auth_method, expires_at)
    select ${digest(`'t' || n`)}, ${id('account', 'n')}, 'password', now() + interval '90 days'
    from ${eachStudent};

    analyze`);

  const { rows } = await pool.query(`
    select students.id, students.school_id as "schoolId", email, 't' || n as token, cycles.id as "cycleId"
    from ${eachStudent}
    join students on students.id = ${id('student', 'n')}
    join cycles on cycles.school_id = students.school_id and number = ${pastCycles + 1}
    order by n`);
  return rows;
}
