import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../text/AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** On a tinted card the badge takes the surface colour, or it would vanish. */
  isOnTint?: boolean;
}

export function Badge({ label, tone = 'primary', isOnTint }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[isOnTint ? 'surface' : container] }]}>
      <AppText variant="small" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    borderRadius: radius.field,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
