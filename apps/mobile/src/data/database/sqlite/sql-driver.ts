export type SqlValue = string | number | null;

/** One open SQLite database: op-sqlite on the phone, `node:sqlite` in tests. */
export interface SqlDriver {
  executeSql(statement: string, parameters?: SqlValue[]): Promise<Record<string, unknown>[]>;
  closeDatabase(): Promise<void>;
}
