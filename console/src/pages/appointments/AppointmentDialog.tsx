import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';
import {
  createAppointment,
  getAppointmentsQuery,
  updateAppointment,
  type Appointment,
} from '@/api/appointments';
import { fetchLatestItem } from '@/api/queryClient';
import { FormDialog } from '@/components/form/FormDialog';
import { useApiForm } from '@/components/form/useApiForm';
import { showToast } from '@/components/ui/toastManager';
import { formatClientName } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useMembership } from '@/session/contexts';
import { AppointmentFields } from './AppointmentFields';
import {
  appointmentSchema,
  getAppointmentFields,
  getAppointmentInput,
  NEW_APPOINTMENT_INPUT,
  type AppointmentInput,
} from './appointmentSchema';
import { DayOverview } from './DayOverview';

export interface AppointmentDialogProps {
  dossier: Schema<'DossierReference'>;
  /** The appointment to edit. Without it, the dialog creates one. */
  appointment?: Appointment;
  initialValues?: Partial<AppointmentInput>;
  hint?: string;
  onClose: () => void;
}

export function AppointmentDialog({
  dossier,
  appointment,
  initialValues,
  hint,
  onClose,
}: AppointmentDialogProps) {
  const { t } = useTranslation('appointments');
  const { practiceId } = useMembership();
  const dossierKey = { practiceId, dossierId: dossier.id };

  const form = useApiForm({
    schema: appointmentSchema,
    defaultValues: appointment
      ? getAppointmentInput(appointment)
      : { ...NEW_APPOINTMENT_INPUT, ...initialValues },
    loadLatest:
      appointment &&
      (async () =>
        getAppointmentInput(
          await fetchLatestItem(getAppointmentsQuery(dossierKey), appointment.id),
        )),
    onSubmit: async (values, id) => {
      const fields = getAppointmentFields(values);
      await (appointment
        ? updateAppointment(practiceId, appointment, { ...fields, version: values.version })
        : createAppointment(dossierKey, { ...fields, id }));
      showToast(
        t('form.saved', { date: formatDate(values.date, 'weekdayLong'), time: values.time }),
      );
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      size="large"
      title={t(appointment ? 'form.editTitle' : 'form.newTitle')}
      description={[formatClientName(dossier), hint].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <div className="grid gap-6 md:grid-cols-[minmax(0,1fr)_15rem] lg:grid-cols-[minmax(0,1fr)_19rem]">
        <AppointmentFields control={form.control} dueDate={dossier.dueDate} />
        <DayOverview control={form.control} editedAppointmentId={appointment?.id} />
      </div>
    </FormDialog>
  );
}
