import type { CacheGateway, SecureStoreGateway } from '../../src/gateways/storage';

export type TextStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

const CACHE_KEY = 'cache';

export function createMemoryStorage(): TextStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

export function createFakeSecureStore(storage: TextStorage): SecureStoreGateway {
  return {
    getItem: (key) => Promise.resolve(storage.getItem(key)),
    setItem: (key, value) => Promise.resolve(storage.setItem(key, value)),
    deleteItem: (key) => Promise.resolve(storage.removeItem(key)),
  };
}

export function createFakeCache(storage: TextStorage): CacheGateway {
  // The cast holds because only updateRecords writes CACHE_KEY, and it writes string values.
  const readRecords = () =>
    JSON.parse(storage.getItem(CACHE_KEY) ?? '{}') as Record<string, string>;
  return {
    loadRecords: () => Promise.resolve(readRecords()),
    updateRecords(changes) {
      const entries = Object.entries({ ...readRecords(), ...changes });
      const records = Object.fromEntries(entries.filter(([, value]) => value !== null));
      return Promise.resolve(storage.setItem(CACHE_KEY, JSON.stringify(records)));
    },
    erase: () => Promise.resolve(storage.removeItem(CACHE_KEY)),
  };
}
