import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND } from '@fivefold/core/durations';
import { Unreachable, type StudentApi } from '../services/api/Api';
import type { DeviceStorage } from '../services/Device';
import { retrying } from '../services/retrying';
import { cachePrefix, outboxPrefix } from '../services/storageKeys';
import { BADGE_FEED, FEEDS, WRITERS } from '../services/sync/features';
import { Outbox, type Edit } from '../services/sync/Outbox';
import { overlay, type Overlay } from '../services/sync/overlay';
import { RecordCache } from '../services/sync/RecordCache';
import { sendOutbox } from '../services/sync/sendOutbox';
import type {
  EditableRows,
  EditableTable,
  Feed,
  RowsByTable,
  Stamped,
} from '../services/sync/tables';

/** Long enough to gather a burst of typing into one call. */
const SEND_DELAY = 0.4 * SECOND;
/** The badge refreshes after each sync, but not once for every answer of a questionnaire. */
const BADGE_GAP = 20 * SECOND;

export interface RecordsState extends Overlay {
  /** How the last call to the server went. */
  connection: 'online' | 'offline' | 'failing';
}

export type Unstamped<Row> = Row extends Stamped ? Omit<Row, 'updatedAt'> : never;

/** One student's records on this device, kept in step with the server. */
export interface Records {
  store: StoreApi<RecordsState>;
  /** Shows the change at once, writes it to the device, then sends it. */
  edit<Name extends EditableTable>(table: Name, row: Unstamped<EditableRows[Name]>): Promise<void>;
  /** Takes in rows that a direct call to the server gave. */
  accept(rows: RowsByTable): Promise<unknown>;
  discard(which: (edit: Edit) => boolean): Promise<void>;
  resendRefused(which: (edit: Edit) => boolean): void;
  /** Sends what is waiting and fetches what is new. Never rejects. */
  sync(): Promise<unknown>;
  close(): void;
}

interface RecordsParts {
  accountId: string;
  api: StudentApi;
  storage: DeviceStorage;
  /** The time by the server's clock. */
  now: () => number;
}

export async function openRecords({
  accountId,
  api,
  storage,
  now,
}: RecordsParts): Promise<Records> {
  const store = createStore<RecordsState>(() => ({
    confirmed: {},
    unsent: [],
    tables: {},
    connection: 'online',
  }));
  const lifetime = new AbortController();
  const { signal } = lifetime;

  // A reply that lands after signing out must leave nothing behind.
  const whileOpen: DeviceStorage = {
    ...storage,
    write: async (key, value) => !signal.aborted && storage.write(key, value),
    remove: (keys) => storage.remove(signal.aborted ? [] : keys),
  };
  const cache = new RecordCache(whileOpen, cachePrefix(accountId));
  const outbox = new Outbox(whileOpen, outboxPrefix(accountId), {
    onChange: publish,
    makeRoom: async () => !signal.aborted && cache.makeRoom(),
  });

  function publish(): void {
    store.setState((previous) => overlay(cache.tables, outbox.latest(), previous));
  }

  /** The cache changes at once and stores itself afterwards, so screens need not wait. */
  function showNow(storing: Promise<unknown>): Promise<unknown> {
    publish();
    return storing;
  }

  async function noteOutcome<T>(call: Promise<T>): Promise<T> {
    const answer = await call.catch((error: unknown) => {
      store.setState({ connection: error instanceof Unreachable ? 'offline' : 'failing' });
      throw error;
    });
    store.setState({ connection: 'online' });
    return answer;
  }

  async function send(): Promise<void> {
    const countRefused = (): number => outbox.latest().filter((edit) => edit.refusal).length;
    const refused = countRefused();
    if (refused === outbox.latest().length) return;
    await noteOutcome(sendOutbox({ api, outbox, cache, signal }));
    // A refusal shows that the device is behind, as when a cycle has been closed early.
    if (countRefused() > refused) pulls.forEach((job) => job.runIn(0));
    pulls.get(BADGE_FEED)?.runAtMostEvery(BADGE_GAP);
  }

  async function pull(feed: Feed): Promise<void> {
    const whenAsked = cache.tables;
    await showNow(cache.replace(await noteOutcome(feed(api)), whenAsked));
  }

  const pulls = new Map(FEEDS.map((feed) => [feed, retrying(() => pull(feed), signal)]));
  const sender = retrying(send, signal);

  const stopWatching = storage.watch((key, value) => {
    if (key.startsWith(outbox.prefix)) {
      outbox.absorb(key, value);
      // The other tab may close before it has sent this.
      if (value) sender.runIn(3 * SEND_DELAY);
    } else if (key.startsWith(cache.prefix) && value) cache.absorb(key, value);
    publish();
  });
  signal.addEventListener('abort', stopWatching);

  for (const [key, value] of await storage.read(outbox.prefix)) outbox.absorb(key, value);
  await cache.load();
  publish();

  return {
    store,
    async edit(table, row) {
      const changed = store.getState().tables[table]?.get(row.id) as Stamped | undefined;
      const stamp = Math.max(now(), changed ? Date.parse(changed.updatedAt) + 1 : 0);
      const stamped = {
        ...row,
        updatedAt: new Date(stamp).toISOString(),
      } as Stamped as Edit['row'];
      await outbox.add({ table, row: stamped });
      sender.runIn(WRITERS[table].urgent ? 0 : SEND_DELAY);
    },
    accept: (rows) => showNow(cache.merge(rows)),
    discard: (which) => outbox.settle(outbox.latest().filter(which)),
    resendRefused(which) {
      for (const edit of outbox.latest().filter((each) => each.refusal && which(each))) {
        void outbox.setRefusal(edit, undefined);
        sender.runIn(SEND_DELAY);
      }
    },
    sync: () => Promise.all([sender, ...pulls.values()].map((job) => job.run())),
    close: () => lifetime.abort(),
  };
}
