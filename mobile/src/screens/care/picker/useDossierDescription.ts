import type { Schema } from '@kiem/common/api';
import { getPracticeDate } from '@kiem/common/dates';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../../i18n/useDateFormatter';

/** Returns a function whose text tells two dossiers of one practice apart, whatever their labels. */
export function useDossierDescription(): (dossier: Schema<'ClientDossier'>) => string {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  return ({ label, dueDate, archivedAt }) => {
    const dateText = archivedAt
      ? t('care.picker.ended', { date: formatDate(getPracticeDate(archivedAt)) })
      : t('care.picker.due', { date: formatDate(dueDate) });
    return label ? `${label} · ${dateText}` : dateText;
  };
}
