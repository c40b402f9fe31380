import { addNetworkStateListener } from 'expo-network';

import { parseApiUrl } from '../apiUrl';
import { createNetworkGateway } from '../network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

test('onConnectionChange reports each gain and loss once', () => {
  const handler = jest.fn();
  createNetworkGateway('https://api.kiem.example').onConnectionChange(handler);
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall;

  [true, true, false, false, true].forEach((isConnected) => listener({ isConnected }));

  expect(handler).toHaveBeenCalledTimes(3);
});

test('onConnectionChange reports a handover from Wi-Fi to cellular', () => {
  const handler = jest.fn();
  createNetworkGateway('https://api.kiem.example').onConnectionChange(handler);
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall;

  ['WIFI', 'CELLULAR'].forEach((type) => listener({ isConnected: true, type }));

  expect(handler).toHaveBeenCalledTimes(2);
});

test('the API address loses its trailing slash', () => {
  expect(parseApiUrl('https://api.kiem.example/', true)).toBe('https://api.kiem.example');
});

test('a development build accepts plain HTTP', () => {
  expect(parseApiUrl('http://192.168.1.20:8000', false)).toBe('http://192.168.1.20:8000');
});

test.each(['http://api.kiem.example', '', undefined])('a release build refuses %j', (setting) => {
  expect(() => parseApiUrl(setting, true)).toThrow('EXPO_PUBLIC_API_URL');
});
