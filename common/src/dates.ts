import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const PRACTICE_TIME_ZONE = 'Europe/Amsterdam';

/** A day without a time or a zone, as `yyyy-MM-dd`. */
export type CalendarDate = string;

// TZDate needs `timeZoneName: 'longOffset'`, which Hermes lacks; these options work there too.
const practiceDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: PRACTICE_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});
const practiceClockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: PRACTICE_TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
});

/** Returns a date whose getters read the practice's wall clock. Does not work on Hermes. */
export function toPracticeTime(instant: string | number | Date): TZDate {
  return new TZDate(new Date(instant), PRACTICE_TIME_ZONE);
}

/** Returns the calendar date of `instant` in the practice's time zone. */
export function getPracticeDate(instant: string | number | Date): CalendarDate {
  return practiceDateFormat.format(new Date(instant)).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

/** Returns the practice's wall clock at `instant`, as `HH:mm`. */
export function getPracticeClockTime(instant: string | number | Date): string {
  return practiceClockFormat.format(new Date(instant));
}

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

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Returns the number of days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}
