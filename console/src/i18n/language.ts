import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

export const CONSOLE_LANGUAGES = ['nl', 'en'] as const;

export type ConsoleLanguage = (typeof CONSOLE_LANGUAGES)[number];

const LANGUAGE_KEY = 'kiem.language';

const resourceLoaders = {
  nl: () => import('./locales/nl'),
  en: () => import('./locales/en'),
};

export function getLanguage(): ConsoleLanguage {
  return i18next.language === 'nl' ? 'nl' : 'en';
}

async function applyLanguage(language: ConsoleLanguage): Promise<void> {
  const { resources } = await resourceLoaders[language]();
  for (const [namespace, texts] of Object.entries(resources)) {
    i18next.addResourceBundle(language, namespace, texts);
  }
  await i18next.changeLanguage(language);
  document.documentElement.lang = language;
}

export async function selectLanguage(language: ConsoleLanguage): Promise<void> {
  await applyLanguage(language);
  localStorage.setItem(LANGUAGE_KEY, language);
}

export async function initializeI18n(): Promise<void> {
  await i18next.use(initReactI18next).init({
    defaultNS: 'common',
    fallbackLng: false,
    resources: {},
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });
  const preferredLanguage = localStorage.getItem(LANGUAGE_KEY) ?? navigator.language;
  await applyLanguage(preferredLanguage.startsWith('nl') ? 'nl' : 'en');
}
