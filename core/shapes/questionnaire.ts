import Type, { type Static } from 'typebox';
import { ByDimension, DimensionCode, Id, Instant, Key, Nullable, Rating } from './common';

export const Cycle = Type.Object({
  id: Id,
  schoolId: Id,
  number: Type.Integer(),
  opensAt: Instant,
  closesAt: Instant,
  state: Type.Enum(['scheduled', 'open', 'closed']),
});
export type Cycle = Static<typeof Cycle>;

export const CurrentCycles = Type.Object({ cycle: Nullable(Cycle), next: Nullable(Cycle) });
export type CurrentCycles = Static<typeof CurrentCycles>;

export const QuestionItem = Type.Object({
  id: Key,
  dimension: DimensionCode,
  order: Type.Integer(),
  text: Type.String(),
  reversed: Type.Boolean(),
});
export type QuestionItem = Static<typeof QuestionItem>;

export const Answers = Type.Record(Type.String(), Rating);
export type Answers = Static<typeof Answers>;

const AnswerTimes = Type.Record(Type.String(), Instant);

export const QuestionnaireResponse = Type.Object({
  id: Id,
  studentId: Id,
  cycleId: Id,
  answers: Answers,
  answeredAt: AnswerTimes,
  state: Type.Enum(['draft', 'submitted']),
  submittedAt: Nullable(Instant),
});
export type QuestionnaireResponse = Static<typeof QuestionnaireResponse>;

export const Draft = Type.Object({
  items: Type.Array(QuestionItem),
  response: Nullable(QuestionnaireResponse),
});
export type Draft = Static<typeof Draft>;

export const DraftSave = Type.Object({ cycleId: Id, answers: Answers, answeredAt: AnswerTimes });
export type DraftSave = Static<typeof DraftSave>;

export const Submission = Type.Object({ cycleId: Id, answers: Answers });
export type Submission = Static<typeof Submission>;

export const Report = Type.Object({
  id: Id,
  studentId: Id,
  cycleId: Id,
  cycleNumber: Type.Integer(),
  scores: ByDimension(Type.Integer({ minimum: 1, maximum: 10 })),
  coachingText: ByDimension(Type.String()),
  questions: ByDimension(Type.String()),
  suggestions: ByDimension(Type.Object({ activityId: Key, title: Type.String() })),
  createdAt: Instant,
});
export type Report = Static<typeof Report>;
