import type { Schema } from '@kiem/common/api';
import type { CalendarDate } from '@kiem/common/dates';
import { getGestationalAge } from '@kiem/common/pregnancy';
import { isScanKind } from '@kiem/common/scanKinds';
import { t } from 'i18next';

export function formatClientName(client: { givenName: string; familyName: string }): string {
  return `${client.givenName} ${client.familyName}`;
}

/** Returns weeks plus days on `date`, such as "20+3". */
export function formatGestationalAge(dueDate: CalendarDate, date: CalendarDate): string {
  const { weeks, days } = getGestationalAge(dueDate, date);
  return `${weeks}+${days}`;
}

export function formatScanKind(kind: string): string {
  return isScanKind(kind) ? t(`scanKinds.${kind}`) : kind;
}

export function formatAppointmentType(appointment: {
  type: Schema<'AppointmentType'>;
  scanKind?: string | null;
}): string {
  return appointment.scanKind
    ? formatScanKind(appointment.scanKind)
    : t(`appointmentTypes.${appointment.type}`);
}
