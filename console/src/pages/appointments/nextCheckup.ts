import {
  addCalendarDays,
  getPracticeClockTime,
  getPracticeDate,
  type CalendarDate,
} from '@kiem/common/dates';
import { getCheckupIntervalWeeks, getGestationalAge } from '@kiem/common/pregnancy';
import type { Appointment } from '@/api/appointments';

export interface CheckupSuggestion {
  date: CalendarDate;
  time: string;
  intervalWeeks: number;
  location: string;
}

/**
 * Suggests the checkup after the latest checkup or intake that was held or is planned, or else
 * after `today`. It counts in calendar days, so the wall clock time survives a clock change.
 * `appointments` is ordered newest first.
 */
export function suggestNextCheckup(
  appointments: Appointment[],
  dueDate: CalendarDate,
  today: CalendarDate,
): CheckupSuggestion {
  const previous = appointments.find(
    ({ type, status }) => type !== 'scan' && (status === 'planned' || status === 'completed'),
  );
  const previousDate = previous ? getPracticeDate(previous.startsAt) : today;
  const intervalWeeks = getCheckupIntervalWeeks(getGestationalAge(dueDate, previousDate));

  let date = addCalendarDays(previousDate, intervalWeeks * 7);
  while (date <= today) date = addCalendarDays(date, 7);

  return {
    date,
    time: previous ? getPracticeClockTime(previous.startsAt) : '',
    intervalWeeks,
    location: previous?.location ?? '',
  };
}
