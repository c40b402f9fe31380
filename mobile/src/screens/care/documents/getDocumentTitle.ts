import type { Schema } from '@kiem/common/api';
import type { TFunction } from 'i18next';

/** The pregnancy card is named in the user's language, so that she finds it in a hurry. */
export function getDocumentTitle(t: TFunction, { kind, title }: Schema<'ClientDocument'>): string {
  return kind === 'pregnancy_card' ? t('care.documents.pregnancyCard') : title;
}
