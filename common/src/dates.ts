import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const PRACTICE_TIME_ZONE = 'Europe/Amsterdam';

/** A day without a time or a zone, as `yyyy-MM-dd`. */
export type CalendarDate = string;

// The phone app imports this module, so these formats use only options that Hermes supports.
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

/** Returns the calendar date of `instant` in the practice's time zone. */
export function getPracticeDate(instant: string | number | Date): CalendarDate {
  return practiceDateFormat.format(new Date(instant)).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

/** Returns the practice's wall clock at `instant`, as `HH:mm`. */
export function getPracticeClockTime(instant: string | number | Date): string {
  return practiceClockFormat.format(new Date(instant));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Returns the number of days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}
