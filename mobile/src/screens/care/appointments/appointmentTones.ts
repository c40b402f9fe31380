import type { Schema } from '@kiem/common/api';

import type { Tone } from '../../../theme/colors';

export const TYPE_TONES: Record<Schema<'AppointmentType'>, Tone> = {
  checkup: 'primary',
  scan: 'accent',
  intake: 'success',
};

export const STATUS_TONES: Record<Schema<'AppointmentStatus'>, Tone> = {
  planned: 'primary',
  completed: 'success',
  cancelled: 'danger',
  no_show: 'warning',
};
