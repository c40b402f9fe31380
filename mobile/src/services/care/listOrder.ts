import type { Appointment, DossierDocument, ScanStudy } from '../../api/dossiers';

export interface AppointmentGroups {
  /** Soonest first. */
  upcoming: Appointment[];
  /** Latest first. */
  past: Appointment[];
  all: Appointment[];
}

export interface AppointmentNotice {
  /** Changes when the appointment is moved or cancelled again. */
  id: string;
  kind: 'moved' | 'cancelled';
  appointment: Appointment;
}

function sortByStart(appointments: Appointment[]): Appointment[] {
  return [...appointments].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
}

export function groupAppointments(appointments: Appointment[], now: number): AppointmentGroups {
  const all = sortByStart(appointments);
  const isUpcoming = ({ status, startsAt }: Appointment) =>
    status === 'planned' && Date.parse(startsAt) >= now;
  return {
    all,
    upcoming: all.filter(isUpcoming),
    past: all.filter((appointment) => !isUpcoming(appointment)).reverse(),
  };
}

function getNoticeKind(appointment: Appointment): AppointmentNotice['kind'] | null {
  if (appointment.status === 'cancelled') return 'cancelled';
  return appointment.status === 'planned' && appointment.previousStartsAt ? 'moved' : null;
}

/** Returns the future appointments that were moved or cancelled, soonest first. */
export function findNotices(appointments: Appointment[], now: number): AppointmentNotice[] {
  return sortByStart(appointments).flatMap((appointment) => {
    const kind = getNoticeKind(appointment);
    const startTime = Date.parse(appointment.startsAt);
    if (!kind || startTime < now) return [];
    return { id: `${appointment.id}:${kind}:${startTime}`, kind, appointment };
  });
}

export function sortScanStudies(studies: ScanStudy[]): ScanStudy[] {
  return [...studies].sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

/** Pregnancy cards first, then the most recently shared. */
export function sortDocuments(documents: DossierDocument[]): DossierDocument[] {
  const getRank = ({ kind }: DossierDocument) => (kind === 'pregnancy_card' ? 0 : 1);
  const getTime = ({ sharedAt, updatedAt }: DossierDocument) => Date.parse(sharedAt ?? updatedAt);
  return [...documents].sort((a, b) => getRank(a) - getRank(b) || getTime(b) - getTime(a));
}
