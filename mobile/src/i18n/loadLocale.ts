import type { Language } from '@kiem/common/languages';
import type { Locale } from 'date-fns';
import type { ResourceKey } from 'i18next';

export type DateStyle = 'dayMonth' | 'date' | 'weekdayDate' | 'monthYear' | 'shortWeekday';

export interface DateFormats {
  locale: Locale;
  patterns: Record<DateStyle, string>;
}

interface LocaleModule {
  messages: Record<string, ResourceKey>;
  dateFormats: DateFormats;
}

// `require` evaluates a locale on first use; `import` would evaluate all ten at launch.
const LOCALE_LOADERS: Record<Language, () => LocaleModule> = {
  nl: () => require<LocaleModule>('./locales/nl'),
  en: () => require<LocaleModule>('./locales/en'),
  tr: () => require<LocaleModule>('./locales/tr'),
  ar: () => require<LocaleModule>('./locales/ar'),
  pl: () => require<LocaleModule>('./locales/pl'),
  de: () => require<LocaleModule>('./locales/de'),
  fr: () => require<LocaleModule>('./locales/fr'),
  es: () => require<LocaleModule>('./locales/es'),
  zh: () => require<LocaleModule>('./locales/zh'),
  uk: () => require<LocaleModule>('./locales/uk'),
};

export function loadLocale(language: Language): LocaleModule {
  return LOCALE_LOADERS[language]();
}
