import { expect, test } from 'vitest';
import { addCalendarDays } from './dates';
import {
  calculateDueDate,
  calculateStartDate,
  getCheckupIntervalWeeks,
  getDueDateAdjustment,
  getGestationalAge,
  getPregnancyWeek,
  getTrimester,
} from './pregnancy';

const START_DATE = '2026-10-25';
const DUE_DATE = '2027-08-01';
const DATE_PAIRS = [
  ['2024-02-29', '2024-12-05'],
  ['2027-05-25', '2028-02-29'],
  ['2026-03-29', '2027-01-03'],
  [START_DATE, DUE_DATE],
];

test.each(DATE_PAIRS)('start date %s gives due date %s', (startDate, dueDate) => {
  expect(calculateDueDate(startDate)).toBe(dueDate);
});

test.each(DATE_PAIRS)('start date %s follows from due date %s', (startDate, dueDate) => {
  expect(calculateStartDate(dueDate)).toBe(startDate);
});

test('an earlier due date is a negative adjustment', () => {
  expect(getDueDateAdjustment(START_DATE, '2027-07-29')).toBe(-3);
});

test.each([
  [-5, 1],
  [0, 1],
  [69, 10],
  [70, 11],
  [293, 42],
  [400, 42],
])('day %i is in week %i', (dayCount, expectedWeek) => {
  expect(getPregnancyWeek(START_DATE, addCalendarDays(START_DATE, dayCount))).toBe(expectedWeek);
});

test.each([
  [-1, { weeks: 0, days: 0 }],
  [70, { weeks: 10, days: 0 }],
  [143, { weeks: 20, days: 3 }],
  [280, { weeks: 40, days: 0 }],
])('day %i has gestational age %o', (dayCount, expectedAge) => {
  expect(getGestationalAge(DUE_DATE, addCalendarDays(START_DATE, dayCount))).toEqual(expectedAge);
});

test.each([
  [13, 1],
  [14, 2],
  [27, 2],
  [28, 3],
])('week %i is in trimester %i', (week, expectedTrimester) => {
  expect(getTrimester(week)).toBe(expectedTrimester);
});

test.each([
  [23, 4],
  [24, 3],
  [29, 3],
  [30, 2],
  [35, 2],
  [36, 1],
])('after a checkup at %i weeks the next is in %i weeks', (weeks, expectedInterval) => {
  expect(getCheckupIntervalWeeks({ weeks, days: 6 })).toBe(expectedInterval);
});
