import type { CalendarDate } from '@kiem/common/dates';
import type { Language } from '@kiem/common/languages';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { loadLocale, type DateStyle } from './loadLocale';

/** Formats with date-fns' bundled locale data, so the result does not depend on the phone's Intl. */
export function formatDate(date: CalendarDate, style: DateStyle, language: Language): string {
  const { locale, patterns } = loadLocale(language).dateFormats;
  return format(parseISO(date), patterns[style], { locale });
}
