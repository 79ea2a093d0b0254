import { createStore, useStore } from 'zustand';
import { commentMessage, homeworkMessage, type PushMessage } from '@fivefold/core/notifications';
import { notifier } from '../services/push/notifier';
import type { PushService } from '../services/push/PushService';
import { keepTrying } from '../services/retrying';
import type { Rows } from '../services/sync/tables';
import type { RecordsState } from './records';
import type { Student } from './signedInSession';
import { tableIn } from './useRecords';

/** After a holiday, a sync can find dozens. */
const MOST_AT_ONCE = 3;

/** Whether the system lets this device show notifications. Null until it has been asked. */
const permission = createStore<boolean | null>(() => null);

export const useNotificationsAllowed = (): boolean | null => useStore(permission);

export async function checkPermission(): Promise<void> {
  permission.setState(await notifier.isAllowed());
}

/** False when the system refused, which leaves the student's other devices as they were. */
export async function setNotifications(
  { api, adoptProfile }: Student,
  notificationsEnabled: boolean,
): Promise<boolean> {
  if (notificationsEnabled) {
    const allowed = await notifier.askPermission();
    permission.setState(allowed);
    if (!allowed) return false;
  }
  await adoptProfile(await api.saveSettings({ notificationsEnabled }));
  return true;
}

function newsBetween(before: RecordsState, after: RecordsState): PushMessage[] {
  function added<Name extends 'homework' | 'comments'>(name: Name): Rows[Name][] {
    const known = before.tables[name];
    // A table's first fetch is history, not news.
    if (!known || known === after.tables[name]) return [];
    return [...tableIn(after, name).values()].filter(({ id }) => !known.has(id));
  }
  return [...added('comments').map(commentMessage), ...added('homework').map(homeworkMessage)];
}

/** Registers for push and, until that works, notifies of what each sync finds. Gives a way to stop. */
export function startNotifying(
  { api, records, kept }: Pick<Student, 'api' | 'records' | 'kept'>,
  push: PushService,
): () => void {
  const stopLocal = records.store.subscribe((after, before) => {
    for (const message of newsBetween(before, after).slice(0, MOST_AT_ONCE))
      void notifier.show(message);
  });

  async function register(signal: AbortSignal): Promise<void> {
    const setup = await api.pushSetup();
    // Some browsers and builds have no push service at all, so a failure waits for the next launch.
    const device = !signal.aborted && (await push.register(setup, kept).catch(() => null));
    if (!device || signal.aborted) return;
    await api.registerDevice(device);
    stopLocal();
  }
  const stopRegistering = keepTrying(register);

  return () => {
    stopRegistering();
    stopLocal();
  };
}
