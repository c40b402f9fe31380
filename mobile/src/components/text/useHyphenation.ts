import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../hooks/device/useFontScale';
import { hyphenateLongWords } from '../../i18n/hyphenateLongWords';
import { useLanguage } from '../../i18n/useLanguage';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

/** Screen width that one letter needs, in font sizes, with allowance for insets and icons. */
const LETTER_WIDTHS = { serif: 0.6, regular: 0.94, bold: 0.94 };

/** Returns a function that hyphenates the words that may not fit on one line in `variant`. */
export function useHyphenation(variant: TextVariant): (text: string) => string {
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const { font, fontSize, maxScale } = TEXT_VARIANTS[variant];
  const letterWidth = fontSize * Math.min(useFontScale(), maxScale) * LETTER_WIDTHS[font];
  return (text) => hyphenateLongWords(text, language, width / letterWidth);
}
