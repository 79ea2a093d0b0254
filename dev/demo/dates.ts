import moment from 'moment-timezone';

export const DEMO_TIME_ZONE = 'Europe/London';

/** An hour on the demo schools' clock, a number of days from today. */
export function at(days: number, hour: number): Date {
  return moment.tz(DEMO_TIME_ZONE).startOf('day').add(days, 'days').hour(hour).toDate();
}
