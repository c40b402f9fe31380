import { getPracticeClockTime, getPracticeDate } from '@kiem/common/dates';
import { MessageSquareText, Pencil, Trash2, Undo2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAppointment, type Appointment } from '@/api/appointments';
import { AppointmentStatusBadge } from '@/components/care/badges';
import { SelectItemCheckbox, SharedSwitch } from '@/components/care/sharing';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Menu, MenuItem, MenuSeparator } from '@/components/ui/Menu';
import { Cell, Row } from '@/components/ui/Table';
import { formatAppointmentType, formatGestationalAge } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import type { Selection } from '@/hooks/useSelection';
import { useToday } from '@/hooks/useToday';
import { useDossier } from '@/pages/dossier/dossierContext';
import { OUTCOMES, useStatusChange } from './statusChange';

interface AppointmentRowProps {
  appointment: Appointment;
  selection: Selection;
  onEdit: () => void;
}

function AppointmentMenu({
  appointment,
  name,
  onEdit,
}: Omit<AppointmentRowProps, 'selection'> & { name: string }) {
  const { t } = useTranslation(['appointments', 'common']);
  const { dossierKey } = useDossier();
  const [isDeleting, setIsDeleting] = useState(false);
  const statusChange = useStatusChange(appointment, name);

  return (
    <>
      <Menu label={t('common:actions.for', { name })}>
        <MenuItem icon={Pencil} onClick={onEdit}>
          {t('edit')}
        </MenuItem>
        <MenuSeparator />
        {appointment.status === 'planned' ? (
          OUTCOMES.map(({ status, icon }) => (
            <MenuItem key={status} icon={icon} onClick={() => statusChange.mutate(status)}>
              {t(`markAs.${status}`)}
            </MenuItem>
          ))
        ) : (
          <MenuItem icon={Undo2} onClick={() => statusChange.mutate('planned')}>
            {t('markAs.planned')}
          </MenuItem>
        )}
        <MenuSeparator />
        <MenuItem icon={Trash2} isDestructive onClick={() => setIsDeleting(true)}>
          {t('common:actions.delete')}
        </MenuItem>
      </Menu>
      {isDeleting && (
        <ConfirmDialog
          title={t('delete.title')}
          description={t('delete.text', { name })}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => deleteAppointment(dossierKey.practiceId, appointment)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

export function AppointmentRow({ appointment, selection, onEdit }: AppointmentRowProps) {
  const { dossier, dossierKey } = useDossier();
  const today = useToday();
  const date = getPracticeDate(appointment.startsAt);
  const year = date.slice(0, 4);
  const day = formatDate(date, 'weekday');
  const time = getPracticeClockTime(appointment.startsAt);
  const type = formatAppointmentType(appointment);
  const term = formatGestationalAge(dossier.dueDate, date);
  const name = `${type}, ${day} ${time}`;

  return (
    <Row>
      <Cell>
        <SelectItemCheckbox selection={selection} id={appointment.id} name={name} />
      </Cell>
      <Cell className="whitespace-nowrap">
        <p className="font-semibold first-letter:uppercase">
          {day} {!today.startsWith(year) && year}
        </p>
        <p className="text-muted">{time}</p>
      </Cell>
      <Cell className="w-1/4 max-w-0">
        <p className="flex items-center gap-1.5">
          <span className="truncate">{type}</span>
          {appointment.note && (
            <span role="img" title={appointment.note} className="shrink-0 text-muted">
              <MessageSquareText aria-hidden className="size-3.5" />
            </span>
          )}
        </p>
        <p className="truncate text-xs text-muted @max-xl:hidden">{appointment.location}</p>
        <p className="text-muted @xl:hidden">{term}</p>
      </Cell>
      <Cell className="@max-xl:hidden">{term}</Cell>
      <Cell>
        <AppointmentStatusBadge status={appointment.status} />
      </Cell>
      <Cell>
        <SharedSwitch
          dossierKey={dossierKey}
          idsField="appointmentIds"
          item={appointment}
          name={name}
        />
      </Cell>
      <Cell className="text-right">
        <AppointmentMenu appointment={appointment} name={name} onEdit={onEdit} />
      </Cell>
    </Row>
  );
}
