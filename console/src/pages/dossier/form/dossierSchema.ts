import { getPracticeDate } from '@kiem/common/dates';
import { LANGUAGES } from '@kiem/common/languages';
import { getDueDateAdjustment, MAX_DUE_DATE_ADJUSTMENT_DAYS } from '@kiem/common/pregnancy';
import * as z from 'zod/mini';
import type { Dossier } from '@/api/dossiers';
import {
  optionalDate,
  optionalEmail,
  optionalText,
  requiredDate,
  requiredText,
} from '@/components/form/fieldSchemas';
import { isCalendarDate } from '@/formatting/dateInput';

function isNotInFuture(date: string): boolean {
  return !isCalendarDate(date) || date <= getPracticeDate(Date.now());
}

function isDueDateInRange({ startDate, dueDate }: { startDate: string; dueDate: string }): boolean {
  if (!isCalendarDate(startDate) || !isCalendarDate(dueDate)) return true;
  return Math.abs(getDueDateAdjustment(startDate, dueDate)) <= MAX_DUE_DATE_ADJUSTMENT_DAYS;
}

/** For both forms: a create ignores `version`, and an edit ignores `inviteChannel`. */
export const dossierSchema = z
  .object({
    version: z.number(),
    givenName: requiredText,
    familyName: requiredText,
    dateOfBirth: optionalDate,
    language: z.enum(LANGUAGES),
    email: optionalEmail,
    phone: optionalText,
    startDate: requiredDate.check(z.refine(isNotInFuture, 'start_date_in_future')),
    dueDate: requiredDate,
    label: z.string().check(z.trim()),
    inviteChannel: z.enum(['email', 'sms', 'none']),
  })
  .check(
    z.refine(isDueDateInRange, { path: ['dueDate'], error: 'due_date_out_of_range' }),
    z.refine(({ email, phone }) => email ?? phone, { path: ['email'], error: 'contact_required' }),
    z.refine(({ inviteChannel, email }) => inviteChannel !== 'email' || email, {
      path: ['email'],
      error: 'required_for_invite',
    }),
    z.refine(({ inviteChannel, phone }) => inviteChannel !== 'sms' || phone, {
      path: ['phone'],
      error: 'required_for_invite',
    }),
  );

export type DossierInput = z.input<typeof dossierSchema>;
export type DossierOutput = z.output<typeof dossierSchema>;

function getClientInput(dossier?: Dossier) {
  return {
    givenName: dossier?.givenName ?? '',
    familyName: dossier?.familyName ?? '',
    dateOfBirth: dossier?.dateOfBirth ?? '',
    language: dossier?.language ?? 'nl',
    email: dossier?.email ?? '',
    phone: dossier?.phoneDisplay ?? '',
  };
}

export function getNewDossierInput(previousDossier?: Dossier): DossierInput {
  return {
    ...getClientInput(previousDossier),
    version: 0,
    startDate: '',
    dueDate: '',
    label: '',
    inviteChannel: previousDossier?.email === null ? 'sms' : 'email',
  };
}

export function getEditDossierInput(dossier: Dossier): DossierInput {
  const { version, startDate, dueDate, label } = dossier;
  return { ...getClientInput(dossier), version, startDate, dueDate, label, inviteChannel: 'none' };
}

/** Returns the fields that a create and an edit both send. */
export function getDossierFields(source: Omit<DossierOutput, 'version' | 'inviteChannel'>) {
  const { givenName, familyName, dateOfBirth, language, email, phone, startDate, dueDate, label } =
    source;
  return { givenName, familyName, dateOfBirth, language, email, phone, startDate, dueDate, label };
}
