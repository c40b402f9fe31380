// Not for the phone app: TZDate needs `timeZoneName: 'longOffset'`, which Hermes may lack.
import { TZDate } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

import { PRACTICE_TIME_ZONE, type CalendarDate } from './dates';

/** Returns the ISO instant at which the practice's wall clock shows `date` and `time` (HH:mm). */
export function toInstant(date: CalendarDate, time: string): string {
  const day = parseISO(date);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const practiceTime = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hours,
    minutes,
    PRACTICE_TIME_ZONE,
  );
  return new Date(practiceTime.getTime()).toISOString();
}
