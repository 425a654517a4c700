import { setImmediate } from 'node:timers/promises';
import type { SqlDriver } from '../../src/data/database/sqlite/sql-driver.ts';

// Jest 29 cannot resolve an import of this built-in module.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** Answers on a later turn of the event loop, as the phone's driver does. */
export function openNodeSqlDriver(filePath: string): SqlDriver {
  const database = new DatabaseSync(filePath);
  return {
    async executeSql(statement, parameters = []) {
      return setImmediate(database.prepare(statement).all(...parameters));
    },
    async closeDatabase() {
      database.close();
    },
  };
}
