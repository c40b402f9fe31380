import type { CalendarDate } from '@kiem/common/dates';

import { formatDate } from './formatDate';
import type { DateStyle } from './loadLocale';
import { useLanguage } from './useLanguage';

type DateFormatter = (date: CalendarDate, style?: DateStyle) => string;

/** For an instant, pass `getPracticeDate(instant)`; its time is `getPracticeClockTime(instant)`. */
export function useDateFormatter(): DateFormatter {
  const language = useLanguage();
  return (date, style = 'date') => formatDate(date, style, language);
}
