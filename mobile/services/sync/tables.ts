import type { ScalePoint } from '@fivefold/core/limits';
import type { Cycle, QuestionItem, Report } from '@fivefold/core/shapes/questionnaire';
import type { StudentApi } from '../api/Api';

export interface Stamped {
  id: string;
  updatedAt: string;
}

/** The rows that a student changes. */
export interface EditableRows {
  answers: Stamped & { cycleId: string; itemId: string; value: ScalePoint };
}

/** Everything of a student's that the device holds, by table. */
export interface Rows extends EditableRows {
  cycles: Cycle;
  items: QuestionItem;
  reports: Report;
}

export type TableName = keyof Rows;
export type EditableTable = keyof EditableRows;
export type Table<Name extends TableName = TableName> = ReadonlyMap<string, Rows[Name]>;
export type RowsByTable = { [Name in TableName]?: Rows[Name][] };

/** Fetches the whole of one or more tables. */
export type Feed = (api: StudentApi) => Promise<RowsByTable>;

export interface Writer<Name extends EditableTable> {
  /** Sends edits, and gives the rows that the server now holds. */
  send(api: StudentApi, rows: [EditableRows[Name], ...EditableRows[Name][]]): Promise<RowsByTable>;
  /** Rows with the same batch go in one call. Without it, each goes alone. */
  batchOf?(row: EditableRows[Name]): string;
  /** Set where a refused edit leaves nothing for the student to mend. */
  dropIfRefused?: true;
}

/** The id of a row that belongs to one item of a cycle or a homework set. */
export const itemRowId = (parentId: string, itemId: string): string => `${parentId}/${itemId}`;
