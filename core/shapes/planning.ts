import Type, { type Static } from 'typebox';
import { MAX_LENGTH } from '../limits';
import {
  CalendarDay,
  DimensionCode,
  FilledText,
  Id,
  Instant,
  Key,
  Nullable,
  Rating,
} from './common';

/** What is left of a deleted record, so that a stale device cannot bring it back. */
export const Tombstone = Type.Object({ id: Key, deleted: Type.Literal(true), updatedAt: Instant });
export type Tombstone = Static<typeof Tombstone>;

const owned = { id: Key, studentId: Id };
const mayBeLeftOut = { default: null };

export const TaskEdit = Type.Object({
  title: FilledText(MAX_LENGTH.taskTitle),
  dueAt: Nullable(Instant, mayBeLeftOut),
  dimension: Nullable(DimensionCode, mayBeLeftOut),
  done: Type.Boolean(),
  updatedAt: Instant,
});
export type TaskEdit = Static<typeof TaskEdit>;

export const Task = Type.Object({ ...owned, ...TaskEdit.properties });
export type Task = Static<typeof Task>;

export const TopicEdit = Type.Object({
  subject: FilledText(MAX_LENGTH.subject),
  topic: FilledText(MAX_LENGTH.topic),
  confidence: Rating,
  lastReviewedAt: Nullable(CalendarDay, mayBeLeftOut),
  updatedAt: Instant,
});
export type TopicEdit = Static<typeof TopicEdit>;

export const RevisionTopic = Type.Object({ ...owned, ...TopicEdit.properties });
export type RevisionTopic = Static<typeof RevisionTopic>;
