import { addCalendarDays, type CalendarDate } from '@kiem/common/dates';
import { useSearchParams } from 'react-router';
import { isCalendarDate } from '@/formatting/dateInput';
import { useToday } from '@/hooks/useToday';

type AgendaView = 'day' | 'week';
export type AgendaRange = ReturnType<typeof useAgendaRange>;

const DAY_COUNTS = { day: 1, week: 7 };

function getMonday(date: CalendarDate): CalendarDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addCalendarDays(date, -daysSinceMonday);
}

/** Keeps the view and the date in the URL. Without a date there, the agenda follows today. */
export function useAgendaRange() {
  const today = useToday();
  const [searchParams, setSearchParams] = useSearchParams();
  const view: AgendaView = searchParams.get('view') === 'week' ? 'week' : 'day';
  const requestedDate = searchParams.get('date') ?? '';
  const date = isCalendarDate(requestedDate) ? requestedDate : today;
  const from = view === 'week' ? getMonday(date) : date;
  const dayCount = DAY_COUNTS[view];

  function showRange(nextView: AgendaView, nextDate: CalendarDate): void {
    setSearchParams(
      { view: nextView, ...(nextDate !== today && { date: nextDate }) },
      { replace: true, flushSync: true },
    );
  }

  return {
    view,
    date,
    from,
    to: addCalendarDays(from, dayCount - 1),
    days: Array.from({ length: dayCount }, (_, index) => addCalendarDays(from, index)),
    setView: (nextView: AgendaView) => showRange(nextView, date),
    setDate: (nextDate: CalendarDate) => showRange(view, nextDate),
    showPrevious: () => showRange(view, addCalendarDays(date, -dayCount)),
    showNext: () => showRange(view, addCalendarDays(date, dayCount)),
  };
}
