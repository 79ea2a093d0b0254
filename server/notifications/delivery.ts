import { sql } from 'kysely';
import type { PushMessage } from '@fivefold/core/notifications';
import type { Queries } from '../database/connection';
import { enqueue, type Jobs } from '../jobs/queue';
import type { Parts } from '../parts';

/** Queues a push for each of these students' devices. Call it in the transaction of its cause. */
export async function notify(
  tx: Queries,
  studentIds: string[],
  message: PushMessage,
): Promise<void> {
  const devices = await tx
    .selectFrom('deviceTokens')
    .select('id')
    .where(sql<boolean>`student_id = any(${studentIds})`)
    .execute();
  await enqueue(
    tx,
    'push',
    devices.map(({ id }) => ({ deviceId: id, message })),
  );
}

/** The job. Whether the student should still get it is decided now, not when it was queued. */
export async function deliverPush(
  { db, clock, push }: Parts,
  { deviceId, message }: Jobs['push'],
): Promise<void> {
  const device = await db
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'tokenHash', 'sessionHash')
    .innerJoin('students', 'students.id', 'studentId')
    .innerJoin('schools', 'schools.id', 'schoolId')
    .select(['token', 'platform'])
    .where((eb) =>
      eb.and({
        'deviceTokens.id': deviceId,
        notificationsEnabled: true,
        rostered: true,
        licenceActive: true,
      }),
    )
    .where('expiresAt', '>', clock().toISOString())
    .executeTakeFirst();
  if (!device) return;

  const outcome = await push[device.platform === 'web' ? 'web' : 'phones']?.send(device, message);
  if (outcome === 'dead') await db.deleteFrom('deviceTokens').where('id', '=', deviceId).execute();
}
