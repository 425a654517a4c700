import fs from 'node:fs/promises';
import { createFileStorage } from './adapters/create-file-storage.ts';
import { disabledPushService } from './adapters/disabled-push-service.ts';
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
import { createLogger } from './logging/create-logger.ts';
import { buildBillingSettings } from './modules/billing/billing-settings.ts';
import { buildMetricsApp } from './modules/status/metrics-app.ts';
import { checkDatabase, checkFileStorage } from './modules/status/status.service.ts';
import { registerShutdownHandler, runStartupStep } from './process-lifecycle.ts';
import type { PushService } from './services/push-service.ts';

const config = await runStartupStep('the configuration is invalid', () => parseConfig(process.env));
const logger = createLogger(config.LOG_LEVEL);

async function createPushService(credentialsPath: string | undefined): Promise<PushService> {
  if (credentialsPath === undefined) {
    logger.warn('FCM_CREDENTIALS_FILE is not set, so push notifications are off');
    return disabledPushService;
  }
  const serviceAccount = parseServiceAccount(await fs.readFile(credentialsPath, 'utf8'));
  return createFcmPushService({ serviceAccount, apiUrl: FCM_API_URL, clock: systemClock });
}

const pushService = await runStartupStep("FCM_CREDENTIALS_FILE is not a service account's key file", () =>
  createPushService(config.FCM_CREDENTIALS_FILE),
);

const dependencies: Dependencies = {
  settings: {
    publicUrl: config.PUBLIC_URL,
    jwtSecret: config.JWT_SECRET,
    mechanicsEnabled: config.MECHANICS_ENABLED,
    billing: buildBillingSettings(config),
    minimumAppVersion: config.MINIMUM_APP_VERSION,
    appStoreUrl: config.APP_STORE_URL,
    appleTeamId: config.APPLE_TEAM_ID,
    androidCertificateFingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
  },
  logger,
  database: new Database(config.DATABASE_URL, logger),
  clock: systemClock,
  mailer: createSmtpMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
  pushService,
  fileStorage: createFileStorage(config.fileStorage),
};

await runStartupStep('the database at DATABASE_URL is not usable', async () => {
  await migrateDatabase(config.DATABASE_URL);
  await checkDatabase(dependencies);
});
await runStartupStep('FILE_STORAGE_DIRECTORY or S3_BUCKET is not usable', () => checkFileStorage(dependencies));

const app = await buildApp(dependencies, {
  trustedProxies: config.TRUSTED_PROXIES,
  userRequestsPerMinute: config.USER_REQUESTS_PER_MINUTE,
  ipRequestsPerMinute: config.IP_REQUESTS_PER_MINUTE,
});
if (config.METRICS_PORT !== undefined) {
  await runStartupStep('METRICS_HOST and METRICS_PORT are not available', async () => {
    const url = await buildMetricsApp(app, dependencies).listen({
      host: config.METRICS_HOST,
      port: config.METRICS_PORT,
    });
    logger.info(`Metrics listening at ${url}`);
  });
}
await runStartupStep('HOST and PORT are not available', () => app.listen({ host: config.HOST, port: config.PORT }));

// The worker starts last: a process that exits during a job leaves that job locked for 4 hours.
const workerStartup = startWorker(dependencies);
registerShutdownHandler(logger, config.SHUTDOWN_TIMEOUT_SECONDS * 1000, async () => {
  const worker = await workerStartup;
  await Promise.all([app.close(), worker.stop()]);
  await dependencies.database.close();
});
await workerStartup;
