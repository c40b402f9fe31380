// Hermes lacks Intl.PluralRules, which i18next needs for Polish, Ukrainian and Arabic.
import 'intl-pluralrules';

import type { Language } from '@kiem/common/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { loadLocale } from './loadLocale';
import type { messages } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof messages };
  }
}

/** Loads the messages of `language` and switches the whole app to it. */
export async function activateLanguage(language: Language): Promise<void> {
  if (!i18next.isInitialized) {
    await i18next.use(initReactI18next).init({
      lng: language,
      resources: {},
      // The parity test guarantees every key, so no second language has to be loaded.
      fallbackLng: false,
      interpolation: { escapeValue: false },
    });
  }
  i18next.addResourceBundle(language, 'translation', loadLocale(language).messages);
  await i18next.changeLanguage(language);
}
