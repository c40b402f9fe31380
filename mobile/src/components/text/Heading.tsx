import { Text } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { AppText, type AppTextProps } from './AppText';

interface HeadingProps extends AppTextProps {
  /** Words between `<accent>` and `</accent>` get the accent colour. */
  children: string;
}

export function Heading({ children, variant = 'heading', ...textProps }: HeadingProps) {
  const { colors } = useTheme();
  const [before, accent, ...after] = children.split(/<\/?accent>/);
  return (
    <AppText role="heading" variant={variant} {...textProps}>
      {before}
      {accent ? <Text style={{ color: colors.accent }}>{accent}</Text> : null}
      {after.join('')}
    </AppText>
  );
}
