import { getPracticeDate, type CalendarDate } from '@kiem/common/dates';
import i18next from 'i18next';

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

type DateStyle = keyof typeof DATE_STYLES;

function getLocale(): string {
  return i18next.language === 'nl' ? 'nl-NL' : 'en-GB';
}

export function formatDate(date: CalendarDate, style: DateStyle): string {
  // Date parses yyyy-MM-dd as UTC midnight, so formatting in UTC returns the same day everywhere.
  return new Date(date).toLocaleDateString(getLocale(), { ...DATE_STYLES[style], timeZone: 'UTC' });
}

/** Formats the date of `instant` in the practice's time zone. */
export function formatPracticeDate(instant: string, style: DateStyle): string {
  return formatDate(getPracticeDate(instant), style);
}
