import type { Schema } from '@kiem/common/api';
import type { CalendarDate } from '@kiem/common/dates';
import { api } from './client';
import { getDossierPath, getPracticePath, type DossierKey } from './paths';
import { createApiQuery } from './queryClient';

export type Appointment = Schema<'StaffAppointment'>;
export type AgendaEntry = Schema<'AgendaEntry'>;

function getAppointmentPath(practiceId: string, { dossierId, id }: Appointment): string {
  return `${getDossierPath({ practiceId, dossierId })}/appointments/${id}`;
}

export function getAppointmentsQuery(key: DossierKey) {
  return createApiQuery<Appointment[]>(`${getDossierPath(key)}/appointments`);
}

/** Both `from` and `to` are inclusive. */
export function getAgendaQuery(practiceId: string, from: CalendarDate, to: CalendarDate) {
  return createApiQuery<AgendaEntry[]>(`${getPracticePath(practiceId)}/agenda`, { from, to });
}

export function getAttentionQuery(practiceId: string) {
  return createApiQuery<Schema<'AttentionList'>>(`${getPracticePath(practiceId)}/attention`);
}

export async function createAppointment(key: DossierKey, body: Schema<'AppointmentCreate'>) {
  await api.post(`${getDossierPath(key)}/appointments`, body);
}

export async function updateAppointment(
  practiceId: string,
  appointment: Appointment,
  body: Schema<'AppointmentUpdate'>,
) {
  await api.put(getAppointmentPath(practiceId, appointment), body);
}

export async function setAppointmentStatus(
  practiceId: string,
  appointment: Appointment,
  status: Schema<'AppointmentStatus'>,
) {
  const path = `${getAppointmentPath(practiceId, appointment)}/status`;
  return (await api.put<Appointment>(path, { version: appointment.version, status })).data;
}

export async function deleteAppointment(practiceId: string, appointment: Appointment) {
  await api.delete(getAppointmentPath(practiceId, appointment));
}
