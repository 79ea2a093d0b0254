import { createSelector } from 'reselect';
import type { Table, TableName } from '../services/sync/tables';
import type { RecordsState } from './records';
import { tableIn } from './useRecords';

type TablesNamed<Names extends TableName[]> = { [Index in keyof Names]: Table<Names[Index]> };

/** A selector that is worked out once for each change to its tables, however many screens use it. */
export function derive<const Names extends TableName[], T>(
  names: Names,
  compute: (...tables: TablesNamed<Names>) => T,
): (state: RecordsState) => T {
  const inputs = names.map((name) => (state: RecordsState) => tableIn(state, name));
  return createSelector(inputs, (...tables) => compute(...(tables as TablesNamed<Names>)));
}
