import moment from 'moment';
import { daysBetween, type Day } from './schoolClock';
import { unbroken } from './text';

function spell(dayOrWallTime: string, format: string): string {
  // Moment is several times slower at reading the text.
  const time = Date.parse(dayOrWallTime.includes('T') ? `${dayOrWallTime}Z` : dayOrWallTime);
  return unbroken(moment.utc(time).format(format));
}

/** 12 Mar */
export const shortDate = (day: Day): string => spell(day, 'D MMM');
/** 12 Mar 2027 */
export const fullDate = (day: Day): string => spell(day, 'D MMM YYYY');
/** Friday 12 March */
export const longDate = (day: Day): string => `${spell(day, 'dddd')} ${spell(day, 'D MMMM')}`;
/** Mar 2027 */
export const monthAndYear = (day: Day): string => spell(day, 'MMM YYYY');
/** March */
export const monthName = (day: Day): string => spell(day, 'MMMM');

/** 4 pm, 3:30 pm or midnight */
export function timeOfDay(wallTime: string): string {
  if (wallTime.endsWith('T00:00')) return 'midnight';
  return spell(wallTime, wallTime.endsWith(':00') ? 'h a' : 'h:mm a');
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** A day as it is said mid-sentence: tomorrow, Friday 12 Mar, 30 Apr, or 12 Mar 2025. */
export function relativeDay(day: Day, today: Day): string {
  const gap = daysBetween(today, day);
  if (Math.abs(gap) < 7) return NEAR_DAYS[gap] ?? `${spell(day, 'dddd')} ${shortDate(day)}`;
  return Math.abs(gap) < 180 ? shortDate(day) : fullDate(day);
}
