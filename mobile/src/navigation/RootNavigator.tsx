import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';

import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { useSession } from '../hooks/account/useSession';
import { useActiveDossier } from '../hooks/care/useActiveDossier';
import { usePreferences } from '../hooks/device/usePreferences';
import { AcceptInviteScreen } from '../screens/auth/AcceptInviteScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SecondFactorScreen } from '../screens/auth/SecondFactorScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { DocumentScreen } from '../screens/care/documents/DocumentScreen';
import { GalleryScreen } from '../screens/care/scans/GalleryScreen';
import { useTheme } from '../theme/useTheme';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { usePendingInviteNavigation } from './usePendingInviteNavigation';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { isRightToLeft } = usePreferences();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  usePendingInviteNavigation(navigationRef, isReady);

  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDark],
  );

  return (
    <OverlayProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        direction={isRightToLeft ? 'rtl' : 'ltr'}
        onReady={() => setIsReady(true)}
      >
        <RootStack />
      </NavigationContainer>
    </OverlayProvider>
  );
}

/** The authentication gate: a route exists only in the session state that may see it. */
function RootStack() {
  const { isSignedIn } = useSession();
  const dossierId = useActiveDossier()?.id;
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Group navigationKey={dossierId ?? 'no-dossier'}>
            {/* The system's back swipe would take over the swipe to the previous photo. */}
            <Stack.Screen
              name="Gallery"
              component={GalleryScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="Document" component={DocumentScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SecondFactor" component={SecondFactorScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </>
      )}
      <Stack.Screen
        name="AcceptInvite"
        component={AcceptInviteScreen}
        navigationKey={isSignedIn ? 'signed-in' : 'signed-out'}
      />
    </Stack.Navigator>
  );
}
