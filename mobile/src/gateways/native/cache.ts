import { getRandomBytesAsync } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { CacheGateway, SecureStoreGateway } from '../storage';
import { createTaskQueue } from './taskQueue';

/** Increase it when a table or the JSON of a record changes: an older cache is then discarded. */
export const CACHE_SCHEMA_VERSION = 1;
const DATABASE_NAME = 'cache.db';
const KEY_BYTE_COUNT = 32;

const CREATE_SCHEMA = `
  CREATE TABLE records (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  PRAGMA user_version = ${CACHE_SCHEMA_VERSION};`;

async function generateKey(): Promise<string> {
  const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function readRecords(database: SQLiteDatabase): Promise<Record<string, string>> {
  const schema = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (schema?.user_version !== CACHE_SCHEMA_VERSION) {
    throw new Error(`The cache has schema version ${schema?.user_version}`);
  }
  const rows = await database.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM records',
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

function writeRecords(database: SQLiteDatabase, changes: Record<string, string | null>) {
  // Not withExclusiveTransactionAsync: that opens a second connection, without the key.
  return database.withTransactionAsync(async () => {
    for (const [key, value] of Object.entries(changes)) {
      await (value === null
        ? database.runAsync('DELETE FROM records WHERE key = ?', key)
        : database.runAsync('REPLACE INTO records (key, value) VALUES (?, ?)', key, value));
    }
  });
}

/** Returns the cache as a SQLCipher database, under a random key in the secure store. */
export function createCacheGateway(secureStore: SecureStoreGateway): CacheGateway {
  // Neither OS backs up the cache directory.
  const directory = new Directory(Paths.cache, 'database');
  const enqueue = createTaskQueue();
  let database: SQLiteDatabase | null = null;

  async function openDatabase(key: string): Promise<SQLiteDatabase> {
    database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, directory.uri);
    // The x'…' form is a raw key, which skips SQLCipher's slow key derivation.
    await database.execAsync(`PRAGMA key = "x'${key}'"; PRAGMA secure_delete = ON;`);
    return database;
  }

  async function eraseDatabase(): Promise<void> {
    const closingDatabase = database;
    database = null;
    await secureStore.deleteItem('cacheKey');
    await closingDatabase?.closeAsync();
    if (directory.exists) directory.delete();
  }

  async function createDatabase(): Promise<SQLiteDatabase> {
    await eraseDatabase();
    const key = await generateKey();
    await secureStore.setItem('cacheKey', key);
    const newDatabase = await openDatabase(key);
    await newDatabase.execAsync(CREATE_SCHEMA);
    return newDatabase;
  }

  async function loadRecords(): Promise<Record<string, string>> {
    const key = await secureStore.getItem('cacheKey');
    try {
      // The connection is still open when Android has recreated the activity in the same process.
      if (key) return await readRecords(database ?? (await openDatabase(key)));
    } catch (error) {
      // A wrong key, a damaged file or another schema version: the next sync refills the cache.
      console.warn('Discarding the unreadable cache', error);
    }
    await eraseDatabase();
    return {};
  }

  return {
    loadRecords: () => enqueue(loadRecords),
    updateRecords: (changes) =>
      enqueue(async () => writeRecords(database ?? (await createDatabase()), changes)),
    erase: () => enqueue(eraseDatabase),
  };
}
