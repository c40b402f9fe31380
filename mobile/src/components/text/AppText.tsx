import { Text, type TextProps } from 'react-native';

import { usePreferences } from '../../hooks/device/usePreferences';
import { useLanguage } from '../../i18n/useLanguage';
import type { ColorName } from '../../theme/colors';
import { getTextStyle, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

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
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const language = useLanguage();
  const { isRightToLeft } = usePreferences();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        getTextStyle(variant, language),
        { color: colors[color], textAlign: align },
        !hasOwnDirection && { writingDirection: isRightToLeft ? 'rtl' : 'ltr' },
        style,
      ]}
      {...textProps}
    />
  );
}
