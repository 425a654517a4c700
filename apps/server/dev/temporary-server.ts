import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createTemporaryDatabase } from './databases.ts';
import { startDevServer, type DevServer, type DevServerOptions } from './dev-server.ts';
import { FakeClock } from './fakes/fake-clock.ts';

export interface TemporaryServerOptions extends Pick<DevServerOptions, 'overrides' | 'logLevel'> {
  now: Instant;
  /** A migrated database to copy, which is faster than migrating. */
  templateName?: string;
}

export interface TemporaryServer extends DevServer {
  clock: FakeClock;
  databaseUrl: string;
  fileDirectory: string;
}

/** Starts a server on a new database and file directory. `stopServer` deletes both. */
export async function startTemporaryServer({
  now,
  templateName,
  ...options
}: TemporaryServerOptions): Promise<TemporaryServer> {
  const database = await createTemporaryDatabase(templateName);
  if (templateName === undefined) {
    await migrateDatabase(database.url);
  }
  const resources = {
    clock: new FakeClock(now),
    databaseUrl: database.url,
    fileDirectory: await fs.mkdtemp(path.join(os.tmpdir(), 'fuel-fleet-files-')),
  };
  const server = await startDevServer({ ...options, ...resources });
  return {
    ...server,
    ...resources,
    async stopServer() {
      await server.stopServer();
      await database.dropDatabase();
      await fs.rm(resources.fileDirectory, { recursive: true, force: true });
    },
  };
}
