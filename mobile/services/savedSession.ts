import type { AccessDenial } from '@fivefold/core/refusals';
import type { Access } from '@fivefold/core/shapes/account';
import type { Device, DeviceStorage } from './Device';
import { ALL_CACHES, SESSION_KEY } from './storageKeys';

/** What the device remembers of a sign-in, apart from its token. */
export interface SavedSession {
  email: string;
  accountId: string | null;
  /** Whether it outlasts the browser. */
  kept: boolean;
  /** The last roster and licence check, or null before the first. */
  check: Access | AccessDenial | null;
  /** The server's clock less the device's. */
  clockOffset: number;
}

export async function readSavedSession(storage: DeviceStorage): Promise<SavedSession | null> {
  const [entry] = await storage.read(SESSION_KEY);
  return entry ? (JSON.parse(entry[1]) as SavedSession) : null;
}

export function saveSession(storage: DeviceStorage, session: SavedSession): Promise<boolean> {
  return storage.write(SESSION_KEY, JSON.stringify(session));
}

/** Clears all but the outboxes, which wait for their students to return. */
export async function forgetSession({ storage, vault }: Device): Promise<void> {
  await vault.forget();
  await storage.remove([SESSION_KEY]);
  await storage.clear(ALL_CACHES);
}
