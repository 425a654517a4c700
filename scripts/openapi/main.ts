import fs from 'node:fs/promises';
import path from 'node:path';
import { pino } from 'pino';
import { format, resolveConfig } from 'prettier';
import { startTemporaryServer } from '../../apps/server/dev/temporary-server.ts';
import { Database } from '../../apps/server/src/database/database.ts';
import { buildOpenApiDocument } from './openapi-document.ts';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../docs/openapi.json');

// The temporary server lends its dependencies only: its own app also has the development routes.
const server = await startTemporaryServer({ now: new Date().toISOString() });
const database = new Database(server.databaseUrl, pino({ level: 'error' }));
try {
  const document = await buildOpenApiDocument({ ...server.dependencies, database });
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await fs.writeFile(OUTPUT_PATH, await format(JSON.stringify(document), formatOptions));
} finally {
  await database.close();
  await server.stopServer();
}
