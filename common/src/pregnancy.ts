import { addCalendarDays, countDaysBetween, type CalendarDate } from './dates';

export const PREGNANCY_LENGTH_DAYS = 280;
export const MAX_DUE_DATE_ADJUSTMENT_DAYS = 30;
export const FIRST_WEEK = 1;
export const LAST_WEEK = 42;

/** Completed weeks plus days, as midwives count: day 70 is 10+0. */
export interface GestationalAge {
  weeks: number;
  days: number;
}

export type Trimester = 1 | 2 | 3;

export function calculateDueDate(startDate: CalendarDate): CalendarDate {
  return addCalendarDays(startDate, PREGNANCY_LENGTH_DAYS);
}

export function calculateStartDate(dueDate: CalendarDate): CalendarDate {
  return addCalendarDays(dueDate, -PREGNANCY_LENGTH_DAYS);
}

/** Returns the days by which `dueDate` is later than `startDate` plus 280 days. */
export function getDueDateAdjustment(startDate: CalendarDate, dueDate: CalendarDate): number {
  return countDaysBetween(startDate, dueDate) - PREGNANCY_LENGTH_DAYS;
}

/** Returns the ordinal week on `date`, from 1 to 42: day 70 is week 11. */
export function getPregnancyWeek(startDate: CalendarDate, date: CalendarDate): number {
  const week = Math.floor(countDaysBetween(startDate, date) / 7) + 1;
  return Math.min(Math.max(week, FIRST_WEEK), LAST_WEEK);
}

/** Counts from `dueDate` minus 280 days, because the due date is final after the dating scan. */
export function getGestationalAge(dueDate: CalendarDate, date: CalendarDate): GestationalAge {
  const dayCount = Math.max(countDaysBetween(calculateStartDate(dueDate), date), 0);
  return { weeks: Math.floor(dayCount / 7), days: dayCount % 7 };
}

export function getTrimester(week: number): Trimester {
  if (week <= 13) return 1;
  return week <= 27 ? 2 : 3;
}

/** Returns the usual number of weeks until the next checkup after one at `age`. */
export function getCheckupIntervalWeeks(age: GestationalAge): number {
  if (age.weeks < 24) return 4;
  if (age.weeks < 30) return 3;
  return age.weeks < 36 ? 2 : 1;
}
