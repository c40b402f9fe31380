import { getPracticeDate, type CalendarDate } from '@kiem/common/dates';

import { useNow } from '../../../hooks/device/useNow';
import { loadLocale } from '../../../i18n/loadLocale';
import { useLanguage } from '../../../i18n/useLanguage';
import { parseDateOfBirth } from './dateOfBirth';

export function useDateOfBirthParser(): (text: string) => CalendarDate | undefined {
  const today = getPracticeDate(useNow());
  const { locale } = loadLocale(useLanguage()).dateFormats;
  return (text) => parseDateOfBirth(text, today, locale) ?? undefined;
}
