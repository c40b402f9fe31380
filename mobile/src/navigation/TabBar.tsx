import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/surfaces/Icon';
import { BarText } from '../components/text/BarText';
import { useHaptics } from '../hooks/device/useHaptics';
import { TONES } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const TABS = [
  { name: 'Care', labelKey: 'common.tabs.care', icon: 'heart-outline', tone: 'primary' },
  { name: 'Extras', labelKey: 'common.tabs.extras', icon: 'leaf-outline', tone: 'success' },
  { name: 'Settings', labelKey: 'common.tabs.settings', icon: 'settings-outline', tone: 'primary' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { playSelection } = useHaptics();

  function selectTab(name: string) {
    playSelection();
    // A stack listens for this event and returns to its first screen when its tab is pressed again.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, 0) }]}
    >
      {TABS.map(({ name, labelKey, icon, tone }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? TONES[tone].foreground : 'textSecondary';
        const pillColor = colors[isSelected ? TONES[tone].container : 'surface'];
        return (
          <Touchable
            key={name}
            role="tab"
            accessibilityLabel={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, { backgroundColor: pillColor }]}>
              <Icon name={icon} color={color} />
            </View>
            <BarText variant="small" color={color} numberOfLines={1}>
              {t(labelKey)}
            </BarText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: spacing.sm },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
}));
