import { vi } from 'vitest';
import { Unreachable } from '@fivefold/mobile/services/api/Api';
import { httpApi } from '@fivefold/mobile/services/api/httpApi';
import { createSession } from '@fivefold/mobile/stores/session';

/** Wraps every call of an API, however deeply it is nested. */
function through(api, carry) {
  if (typeof api === 'function') return (...args) => carry(() => api(...args));
  return Object.fromEntries(
    Object.entries(api).map(([name, inner]) => [name, through(inner, carry)]),
  );
}

/** The app's real session and sync code, with storage in memory and a network that misbehaves on request. */
export async function simulatedDevice(world, { token, email, accountId }, { clockError = 0 } = {}) {
  const stored = new Map();
  const size = () => [...stored.values()].join('').length;
  let capacity = Infinity;
  const under = (prefix) => [...stored].filter(([key]) => key.startsWith(prefix));
  const device = {
    now: () => world.clock().getTime() + clockError,
    vault: { read: async () => token, save: async () => {}, forget: async () => {} },
    storage: {
      read: async (prefix) => under(prefix),
      write: async (key, value) =>
        size() + value.length <= capacity && Boolean(stored.set(key, value)),
      remove: async (keys) => keys.forEach((key) => stored.delete(key)),
      clear: async (prefix) => under(prefix).forEach(([key]) => stored.delete(key)),
      watch: () => () => {},
    },
  };

  const delayed = [];
  const lost = () => Promise.reject(new Unreachable());
  const NETWORKS = {
    working: (call) => call(),
    down: lost,
    losesReplies: (call) => call().then(lost),
    repeats: (call) => call().finally(() => delayed.push(call)),
    delays: (call) => lost().finally(() => delayed.push(call)),
  };
  let network = 'working';
  const api = {
    forSession: (...args) =>
      through(httpApi(world.url).forSession(...args), (call) => NETWORKS[network](call)),
  };

  let session = createSession(api, device);
  await session.signIn({ token, email, authUserId: accountId }, true);
  let stop = session.launch();
  const records = () => session.store.getState().student.records;

  return {
    records,
    stop: () => stop(),
    shows: (table, id) => records().store.getState().tables[table]?.get(id),
    unsent: () => records().store.getState().unsent,
    fillUp: () => (capacity = size()),
    sync(kind) {
      network = kind;
      return session.refresh();
    },
    /** Requests that were held up arrive at last, newest first. */
    async deliverDelayed() {
      while (delayed.length > 0) await delayed.pop()();
    },
    async restart() {
      stop();
      session = createSession(api, device);
      stop = session.launch();
      await vi.waitFor(records, { interval: 1, timeout: 5000 });
    },
  };
}
