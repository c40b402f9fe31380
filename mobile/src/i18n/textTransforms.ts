import type { Language } from '@kiem/common/languages';

/** Keeps a phone number, code or address in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** `textTransform` follows the phone's locale, not the app's, and would lose the dot on Turkish İ. */
export function convertToUpperCase(text: string, language: Language): string {
  return (language === 'tr' ? text.replaceAll('i', 'İ') : text).toUpperCase();
}

/** Joins the texts of one element into its accessibility label, without those that are absent. */
export function joinLabelParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

export function capitalizeFirstLetter(text: string, language: Language): string {
  return convertToUpperCase(text.charAt(0), language) + text.slice(1);
}
