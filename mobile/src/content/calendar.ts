import type { Language } from '@kiem/common/languages';
import { FIRST_WEEK, LAST_WEEK } from '@kiem/common/pregnancy';

import type { ComparisonKey } from './comparisons';

interface CalendarWeek {
  week: number;
  title: string;
  baby: string;
  you: string;
  arrange: string;
}

export interface CalendarContent {
  comparisons: Record<ComparisonKey, string>;
  weeks: CalendarWeek[];
}

/** The calendar's page numbers. Page N covers (N-1)+0 to (N-1)+6 in weeks plus days. */
export const CALENDAR_WEEKS = Array.from(
  { length: LAST_WEEK - FIRST_WEEK + 1 },
  (_, index) => FIRST_WEEK + index,
);

// Metro evaluates a module at its first require(), so only the active language is loaded.
const CONTENT_LOADERS: Record<Language, () => CalendarContent> = {
  nl: () => require<CalendarContent>('./calendar/nl.json'),
  en: () => require<CalendarContent>('./calendar/en.json'),
  tr: () => require<CalendarContent>('./calendar/tr.json'),
  ar: () => require<CalendarContent>('./calendar/ar.json'),
  pl: () => require<CalendarContent>('./calendar/pl.json'),
  de: () => require<CalendarContent>('./calendar/de.json'),
  fr: () => require<CalendarContent>('./calendar/fr.json'),
  es: () => require<CalendarContent>('./calendar/es.json'),
  zh: () => require<CalendarContent>('./calendar/zh.json'),
  uk: () => require<CalendarContent>('./calendar/uk.json'),
};

export function loadCalendarContent(language: Language): CalendarContent {
  return CONTENT_LOADERS[language]();
}

export function getCalendarWeek(content: CalendarContent, week: number): CalendarWeek {
  const calendarWeek = content.weeks.find((entry) => entry.week === week);
  if (!calendarWeek) throw new RangeError(`The calendar content has no entry for week ${week}.`);
  return calendarWeek;
}

export function getCompletedWeeks(week: number): number {
  return week - 1;
}
