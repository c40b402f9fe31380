import type { CalendarDate } from '@kiem/common/dates';
import type { Locale } from 'date-fns';
import { formatISO } from 'date-fns/formatISO';
import { parse } from 'date-fns/parse';

import { normalizeDigits } from '../fields/digits';

const EARLIEST_DATE = '1900-01-01';

/** The shapes that people type, after each separator became one space, with their date-fns format. */
const DATE_FORMATS = [
  { shape: /^\d{1,2} \d{1,2} \d{2}$/, format: 'd M yy' },
  { shape: /^\d{1,2} \d{1,2} \d{4}$/, format: 'd M yyyy' },
  { shape: /^\d{4} \d{1,2} \d{1,2}$/, format: 'yyyy M d' },
  { shape: /^\d{1,2} \D+ \d{4}$/, format: 'd MMMM yyyy' },
  // The Dutch locale matches an abbreviated month together with the separator after it.
  { shape: /^\d{1,2} \D+ \d{4}$/, format: 'd MMMyyyy' },
  { shape: /^\d{6}$/, format: 'ddMMyy' },
  { shape: /^\d{8}$/, format: 'ddMMyyyy' },
  { shape: /^\d{8}$/, format: 'yyyyMMdd' },
];

/** Reads a typed date, day first unless it starts with a year. Returns null unless it is before `today`. */
export function parseDateOfBirth(
  text: string,
  today: CalendarDate,
  locale: Locale,
): CalendarDate | null {
  const normalizedText = normalizeDigits(text)
    .replace(/[\s.,/'’\-–年月日]+/g, ' ')
    .trim();
  // date-fns puts a two-digit year within 50 years of the reference date: here, the past century.
  const referenceDate = new Date(Number(today.slice(0, 4)) - 50, 0, 1);

  const candidates = DATE_FORMATS.filter(({ shape }) => shape.test(normalizedText))
    .map(({ format }) => parse(normalizedText, format, referenceDate, { locale }))
    .filter((date) => !Number.isNaN(date.getTime()))
    .map((date) => formatISO(date, { representation: 'date' }));
  return candidates.find((date) => date >= EARLIEST_DATE && date < today) ?? null;
}
