import type { Language } from '@kiem/common/languages';
import type { TextStyle } from 'react-native';

import { getFontSet, type FontRole } from './fonts';

interface TextMetrics {
  font: FontRole;
  fontSize: number;
  lineHeight: number;
  /** Headings grow less than body text, as in the system's own type scales. */
  maxScale: number;
  letterSpacing?: number;
}

export const TEXT_VARIANTS = {
  display: { font: 'serif', fontSize: 52, lineHeight: 56, maxScale: 1.15 },
  displaySmall: { font: 'serif', fontSize: 40, lineHeight: 46, maxScale: 1.15 },
  title: { font: 'serif', fontSize: 34, lineHeight: 38, maxScale: 1.2 },
  heading: { font: 'serif', fontSize: 24, lineHeight: 28, maxScale: 1.5 },
  cardTitle: { font: 'serif', fontSize: 21, lineHeight: 24, maxScale: 1.6 },
  cardTitleSmall: { font: 'serif', fontSize: 18, lineHeight: 22, maxScale: 1.8 },
  body: { font: 'regular', fontSize: 16, lineHeight: 23, maxScale: 2 },
  label: { font: 'bold', fontSize: 16, lineHeight: 23, maxScale: 2 },
  caption: { font: 'regular', fontSize: 14, lineHeight: 20, maxScale: 2 },
  captionStrong: { font: 'bold', fontSize: 14, lineHeight: 20, maxScale: 2 },
  small: { font: 'bold', fontSize: 12, lineHeight: 16, maxScale: 2 },
  overline: { font: 'bold', fontSize: 12, lineHeight: 16, maxScale: 1.6, letterSpacing: 1.8 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

// Arabic and Chinese glyphs are larger than Cormorant Garamond's at the same size, and taller.
const SCRIPT_METRICS: Partial<Record<Language, { serifScale: number; minLineRatio: number }>> = {
  ar: { serifScale: 0.82, minLineRatio: 1.6 },
  zh: { serifScale: 0.82, minLineRatio: 1.35 },
};

export function getTextStyle(variant: TextVariant, language: Language): TextStyle {
  const { font, fontSize, lineHeight, letterSpacing }: TextMetrics = TEXT_VARIANTS[variant];
  const { serifScale = 1, minLineRatio = 1 } = SCRIPT_METRICS[language] ?? {};
  const scaledSize = font === 'serif' ? Math.round(fontSize * serifScale) : fontSize;
  return {
    ...getFontSet(language).styles[font],
    fontSize: scaledSize,
    lineHeight: Math.max(lineHeight, Math.round(scaledSize * minLineRatio)),
    // Letter spacing breaks the joins between Arabic letters.
    letterSpacing: language === 'ar' ? undefined : letterSpacing,
    fontVariant: ['lining-nums'],
  };
}
