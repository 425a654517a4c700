import fs from 'node:fs/promises';
import { pino } from 'pino';
import { disabledPushService } from './adapters/disabled-push-service.ts';
import { createDiskFileStorage } from './adapters/disk-file-storage.ts';
import { createFcmPushService, FCM_API_URL } from './adapters/fcm-push-service.ts';
import { parseServiceAccount } from './adapters/google-access-token-cache.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { systemClock } from './adapters/system-clock.ts';
import { buildApp } from './app.ts';
import { parseConfig } from './config.ts';
import { Database } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';
import type { PushService } from './services/push-service.ts';

const config = parseConfig(process.env);
const logger = pino();

async function createPushService(credentialsPath: string | undefined): Promise<PushService> {
  if (!credentialsPath) {
    logger.warn('FCM_CREDENTIALS_FILE is not set, so push notifications are off');
    return disabledPushService;
  }
  try {
    const serviceAccount = parseServiceAccount(await fs.readFile(credentialsPath, 'utf8'));
    return createFcmPushService({ serviceAccount, apiUrl: FCM_API_URL, clock: systemClock });
  } catch (error) {
    throw new Error(`FCM_CREDENTIALS_FILE=${credentialsPath} is not a service account's key file`, { cause: error });
  }
}

const pushService = await createPushService(config.FCM_CREDENTIALS_FILE);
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
  pushService,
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
