import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from '../controls/Touchable';

type CardProps = {
  children: ReactNode;
  /** Tints the card and drops its border. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
} & (
  | { onPress?: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: undefined }
);

export function Card({ children, tone, style, onPress, accessibilityLabel }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = tone && colors[TONES[tone].container];
  const cardStyle = [styles.card, tone && { backgroundColor: tint, borderColor: tint }, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: spacing.lg,
  },
}));
