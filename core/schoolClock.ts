import { DAY, HOUR, MINUTE } from './durations';
import type { School } from './shapes/account';

/** A date on the school's calendar, as YYYY-MM-DD. */
export type Day = string;

type Instant = string | number;

export interface SchoolClock {
  /** The school's wall-clock time, as YYYY-MM-DDTHH:mm. */
  wallTime(at: Instant): string;
  dayOf(at: Instant): Day;
  /** The last day before a deadline: one at midnight belongs to the day that it ends. */
  lastDayBefore(deadline: string): Day;
  /** Midday, which stays on its day even if the school's offset is later corrected. */
  middayOn(day: Day): string;
}

/** Reads the school's clock from offsets, because Hermes knows only some time-zone names. */
export function schoolClock(utcOffsets: School['utcOffsets']): SchoolClock {
  const spans = utcOffsets.map(({ from, minutes }) => ({ from: Date.parse(from), minutes }));
  const offsetAt = (time: number): number =>
    ((spans.findLast((span) => span.from <= time) ?? spans[0])?.minutes ?? 0) * MINUTE;

  const wallTime = (at: Instant): string => {
    const time = new Date(at).getTime();
    return new Date(time + offsetAt(time)).toISOString().slice(0, 16);
  };

  // Lists ask for the days of the same few thousand due dates on every change.
  const remembering = (shift: number): ((at: string) => Day) => {
    const days = new Map<string, Day>();
    return (at) => {
      const day = days.get(at) ?? wallTime(Date.parse(at) + shift).slice(0, 10);
      days.set(at, day);
      return day;
    };
  };
  const dayOfText = remembering(0);

  return {
    wallTime,
    dayOf: (at) => (typeof at === 'string' ? dayOfText(at) : wallTime(at).slice(0, 10)),
    lastDayBefore: remembering(-1),
    middayOn: (day) => {
      const midday = Date.parse(day) + 12 * HOUR;
      return new Date(midday - offsetAt(midday)).toISOString();
    },
  };
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
}

export function isRealDay(text: string): boolean {
  // Date.parse rolls 30 February over into March, so the day must survive a round trip.
  return (
    /^2\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text
  );
}
