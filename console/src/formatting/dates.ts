import type { CalendarDate } from '@kiem/common/dates';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';

/** As a date input's `max`, this also ends the year after four typed digits. */
export const MAX_DATE = '2099-12-31';

const DATE_STYLES = {
  /** 28 February 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 28 Feb 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 28 February */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Sun 28 Feb */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Sunday 28 February */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Sunday 28 February 2027 */
  full: { dateStyle: 'full' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

function getLocale(): string {
  return i18next.language === 'nl' ? 'nl-NL' : 'en-GB';
}

export function formatDate(date: CalendarDate, style: keyof typeof DATE_STYLES): string {
  // Date parses yyyy-MM-dd as UTC midnight, so formatting in UTC returns the same day everywhere.
  return new Date(date).toLocaleDateString(getLocale(), { ...DATE_STYLES[style], timeZone: 'UTC' });
}

/** Rejects the partly typed years, such as 0202, that a date input reports. */
export function isCalendarDate(text: string): boolean {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}
