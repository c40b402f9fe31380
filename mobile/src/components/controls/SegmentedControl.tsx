import { View } from 'react-native';

import { useHaptics } from '../../hooks/device/useHaptics';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing, TOUCH_TARGET } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { isDark } = useTheme();
  const { playSelection } = useHaptics();
  const selectedColor = isDark ? 'onPrimary' : 'primary';
  return (
    <View role="tablist" style={[styles.track, !isCompact && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => {
              playSelection();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              !isCompact && styles.rowSegment,
              isSelected && (isDark ? styles.selectedOnDark : styles.selected),
            ]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? selectedColor : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: colors.track, borderRadius: TOUCH_TARGET / 2 + 3, padding: 3 },
  row: { flexDirection: 'row' },
  segment: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    paddingHorizontal: spacing.sm,
  },
  rowSegment: { flexGrow: 1, flexShrink: 1 },
  selected: { backgroundColor: colors.surface },
  // The dark surface is too close to the track to mark the selection.
  selectedOnDark: { backgroundColor: colors.primary },
}));
