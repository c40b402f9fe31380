/** The part of expo-sqlite that the cache uses, on Node's SQLite. That ignores `PRAGMA key`. */
import fs from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { toPath } from './nodeFileSystem';

/** The SQL that was passed to execAsync, in order. */
export const executedSql: string[] = [];

export function openDatabaseAsync(name: string, _options: object, directoryUri: string) {
  fs.mkdirSync(toPath(directoryUri), { recursive: true });
  const database = new DatabaseSync(path.join(toPath(directoryUri), name));
  const runAsync = <Result>(operation: () => Result) => Promise.resolve().then(operation);
  return Promise.resolve({
    execAsync(sql: string) {
      executedSql.push(sql);
      return runAsync(() => database.exec(sql));
    },
    runAsync: (sql: string, ...values: string[]) =>
      runAsync(() => database.prepare(sql).run(...values)),
    getFirstAsync: (sql: string) => runAsync(() => database.prepare(sql).get()),
    getAllAsync: (sql: string) => runAsync(() => database.prepare(sql).all()),
    closeAsync: () => runAsync(() => database.close()),
    async withTransactionAsync(task: () => Promise<void>) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  });
}
