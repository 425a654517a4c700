import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/fuel_fleet';

export interface TemporaryDatabase {
  name: string;
  url: string;
  dropDatabase(): Promise<void>;
}

function buildDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function runAdminQuery(
  text: string,
  values: string[] = [],
  connectionString = buildDatabaseUrl('postgres'),
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  }
}

/** Creates a database on the server at DATABASE_URL, as a copy of `templateName`. */
export async function createTemporaryDatabase(templateName = 'template0'): Promise<TemporaryDatabase> {
  const name = `fuel_fleet_temporary_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(`create database ${name} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`);
  return {
    name,
    url: buildDatabaseUrl(name),
    async dropDatabase() {
      await runAdminQuery(`drop database ${name} with (force)`);
    },
  };
}
