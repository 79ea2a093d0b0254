import { useMemo } from 'react';
import type { Edit } from '../services/sync/Outbox';
import type { EditableTable, Rows, Table, TableName } from '../services/sync/tables';
import { useStudent } from './context';
import type { RecordsState } from './records';
import { useWhileShown } from './useWhileShown';

const EMPTY: Table = new Map();

export function useRecords<T>(select: (state: RecordsState) => T): T {
  const { subscribe, getState } = useStudent().records.store;
  return useWhileShown(subscribe, () => select(getState()));
}

export function tableIn<Name extends TableName>(state: RecordsState, name: Name): Table<Name> {
  return (state.tables[name] ?? EMPTY) as Table<Name>;
}

export function useTable<Name extends TableName>(name: Name): Table<Name> {
  return useRecords((state) => tableIn(state, name));
}

export function useRow<Name extends TableName>(name: Name, id: string): Rows[Name] | undefined {
  return useRecords((state) => tableIn(state, name).get(id));
}

export function useRows<Name extends TableName>(name: Name): Rows[Name][] {
  const table = useTable(name);
  return useMemo(() => [...table.values()], [table]);
}

/** Matches the edits of one record, or of the items of one cycle or homework set. */
export function editsOf(table: EditableTable, id: string): (edit: Edit) => boolean {
  return (edit) => edit.table === table && edit.row.id.split('/')[0] === id;
}

export type SaveState = 'saved' | 'onDevice' | 'saving' | 'noRoom' | 'refused';

/** How safe the least safe of those edits is. */
export function useSaveState(table: EditableTable, id: string): SaveState {
  return useRecords(({ unsent }) => {
    const edits = unsent.filter(editsOf(table, id));
    if (edits.some(({ onDevice }) => onDevice === 'noRoom')) return 'noRoom';
    if (edits.some(({ refusal }) => refusal)) return 'refused';
    if (edits.some(({ onDevice }) => onDevice === 'writing')) return 'saving';
    return edits.length > 0 ? 'onDevice' : 'saved';
  });
}

/** Why the server would not take a record, if it would not. */
export function useRefusal(table: EditableTable, id: string): string | undefined {
  const isOurs = editsOf(table, id);
  return useRecords(({ unsent }) => unsent.find((edit) => edit.refusal && isOurs(edit))?.refusal);
}
