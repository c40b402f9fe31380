import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** On a tinted card the square takes the surface colour, or it would vanish. */
  isOnTint?: boolean;
}

export function IconSquare({ icon, tone = 'primary', size = 44, isOnTint }: IconSquareProps) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  const backgroundColor = colors[isOnTint ? 'surface' : container];
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={foreground} size={size / 2 + 1} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
