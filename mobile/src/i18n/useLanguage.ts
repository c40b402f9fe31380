import { isLanguage, type Language } from '@kiem/common/languages';
import { useTranslation } from 'react-i18next';

/** Returns the language whose messages are on screen. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  if (!isLanguage(language)) {
    throw new Error(`Unsupported language "${language}": call activateLanguage before rendering.`);
  }
  return language;
}
