import { expect, test } from 'vitest';

import { toInstant } from './instants';

test.each([
  ['2027-01-11', '00:05', '2027-01-10T23:05:00.000Z'],
  ['2027-07-11', '14:30', '2027-07-11T12:30:00.000Z'],
  ['2027-03-28', '09:00', '2027-03-28T07:00:00.000Z'],
  ['2027-10-31', '09:00', '2027-10-31T08:00:00.000Z'],
])('%s %s in Amsterdam is %s', (date, time, expectedInstant) => {
  expect(toInstant(date, time)).toBe(expectedInstant);
});
