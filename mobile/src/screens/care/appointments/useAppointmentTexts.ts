import type { Schema } from '@kiem/common/api';
import { countDaysBetween, getPracticeClockTime, getPracticeDate } from '@kiem/common/dates';
import { getPregnancyWeek } from '@kiem/common/pregnancy';
import { isScanKind } from '@kiem/common/scanKinds';
import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';

import { preventLineBreaks } from '../../../i18n/textTransforms';
import { translateScanKind } from '../scans/translateScanKind';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { useToday } from '../shared/useToday';

const MAX_COUNTDOWN_DAYS = 7;

export function useAppointmentTexts(appointment: Schema<'ClientAppointment'>) {
  const { t } = useTranslation();
  const today = useToday();
  const dossier = useRequiredDossier();
  const { startsAt, durationMin, type, scanKind, status, location } = appointment;
  const date = getPracticeDate(startsAt);
  const startTime = getPracticeClockTime(startsAt);

  function getTitle(): string {
    const typeName = t(`care.appointments.types.${type}`);
    if (type !== 'scan' || !scanKind) return typeName;
    return isScanKind(scanKind) ? translateScanKind(t, scanKind) : `${typeName} · ${scanKind}`;
  }

  /** Returns null unless the appointment is planned and near. */
  function getCountdown(): string | null {
    const dayCount = countDaysBetween(today, date);
    if (status !== 'planned' || dayCount < 0 || dayCount > MAX_COUNTDOWN_DAYS) return null;
    if (dayCount === 0) return t('care.appointments.today');
    if (dayCount === 1) return t('care.appointments.tomorrow');
    return preventLineBreaks(t('care.appointments.inDays', { count: dayCount }));
  }

  const timeRange = `${startTime} – ${getPracticeClockTime(addMinutes(startsAt, durationMin))}`;
  const countdown = getCountdown();
  const week = t('care.appointments.inWeek', { week: getPregnancyWeek(dossier.startDate, date) });

  return {
    title: getTitle(),
    date,
    startTime,
    timeRange,
    timeSummary: dossier.archivedAt
      ? timeRange
      : `${timeRange} · ${countdown ?? preventLineBreaks(week)}`,
    countdown,
    location: location ?? t('care.appointments.atPractice'),
    status: t(`care.appointments.statuses.${status}`),
  };
}
