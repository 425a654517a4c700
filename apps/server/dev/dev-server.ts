import type { LevelWithSilent } from 'pino';
import { createDiskFileStorage } from '../src/adapters/disk-file-storage.ts';
import { buildApp } from '../src/app.ts';
import { Database } from '../src/database/database.ts';
import type { Dependencies } from '../src/dependencies.ts';
import type { App } from '../src/http/app-type.ts';
import { createLogger } from '../src/logging/create-logger.ts';
import type { Clock } from '../src/services/clock.ts';
import { createDevBillingSettings } from './dev-billing-settings.ts';
import { registerDevRoutes, type Fakes } from './dev.routes.ts';
import { FakeMailer } from './fakes/fake-mailer.ts';
import { FakePushService } from './fakes/fake-push-service.ts';

export interface DevServerOptions {
  databaseUrl: string;
  fileDirectory: string;
  clock: Clock;
  /** 0 picks a free port. */
  port?: number;
  host?: string;
  logLevel?: LevelWithSilent;
  overrides?: Partial<Dependencies>;
}

export interface DevServer extends Fakes {
  url: string;
  app: App;
  dependencies: Dependencies;
  stopServer(): Promise<void>;
}

/** Starts the production app with fakes in place of the external services. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { port = 0, host = '127.0.0.1', logLevel = 'error' } = options;
  const logger = createLogger(logLevel);
  const fakes: Fakes = { mailer: new FakeMailer(), pushService: new FakePushService() };
  const dependencies: Dependencies = {
    settings: {
      publicUrl: process.env.PUBLIC_URL ?? '',
      jwtSecret: 'development-secret-that-production-never-uses',
      mechanicsEnabled: false,
      billing: createDevBillingSettings(),
    },
    logger,
    database: new Database(options.databaseUrl, logger),
    clock: options.clock,
    fileStorage: createDiskFileStorage(options.fileDirectory),
    ...fakes,
    ...options.overrides,
  };

  const app = await buildApp(dependencies);
  registerDevRoutes(app, dependencies, fakes);
  const url = await app.listen({ host, port });
  dependencies.settings.publicUrl ||= url;
  return {
    ...fakes,
    url,
    app,
    dependencies,
    async stopServer() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await dependencies.database.close();
    },
  };
}
