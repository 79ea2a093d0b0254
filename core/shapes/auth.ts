import Type, { type Static } from 'typebox';
import { EMAIL_PATTERN } from '../email';
import { MAX_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { StudentProfile } from './account';
import { Id, Nullable } from './common';

const Email = Type.String({ maxLength: MAX_LENGTH.email, pattern: EMAIL_PATTERN.source });
const TypedPassword = Type.String({ minLength: 1, maxLength: MAX_LENGTH.password });
const NewPassword = Type.String({ minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_LENGTH.password });

export const Provider = Type.Enum(['microsoft', 'google']);
export type Provider = Static<typeof Provider>;

export const Providers = Type.Object({ microsoft: Type.Boolean(), google: Type.Boolean() });
export type Providers = Static<typeof Providers>;

export const SignedIn = Type.Object({
  token: Type.String(),
  profile: Nullable(StudentProfile),
  email: Type.String({ description: 'The address that signed in, rostered or not' }),
  authUserId: Nullable(Id),
});
export type SignedIn = Static<typeof SignedIn>;

export const PasswordSignIn = Type.Object({ email: Email, password: TypedPassword });
export type PasswordSignIn = Static<typeof PasswordSignIn>;

export const ProviderStart = Type.Object({
  challenge: Type.String({
    pattern: '^[0-9a-f]{64}$',
    description: 'SHA-256 of the verifier, in hex',
  }),
  returnTo: Type.String(),
});
export type ProviderStart = Static<typeof ProviderStart>;

export const TicketSignIn = Type.Object({
  ticket: Type.String({ maxLength: 200 }),
  verifier: Type.String({ maxLength: 200 }),
});
export type TicketSignIn = Static<typeof TicketSignIn>;

export const CodeRequest = Type.Object({ email: Email });

export const CodeSignIn = Type.Object({
  email: Email,
  code: Type.String({ minLength: 1, maxLength: MAX_LENGTH.code }),
  password: NewPassword,
});
export type CodeSignIn = Static<typeof CodeSignIn>;

export const PasswordChange = Type.Object({
  currentPassword: TypedPassword,
  newPassword: NewPassword,
});
export type PasswordChange = Static<typeof PasswordChange>;

/** Why a provider's sign-in came back to the app without a ticket. */
export type ProviderProblem = 'cancelled' | 'blocked' | 'failed';
