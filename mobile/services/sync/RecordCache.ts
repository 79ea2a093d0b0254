import { dequal } from 'dequal';
import { groupBy } from '@fivefold/core/sorting';
import type { DeviceStorage } from '../Device';
import type { Rows, RowsByTable, Table, TableName } from './tables';

type Row = Rows[TableName];
export type Tables = Partial<Record<TableName, Table>>;

// A table is stored in parts: one change rewrites little, and no value nears Android's 2 MB limit.
const PARTS = 8;
const partOf = (id: string): number => id.charCodeAt(id.length - 1) % PARTS;

/** The device's copy of what the server last confirmed. All of it can be fetched again. */
export class RecordCache {
  /** Replaced on every change, while rows and tables that are unchanged keep their identity. */
  tables: Tables = {};

  constructor(
    private readonly storage: DeviceStorage,
    readonly prefix: string,
  ) {}

  /** A table that has lost a part counts as never fetched, so that a gap is not shown as the truth. */
  async load(): Promise<void> {
    const stored = groupBy(await this.storage.read(this.prefix), ([key]) => this.tableOf(key));
    for (const [name, parts] of stored) {
      if (parts.length < PARTS) continue;
      const rows = parts.flatMap(([, value]) => JSON.parse(value) as Row[]);
      this.put(name, this.mergedWith(name, rows));
    }
  }

  /** Takes in a part that another tab wrote. */
  absorb(key: string, value: string): void {
    const name = this.tableOf(key);
    this.put(name, this.mergedWith(name, JSON.parse(value) as Row[]));
  }

  merge(rows: RowsByTable): Promise<unknown> {
    return this.change(rows, (name, incoming) => this.mergedWith(name, incoming));
  }

  /** Takes whole tables from the server, but for rows confirmed while they were on their way. */
  replace(rows: RowsByTable, whenAsked: Tables): Promise<unknown> {
    return this.change(rows, (name, incoming) => {
      const held = this.tables[name];
      const next = new Map(incoming.map((row) => [row.id, reuse(held?.get(row.id), row)]));
      held?.forEach((row, id) => {
        if (row !== whenAsked[name]?.get(id)) next.set(id, later(next.get(id), row));
      });
      return next;
    });
  }

  /** Gives up the largest stored part, since unsent work matters more. False when none is left. */
  async makeRoom(): Promise<boolean> {
    const parts = await this.storage.read(this.prefix);
    const [largest] = parts.sort(([, a], [, b]) => b.length - a.length);
    if (largest) await this.storage.remove([largest[0]]);
    return largest !== undefined;
  }

  private tableOf(key: string): TableName {
    return key.slice(this.prefix.length, key.lastIndexOf('/')) as TableName;
  }

  private mergedWith(name: TableName, rows: Row[]): Table {
    const next = new Map(this.tables[name]);
    for (const row of rows) next.set(row.id, later(next.get(row.id), row));
    return next;
  }

  private change(
    rows: RowsByTable,
    build: (name: TableName, rows: Row[]) => Table,
  ): Promise<unknown> {
    const writes = (Object.entries(rows) as [TableName, Row[]][]).flatMap(([name, incoming]) => {
      const table = build(name, incoming);
      return [...this.put(name, table)].map(async (part) => {
        const inPart = [...table.values()].filter(({ id }) => partOf(id) === part);
        const key = `${this.prefix}${name}/${part}`;
        if (!(await this.storage.write(key, JSON.stringify(inPart))))
          await this.storage.remove([key]);
      });
    });
    return Promise.all(writes);
  }

  /** Gives the parts that changed. */
  private put(name: TableName, next: Table): Set<number> {
    const held = this.tables[name];
    // Even an empty table is stored, to tell it from one never fetched.
    const changed = new Set<number>(held ? [] : Array(PARTS).keys());
    next.forEach((row, id) => row !== held?.get(id) && changed.add(partOf(id)));
    held?.forEach((_, id) => !next.has(id) && changed.add(partOf(id)));
    if (changed.size > 0) this.tables = { ...this.tables, [name]: next };
    return changed;
  }
}

function reuse(held: Row | undefined, incoming: Row): Row {
  return held && dequal(held, incoming) ? held : incoming;
}

/** Replies can overtake each other, so an older version never replaces a newer one. */
function later(held: Row | undefined, incoming: Row): Row {
  const stamp = (row: Row): string => ('updatedAt' in row ? row.updatedAt : '');
  return held && stamp(held) > stamp(incoming) ? held : reuse(held, incoming);
}
