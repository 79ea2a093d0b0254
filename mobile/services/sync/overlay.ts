import { shallow } from 'zustand/vanilla/shallow';
import type { Edit } from './Outbox';
import type { Tables } from './RecordCache';
import type { TableName } from './tables';

export interface Overlay {
  confirmed: Tables;
  unsent: Edit[];
  /** What screens show: the confirmed rows with unsent edits on top. */
  tables: Tables;
}

/** A table whose rows are unchanged keeps its identity, so that its screens do not redraw. */
export function overlay(confirmed: Tables, unsent: Edit[], previous: Overlay): Overlay {
  const tables = { ...confirmed };
  const rowsOf = (edits: Edit[], name: TableName): Edit['row'][] =>
    edits.filter(({ table }) => table === name).map(({ row }) => row);

  for (const name of new Set(unsent.map(({ table }) => table))) {
    const rows = rowsOf(unsent, name);
    const unchanged =
      confirmed[name] === previous.confirmed[name] && shallow(rows, rowsOf(previous.unsent, name));
    tables[name] = unchanged
      ? previous.tables[name]
      : rows.reduce((table, row) => table.set(row.id, row), new Map(confirmed[name]));
  }
  return { confirmed, unsent, tables };
}
