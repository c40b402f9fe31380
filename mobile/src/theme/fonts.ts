import { CormorantGaramond_700Bold } from '@expo-google-fonts/cormorant-garamond/700Bold';
import { NotoNaskhArabic_700Bold } from '@expo-google-fonts/noto-naskh-arabic/700Bold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import { Tajawal_500Medium } from '@expo-google-fonts/tajawal/500Medium';
import { Tajawal_700Bold } from '@expo-google-fonts/tajawal/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { Language } from '@kiem/common/languages';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

export type FontRole = 'serif' | 'regular' | 'bold';

interface FontSet {
  files: Record<string, number>;
  /** Each weight is a family of its own: Android ignores a loaded font when `fontWeight` is set. */
  styles: Record<FontRole, Pick<TextStyle, 'fontFamily' | 'fontWeight'>>;
}

const LATIN_FONTS: FontSet = {
  files: { CormorantGaramond_700Bold, Quicksand_500Medium, Quicksand_700Bold },
  styles: {
    serif: { fontFamily: 'CormorantGaramond_700Bold' },
    regular: { fontFamily: 'Quicksand_500Medium' },
    bold: { fontFamily: 'Quicksand_700Bold' },
  },
};

const FONTS_BY_LANGUAGE: Partial<Record<Language, FontSet>> = {
  uk: {
    files: { CormorantGaramond_700Bold, Nunito_500Medium, Nunito_700Bold },
    styles: {
      serif: { fontFamily: 'CormorantGaramond_700Bold' },
      regular: { fontFamily: 'Nunito_500Medium' },
      bold: { fontFamily: 'Nunito_700Bold' },
    },
  },
  ar: {
    files: { NotoNaskhArabic_700Bold, Tajawal_500Medium, Tajawal_700Bold },
    styles: {
      serif: { fontFamily: 'NotoNaskhArabic_700Bold' },
      regular: { fontFamily: 'Tajawal_500Medium' },
      bold: { fontFamily: 'Tajawal_700Bold' },
    },
  },
  zh: {
    files: {},
    styles: {
      serif: { fontWeight: '600' },
      regular: { fontWeight: '400' },
      bold: { fontWeight: '600' },
    },
  },
};

export function getFontSet(language: Language): FontSet {
  return FONTS_BY_LANGUAGE[language] ?? LATIN_FONTS;
}

/** Loads the icon font and the text fonts of `language`. */
export function loadFonts(language: Language): Promise<void> {
  return loadAsync({ ...Ionicons.font, ...getFontSet(language).files });
}
