import { pino } from 'pino';
import { createDiskFileStorage } from './adapters/disk-file-storage.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { systemClock } from './adapters/system-clock.ts';
import { buildApp } from './app.ts';
import { parseConfig } from './config.ts';
import { Database } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';

const config = parseConfig(process.env);
const logger = pino();

await migrateDatabase(config.DATABASE_URL);

const dependencies: Dependencies = {
  settings: {
    publicUrl: config.PUBLIC_URL,
    jwtSecret: config.JWT_SECRET,
    mechanicsEnabled: config.MECHANICS_ENABLED,
  },
  logger,
  database: new Database(config.DATABASE_URL, logger),
  clock: systemClock,
  mailer: createSmtpMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
  fileStorage: createDiskFileStorage(config.FILE_STORAGE_DIRECTORY),
};

const app = await buildApp(dependencies);
const worker = await startWorker(dependencies);
await app.listen({ host: config.HOST, port: config.PORT });

async function stopServer(): Promise<void> {
  await app.close();
  await worker.stop();
  await dependencies.database.close();
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void stopServer());
}
