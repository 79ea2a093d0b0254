import { Refusal } from '@fivefold/core/refusals';
import { Unreachable } from './Api';

/** What to tell a student about a call that failed. */
export function problemWords(error: unknown): string {
  if (error instanceof Unreachable)
    return 'We can’t reach Fivefold. Check your connection and try again.';
  if (error instanceof Refusal && error.status < 500) return error.message;
  return 'Something went wrong. Try again in a moment.';
}
