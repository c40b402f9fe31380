import { addCalendarDays } from '@kiem/common/dates';
import { expect, test } from 'vitest';
import { suggestScanKind } from './suggestScanKind';

const DUE_DATE = '2027-10-08';

test.each([
  [9, 6, 'early'],
  [10, 0, 'dating'],
  [13, 0, 'thirteen_week'],
  [16, 0, undefined],
  [20, 3, 'twenty_week'],
  [36, 6, 'position'],
  [37, 0, undefined],
])('at %i+%i weeks the suggestion is %s', (weeks, days, expectedKind) => {
  const date = addCalendarDays(DUE_DATE, weeks * 7 + days - 280);
  expect(suggestScanKind(DUE_DATE, date)).toBe(expectedKind);
});
