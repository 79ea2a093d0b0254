import { sql } from 'kysely';
import { Refusal } from '@fivefold/core/refusals';
import { emailDigest } from '../auth/secrets';
import { atomically, type Queries } from '../database/connection';
import { retireDeletedAccount } from '../deletion/erase';
import { changeFor, objectionTo, type Change, type RosterLine } from './changes';
import { enrol, type RosterEntry } from './enrol';
import { listRoster, takeOffRoster } from './members';
import { describeProblems, type RowProblem } from './rowProblems';

/** Keeps each statement well within PostgreSQL's 65,535 parameters. */
const BATCH = 2000;

/** `skipped` had their accounts deleted. `missing` are on the roster but not in the lines. */
export type RosterReport = Record<Change | 'skipped' | 'missing', RosterEntry[]>;

interface ImportOptions {
  dryRun?: boolean;
  removeMissing?: boolean;
  mayRename?: boolean;
  /** Found while reading the file, to be reported together with any found here. */
  problems?: RowProblem[];
}

/** All or nothing: any problem stops the whole import. */
export function importRoster(
  db: Queries,
  schoolId: string,
  lines: RosterLine[],
  { dryRun, removeMissing, mayRename = false, problems: inFile = [] }: ImportOptions = {},
): Promise<RosterReport> {
  return atomically(db, async (tx) => {
    const emails = lines.map(({ email }) => email);
    const students = await tx
      .selectFrom('students')
      .selectAll()
      .where(sql<boolean>`email = any(${emails})`)
      .execute();
    const known = new Map(students.map((student) => [student.email, student]));
    const gone = await tx
      .selectFrom('accounts')
      .select('emailHash')
      .where(sql<boolean>`deleted and email_hash = any(${emails.map(emailDigest)})`)
      .execute();
    const deleted = new Set(gone.map(({ emailHash }) => emailHash));
    const listed = new Set(emails);
    const missing = (await listRoster(tx, schoolId)).filter(
      ({ email, rostered }) => rostered && !listed.has(email),
    );

    const report: RosterReport = {
      added: [],
      restored: [],
      changed: [],
      unchanged: [],
      skipped: [],
      missing,
    };
    const problems = [...inFile];
    for (const line of lines) {
      const student = known.get(line.email);
      const objection = student && objectionTo(line, student, schoolId, mayRename);
      if (objection) problems.push({ row: line.row, words: objection });
      const entry = {
        ...line,
        yearGroup: line.yearGroup === undefined ? (student?.yearGroup ?? null) : line.yearGroup,
      };
      report[deleted.has(emailDigest(line.email)) ? 'skipped' : changeFor(entry, student)].push(
        entry,
      );
    }
    if (problems.length > 0) throw new Refusal('invalid', describeProblems(problems));
    if (dryRun) return report;

    const toSave = [...report.added, ...report.restored, ...report.changed];
    for (let start = 0; start < toSave.length; start += BATCH) {
      await enrol(tx, schoolId, toSave.slice(start, start + BATCH));
    }
    if (removeMissing)
      await takeOffRoster(
        tx,
        missing.map(({ id }) => id),
      );
    return report;
  });
}

/** Adds or changes one student on purpose, which also starts a deleted one afresh. */
export function addToRoster(
  db: Queries,
  schoolId: string,
  line: RosterLine,
): Promise<RosterReport> {
  return atomically(db, async (tx) => {
    await retireDeletedAccount(tx, emailDigest(line.email));
    return importRoster(tx, schoolId, [line], { mayRename: true });
  });
}
