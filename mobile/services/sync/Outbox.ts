import type { DeviceStorage } from '../Device';
import type { EditableRows, EditableTable } from './tables';

interface StoredEdit {
  table: EditableTable;
  row: EditableRows[EditableTable];
  /** Why the server would not take it. A refused edit is still shown, but no longer sent. */
  refusal?: string;
}

export interface Edit extends StoredEdit {
  key: string;
  onDevice: 'writing' | 'written' | 'noRoom';
  /** How often sending it has failed since launch. */
  failures?: number;
}

interface OutboxHooks {
  onChange(): void;
  /** Frees some storage. False when there is nothing left to free. */
  makeRoom(): Promise<boolean>;
}

const recordOf = ({ table, row }: StoredEdit): string => `${table}/${row.id}`;

/**
 * One student's edits that the server has not taken yet. Each has a storage key of its own, so
 * that tabs never overwrite each other. One record's keys sort by time.
 */
export class Outbox {
  private readonly edits = new Map<string, Edit>();

  constructor(
    private readonly storage: DeviceStorage,
    readonly prefix: string,
    private readonly hooks: OutboxHooks,
  ) {}

  /** Takes in a stored edit: at launch, or as another tab writes or removes it. */
  absorb(key: string, value: string | null): void {
    if (value === null) this.edits.delete(key);
    else this.edits.set(key, { ...(JSON.parse(value) as StoredEdit), key, onDevice: 'written' });
  }

  /** The newest edit of each record. */
  latest(): Edit[] {
    const newest = new Map<string, Edit>();
    for (const edit of this.edits.values()) {
      const record = recordOf(edit);
      if (edit.key > (newest.get(record)?.key ?? '')) newest.set(record, edit);
    }
    return [...newest.values()];
  }

  async add(stored: StoredEdit): Promise<void> {
    const key = `${this.prefix}${recordOf(stored)}/${stored.row.updatedAt}`;
    const edit: Edit = { ...stored, key, onDevice: 'writing' };
    this.edits.set(key, edit);
    const writing = this.write(edit);
    this.hooks.onChange();

    const written = await writing;
    const tidying = written && this.removeWhere(edit, (other) => other.key < key);
    this.amend(key, { onDevice: written ? 'written' : 'noRoom' });
    await tidying;
  }

  /** Removes edits that need no more sending, and the older ones that they replaced. */
  async settle(edits: Edit[]): Promise<void> {
    const removals = edits.map((edit) => this.removeWhere(edit, (other) => other.key <= edit.key));
    this.hooks.onChange();
    await Promise.all(removals);
  }

  /** Sets an edit aside with the server's reason or, given none, queues it again. */
  async setRefusal({ key }: Edit, refusal: string | undefined): Promise<void> {
    const edit = this.amend(key, { refusal });
    if (edit) await this.write(edit);
  }

  noteFailure(edits: Edit[]): void {
    for (const { key, failures = 0 } of edits) this.amend(key, { failures: failures + 1 });
  }

  private amend(key: string, change: Partial<Edit>): Edit | undefined {
    const held = this.edits.get(key);
    if (held) this.edits.set(key, { ...held, ...change });
    this.hooks.onChange();
    return this.edits.get(key);
  }

  private async write({ key, table, row, refusal }: Edit): Promise<boolean> {
    const value = JSON.stringify({ table, row, refusal } satisfies StoredEdit);
    while (!(await this.storage.write(key, value))) {
      if (!(await this.hooks.makeRoom())) return false;
    }
    return true;
  }

  private removeWhere({ table, row }: Edit, isSpent: (other: Edit) => boolean): Promise<void> {
    const keys = [...this.edits.values()]
      .filter((other) => other.row.id === row.id && other.table === table && isSpent(other))
      .map(({ key }) => key);
    for (const key of keys) this.edits.delete(key);
    return this.storage.remove(keys);
  }
}
