import moment from 'moment-timezone';
import { DAY, MINUTE } from '@fivefold/core/durations';

const EXAMPLES = 'Write it as now, 2027-03-29 or "2027-03-29 16:00".';

const DATE_FORMATS = [
  'YYYY M D',
  'D M YYYY',
  'M D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'H:mm:ss:SSS', 'h:mma', 'ha'];

const DATE_THEN_TIME = /^(.+?)(?:(?:t|,? (?:at )?)(\d\d?(?:[:.]\d+)+ ?(?:[ap]m)?|\d\d? ?[ap]m))?$/;
const WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ].*(Z|[+-]\d\d:?\d\d)$/;

function readDate(typed: string, date: string): string {
  const words = date
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /, '')
    .replace(/(?<=\d)(st|nd|rd|th)|(?<=sep)t\b|\b0(?=\d)/g, '')
    .replace(/[\s,./-]+/g, ' ');
  const readings = DATE_FORMATS.map((format) => moment.utc(words, format, true)).filter((day) =>
    day.isValid(),
  );
  const [day, other] = new Set(readings.map((reading) => reading.format('YYYY-MM-DD')));
  if (!day) throw new Error(`"${typed}" is not a date. ${EXAMPLES}`);
  if (other)
    throw new Error(
      `"${typed}" is ambiguous: the day could come first or second. Write ${day} or ${other}.`,
    );
  return day;
}

/** Reads a time on the school's clock. A bare date is the start of that day or, for a deadline, its end. */
export function readTime(
  typed: string,
  timeZone: string,
  bareDate: 'start' | 'end',
  now: Date,
): Date {
  const tidy = typed.trim().replace(/\s+/g, ' ');
  if (tidy.toLowerCase() === 'now') return now;
  if (WITH_OFFSET.test(tidy) && moment(tidy, moment.ISO_8601).isValid())
    return moment(tidy, moment.ISO_8601).toDate();

  const [, date = '', time] = DATE_THEN_TIME.exec(tidy.toLowerCase()) ?? [];
  const day = readDate(typed, date);
  if (!time)
    return moment
      .tz(day, timeZone)
      .add(bareDate === 'end' ? 1 : 0, 'day')
      .startOf('day')
      .toDate();

  const clock = moment.utc(
    time.replaceAll('.', ':').replace(/^0(?=\d)| /g, ''),
    TIME_FORMATS,
    true,
  );
  if (!clock.isValid()) throw new Error(`"${typed}" has no such time of day. ${EXAMPLES}`);
  const wall = Date.parse(`${day}T${time.startsWith('24') ? '24:00' : clock.format('HH:mm:ss')}Z`);

  // When the clocks change, a wall time can fit neither offset, or both.
  const offsetAt = (at: number): number => moment.tz(at, timeZone).utcOffset() * MINUTE;
  const [instant, twin] = [...new Set([offsetAt(wall - DAY), offsetAt(wall + DAY)])]
    .map((offset) => wall - offset)
    .filter((at) => at + offsetAt(at) === wall);
  if (instant === undefined)
    throw new Error(`"${typed}" does not exist in ${timeZone}: the clocks go forward then.`);
  if (twin)
    throw new Error(
      `"${typed}" is ambiguous in ${timeZone}: the clocks go back, so it happens twice.`,
    );
  return new Date(instant);
}

export function showTime(at: string | Date, timeZone: string): string {
  return moment.tz(at, timeZone).format('ddd D MMM YYYY HH:mm z');
}

/** A deadline at midnight is shown as the end of the day before, as students see it. */
export function showDeadline(at: string | Date, timeZone: string): string {
  const time = moment.tz(at, timeZone);
  if (!time.isSame(time.clone().startOf('day'))) return showTime(at, timeZone);
  return `end of ${time.subtract(1, 'ms').format('ddd D MMM YYYY z')}`;
}
