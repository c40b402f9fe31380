import type { Schema } from '@kiem/common/api';
import type { Tone } from '@/components/ui/tones';

export const INVITE_TONES: Record<Schema<'InviteState'>, Tone> = {
  none: 'neutral',
  sending: 'primary',
  sent: 'primary',
  undelivered: 'danger',
  expired: 'warning',
  revoked: 'neutral',
  blocked: 'danger',
  accepted: 'success',
};

export const STATUS_TONES: Record<Schema<'AppointmentStatus'>, Tone> = {
  planned: 'primary',
  completed: 'success',
  cancelled: 'neutral',
  no_show: 'warning',
};
