import { Refusal } from '@fivefold/core/refusals';
import { ascending } from '@fivefold/core/sorting';
import type { StudentApi } from '../api/Api';
import { WRITERS } from './features';
import type { Edit, Outbox } from './Outbox';
import type { RecordCache } from './RecordCache';
import type { EditableTable, Writer } from './tables';

interface Sending {
  api: StudentApi;
  outbox: Outbox;
  cache: RecordCache;
  signal: AbortSignal;
}

const writerOf = (edit: Edit): Writer<EditableTable> => WRITERS[edit.table];
const batchOf = (edit: Edit): string => writerOf(edit).batchOf?.(edit.row) ?? edit.row.id;

/** Whether sending the same edit again could never help. */
function isFinal(error: unknown): error is Refusal {
  return (
    error instanceof Refusal && error.status < 500 && ![401, 403, 408, 429].includes(error.status)
  );
}

/** Sends until nothing waits. Rejects when sending has to pause. */
export async function sendOutbox(sending: Sending): Promise<void> {
  while (!sending.signal.aborted) {
    const waiting = sending.outbox.latest().filter((edit) => !edit.refusal);
    // An edit that keeps failing, as when a web filter dislikes its words, goes behind the rest.
    const [first, ...rest] = ascending(waiting, ({ failures = 0 }) => failures);
    if (!first) return;
    const companions = rest.filter(
      (edit) => edit.table === first.table && batchOf(edit) === batchOf(first),
    );
    await sendBatch(sending, first, companions);
  }
}

async function sendBatch(sending: Sending, first: Edit, companions: Edit[]): Promise<void> {
  const { api, outbox, cache } = sending;
  const writer = writerOf(first);
  const batch = [first, ...companions];
  try {
    // Cached before it leaves the outbox, so that the device holds it at every moment.
    await cache.merge(await writer.send(api, [first.row, ...companions.map(({ row }) => row)]));
    await outbox.settle(batch);
  } catch (error) {
    if (!isFinal(error)) {
      outbox.noteFailure(batch);
      throw error;
    }
    if (companions.length > 0) {
      // One by one, so that only the edit at fault is set aside.
      for (const edit of batch) await sendBatch(sending, edit, []);
    } else if (writer.dropIfRefused) await outbox.settle(batch);
    else await outbox.setRefusal(first, error.message);
  }
}
