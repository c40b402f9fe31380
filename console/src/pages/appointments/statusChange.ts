import type { Schema } from '@kiem/common/api';
import { Ban, Check, UserRoundX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { setAppointmentStatus, type Appointment } from '@/api/appointments';
import { useAction } from '@/api/useAction';
import { showUndoToast } from '@/components/ui/toastManager';
import { useMembership } from '@/session/contexts';

/** The statuses that a planned appointment can take. */
export const OUTCOMES = [
  { status: 'completed', icon: Check },
  { status: 'no_show', icon: UserRoundX },
  { status: 'cancelled', icon: Ban },
] as const;

/** Changes the status of `appointment` and offers an undo in a toast that starts with `name`. */
export function useStatusChange(appointment: Appointment, name: string) {
  const { t } = useTranslation();
  const { practiceId } = useMembership();
  const undo = useAction((changedAppointment: Appointment) =>
    setAppointmentStatus(practiceId, changedAppointment, 'planned'),
  );
  return useAction(
    (status: Schema<'AppointmentStatus'>) => setAppointmentStatus(practiceId, appointment, status),
    (changedAppointment, status) => {
      if (status === 'planned') return;
      showUndoToast(`${name}: ${t(`appointmentStatuses.${status}`)}`, () =>
        undo.mutate(changedAppointment),
      );
    },
  );
}
