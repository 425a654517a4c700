import { open, Storage } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '../data/database/sqlite/sql-driver.ts';
import { createSqliteStorage } from '../data/database/sqlite/sqlite-storage.ts';
import type { KeyValueStorage } from '../services/key-value-storage.ts';
import type { Services } from '../services/services.ts';
import { PRIVATE_DIRECTORY } from './private-directory.ts';

function openSqlDriver(databaseName: string): SqlDriver {
  const database = open({ name: `${databaseName}.sqlite`, location: PRIVATE_DIRECTORY });
  return {
    executeSql: async (statement, parameters) => (await database.execute(statement, parameters)).rows,
    closeDatabase: async () => database.close(),
  };
}

export function createNativeDatabaseStorage(): Services['databaseStorage'] {
  return createSqliteStorage(openSqlDriver);
}

export function createNativePreferences(): KeyValueStorage {
  const storage = new Storage({ name: 'preferences.sqlite', location: PRIVATE_DIRECTORY });
  return {
    findValue: (key) => storage.getItem(key),
    setValue: (key, value) => storage.setItem(key, value),
    deleteValue: (key) => storage.removeItem(key),
  };
}
