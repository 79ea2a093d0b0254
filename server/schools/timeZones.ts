import moment from 'moment-timezone';
import type { School } from '@fivefold/core/shapes/account';

/** Longer than anyone is at secondary school. */
const YEARS_EACH_WAY = 8;

export function utcOffsets(timeZone: string, now: Date): School['utcOffsets'] {
  const first = Date.UTC(now.getUTCFullYear() - YEARS_EACH_WAY, 0);
  const last = Date.UTC(now.getUTCFullYear() + YEARS_EACH_WAY, 0);
  const changes = moment.tz.zone(timeZone)?.untils.filter((at) => at > first && at < last) ?? [];
  return [first, ...changes].map((from) => ({
    from: new Date(from).toISOString(),
    minutes: moment.tz(from, timeZone).utcOffset(),
  }));
}
