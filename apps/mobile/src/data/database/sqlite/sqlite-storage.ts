import { RXDB_VERSION, type RxStorage } from 'rxdb/plugins/core';
import type { SqlDriver } from './sql-driver.ts';
import { SqliteConnection } from './sqlite-connection.ts';
import { SqliteStorageInstance } from './sqlite-storage-instance.ts';

/** An RxDB storage with one SQLite file per database, and one table per collection and schema version. */
export function createSqliteStorage(openDriver: (databaseName: string) => SqlDriver): RxStorage<unknown, unknown> {
  const connections = new Map<string, SqliteConnection>();
  return {
    name: 'fuel-fleet-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(parameters) {
      const { databaseName } = parameters;
      const connection = connections.get(databaseName) ?? new SqliteConnection(() => openDriver(databaseName));
      connections.set(databaseName, connection);

      const instance = new SqliteStorageInstance(connection, parameters);
      try {
        await instance.createTable();
      } catch (error) {
        await instance.close();
        throw error;
      }
      return instance;
    },
  };
}
