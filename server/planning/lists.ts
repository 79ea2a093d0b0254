import type { TObject } from 'typebox';
import { Refusal } from '@fivefold/core/refusals';
import { RevisionTopic, Task, TaskEdit, TopicEdit } from '@fivefold/core/shapes/planning';
import type { Queries } from '../database/connection';
import { saveLatest } from '../database/saveLatest';

/** Twenty a day for all of secondary school. Deleted records count, since their tombstones stay. */
const MAX_RECORDS = 50_000;

/** A list of records that a student makes, changes and deletes on any device. */
export interface OwnList {
  table: 'tasks' | 'revisionTopics';
  edit: TObject;
  record: TObject;
}

export const TASKS: OwnList = { table: 'tasks', edit: TaskEdit, record: Task };
export const TOPICS: OwnList = { table: 'revisionTopics', edit: TopicEdit, record: RevisionTopic };

type Fields = Record<string, unknown>;

interface Change {
  id: string;
  studentId: string;
  /** Null deletes the record. */
  fields: Fields | null;
  updatedAt: string;
}

const contentFields = ({ edit }: OwnList): string[] =>
  Object.keys(edit.properties).filter((name) => name !== 'updatedAt');

export function liveRecords(db: Queries, { table }: OwnList, studentId: string): Promise<Fields[]> {
  return db
    .selectFrom(table)
    .selectAll()
    .where('studentId', '=', studentId)
    .where('deleted', '=', false)
    .orderBy('id')
    .execute();
}

/** Gives the record that won, which may be a tombstone. */
export async function changeRecord(
  db: Queries,
  list: OwnList,
  { id, studentId, fields, updatedAt }: Change,
  now: Date,
): Promise<Fields> {
  const { table } = list;
  await requireRoom(db, list, studentId, id);
  const content = {
    // First, so that a delete wins a tie.
    deleted: !fields,
    ...Object.fromEntries(contentFields(list).map((name) => [name, fields?.[name] ?? null])),
  };
  const won = await saveLatest<Fields>(
    db,
    { table, key: ['id'], identity: { id, studentId }, content, updatedAt },
    now,
  );
  return won.deleted ? { id, deleted: true, updatedAt: won.updatedAt } : won;
}

async function requireRoom(
  db: Queries,
  { table }: OwnList,
  studentId: string,
  id: string,
): Promise<void> {
  const theirs = db.selectFrom(table).select('studentId').where('studentId', '=', studentId);
  if (await theirs.where('id', '=', id).executeTakeFirst()) return;
  if (
    await theirs
      .offset(MAX_RECORDS - 1)
      .limit(1)
      .executeTakeFirst()
  )
    throw new Refusal('too_many_records');
}
