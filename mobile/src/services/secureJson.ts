import type { SecureStoreGateway, SecureStoreKey } from '../gateways/storage';

export interface SecureJson<Value> {
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
  delete(): Promise<void>;
}

/** Returns typed access to one key of the secure store, which only this app can write. */
export function createSecureJson<Value>(
  secureStore: SecureStoreGateway,
  key: SecureStoreKey,
): SecureJson<Value> {
  return {
    async load() {
      const json = await secureStore.getItem(key);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    save: (value) => secureStore.setItem(key, JSON.stringify(value)),
    delete: () => secureStore.deleteItem(key),
  };
}
