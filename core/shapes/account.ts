import Type, { type Static } from 'typebox';
import { Id, Instant, Nullable } from './common';

export const AuthMethod = Type.Enum(['microsoft', 'google', 'password']);
export type AuthMethod = Static<typeof AuthMethod>;

export const StudentProfile = Type.Object({
  id: Id,
  authUserId: Id,
  schoolId: Id,
  email: Type.String(),
  displayName: Type.String(),
  yearGroup: Nullable(Type.String()),
  authMethod: AuthMethod,
  rostered: Type.Boolean(),
  notificationsEnabled: Type.Boolean(),
  deletionRequestedAt: Nullable(Instant),
  createdAt: Instant,
});
export type StudentProfile = Static<typeof StudentProfile>;

export const School = Type.Object({
  id: Id,
  name: Type.String(),
  licenceActive: Type.Boolean(),
  timeZone: Type.String(),
  utcOffsets: Type.Array(Type.Object({ from: Instant, minutes: Type.Number() }), {
    description: 'The school clock’s offsets from UTC, oldest first',
  }),
});
export type School = Static<typeof School>;

export const Access = Type.Object({ profile: StudentProfile, school: School, serverTime: Instant });
export type Access = Static<typeof Access>;

export const StudentSettings = Type.Object({ notificationsEnabled: Type.Boolean() });
export type StudentSettings = Static<typeof StudentSettings>;

export const DeviceToken = Type.Object({
  token: Type.String({ maxLength: 2000, pattern: '^[ -~]+$' }),
  platform: Type.Enum(['ios', 'android', 'web']),
});
export type DeviceToken = Static<typeof DeviceToken>;

export const PushSetup = Type.Object({
  webPushKey: Nullable(Type.String()),
  phones: Type.Boolean(),
});
export type PushSetup = Static<typeof PushSetup>;
