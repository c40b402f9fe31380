import { getPracticeClockTime, getPracticeDate } from '@kiem/common/dates';
import { toInstant } from '@kiem/common/instants';
import * as z from 'zod/mini';
import type { Appointment } from '@/api/appointments';
import { optionalText, requiredDate, requiredTime } from '@/components/form/fieldSchemas';

export const APPOINTMENT_TYPES = ['checkup', 'scan', 'intake'] as const;
export const MIN_DURATION_MINUTES = 5;
export const MAX_DURATION_MINUTES = 480;

function isValidDuration(minutes: number): boolean {
  return (
    Number.isInteger(minutes) && minutes >= MIN_DURATION_MINUTES && minutes <= MAX_DURATION_MINUTES
  );
}

export const appointmentSchema = z.object({
  version: z.number(),
  type: z.enum(APPOINTMENT_TYPES),
  scanKind: optionalText,
  date: requiredDate,
  time: requiredTime,
  durationMin: z
    .pipe(z.string(), z.transform(Number))
    .check(z.refine(isValidDuration, 'invalid_duration')),
  location: optionalText,
  note: optionalText,
  shared: z.boolean(),
});

export type AppointmentInput = z.input<typeof appointmentSchema>;
export type AppointmentOutput = z.output<typeof appointmentSchema>;

export const NEW_APPOINTMENT_INPUT: AppointmentInput = {
  version: 0,
  type: 'checkup',
  scanKind: '',
  date: '',
  time: '',
  durationMin: '20',
  location: '',
  note: '',
  shared: true,
};

export function getAppointmentInput(appointment: Appointment): AppointmentInput {
  return {
    version: appointment.version,
    type: appointment.type,
    scanKind: appointment.scanKind ?? '',
    date: getPracticeDate(appointment.startsAt),
    time: getPracticeClockTime(appointment.startsAt),
    durationMin: String(appointment.durationMin),
    location: appointment.location ?? '',
    note: appointment.note ?? '',
    shared: appointment.shared,
  };
}

/** Returns the fields that a create and an edit both send. */
export function getAppointmentFields(values: AppointmentOutput) {
  const { type, durationMin, location, note, shared } = values;
  return {
    startsAt: toInstant(values.date, values.time),
    scanKind: type === 'scan' ? values.scanKind : null,
    type,
    durationMin,
    location,
    note,
    shared,
  };
}
