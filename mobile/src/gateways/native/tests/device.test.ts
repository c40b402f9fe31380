import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import * as LocalAuthentication from 'expo-local-authentication';
import nativeScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { AppState, I18nManager, Platform } from 'react-native';

import { biometricsGateway, displayGateway, hapticsGateway, lifecycleGateway } from '../device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  enableAppSwitcherProtection: jest.fn(),
  preventScreenCapture: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'fy' }, { languageCode: null }, { languageCode: 'nl' }],
}));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const authentication = jest.mocked(LocalAuthentication);

beforeEach(() => jest.clearAllMocks());

test('an inactive moment is neither background nor a return to the foreground', () => {
  const events = [];
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  lifecycleGateway.onBackground(() => events.push('background'));
  lifecycleGateway.onForeground(() => events.push('foreground'));

  for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active']) {
    addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  }

  expect(events).toEqual(['background', 'foreground']);
});

test("the device's languages keep their order", () => {
  expect(displayGateway.getLanguageCodes()).toEqual(['fy', 'nl']);
});

test.each([true, false])('right-to-left %s is forced before the reload', async (isRightToLeft) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await displayGateway.reloadWithDirection(isRightToLeft);

  expect(allowRTL).toHaveBeenCalledWith(isRightToLeft);
  expect(forceRTL).toHaveBeenCalledWith(isRightToLeft);
  const [reloadOrder] = jest.mocked(reloadAppAsync).mock.invocationCallOrder;
  expect(reloadOrder).toBeGreaterThan(forceRTL.mock.invocationCallOrder[0]);
});

test('the app switcher is protected again when Android recreates the activity', async () => {
  await displayGateway.protectAppSwitcher();
  await displayGateway.protectAppSwitcher();

  expect(
    Platform.select({
      ios: nativeScreenCapture.enableAppSwitcherProtection,
      android: nativeScreenCapture.preventScreenCapture,
    }),
  ).toHaveBeenCalledTimes(2);
});

test.each([
  ['BIOMETRIC_STRONG', 'FACIAL_RECOGNITION', 'face', true],
  ['BIOMETRIC_STRONG', 'FINGERPRINT', 'fingerprint', true],
  ['BIOMETRIC_WEAK', 'FACIAL_RECOGNITION', null, true],
  ['SECRET', 'FINGERPRINT', null, true],
  ['NONE', 'FINGERPRINT', null, false],
])('level %s with %s offers %s', async (level, type, biometricKind, hasDevicePasscode) => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  authentication.supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType[type]]);

  expect(await biometricsGateway.getUnlockMethods()).toEqual({ biometricKind, hasDevicePasscode });
});

test.each([true, false])('allowPasscode %s sets the device fallback', async (allowPasscode) => {
  authentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  const prompt = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

  expect(await biometricsGateway.authenticate(prompt, { allowPasscode })).toBe(false);

  expect(authentication.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ ...prompt, disableDeviceFallback: !allowPasscode }),
  );
});

test('success plays the success haptic', () => {
  hapticsGateway.playSuccess();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
