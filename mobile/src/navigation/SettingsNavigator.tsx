import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '../screens/settings/about/AboutScreen';
import { FaqScreen } from '../screens/settings/about/FaqScreen';
import { MessageScreen } from '../screens/settings/about/MessageScreen';
import { PrivacyScreen } from '../screens/settings/about/PrivacyScreen';
import { ChangeContactScreen } from '../screens/settings/account/ChangeContactScreen';
import { ChangePasswordScreen } from '../screens/settings/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/settings/account/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { SettingsStackParams } from './settingsRoutes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SettingsOverview" component={SettingsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ChangeContact" component={ChangeContactScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Faq" component={FaqScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Message" component={MessageScreen} />
    </Stack.Navigator>
  );
}
