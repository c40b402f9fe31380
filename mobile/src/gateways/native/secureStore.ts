import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { SECURE_STORE_KEYS, type SecureStoreGateway } from '../storage';
import { createTaskQueue } from './taskQueue';

// Writable while the screen locks, when the app records its last activity; never in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall. The app's files do not, so one marks the installation. */
async function clearPreviousInstallation(): Promise<void> {
  const marker = new File(Paths.document, 'installed');
  if (marker.exists) return;
  await Promise.all(SECURE_STORE_KEYS.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
  marker.create();
}

export function createSecureStoreGateway(): SecureStoreGateway {
  const enqueue = createTaskQueue();
  void enqueue(clearPreviousInstallation).catch(console.error);
  return {
    // A read throws when Android's keystore has lost the key, as it does after a restore.
    getItem: (key) => enqueue(() => SecureStore.getItemAsync(key, OPTIONS).catch(() => null)),
    setItem: (key, value) => enqueue(() => SecureStore.setItemAsync(key, value, OPTIONS)),
    deleteItem: (key) => enqueue(() => SecureStore.deleteItemAsync(key, OPTIONS)),
  };
}
