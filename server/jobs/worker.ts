import { Logger, run, type Runner, type Task } from 'graphile-worker';
import { sendCode } from '../auth/emailCodes';
import { eraseIfDue } from '../deletion/requests';
import { deliverPush } from '../notifications/delivery';
import type { Parts } from '../parts';
import { Hopeless, type Jobs } from './queue';
import { sweep } from './sweep';

export function startWorker(parts: Parts): Promise<Runner> {
  const { pool, log } = parts;

  function task<Payload>(work: (parts: Parts, payload: Payload) => Promise<void>): Task {
    return (payload, { job }) =>
      work(parts, payload as Payload).catch((err: unknown) => {
        const retry = !(err instanceof Hopeless) && job.attempts < job.max_attempts;
        log.error({ err, job: job.task_identifier, retry }, 'job failed');
        // The queue stores what is thrown, and a mail server's words can hold an address.
        if (retry) throw new Error('See the log');
      });
  }

  const queued: Record<keyof Jobs, Task> = {
    sendCode: task(sendCode),
    push: task(deliverPush),
    erase: task(eraseIfDue),
  };
  return run({
    pgPool: pool,
    taskList: { ...queued, sweep: task(sweep) },
    crontab: '*/10 * * * * sweep ?max=1',
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.warn(message.split('\n')[0]);
    }),
  });
}
