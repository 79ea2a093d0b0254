import { DAY } from './durations';
import { DELETION_DELAY_DAYS } from './limits';

export function deletionDueAt(requestedAt: string): number {
  return Date.parse(requestedAt) + DELETION_DELAY_DAYS * DAY;
}
