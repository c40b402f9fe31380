import { expect, test } from 'vitest';

import { addCalendarDays, countDaysBetween, getPracticeClockTime, getPracticeDate } from './dates';

test.each([
  ['2027-01-10T22:59:00Z', '2027-01-10', '23:59'],
  ['2027-01-10T23:05:00Z', '2027-01-11', '00:05'],
  ['2027-07-10T22:05:00Z', '2027-07-11', '00:05'],
  ['2027-03-28T00:59:00Z', '2027-03-28', '01:59'],
  ['2027-03-28T01:00:00Z', '2027-03-28', '03:00'],
  ['2027-12-31T23:00:00.123456Z', '2028-01-01', '00:00'],
])('%s is %s %s in Amsterdam', (instant, expectedDate, expectedTime) => {
  expect(getPracticeDate(instant)).toBe(expectedDate);
  expect(getPracticeClockTime(instant)).toBe(expectedTime);
});

test.each([
  ['2027-03-27', '2027-03-29', 2],
  ['2027-10-30', '2027-11-01', 2],
  ['2028-02-28', '2028-03-01', 2],
  ['2027-01-01', '2026-12-31', -1],
])('from %s to %s is %i days', (start, end, dayCount) => {
  expect(countDaysBetween(start, end)).toBe(dayCount);
  expect(addCalendarDays(start, dayCount)).toBe(end);
});
