import type { ScalePoint } from '@fivefold/core/limits';
import type { Activity, ActivityEdit } from '@fivefold/core/shapes/activities';
import type {
  HomeworkProgress,
  HomeworkSet,
  TeacherComment,
} from '@fivefold/core/shapes/assignments';
import type { TaskEdit, Tombstone, TopicEdit } from '@fivefold/core/shapes/planning';
import type { Cycle, QuestionItem, Report } from '@fivefold/core/shapes/questionnaire';
import type { StudentApi } from '../api/Api';

export interface Stamped {
  id: string;
  updatedAt: string;
}

/** The rows that a student changes. */
export interface EditableRows {
  answers: Stamped & { cycleId: string; itemId: string; value: ScalePoint };
  /** By activity id. */
  activityProgress: Stamped & ActivityEdit;
  /** Only ever unsent: once marked, an answer is part of `homeworkMarks`. */
  homeworkAnswers: Stamped & { setId: string; itemId: string; text: string };
  /** By comment id. */
  readMarks: Stamped;
  /** One row at most. */
  assignmentsSeen: Stamped & { seenAt: string };
  tasks: (Stamped & TaskEdit) | Tombstone;
  topics: (Stamped & TopicEdit) | Tombstone;
}

/** Everything of a student's that the device holds, by table. */
export interface Rows extends EditableRows {
  cycles: Cycle;
  items: QuestionItem;
  reports: Report;
  activities: Activity;
  homework: HomeworkSet;
  /** By set id, for sets that have been started. */
  homeworkMarks: Pick<HomeworkProgress, 'id' | 'marks' | 'correctCount' | 'xpEarned'>;
  comments: TeacherComment;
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
  /** Set where the student is waiting for the server's reply. */
  urgent?: true;
}

/** The id of a row that belongs to one item of a cycle or a homework set. */
export const itemRowId = (parentId: string, itemId: string): string => `${parentId}/${itemId}`;
