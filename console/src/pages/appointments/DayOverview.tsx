import { getPracticeClockTime } from '@kiem/common/dates';
import { toInstant } from '@kiem/common/instants';
import { useQuery } from '@tanstack/react-query';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getAgendaQuery, type Appointment } from '@/api/appointments';
import { Badge } from '@/components/ui/Badge';
import { formatAppointmentType, formatClientName } from '@/formatting/care';
import { isCalendarDate, isClockTime } from '@/formatting/dateInput';
import { formatDate } from '@/formatting/dates';
import { useMembership } from '@/session/contexts';
import type { AppointmentInput, AppointmentOutput } from './appointmentSchema';
import { getEndTime, isOverlapping } from './timeSlots';

interface DayOverviewProps {
  control: Control<AppointmentInput, unknown, AppointmentOutput>;
  editedAppointmentId?: string;
}

/** The practice's other appointments on the form's date. */
export function DayOverview({ control, editedAppointmentId }: DayOverviewProps) {
  const { t } = useTranslation(['appointments', 'common']);
  const { practiceId } = useMembership();
  const [date, time, duration] = useWatch({ control, name: ['date', 'time', 'durationMin'] });
  const hasDate = isCalendarDate(date);
  const agendaQuery = useQuery({ ...getAgendaQuery(practiceId, date, date), enabled: hasDate });
  const entries = agendaQuery.data?.filter(
    ({ appointment }) =>
      appointment.id !== editedAppointmentId && appointment.status !== 'cancelled',
  );

  function overlapsForm(appointment: Appointment): boolean {
    if (!isClockTime(time)) return false;
    return isOverlapping(appointment, {
      startsAt: toInstant(date, time),
      durationMin: Number(duration),
    });
  }

  function getStatusText(): string {
    if (!hasDate) return t('day.chooseDate');
    if (entries) return t('day.count', { count: entries.length });
    return agendaQuery.isError ? t('day.failed') : t('common:states.loading');
  }

  return (
    <section aria-label={t('day.label')} className="rounded-card bg-background p-4">
      <h3 className="text-card-title first-letter:uppercase">
        {hasDate ? formatDate(date, 'weekdayLong') : t('day.label')}
      </h3>
      <p role="status" className="mt-0.5 text-xs text-muted">
        {getStatusText()}
      </p>
      <ul className="mt-2 divide-y">
        {entries?.map(({ appointment, dossier }) => (
          <li key={appointment.id} className="py-2">
            <p className="flex min-h-6 items-center justify-between gap-2 font-semibold">
              {getPracticeClockTime(appointment.startsAt)}–
              {getPracticeClockTime(getEndTime(appointment))}
              {overlapsForm(appointment) && <Badge tone="warning">{t('day.overlaps')}</Badge>}
            </p>
            <p className="truncate text-xs text-muted">
              {formatClientName(dossier)} · {formatAppointmentType(appointment)}
            </p>
          </li>
        ))}
      </ul>
    </section>
  );
}
