import { expect, test } from 'vitest';
import { readTime } from './times';

const read = (typed, bareDate = 'end') =>
  readTime(typed, 'Europe/London', bareDate, new Date(0)).toISOString();

test.each([
  '2027-03-29 16:00',
  '2027-03-29T16:00:00',
  '29/03/2027 16:00',
  '29.3.2027 16.00',
  '3/29/2027 4:00 PM',
  'Monday 29th March 2027 at 4pm',
  ' 29  mar 2027, 4 pm',
  'March 29, 2027 16:00',
  '2027-03-29T15:00:00Z',
])('"%s" in London is 15:00 UTC', (typed) => expect(read(typed)).toBe('2027-03-29T15:00:00.000Z'));

test.each([
  ['2027-03-28', 'start', '2027-03-28T00:00:00.000Z'],
  ['2027-03-28', 'end', '2027-03-28T23:00:00.000Z'],
  ['31 Oct 2027', 'end', '2027-11-01T00:00:00.000Z'],
  ['6 Sept 2027 08:05', 'end', '2027-09-06T07:05:00.000Z'],
  ['02/02/2027 00:00', 'end', '2027-02-02T00:00:00.000Z'],
  ['2027-02-02 24:00', 'end', '2027-02-03T00:00:00.000Z'],
  ['NOW', 'end', '1970-01-01T00:00:00.000Z'],
])('"%s" as the %s is %s', (typed, bareDate, instant) =>
  expect(read(typed, bareDate)).toBe(instant),
);

test.each([
  ['03/04/2027', /ambiguous.*2027-04-03 or 2027-03-04/],
  ['2027-10-31 01:30', /happens twice/],
  ['2027-03-28 01:30', /clocks go forward/],
  ['2027-02-30', /not a date/],
  ['13/04/27', /not a date/],
  ['2027-03-29 25:00', /no such time/],
])('"%s" is refused with the cause', (typed, cause) => expect(() => read(typed)).toThrow(cause));
