import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { CONTROL_HEIGHT, spacing, TOUCH_TARGET } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../surfaces/Icon';
import { AppText } from '../text/AppText';
import { BarText } from '../text/BarText';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: 'primary' | 'danger';
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a button in a bar that does not scroll: limits the growth of its text. */
  isInBar?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  isInBar = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const LabelText = isInBar ? BarText : AppText;
  const foreground: ColorName = variant === 'filled' ? 'onPrimary' : tone;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors[tone] },
        variant === 'outlined' && { borderColor: colors[tone], borderWidth: 1.5 },
        (variant === 'text' || size === 'small') && styles.small,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isCompact && <Icon name={icon} color={foreground} size={20} />}
      <LabelText
        variant={size === 'small' ? 'captionStrong' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </LabelText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    borderRadius: CONTROL_HEIGHT / 2,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
