import type { Schema } from '@kiem/common/api';
import { countDaysBetween } from '@kiem/common/dates';
import {
  getDueDateAdjustment,
  getGestationalAge,
  getPregnancyWeek,
  getTrimester,
  LAST_WEEK,
  PREGNANCY_LENGTH_DAYS,
  type Trimester,
} from '@kiem/common/pregnancy';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { useToday } from '../shared/useToday';

interface PregnancySummary {
  trimester: Trimester;
  elapsedDayCount: number;
  trimesterText: string;
  weekText: string;
  /** Null after 42 weeks, when only a dossier that was not archived would keep counting. */
  ageText: string | null;
  dueText: string;
  /** Null after the due date. */
  countdownText: string | null;
}

export function usePregnancySummary({
  startDate,
  dueDate,
}: Schema<'ClientDossier'>): PregnancySummary {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useToday();

  const week = getPregnancyWeek(startDate, today);
  const trimester = getTrimester(week);
  const age = getGestationalAge(dueDate, today);
  const remainingDayCount = countDaysBetween(today, dueDate);
  const isPastDue = remainingDayCount < 0;
  const isAdjusted = getDueDateAdjustment(startDate, dueDate) !== 0;

  const ageText = t(isAdjusted ? 'care.pregnancy.ageByDueDate' : 'care.pregnancy.age', {
    weeks: t('care.pregnancy.weeks', { count: age.weeks }),
    days: t('care.pregnancy.days', { count: age.days }),
  });
  const countdownText =
    remainingDayCount === 0
      ? t('care.pregnancy.dueToday')
      : t('care.pregnancy.daysToGo', { count: remainingDayCount });

  return {
    trimester,
    elapsedDayCount: PREGNANCY_LENGTH_DAYS - remainingDayCount,
    trimesterText: t(`care.pregnancy.trimester${trimester}`),
    weekText: t('care.pregnancy.week', { week }),
    ageText: age.weeks > LAST_WEEK ? null : ageText,
    dueText: t(isPastDue ? 'care.pregnancy.wasDue' : 'care.pregnancy.due', {
      date: formatDate(dueDate, 'dayMonth'),
    }),
    countdownText: isPastDue ? null : countdownText,
  };
}
