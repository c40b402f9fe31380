import { LANGUAGES } from '@kiem/common/languages';

import {
  BAR_MAX_FONT_SCALE,
  CHIP_MAX_FONT_SCALE,
  CODE_MAX_FONT_SCALE,
} from '../../src/theme/metrics';
import { getTextStyle, TEXT_VARIANTS, type TextVariant } from '../../src/theme/typography';

// Texts whose limit does not follow from their font size.
const MAX_SCALES_BY_TEST_ID = new Map([
  ['bar-text', BAR_MAX_FONT_SCALE],
  ['chip-text', CHIP_MAX_FONT_SCALE],
  ['code-input', CODE_MAX_FONT_SCALE],
  // The icon library turns font scaling off.
  ['icon', 1],
  ['overline-text', TEXT_VARIANTS.overline.maxScale],
]);

function isTextVariant(name: string): name is TextVariant {
  return name in TEXT_VARIANTS;
}

const MAX_SCALES_BY_FONT_SIZE = new Map(
  Object.keys(TEXT_VARIANTS)
    .filter(isTextVariant)
    .filter((variant) => variant !== 'overline')
    .flatMap((variant) =>
      LANGUAGES.map(
        (language) =>
          [getTextStyle(variant, language).fontSize, TEXT_VARIANTS[variant].maxScale] as const,
      ),
    ),
);

/** Derives a text's `maxFontSizeMultiplier`, which react-native-web does not pass to the DOM. */
export function getMaxFontScale(fontSize: number, testId = ''): number {
  return MAX_SCALES_BY_TEST_ID.get(testId) ?? MAX_SCALES_BY_FONT_SIZE.get(fontSize) ?? Infinity;
}
