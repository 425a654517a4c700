import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database.ts';
import type { BillingSettings } from './modules/billing/billing-settings.ts';
import type { Clock } from './services/clock.ts';
import type { FileStorage } from './services/file-storage.ts';
import type { Mailer } from './services/mailer.ts';
import type { PushService } from './services/push-service.ts';

export interface Settings {
  publicUrl: string;
  jwtSecret: string;
  mechanicsEnabled: boolean;
  billing: BillingSettings;
  minimumAppVersion?: string;
  appStoreUrl?: string;
  appleTeamId?: string;
  androidCertificateFingerprints?: string[];
}

/** What an entry point passes in: real adapters in production, fakes in development and tests. */
export interface Dependencies {
  settings: Settings;
  logger: FastifyBaseLogger;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  pushService: PushService;
  fileStorage: FileStorage;
}
