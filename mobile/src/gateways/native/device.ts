import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as LocalAuthentication from 'expo-local-authentication';
import { getLocales } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Dimensions, I18nManager, PixelRatio, Platform } from 'react-native';

import type {
  BiometricsGateway,
  DisplayGateway,
  HapticsGateway,
  LifecycleGateway,
} from '../device';
import type { Unsubscribe } from '../network';

const MAX_BLUR_INTENSITY = 1;

/** Ignores iOS's "inactive", which a Face ID prompt or the notification centre causes. */
function subscribeToBackgroundChange(isTarget: boolean, handler: () => void): Unsubscribe {
  let isBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'inactive' || isBackground === (state === 'background')) return;
    isBackground = !isBackground;
    if (isBackground === isTarget) handler();
  });
  return () => subscription.remove();
}

export const lifecycleGateway: LifecycleGateway = {
  // React Native's performance.now() counts from the device's start, so it spans app launches.
  readClock: () => ({ wallTime: Date.now(), monotonicTime: performance.now() }),
  onForeground: (handler) => subscribeToBackgroundChange(false, handler),
  onBackground: (handler) => subscribeToBackgroundChange(true, handler),
};

export const displayGateway: DisplayGateway = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  isRightToLeft: () => I18nManager.isRTL,
  reloadWithDirection(isRightToLeft) {
    // Without allowRTL(false), a device that is set to Arabic would mirror every language.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    return reloadAppAsync('The layout direction changed');
  },
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  },
  getFontScale: () => PixelRatio.getFontScale(),
  onFontScaleChange(handler) {
    const subscription = Dimensions.addEventListener('change', handler);
    return () => subscription.remove();
  },
  hideSplashScreen: () => SplashScreen.hide(),
  // Android has one flag for the app switcher and screenshots, so it blocks both. A recreated
  // activity has lost the flag, and the library sets it only for a key that it has not seen.
  protectAppSwitcher: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(randomUUID()),
};

export const biometricsGateway: BiometricsGateway = {
  async getUnlockMethods() {
    const { AuthenticationType, SecurityLevel } = LocalAuthentication;
    const [level, types] = await Promise.all([
      LocalAuthentication.getEnrolledLevelAsync(),
      LocalAuthentication.supportedAuthenticationTypesAsync(),
    ]);
    const kind = types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
    return {
      biometricKind: level === SecurityLevel.BIOMETRIC_STRONG ? kind : null,
      hasDevicePasscode: level !== SecurityLevel.NONE,
    };
  },

  async authenticate(prompt, { allowPasscode }) {
    const { success } = await LocalAuthentication.authenticateAsync({
      ...prompt,
      disableDeviceFallback: !allowPasscode,
      // Android 9 and 10 refuse a prompt that combines "strong" with the passcode.
      biometricsSecurityLevel: allowPasscode ? 'weak' : 'strong',
      // An empty label hides iOS's fallback button.
      ...(allowPasscode ? {} : { fallbackLabel: '' }),
    });
    return success;
  },
};

export const hapticsGateway: HapticsGateway = {
  playSelection: () => void Haptics.selectionAsync(),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
