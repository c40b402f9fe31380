import type { Schema } from '@kiem/common/api';
import type { CalendarDate } from '@kiem/common/dates';
import { useState } from 'react';
import type { AgendaEntry } from '@/api/appointments';
import { AppointmentDialog } from '@/pages/appointments/AppointmentDialog';
import { ClientPickerDialog } from './ClientPickerDialog';

/** An entry to edit, or the date of a new appointment. */
export type AgendaDialogTarget = AgendaEntry | CalendarDate;

export function AgendaDialog({
  target,
  onClose,
}: {
  target: AgendaDialogTarget;
  onClose: () => void;
}) {
  const [pickedDossier, setPickedDossier] = useState<Schema<'DossierReference'>>();

  if (typeof target !== 'string') return <AppointmentDialog {...target} onClose={onClose} />;
  if (!pickedDossier) return <ClientPickerDialog onPick={setPickedDossier} onClose={onClose} />;
  return (
    <AppointmentDialog dossier={pickedDossier} initialValues={{ date: target }} onClose={onClose} />
  );
}
