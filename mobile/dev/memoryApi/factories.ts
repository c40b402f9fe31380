import { addCalendarDays, getPracticeDate } from '@kiem/common/dates';
import { calculateDueDate } from '@kiem/common/pregnancy';

import type { Appointment, Dossier, DossierDocument, ScanStudy } from '../../src/api/dossiers';

const DAY_MS = 24 * 60 * 60 * 1000;
let idCount = 0;

export function createId(prefix: string): string {
  return `${prefix}-${++idCount}`;
}

export function getDateFromToday(dayCount: number): string {
  return addCalendarDays(getPracticeDate(Date.now()), dayCount);
}

export function getInstantFromNow(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function buildPractice(fields: Partial<Dossier['practice']> = {}): Dossier['practice'] {
  return {
    id: createId('practice'),
    name: 'De Linde',
    street: 'Lindelaan 12',
    postcode: '3511 AB',
    city: 'Utrecht',
    phone: '+31301234567',
    phoneDisplay: '030 123 4567',
    email: 'info@delinde.example',
    urgentPhone: '+31612345678',
    urgentPhoneDisplay: '06 12345678',
    whenToCall: null,
    lat: null,
    lng: null,
    ...fields,
  };
}

export function buildDossier(fields: Partial<Dossier> = {}): Dossier {
  const { practice = buildPractice(), startDate = getDateFromToday(-70) } = fields;
  return {
    id: createId('dossier'),
    practiceId: practice.id,
    practice,
    label: '',
    givenName: 'Sanne',
    familyName: 'de Vries',
    startDate,
    dueDate: calculateDueDate(startDate),
    archivedAt: null,
    cursor: '0',
    ...fields,
  };
}

function buildItem(dossierId: string) {
  return { id: createId('item'), dossierId, updatedAt: getInstantFromNow(0) };
}

export function buildAppointment(dossierId: string, fields: Partial<Appointment>): Appointment {
  return {
    ...buildItem(dossierId),
    startsAt: getInstantFromNow(7),
    previousStartsAt: null,
    durationMin: 20,
    type: 'checkup',
    scanKind: null,
    status: 'planned',
    location: null,
    note: null,
    ...fields,
  };
}

export function buildScanImages(imageCount: number): ScanStudy['images'] {
  return Array.from({ length: imageCount }, () => ({
    id: createId('image'),
    storageKey: createId('original'),
    thumbnailKey: createId('thumbnail'),
    width: 800,
    height: 600,
    bytes: 100_000,
  }));
}

export function buildScanStudy(dossierId: string, fields: Partial<ScanStudy>): ScanStudy {
  return {
    ...buildItem(dossierId),
    date: getDateFromToday(-1),
    kind: 'dating',
    note: null,
    images: buildScanImages(3),
    ...fields,
  };
}

export function buildDocument(
  dossierId: string,
  fields: Partial<DossierDocument>,
): DossierDocument {
  return {
    ...buildItem(dossierId),
    title: 'Blood test results',
    kind: 'other',
    storageKey: createId('pdf'),
    bytes: 50_000,
    pageCount: 2,
    sharedAt: getInstantFromNow(-1),
    ...fields,
  };
}
