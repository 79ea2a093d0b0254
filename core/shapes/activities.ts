import Type, { type Static } from 'typebox';
import { MAX_LENGTH } from '../limits';
import { DimensionCode, Id, Instant, Key, Text } from './common';

export const Activity = Type.Object({
  id: Key,
  dimension: DimensionCode,
  order: Type.Integer(),
  title: Type.String(),
  minutes: Type.Integer(),
  instructions: Type.String(),
  steps: Type.Array(Type.String()),
  prompts: Type.Array(Type.String()),
});
export type Activity = Static<typeof Activity>;

export const ActivityEdit = Type.Object({
  responses: Type.Array(Text(MAX_LENGTH.reflection)),
  state: Type.Enum(['notStarted', 'inProgress', 'complete']),
  updatedAt: Instant,
  changedPrompts: Type.Optional(
    Type.Array(Type.Integer(), {
      description: 'If given, responses at other indexes keep their stored text',
    }),
  ),
});
export type ActivityEdit = Static<typeof ActivityEdit>;

export const ActivityProgress = Type.Object({
  id: Id,
  studentId: Id,
  activityId: Key,
  ...Type.Omit(ActivityEdit, ['changedPrompts']).properties,
});
export type ActivityProgress = Static<typeof ActivityProgress>;

export const Activities = Type.Object({
  activities: Type.Array(Activity),
  progress: Type.Array(ActivityProgress),
});
export type Activities = Static<typeof Activities>;
