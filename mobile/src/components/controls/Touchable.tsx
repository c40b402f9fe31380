import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsBehindLock } from '../../hooks/device/useIsBehindLock';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button that shows that it is pressed. */
export function Touchable({ style, role = 'button', disabled, ...pressableProps }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const isBehindLock = useIsBehindLock();
  return (
    <Pressable
      role={role}
      disabled={isBehindLock || disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  scaled: { transform: [{ scale: 0.985 }] },
});
