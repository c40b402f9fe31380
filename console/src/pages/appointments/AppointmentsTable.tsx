import { useTranslation } from 'react-i18next';
import type { Appointment } from '@/api/appointments';
import { BulkSharingBar, SelectAllCheckbox } from '@/components/care/sharing';
import { ActionsHeaderCell, HeaderCell, Table } from '@/components/ui/Table';
import { useSelection } from '@/hooks/useSelection';
import { useDossier } from '@/pages/dossier/dossierContext';
import { AppointmentRow } from './AppointmentRow';

interface AppointmentsTableProps {
  appointments: Appointment[];
  onEdit: (appointment: Appointment) => void;
}

export function AppointmentsTable({ appointments, onEdit }: AppointmentsTableProps) {
  const { t } = useTranslation(['appointments', 'common']);
  const { dossierKey } = useDossier();
  const selection = useSelection(appointments);
  return (
    <>
      <Table
        label={t('title')}
        header={
          <>
            <HeaderCell className="w-10">
              <SelectAllCheckbox selection={selection} />
            </HeaderCell>
            <HeaderCell>{t('columns.when')}</HeaderCell>
            <HeaderCell>{t('columns.type')}</HeaderCell>
            <HeaderCell className="@max-xl:hidden">{t('columns.term')}</HeaderCell>
            <HeaderCell>{t('columns.status')}</HeaderCell>
            <HeaderCell>{t('common:sharing.column')}</HeaderCell>
            <ActionsHeaderCell />
          </>
        }
      >
        {appointments.map((appointment) => (
          <AppointmentRow
            key={appointment.id}
            appointment={appointment}
            selection={selection}
            onEdit={() => onEdit(appointment)}
          />
        ))}
      </Table>
      <BulkSharingBar dossierKey={dossierKey} idsField="appointmentIds" selection={selection} />
    </>
  );
}
