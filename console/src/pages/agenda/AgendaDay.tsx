import { getPracticeClockTime, type CalendarDate } from '@kiem/common/dates';
import { EyeOff, Pencil, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { AgendaEntry } from '@/api/appointments';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { formatAppointmentType, formatClientName, formatGestationalAge } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useToday } from '@/hooks/useToday';
import { getEndTime } from '@/pages/appointments/timeSlots';
import { DossierLink } from './DossierLink';
import { StatusButtons } from './StatusButtons';

interface AgendaRowProps {
  date: CalendarDate;
  entry: AgendaEntry;
  onEdit: (entry: AgendaEntry) => void;
}

function AgendaRow({ date, entry, onEdit }: AgendaRowProps) {
  const { t } = useTranslation('agenda');
  const { appointment, dossier } = entry;
  const name = formatClientName(dossier);
  return (
    <li className="flex min-h-17 items-center gap-3 border-t py-2 pr-1.5 pl-4">
      <div className="w-11 shrink-0 tabular-nums">
        <p className="leading-6 font-semibold">{getPracticeClockTime(appointment.startsAt)}</p>
        <p className="text-xs text-muted">{getPracticeClockTime(getEndTime(appointment))}</p>
      </div>
      <span className="max-lg:hidden">
        <Avatar name={name} />
      </span>
      <div className="min-w-0 flex-1">
        <div className="flex items-center gap-2">
          <DossierLink dossier={dossier} />
          <Badge tone="accent">{formatGestationalAge(dossier.dueDate, date)}</Badge>
        </div>
        <p className="flex items-center gap-2 text-xs text-muted">
          <span className="truncate">
            {[formatAppointmentType(appointment), appointment.location].filter(Boolean).join(' · ')}
          </span>
          {!appointment.shared && (
            <span className="flex shrink-0 items-center gap-1">
              <EyeOff aria-hidden className="size-3.5" />
              {t('notShared')}
            </span>
          )}
        </p>
      </div>
      <StatusButtons entry={entry} />
      <IconButton icon={Pencil} label={t('edit', { name })} onClick={() => onEdit(entry)} />
    </li>
  );
}

interface AgendaDayProps extends Omit<AgendaRowProps, 'entry'> {
  entries: AgendaEntry[];
  onAdd: () => void;
}

export function AgendaDay({ date, entries, onAdd, onEdit }: AgendaDayProps) {
  const { t } = useTranslation(['agenda', 'common']);
  const today = useToday();
  const title = formatDate(date, 'weekdayLong');
  return (
    <section aria-label={title} className="card">
      <div className="flex h-13 items-center gap-3 pr-1.5 pl-4">
        <h2 className="text-card-title first-letter:uppercase">{title}</h2>
        {date === today && <Badge tone="primary">{t('common:today')}</Badge>}
        <p className="ml-auto text-xs text-muted">{t('count', { count: entries.length })}</p>
        <IconButton icon={Plus} label={t('addOn', { date: title })} onClick={onAdd} />
      </div>
      <ul>
        {entries.map((entry) => (
          <AgendaRow key={entry.appointment.id} date={date} entry={entry} onEdit={onEdit} />
        ))}
      </ul>
    </section>
  );
}
