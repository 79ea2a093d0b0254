/** Every way in which the API says no, with its status and its usual words. */
export const REFUSALS = {
  invalid: [400, 'That request is not valid'],
  wrong_password: [400, 'That is not your current password'],
  no_session: [401, 'Sign in to carry on'],
  wrong_credentials: [401, 'Email or password incorrect'],
  wrong_code: [401, 'That code is wrong or has run out'],
  wrong_ticket: [401, 'That sign-in did not work. Try again.'],
  not_rostered: [403, 'Your school has not registered this account'],
  no_licence: [403, 'Your school does not have Fivefold at the moment'],
  deleted: [403, 'This account has been deleted'],
  not_found: [404, 'That could not be found'],
  cycle_closed: [409, 'Cycle closed'],
  already_submitted: [409, 'Already submitted'],
  too_many_records: [409, 'This list is full'],
  too_large: [413, 'That request is too large'],
  too_many_tries: [429, 'Too many tries. Wait 15 minutes, or sign in with an emailed code.'],
  server_error: [500, 'Something went wrong on our side'],
  unavailable: [503, 'Fivefold is not available right now'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;
export type AccessDenial = Extract<RefusalCode, 'not_rostered' | 'no_licence' | 'deleted'>;

/** Thrown by the server to refuse, and by the app's API client when it was refused. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code][1],
    readonly status: number = REFUSALS[code][0],
  ) {
    super(message);
  }
}

export function isRefusal<Code extends RefusalCode>(
  error: unknown,
  ...codes: Code[]
): error is Refusal & { code: Code } {
  return error instanceof Refusal && codes.some((code) => code === error.code);
}
