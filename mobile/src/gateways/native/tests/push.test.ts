import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushGateway } from '../push';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(() => Promise.resolve()),
}));

const mocks = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedPermission) => {
  mocks.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await pushGateway.getPermission()).toBe(expectedPermission);
});

test('Android has its channel before the prompt', async () => {
  mocks.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await pushGateway.requestPermission()).toBe('denied');

  const channelIds = mocks.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ ios: [], android: ['updates'] }));
});

test('registering returns the device token and the platform', async () => {
  mocks.getDevicePushTokenAsync.mockResolvedValue({ data: 'token' });

  expect(await pushGateway.register()).toEqual({ token: 'token', platform: Platform.OS });
});

test('without push credentials registering returns null', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  mocks.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  expect(await pushGateway.register()).toBeNull();
});

test('a received and a tapped notification both call the handler', () => {
  const handler = jest.fn();
  pushGateway.onReceive(handler);

  mocks.addNotificationReceivedListener.mock.lastCall[0]({});
  mocks.addNotificationResponseReceivedListener.mock.lastCall[0]({});

  expect(handler).toHaveBeenCalledTimes(2);
});

test('unregistering also removes the delivered notifications', async () => {
  await pushGateway.unregister();

  expect(mocks.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(mocks.unregisterForNotificationsAsync).toHaveBeenCalled();
});
