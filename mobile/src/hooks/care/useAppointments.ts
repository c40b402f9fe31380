import { useMemo } from 'react';

import { groupAppointments, type AppointmentGroups } from '../../services/care/listOrder';
import { useNow } from '../device/useNow';
import { useActiveContent } from './useActiveContent';

export function useAppointments(): AppointmentGroups {
  const items = useActiveContent()?.appointments.items;
  const now = useNow();
  return useMemo(() => groupAppointments(items ?? [], now), [items, now]);
}
