import { dequal } from 'dequal';
import { DAY } from '@fivefold/core/durations';
import { OFFLINE_TRUST_DAYS } from '@fivefold/core/limits';
import type { AccessDenial } from '@fivefold/core/refusals';
import { schoolClock, type SchoolClock } from '@fivefold/core/schoolClock';
import type { Access, School, StudentProfile } from '@fivefold/core/shapes/account';
import type { Api, Lockout, StudentApi } from '../services/api/Api';
import type { Device } from '../services/Device';
import { saveSession, type SavedSession } from '../services/savedSession';
import { ALL_CACHES, outboxPrefix } from '../services/storageKeys';
import { openRecords, type Records } from './records';

/** A student who has passed the roster and licence check. */
export interface Student {
  profile: StudentProfile;
  school: School;
  clock: SchoolClock;
  /** The time by the server's clock. */
  now: () => number;
  api: StudentApi;
  records: Records;
  /** Whether the sign-in outlasts the browser. */
  kept: boolean;
  /** Takes in the profile that a change of settings gave back. */
  adoptProfile(profile: StudentProfile): Promise<void>;
}

/** `unconfirmed`: the check cannot be reached, and the last one is too old to trust. */
export type Block = AccessDenial | 'unconfirmed';

export type SignedInStage =
  { name: 'admitted'; student: Student } | { name: 'blocked'; block: Block; email: string };

export interface SignedInSession {
  token: string;
  /** Shows what the device remembers, if anything, without waiting for the server. */
  start(): Promise<void>;
  /** Checks the roster and syncs. False when the check could not be made. */
  refresh(): Promise<boolean>;
  hasUnsentWork(): Promise<boolean>;
  /** Closes, gives up unsent work, and tells the server if it can. */
  signOut(): Promise<void>;
  close(): Promise<void>;
}

interface SessionParts {
  api: Api;
  device: Device;
  show(stage: SignedInStage): void;
  onEnded(): void;
}

/** One sign-in: decides from the roster check whether its student may reach their records. */
export function signedInSession(
  token: string,
  saved: SavedSession,
  { api: server, device, show, onEnded }: SessionParts,
): SignedInSession {
  const { storage } = device;
  const api = server.forSession(token, (reason) => void lockOut(reason));
  let opening: Promise<Records> | undefined;
  let student: Student | undefined;
  let closed = false;

  const lastAccess = (): Access | null => (typeof saved.check === 'object' ? saved.check : null);
  const lastChecked = (): number => Date.parse(lastAccess()?.serverTime ?? '') || 0;
  // Winding the device's clock back cannot take this before the last check.
  const now = (): number => Math.max(device.now() + saved.clockOffset, lastChecked());

  async function remember(change: Partial<SavedSession>): Promise<void> {
    saved = { ...saved, ...change };
    // Another tab may have signed someone else in, without this one hearing of it.
    if ((await device.vault.read()) === token && !closed) await saveSession(storage, saved);
  }

  async function closeRecords(): Promise<void> {
    const closing = opening;
    opening = student = undefined;
    (await closing)?.close();
  }

  async function clearOutbox(): Promise<void> {
    if (saved.accountId) await storage.clear(outboxPrefix(saved.accountId));
  }

  async function publish(): Promise<void> {
    if (closed) return;
    const access = lastAccess();
    if (!access || now() - lastChecked() > OFFLINE_TRUST_DAYS * DAY) {
      const block = typeof saved.check === 'string' ? saved.check : 'unconfirmed';
      show({ name: 'blocked', block, email: saved.email });
      return closeRecords();
    }

    const { profile, school } = access;
    const mine = (opening ??= openRecords({ accountId: profile.authUserId, api, storage, now }));
    const records = await mine;
    if (mine !== opening || dequal([student?.profile, student?.school], [profile, school])) return;
    student = {
      profile,
      school,
      clock: schoolClock(school.utcOffsets),
      now,
      api,
      records,
      kept: saved.kept,
      adoptProfile,
    };
    show({ name: 'admitted', student });
  }

  async function adoptProfile(profile: StudentProfile): Promise<void> {
    const access = lastAccess();
    if (access) await remember({ check: { ...access, profile } });
    await publish();
  }

  async function lockOut(reason: Lockout): Promise<void> {
    if (closed) return;
    if (reason === 'no_session') return close().then(onEnded);
    await remember({ check: reason });
    await publish();
    await storage.clear(ALL_CACHES);
    if (reason === 'deleted') await clearOutbox();
  }

  async function checkRoster(): Promise<boolean> {
    const before = saved;
    // A denial comes through lockOut. After any other failure, the last check stands.
    const check = await api.access().catch(() => null);
    if (check) {
      const clockOffset = Date.parse(check.serverTime) - device.now();
      await remember({ check, clockOffset, accountId: check.profile.authUserId });
    }
    await publish();
    return saved !== before;
  }

  async function refresh(): Promise<boolean> {
    const syncing = student?.records.sync();
    const answered = await checkRoster();
    await (syncing ?? student?.records.sync());
    return answered;
  }

  function close(): Promise<void> {
    closed = true;
    return closeRecords();
  }

  return {
    token,
    refresh,
    close,
    start: async () => (saved.check ? publish() : undefined),
    hasUnsentWork: async () =>
      Boolean(student?.records.store.getState().unsent.length) ||
      (saved.accountId !== null && (await storage.read(outboxPrefix(saved.accountId))).length > 0),
    async signOut() {
      await close();
      await clearOutbox();
      api.signOut().catch(() => undefined);
    },
  };
}
