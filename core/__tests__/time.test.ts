import fc from 'fast-check';
import { expect, test } from 'vitest';
import { utcOffsets } from '@fivefold/server/schools/timeZones';
import { relativeDay, timeOfDay } from '../dateWords';
import { schoolClock } from '../schoolClock';

const clockIn = (zone) => schoolClock(utcOffsets(zone, new Date('2027-01-01')));
const plain = (words) => words.replaceAll('\u00a0', ' ');
const london = clockIn('Europe/London');

test('15:00 UTC on 29 March 2027 reads 4 pm in London', () => {
  expect(plain(timeOfDay(london.wallTime('2027-03-29T15:00:00Z')))).toBe('4 pm');
});

test('a deadline at midnight belongs to the day that it ends', () => {
  expect(london.lastDayBefore('2027-03-13T00:00:00Z')).toBe('2027-03-12');
  expect(london.lastDayBefore('2027-06-12T23:00:00Z')).toBe('2027-06-12');
  expect(timeOfDay(london.wallTime('2027-06-12T23:00:00Z'))).toBe('midnight');
});

test.each([
  ['2027-11-01', 'tomorrow'],
  ['2027-10-30', 'yesterday'],
  ['2027-11-04', 'Thursday 4 Nov'],
  ['2028-01-10', '10 Jan'],
  ['2026-10-31', '31 Oct 2026'],
])('on 31 October 2027, %s is "%s"', (day, words) => {
  expect(plain(relativeDay(day, '2027-10-31'))).toBe(words);
});

test.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu', 'UTC'])(
  'the clock agrees with Intl in %s, and a picked day stays that day',
  (timeZone) => {
    const clock = clockIn(timeZone);
    const intl = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const times = fc.integer({ min: Date.UTC(2021, 0), max: Date.UTC(2033, 0) });
    fc.assert(
      fc.property(times, (time) => {
        expect(clock.wallTime(time)).toBe(intl.format(time).replace(' ', 'T'));
        expect(clock.dayOf(clock.middayOn(clock.dayOf(time)))).toBe(clock.dayOf(time));
      }),
      { seed: 5, numRuns: 300 },
    );
  },
);
