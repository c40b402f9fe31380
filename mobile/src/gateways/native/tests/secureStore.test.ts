import * as SecureStore from 'expo-secure-store';

import '../../../../dev/testing/nodeFileSystem';
import { createSecureStoreGateway } from '../secureStore';

jest.mock('expo-file-system', () => jest.requireActual('../../../../dev/testing/nodeFileSystem'));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: jest.fn((key) => Promise.resolve(values.get(key) ?? null)),
    setItemAsync: jest.fn((key, value) => Promise.resolve(values.set(key, value))),
    deleteItemAsync: jest.fn((key) => Promise.resolve(values.delete(key))),
  };
});

test('a value outlives a restart and stays on this device', async () => {
  await createSecureStoreGateway().setItem('tokens', 'value');

  expect(await createSecureStoreGateway().getItem('tokens')).toBe('value');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('tokens', 'value', {
    keychainAccessible: 'this device only',
  });
});

test('a value of a previous installation is gone', async () => {
  await SecureStore.setItemAsync('tokens', 'previous owner');

  expect(await createSecureStoreGateway().getItem('tokens')).toBeNull();
});

test('a value that cannot be decrypted reads as missing', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));

  expect(await createSecureStoreGateway().getItem('tokens')).toBeNull();
});
