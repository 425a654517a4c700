import path from 'node:path';
import { systemClock } from '../src/adapters/system-clock.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { startWorker } from '../src/jobs/worker.ts';
import { createDatabaseIfAbsent, DATABASE_URL } from './databases.ts';
import { startDevServer, type DevServer } from './dev-server.ts';
import { isDemoFleetSeeded, seedDemoFleet } from './seed/seed-demo-fleet.ts';

/** Prepares the development database, seeds it once, and serves it. */
export async function runDevServer(): Promise<DevServer> {
  try {
    await createDatabaseIfAbsent();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`Cannot use PostgreSQL at DATABASE_URL (${new URL(DATABASE_URL).host}): ${message || code}`);
    process.exit(1);
  }
  await migrateDatabase(DATABASE_URL);

  const server = await startDevServer({
    databaseUrl: DATABASE_URL,
    fileDirectory: process.env.FILE_STORAGE_DIRECTORY ?? path.join(import.meta.dirname, '../.data/files'),
    clock: systemClock,
    host: process.env.HOST,
    port: Number(process.env.PORT ?? 3000),
    logLevel: 'warn',
  });
  if (!(await isDemoFleetSeeded(server.dependencies))) {
    console.log('Seeding the demo fleet…');
    await seedDemoFleet(server.dependencies);
  }
  await startWorker(server.dependencies);
  return server;
}
