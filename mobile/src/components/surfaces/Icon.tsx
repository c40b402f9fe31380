import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { usePreferences } from '../../hooks/device/usePreferences';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const DIRECTIONAL_NAME = /-(back|forward)|^log-(in|out)|^send/;

/** A decorative icon; those that point along the reading direction mirror in right-to-left. */
export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const { colors } = useTheme();
  const { isRightToLeft } = usePreferences();
  const isMirrored = isRightToLeft && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      testID="icon"
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
