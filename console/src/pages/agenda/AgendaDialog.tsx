import type { Schema } from '@kiem/common/api';
import type { CalendarDate } from '@kiem/common/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaEntry } from '@/api/appointments';
import { ClientPickerDialog } from '@/components/care/ClientPickerDialog';
import { AppointmentDialog } from '@/pages/appointments/AppointmentDialog';

/** An entry to edit, or the date of a new appointment. */
export type AgendaDialogTarget = AgendaEntry | CalendarDate;

export function AgendaDialog({
  target,
  onClose,
}: {
  target: AgendaDialogTarget;
  onClose: () => void;
}) {
  const { t } = useTranslation('agenda');
  const [pickedDossier, setPickedDossier] = useState<Schema<'DossierReference'>>();

  if (typeof target !== 'string') return <AppointmentDialog {...target} onClose={onClose} />;
  if (!pickedDossier) {
    return (
      <ClientPickerDialog
        title={t('picker.title')}
        filter="in_care"
        onPick={setPickedDossier}
        onClose={onClose}
      />
    );
  }
  return (
    <AppointmentDialog dossier={pickedDossier} initialValues={{ date: target }} onClose={onClose} />
  );
}
