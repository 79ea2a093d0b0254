import Type, { type Static } from 'typebox';
import { MAX_LENGTH } from '../limits';
import { FilledText, Id, Instant, Key, Nullable } from './common';

/** As a student sees it: with no answers, and no word of who else has it. */
export const HomeworkSet = Type.Object({
  id: Id,
  schoolId: Id,
  title: Type.String(),
  items: Type.Array(Type.Object({ id: Key, prompt: Type.String() })),
  dueAt: Nullable(Instant),
  xpPerItem: Type.Integer(),
  assignedAt: Instant,
});
export type HomeworkSet = Static<typeof HomeworkSet>;

const Mark = Type.Object({ given: Type.String(), correct: Type.Boolean(), answer: Type.String() });
export type Mark = Static<typeof Mark>;

export const HomeworkProgress = Type.Object({
  id: Id,
  studentId: Id,
  setId: Id,
  answeredItemIds: Type.Array(Key),
  marks: Type.Record(Type.String(), Mark),
  correctCount: Type.Integer(),
  xpEarned: Type.Integer(),
  state: Type.Enum(['assigned', 'inProgress', 'done']),
});
export type HomeworkProgress = Static<typeof HomeworkProgress>;

export const HomeworkAnswers = Type.Object({
  answers: Type.Record(Type.String(), FilledText(MAX_LENGTH.homeworkAnswer)),
});
export type HomeworkAnswers = Static<typeof HomeworkAnswers>;

export const TeacherComment = Type.Object({
  id: Id,
  studentId: Id,
  authorRole: Type.String(),
  body: Type.String(),
  createdAt: Instant,
  readAt: Nullable(Instant),
});
export type TeacherComment = Static<typeof TeacherComment>;

export const Assignments = Type.Object({
  homework: Type.Array(Type.Object({ set: HomeworkSet, progress: HomeworkProgress })),
  comments: Type.Array(TeacherComment),
  seenAt: Nullable(Instant),
});
export type Assignments = Static<typeof Assignments>;
