import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { isolateLeftToRight, joinLabelParts } from '../../i18n/textTransforms';
import type { Tone } from '../../theme/colors';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  title: string;
  /** Small text above the title, such as "Phone". */
  label?: string;
  /** Small text below the title. */
  description?: string;
  /** For a title that is a phone number or an address, which does not mirror. */
  isLeftToRight?: boolean;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  accessibilityHint?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  label,
  description,
  isLeftToRight,
  icon,
  tone,
  trailing,
  onPress,
  ...pressableProps
}: ListRowProps) {
  const isCompact = useIsCompactLayout();
  const accessibilityLabel = joinLabelParts(label, title, description);
  const content = (
    <>
      {icon && !isCompact && <IconSquare icon={icon} tone={tone} />}
      <View style={styles.texts}>
        {label ? (
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        ) : null}
        <AppText variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {isLeftToRight ? isolateLeftToRight(title) : title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing ??
        (onPress && !isCompact && <Icon name="chevron-forward" color="textSecondary" size={18} />)}
    </>
  );

  if (!onPress) {
    return (
      <View accessible accessibilityLabel={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.row}
      {...pressableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
