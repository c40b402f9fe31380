import type { Schema } from './api';

export type Language = Schema<'Language'>;

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  nl: 'Nederlands',
  en: 'English',
  tr: 'Türkçe',
  ar: 'العربية',
  pl: 'Polski',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  zh: '中文',
  uk: 'Українська',
};

export function isLanguage(code: string): code is Language {
  return Object.hasOwn(LANGUAGE_NAMES, code);
}

export const LANGUAGES = Object.keys(LANGUAGE_NAMES).filter(isLanguage);
