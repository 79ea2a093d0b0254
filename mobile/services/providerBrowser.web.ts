import type { PendingSignIn, ProviderBrowser } from './ProviderVisit';

const KEY = 'fivefold.pendingSignIn';

// Read before navigation starts, and taken out of the address bar and the history.
const reply = window.location.hash.slice(1);
if (reply) window.history.replaceState(null, '', window.location.pathname + window.location.search);

/** The whole page goes to the provider, since school browsers often block pop-ups. */
export const providerBrowser: ProviderBrowser = {
  async visit(startUrl, pending) {
    sessionStorage.setItem(KEY, JSON.stringify(pending));
    window.location.assign(startUrl(`${window.location.origin}/sign-in`));
    return null;
  },
  takeReturn() {
    const pending = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as PendingSignIn | null;
    const visit = pending && reply ? { ...pending, reply } : null;
    sessionStorage.removeItem(KEY);
    return visit;
  },
};
