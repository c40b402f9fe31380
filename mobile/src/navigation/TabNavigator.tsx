import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ExtrasScreen } from '../screens/extras/ExtrasScreen';
import { ThemeVariantContext } from '../theme/useTheme';
import { CareNavigator } from './CareNavigator';
import type { TabParams } from './routes';
import { SettingsNavigator } from './SettingsNavigator';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Care" component={CareNavigator} />
      <Tabs.Screen
        name="Extras"
        component={ExtrasScreen}
        layout={({ children }) => (
          <ThemeVariantContext value="extras">{children}</ThemeVariantContext>
        )}
      />
      <Tabs.Screen name="Settings" component={SettingsNavigator} />
    </Tabs.Navigator>
  );
}
