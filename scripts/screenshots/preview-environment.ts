import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { build, mergeConfig, preview } from 'vite';
import { createTemporaryDatabase } from '../../apps/server/dev/databases.ts';
import { startDevServer, type DevServer } from '../../apps/server/dev/dev-server.ts';
import { FakeClock } from '../../apps/server/dev/fakes/fake-clock.ts';
import type { SeedContext } from '../../apps/server/dev/seed/seed-context.ts';
import { seedDemoFleet } from '../../apps/server/dev/seed/seed-demo-fleet.ts';
import { migrateDatabase } from '../../apps/server/src/database/migrate.ts';
import { launchChromium } from '../launch-chromium.ts';
import { createPreviewConfig } from '../preview-config.ts';

/** Friday, 9:41 a.m. in Toronto. The phone follows the server's clock. */
const DEMO_NOW = '2027-01-08T14:41:00.000Z';

export interface DemoDeployment extends AsyncDisposable {
  previewUrl: string;
  server: DevServer;
  clock: FakeClock;
  /** Its `dependencies` are those of `server`, so a scenario can call services to arrange a state. */
  demo: SeedContext;
}

export interface PreviewEnvironment extends AsyncDisposable {
  browser: Browser;
  /** Serves the preview over a fresh copy of the demo fleet. */
  startDeployment(): Promise<DemoDeployment>;
}

/** Builds the preview, seeds a template database and starts Chromium, once for any number of deployments. */
export async function createPreviewEnvironment(): Promise<PreviewEnvironment> {
  await using resources = new AsyncDisposableStack();
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'fuel-fleet-preview-'));
  resources.defer(() => fs.rm(directory, { recursive: true }));
  const fileDirectory = path.join(directory, 'files');
  const buildConfig = { build: { outDir: path.join(directory, 'build') }, preview: { host: '127.0.0.1', port: 0 } };

  const template = resources.adopt(await createTemporaryDatabase(), (database) => database.dropDatabase());
  await migrateDatabase(template.url);
  const seedServer = await startDevServer({ databaseUrl: template.url, fileDirectory, clock: new FakeClock(DEMO_NOW) });
  const demo = await seedDemoFleet(seedServer.dependencies).finally(() => seedServer.stopServer());
  await build(mergeConfig(createPreviewConfig(seedServer.url), buildConfig));
  const browser = resources.use(await launchChromium());

  async function startDeployment(): Promise<DemoDeployment> {
    const clock = new FakeClock(DEMO_NOW);
    const database = await createTemporaryDatabase(template.name);
    const server = await startDevServer({ databaseUrl: database.url, fileDirectory, clock });
    const previewServer = await preview({
      ...mergeConfig(createPreviewConfig(server.url), buildConfig),
      logLevel: 'silent',
    });
    return {
      previewUrl: `${previewServer.resolvedUrls?.local[0]}phone.html`,
      server,
      clock,
      demo: { ...demo, dependencies: server.dependencies },
      async [Symbol.asyncDispose]() {
        await previewServer.close();
        await server.stopServer();
        await database.dropDatabase();
      },
    };
  }

  const ownedResources = resources.move();
  return { browser, startDeployment, [Symbol.asyncDispose]: () => ownedResources.disposeAsync() };
}
