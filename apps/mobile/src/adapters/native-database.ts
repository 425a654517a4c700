import { open, Storage, type DB } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '../data/database/sqlite/sql-driver.ts';
import { createSqliteStorage } from '../data/database/sqlite/sqlite-storage.ts';
import type { KeyValueStorage } from '../services/key-value-storage.ts';
import type { Services } from '../services/services.ts';
import { PRIVATE_DIRECTORY } from './private-directory.ts';
import { detectFullStorage } from './storage-errors.ts';

// op-sqlite opens a file synchronously. Both adapters open theirs on first use, so that a failure is a rejection.

function openDatabase(databaseName: string): DB {
  const database = open({ name: `${databaseName}.sqlite`, location: PRIVATE_DIRECTORY });
  // On iOS, a plain fsync leaves a commit in the drive's cache, which a power loss empties. Android ignores this.
  database.executeSync('pragma fullfsync = ON');
  return database;
}

export function createSqlDriver(databaseName: string): SqlDriver {
  let database: DB | undefined;
  return {
    executeSql: (statement, parameters) =>
      detectFullStorage(async () => {
        database ??= openDatabase(databaseName);
        return (await database.execute(statement, parameters)).rows;
      }),
    closeDatabase: async () => database?.close(),
  };
}

export function createNativeDatabaseStorage(): Services['databaseStorage'] {
  return createSqliteStorage(createSqlDriver);
}

export function createNativePreferences(): KeyValueStorage {
  let storage: Storage | undefined;
  function getStorage(): Storage {
    storage ??= new Storage({ name: 'preferences.sqlite', location: PRIVATE_DIRECTORY });
    return storage;
  }
  return {
    findValue: (key) => detectFullStorage(() => getStorage().getItem(key)),
    setValue: (key, value) => detectFullStorage(() => getStorage().setItem(key, value)),
    deleteValue: (key) => detectFullStorage(() => getStorage().removeItem(key)),
  };
}
