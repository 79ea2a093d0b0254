import { sql } from 'kysely';
import type { PushMessage } from '@fivefold/core/notifications';
import type { Queries } from '../database/connection';

/** Each job's payload. None holds an address, a code or a device's token. */
export interface Jobs {
  sendCode: { emailHash: string };
  push: { deviceId: string; message: PushMessage };
  erase: { studentId: string };
}

// The wait after attempt n is e^n seconds: about half an hour in all for 8, and ten hours for 11.
const ATTEMPTS: Record<keyof Jobs, number> = { sendCode: 8, push: 11, erase: 1000 };

/** Thrown by a job that trying again cannot help. */
export class Hopeless extends Error {}

interface Timing {
  runAt: Date;
  /** Lets the job be replaced or cancelled. */
  key: string;
}

/** Queues a job for each payload. Inside a transaction, they exist only if it commits. */
export async function enqueue<Name extends keyof Jobs>(
  db: Queries,
  name: Name,
  payloads: Jobs[Name][],
  timing?: Timing,
): Promise<void> {
  await sql`
    select count(graphile_worker.add_job(
      ${name}, payload, max_attempts => ${ATTEMPTS[name]},
      run_at => ${timing?.runAt ?? null}, job_key => ${timing?.key ?? null}
    ))
    from json_array_elements(${JSON.stringify(payloads)}) payload`.execute(db);
}

export async function cancelJob(db: Queries, key: string): Promise<void> {
  await sql`select graphile_worker.remove_job(${key})`.execute(db);
}
