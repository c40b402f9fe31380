import { StyleSheet, Switch, View } from 'react-native';

import { useHaptics } from '../../hooks/device/useHaptics';
import { PALETTES } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from '../surfaces/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        playSelection();
        onChange(!value);
      }}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={PALETTES.care.light.surface}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
