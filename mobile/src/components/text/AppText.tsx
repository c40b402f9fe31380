import { Children } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePreferences } from '../../hooks/device/usePreferences';
import { useLanguage } from '../../i18n/useLanguage';
import type { ColorName } from '../../theme/colors';
import { getTextStyle, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { useTheme } from '../../theme/useTheme';
import { useHyphenation } from './useHyphenation';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** For text that may be in another script than the app's, such as a practice's note. */
  hasOwnDirection?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  hasOwnDirection,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const language = useLanguage();
  const { isRightToLeft } = usePreferences();
  const isCompact = useIsCompactLayout();
  const hyphenate = useHyphenation(variant);
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      // Android ignores soft hyphens while hyphenation is off.
      android_hyphenationFrequency={isCompact ? 'normal' : 'none'}
      style={[
        getTextStyle(variant, language),
        { color: colors[color], textAlign: align },
        !hasOwnDirection && { writingDirection: isRightToLeft ? 'rtl' : 'ltr' },
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? hyphenate(child) : child))}
    </Text>
  );
}
