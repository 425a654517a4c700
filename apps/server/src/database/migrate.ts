import fs from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, PostgresDialect } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import pg from 'pg';

/** Applies the job queue's migrations, then ours up to `lastName` or all. Safe to run from several processes at once. */
export async function migrateDatabase(connectionString: string, lastName?: string): Promise<void> {
  await runMigrations({ connectionString, logger: new Logger(() => () => undefined) });

  const kysely = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString }) }) });
  const provider = new FileMigrationProvider({
    fs,
    path,
    migrationFolder: path.join(import.meta.dirname, 'migrations'),
  });
  const migrator = new Migrator({ db: kysely, provider });
  const { error } = await (lastName === undefined ? migrator.migrateToLatest() : migrator.migrateTo(lastName));
  await kysely.destroy();
  if (error !== undefined) {
    throw new Error('Database migration failed', { cause: error });
  }
}
