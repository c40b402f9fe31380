import type { CalendarDate } from '@kiem/common/dates';
import { isExists } from 'date-fns/isExists';

const ISO_DATE_PATTERN = /^(?<year>(19|20)\d\d)-(?<month>\d\d)-(?<day>\d\d)$/;
const SEPARATED_DATE_PATTERN = /^(?<day>\d\d?)\D(?<month>\d\d?)\D(?<year>(19|20)?\d\d)$/;
const COMPACT_DATE_PATTERN = /^(?<day>\d\d)(?<month>\d\d)(?<year>(19|20)?\d\d)$/;
const TIME_PATTERN = /^(?<hours>[01]?\d|2[0-3])([:.,uh ]?(?<minutes>[0-5]\d)|[uh])?$/i;

// A two-digit year below this is in the 2000s; from this on it is a year of birth in the 1900s.
const CENTURY_PIVOT = 60;

function expandYear(year: string): string {
  if (year.length === 4) return year;
  return `${Number(year) < CENTURY_PIVOT ? '20' : '19'}${year}`;
}

/** Parses a day-first date such as `5-3-27` or `05032027`, or an ISO date. */
export function parseDate(text: string): CalendarDate | undefined {
  const { day, month, year } =
    [ISO_DATE_PATTERN, SEPARATED_DATE_PATTERN, COMPACT_DATE_PATTERN]
      .map((pattern) => pattern.exec(text.trim())?.groups)
      .find(Boolean) ?? {};
  if (!day || !month || !year) return undefined;
  const fullYear = expandYear(year);
  if (!isExists(Number(fullYear), Number(month) - 1, Number(day))) return undefined;
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function isCalendarDate(text: string): boolean {
  return parseDate(text) === text;
}

/** Returns a calendar date as `dd-MM-yyyy`, and any other text unchanged. */
export function formatDateInput(value: string): string {
  return isCalendarDate(value) ? value.split('-').reverse().join('-') : value;
}

/** Parses a 24-hour time such as `9`, `930` or `9.30` to `HH:mm`. */
export function parseTime(text: string): string | undefined {
  const { hours, minutes = '00' } = TIME_PATTERN.exec(text.trim())?.groups ?? {};
  return hours && `${hours.padStart(2, '0')}:${minutes}`;
}

export function isClockTime(text: string): boolean {
  return parseTime(text) === text;
}
