import { DatabaseSync } from 'node:sqlite';

import { createFakeSecureStore, createMemoryStorage } from '../../../../dev/fakes/storage';
import { File, Paths, toPath } from '../../../../dev/testing/nodeFileSystem';
import { executedSql } from '../../../../dev/testing/nodeSqlite';
import { CACHE_SCHEMA_VERSION, createCacheGateway } from '../cache';

jest.mock('expo-file-system', () => jest.requireActual('../../../../dev/testing/nodeFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('../../../../dev/testing/nodeSqlite'));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: (byteCount) =>
    Promise.resolve(jest.requireActual('node:crypto').randomBytes(byteCount)),
}));

const databaseFile = new File(Paths.cache, 'database', 'cache.db');

async function createFilledCache() {
  executedSql.length = 0;
  const secureStore = createFakeSecureStore(createMemoryStorage());
  const cache = createCacheGateway(secureStore);
  await cache.updateRecords({ first: '1', second: '2' });
  return {
    cache,
    secureStore,
    loadAfterRestart: () => createCacheGateway(secureStore).loadRecords(),
  };
}

test('records that were added, replaced and deleted are read after a restart', async () => {
  const { cache, loadAfterRestart } = await createFilledCache();

  await cache.updateRecords({ first: null, second: "'); 孕 --", third: '3' });

  expect(await loadAfterRestart()).toEqual({ second: "'); 孕 --", third: '3' });
});

test('a second load in one process reuses the connection', async () => {
  const { cache } = await createFilledCache();

  await cache.loadRecords();

  expect(executedSql.filter((sql) => sql.startsWith('PRAGMA key'))).toHaveLength(1);
});

test('the first statement sets the 256-bit key from the secure store', async () => {
  const { secureStore } = await createFilledCache();

  const key = await secureStore.getItem('cacheKey');

  expect(key).toMatch(/^[0-9a-f]{64}$/);
  expect(executedSql[0].startsWith(`PRAGMA key = "x'${key}'";`)).toBe(true);
});

test('an update that fails changes no record', async () => {
  const { cache, loadAfterRestart } = await createFilledCache();

  await expect(cache.updateRecords({ first: 'changed', second: Symbol() })).rejects.toThrow();

  expect(await loadAfterRestart()).toEqual({ first: '1', second: '2' });
});

test('erasing removes the file and the key, also after a pending write', async () => {
  const { cache, secureStore } = await createFilledCache();

  await Promise.all([cache.updateRecords({ third: '3' }), cache.erase()]);

  expect(databaseFile.exists).toBe(false);
  expect(await secureStore.getItem('cacheKey')).toBeNull();
});

test.each([
  ['a lost key', (secureStore) => secureStore.deleteItem('cacheKey')],
  ['a damaged file', () => databaseFile.write('not a database'.repeat(100))],
  ['a file that the OS purged', () => databaseFile.delete()],
  [
    'another schema version',
    () =>
      new DatabaseSync(toPath(databaseFile.uri)).exec(
        `PRAGMA user_version = ${CACHE_SCHEMA_VERSION + 1}`,
      ),
  ],
])('after %s the cache starts empty and works', async (_name, breakCache) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { secureStore, loadAfterRestart } = await createFilledCache();
  await breakCache(secureStore);
  const cache = createCacheGateway(secureStore);

  expect(await cache.loadRecords()).toEqual({});
  await cache.updateRecords({ third: '3' });

  expect(await loadAfterRestart()).toEqual({ third: '3' });
});
