import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { TEST_NOW } from '../../../../test/support/test-fleet.ts';
import { createFakeDeviceServices } from '../../dev/fakes/fake-services.ts';
import { createSqliteStorage } from '../../src/data/database/sqlite/sqlite-storage.ts';
import { getSessionManager } from '../../src/data/session/session-manager.ts';
import { openNodeSqlDriver } from './node-sql-driver.ts';

/** A PNG of one pixel. */
export const PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';

const openDevices = new Set();

/**
 * A phone with real SQLite files and fake device services. Its storage outlives restarts of the app.
 * RxDB opens at most 13 collections in a process, so at most three devices can be signed in at once.
 */
export function createTestDevice(server, serviceOverrides = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fuel-fleet-device-'));
  const files = new Map();
  const clock = { now: TEST_NOW, getNow: () => clock.now };
  const storage = createSqliteStorage((databaseName) => openNodeSqlDriver(path.join(directory, databaseName)));
  const services = {
    ...createFakeDeviceServices(files, async () => PHOTO_URI),
    apiUrl: server.url,
    clock,
    // RxDB refuses two open databases with the same name and storage name, as one user on two devices would have.
    databaseStorage: { ...storage, name: randomUUID() },
    ...serviceOverrides,
  };
  const sessionManager = getSessionManager(services);

  const device = {
    directory,
    files,
    services,
    sessionManager,
    network: services.transport,
    get account() {
      return sessionManager.state.value.account;
    },
    /** Signs in without the UI, and completes the first sync. */
    async signIn(client) {
      await sessionManager.startSession(client.session);
      await device.account.syncEngine.synchronize();
    },
    async restartDataLayer() {
      await sessionManager.close();
      await sessionManager.restoreSession();
    },
  };
  openDevices.add(device);
  return device;
}

export async function disposeTestDevices() {
  for (const device of openDevices) {
    await device.sessionManager.close();
    fs.rmSync(device.directory, { recursive: true });
  }
  openDevices.clear();
}
