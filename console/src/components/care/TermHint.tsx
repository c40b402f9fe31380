import type { CalendarDate } from '@kiem/common/dates';
import { useTranslation } from 'react-i18next';
import { formatGestationalAge } from '@/formatting/care';
import { isCalendarDate } from '@/formatting/dateInput';

/** Weeks plus days on the date in a field. It keeps its height while `date` is incomplete. */
export function TermHint({ dueDate, date }: { dueDate: CalendarDate; date: string }) {
  const { t } = useTranslation();
  return (
    <span aria-live="polite" className="block min-h-4.5 font-medium text-accent">
      {isCalendarDate(date) && t('form.term', { term: formatGestationalAge(dueDate, date) })}
    </span>
  );
}
