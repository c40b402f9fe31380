import { expect, test } from 'vitest';
import { parseDate, parseTime } from './dateInput';

test.each([
  ['05-03-2027', '2027-03-05'],
  [' 5/3/2027 ', '2027-03-05'],
  ['5.3.27', '2027-03-05'],
  ['5 3 27', '2027-03-05'],
  ['05032027', '2027-03-05'],
  ['120394', '1994-03-12'],
  ['2027-03-05', '2027-03-05'],
  ['29-2-2028', '2028-02-29'],
])('"%s" is the date %s', (text, expectedDate) => {
  expect(parseDate(text)).toBe(expectedDate);
});

test.each(['', '5-3', '5-3-202', '03/25/2027', '29-2-2027', '5-3-2127', '532027', 'morgen'])(
  '"%s" is not a date',
  (text) => {
    expect(parseDate(text)).toBeUndefined();
  },
);

test.each([
  ['9', '09:00'],
  ['14', '14:00'],
  ['930', '09:30'],
  ['115', '01:15'],
  ['1420', '14:20'],
  ['9.30', '09:30'],
  ['9u30', '09:30'],
  ['00:05', '00:05'],
])('"%s" is the time %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

test.each(['', '24:00', '9:60', '9:3', '2:30 pm'])('"%s" is not a time', (text) => {
  expect(parseTime(text)).toBeUndefined();
});
