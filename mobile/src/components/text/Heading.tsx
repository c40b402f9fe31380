import { Text } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { AppText, type AppTextProps } from './AppText';
import { useHyphenation } from './useHyphenation';

interface HeadingProps extends AppTextProps {
  /** Words between `<accent>` and `</accent>` get the accent colour. */
  children: string;
}

export const ACCENT_TAG = /<\/?accent>/;

export function Heading({ children, variant = 'heading', ...textProps }: HeadingProps) {
  const { colors } = useTheme();
  const hyphenate = useHyphenation(variant);
  const [before, accent, ...after] = children.split(ACCENT_TAG);
  return (
    <AppText role="heading" variant={variant} {...textProps}>
      {before}
      {accent ? <Text style={{ color: colors.accent }}>{hyphenate(accent)}</Text> : null}
      {after.join('')}
    </AppText>
  );
}
