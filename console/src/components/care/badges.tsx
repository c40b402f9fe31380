import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { INVITE_TONES, STATUS_TONES } from './statusTones';

export function InviteBadge({ state }: { state: Schema<'InviteState'> }) {
  const { t } = useTranslation();
  return <Badge tone={INVITE_TONES[state]}>{t(`inviteStates.${state}`)}</Badge>;
}

export function AppointmentStatusBadge({ status }: { status: Schema<'AppointmentStatus'> }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`appointmentStatuses.${status}`)}</Badge>;
}
