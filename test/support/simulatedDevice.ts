import { vi } from 'vitest';
import { Unreachable } from '@fivefold/mobile/services/api/Api';
import { httpApi } from '@fivefold/mobile/services/api/httpApi';
import { createSession } from '@fivefold/mobile/stores/session';
import { memoryDevice } from './memoryDevice';

/** Wraps every call of an API, however deeply it is nested. */
function through(api, carry) {
  if (typeof api === 'function') return (...args) => carry(() => api(...args));
  return Object.fromEntries(
    Object.entries(api).map(([name, inner]) => [name, through(inner, carry)]),
  );
}

/** The app's real session and sync code, with storage in memory and a network that misbehaves on request. */
export async function simulatedDevice(world, { token, email, accountId }, { clockError = 0 } = {}) {
  const device = memoryDevice(token, () => world.clock().getTime() + clockError);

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
    fillUp: device.fillUp,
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
