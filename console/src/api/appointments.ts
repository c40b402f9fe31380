import type { Schema } from '@kiem/common/api';
import type { CalendarDate } from '@kiem/common/dates';
import { api, getBody } from './client';
import {
  DOSSIER_PATH,
  getDossierIds,
  getPracticeIds,
  PRACTICE_PATH,
  type DossierKey,
} from './paths';
import { createApiQuery } from './queryClient';

const APPOINTMENTS_PATH = `${DOSSIER_PATH}/appointments` as const;
const APPOINTMENT_PATH = `${APPOINTMENTS_PATH}/{appointment_id}` as const;

export type Appointment = Schema<'StaffAppointment'>;
export type AgendaEntry = Schema<'AgendaEntry'>;

function getAppointmentParams(practiceId: string, { dossierId, id }: Appointment) {
  return { path: { ...getDossierIds({ practiceId, dossierId }), appointment_id: id } };
}

export function getAppointmentsQuery(key: DossierKey) {
  const params = { path: getDossierIds(key) };
  return createApiQuery(['appointments', params], (signal) =>
    api.GET(APPOINTMENTS_PATH, { params, signal }),
  );
}

/** Both `from` and `to` are inclusive. */
export function getAgendaQuery(practiceId: string, from: CalendarDate, to: CalendarDate) {
  const params = { path: getPracticeIds(practiceId), query: { from, to } };
  return createApiQuery(['agenda', params], (signal) =>
    api.GET(`${PRACTICE_PATH}/agenda`, { params, signal }),
  );
}

export function getAttentionQuery(practiceId: string) {
  const params = { path: getPracticeIds(practiceId) };
  return createApiQuery(['attention', params], (signal) =>
    api.GET(`${PRACTICE_PATH}/attention`, { params, signal }),
  );
}

export async function createAppointment(key: DossierKey, body: Schema<'AppointmentCreate'>) {
  await api.POST(APPOINTMENTS_PATH, { params: { path: getDossierIds(key) }, body });
}

export async function updateAppointment(
  practiceId: string,
  appointment: Appointment,
  body: Schema<'AppointmentUpdate'>,
) {
  await api.PUT(APPOINTMENT_PATH, { params: getAppointmentParams(practiceId, appointment), body });
}

export function setAppointmentStatus(
  practiceId: string,
  appointment: Appointment,
  status: Schema<'AppointmentStatus'>,
) {
  const params = getAppointmentParams(practiceId, appointment);
  const body = { version: appointment.version, status };
  return getBody(api.PUT(`${APPOINTMENT_PATH}/status`, { params, body }));
}

export async function deleteAppointment(practiceId: string, appointment: Appointment) {
  await api.DELETE(APPOINTMENT_PATH, { params: getAppointmentParams(practiceId, appointment) });
}
