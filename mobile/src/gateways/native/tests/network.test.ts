import { addNetworkStateListener } from 'expo-network';

import { parseApiUrl } from '../apiUrl';
import { createNetworkGateway } from '../network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

test('onConnect reports each new connection once', () => {
  const handler = jest.fn();
  createNetworkGateway('https://api.kiem.example').onConnect(handler);
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall;

  [false, true, true, false, true].forEach((isConnected) => listener({ isConnected }));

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
