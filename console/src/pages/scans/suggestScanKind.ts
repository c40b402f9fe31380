import type { CalendarDate } from '@kiem/common/dates';
import { getGestationalAge } from '@kiem/common/pregnancy';
import type { ScanKind } from '@kiem/common/scanKinds';

// Completed weeks, both inclusive. A growth scan has no usual week.
const USUAL_WEEKS: { kind: ScanKind; firstWeek: number; lastWeek: number }[] = [
  { kind: 'early', firstWeek: 6, lastWeek: 9 },
  { kind: 'dating', firstWeek: 10, lastWeek: 12 },
  { kind: 'thirteen_week', firstWeek: 13, lastWeek: 14 },
  { kind: 'twenty_week', firstWeek: 18, lastWeek: 21 },
  { kind: 'position', firstWeek: 34, lastWeek: 36 },
];

/** Returns the scan that is usual on `date`, if there is one. */
export function suggestScanKind(dueDate: CalendarDate, date: CalendarDate): ScanKind | undefined {
  const { weeks } = getGestationalAge(dueDate, date);
  return USUAL_WEEKS.find(({ firstWeek, lastWeek }) => firstWeek <= weeks && weeks <= lastWeek)
    ?.kind;
}
