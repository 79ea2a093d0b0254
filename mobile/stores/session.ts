import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SignedIn } from '@fivefold/core/shapes/auth';
import type { Api } from '../services/api/Api';
import type { Device } from '../services/Device';
import {
  forgetSession,
  readSavedSession,
  saveSession,
  type SavedSession,
} from '../services/savedSession';
import { SESSION_KEY } from '../services/storageKeys';
import { signedInSession, type SignedInSession, type SignedInStage } from './signedInSession';

export type Stage =
  | { name: 'restoring' }
  /** `ended`: by the server, not by the student. */
  | { name: 'signedOut'; ended: boolean }
  | SignedInStage;

/** Who is signed in on this device. */
export interface Session {
  store: StoreApi<Stage>;
  /** Restores the last sign-in, and follows other tabs' until the returned function is called. */
  launch(): () => void;
  signIn(signedIn: SignedIn, kept: boolean): Promise<void>;
  /** Checks the roster and syncs. False when the check could not be made. */
  refresh(): Promise<boolean>;
  hasUnsentWork(): Promise<boolean>;
  signOut(): Promise<void>;
}

export function createSession(api: Api, device: Device): Session {
  const store = createStore<Stage>(() => ({ name: 'restoring' }));
  const show = (stage: Stage): void => store.setState(stage, true);
  let current: SignedInSession | undefined;

  /** True for a tab that slept while another signed out or in. */
  const isReplaced = async (): Promise<boolean> =>
    (await device.vault.read()) !== (current?.token ?? null);

  async function enter(token: string, saved: SavedSession): Promise<void> {
    void current?.close();
    const session = signedInSession(token, saved, {
      api,
      device,
      show,
      onEnded: async () => ((await isReplaced()) ? restore() : leave(true)),
    });
    current = session;
    await session.start();
    await session.refresh();
  }

  async function leave(ended: boolean): Promise<void> {
    const leaving = current;
    current = undefined;
    await leaving?.close();
    await forgetSession(device);
    show({ name: 'signedOut', ended });
  }

  async function restore(): Promise<void> {
    const [token, saved] = await Promise.all([
      device.vault.read(),
      readSavedSession(device.storage),
    ]);
    // On iOS a token survives a reinstall. Without its saved session it counts for nothing.
    if (!token || !saved) await leave(false);
    else if (token !== current?.token) await enter(token, saved);
  }

  return {
    store,
    launch() {
      // A keychain that cannot be read must not leave the splash up for good.
      restore().catch(() => show({ name: 'signedOut', ended: false }));
      const stopWatching = device.storage.watch((key) => {
        if (key === SESSION_KEY) void restore();
      });
      return () => {
        stopWatching();
        void current?.close();
        current = undefined;
      };
    },
    async signIn({ token, email, authUserId }, kept) {
      const saved: SavedSession = {
        email,
        accountId: authUserId,
        kept,
        check: null,
        clockOffset: 0,
      };
      await device.vault.save(token, kept);
      await saveSession(device.storage, saved);
      await enter(token, saved);
    },
    async refresh() {
      if (await isReplaced()) await restore();
      return current?.refresh() ?? false;
    },
    hasUnsentWork: async () => current?.hasUnsentWork() ?? false,
    async signOut() {
      await current?.signOut();
      await leave(false);
    },
  };
}
