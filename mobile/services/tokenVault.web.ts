import { randomUUID } from 'expo-crypto';
import type { TokenVault } from './Device';

const KEY = 'fivefold.token';

interface StoredToken {
  token: string;
  /** The run of the browser that the token ends with, or null to keep it. */
  visit: string | null;
}

// A cookie with no expiry is the one thing that tabs share and that closing the browser clears.
const visit = /(?:^|; )fivefold_visit=([\w-]+)/.exec(document.cookie)?.[1] ?? randomUUID();
document.cookie = `fivefold_visit=${visit}; path=/; SameSite=Lax`;

export const tokenVault: TokenVault = {
  async read() {
    const stored = JSON.parse(localStorage.getItem(KEY) ?? 'null') as StoredToken | null;
    return stored && (stored.visit ?? visit) === visit ? stored.token : null;
  },
  async save(token, kept) {
    const stored: StoredToken = { token, visit: kept ? null : visit };
    localStorage.setItem(KEY, JSON.stringify(stored));
  },
  async forget() {
    localStorage.removeItem(KEY);
  },
};

/** Someone who has installed the app is on a device of their own. */
export const mayBeShared: boolean = !window.matchMedia('(display-mode: standalone)').matches;
