import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Subject } from 'rxjs';
import { TEST_NOW } from '../../../../test/support/test-fleet.ts';
import { createFakeDeviceServices } from '../../dev/fakes/fake-services.ts';
import { createSqliteStorage } from '../../src/data/database/sqlite/sqlite-storage.ts';
import { getSessionManager } from '../../src/data/session/session-manager.ts';
import { openNodeSqlDriver } from './node-sql-driver.ts';

/** A PNG of one pixel. */
export const PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';

const openDevices = new Set();

/** Makes each of the named methods call `listener` with its arguments first. */
function observeCalls(target, methodNames, listener) {
  for (const methodName of methodNames) {
    const method = target[methodName].bind(target);
    target[methodName] = (...parameters) => {
      listener(...parameters);
      return method(...parameters);
    };
  }
  return target;
}

/**
 * A phone with real SQLite files and fake device services. Its storage outlives restarts of the app.
 * RxDB opens at most 13 collections in a process, so at most three devices can be signed in at once.
 */
export function createTestDevice(server, serviceOverrides = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fuel-fleet-device-'));
  const files = new Map();
  const clock = { now: TEST_NOW, getNow: () => clock.now };
  const storageWrites = new Subject();
  const storage = createSqliteStorage((databaseName) =>
    observeCalls(openNodeSqlDriver(path.join(directory, databaseName)), ['executeSql'], (statement) => {
      if (/^\s*(insert|update|delete|drop|create table)/.test(statement)) {
        storageWrites.next(statement);
      }
    }),
  );
  const services = {
    ...createFakeDeviceServices(files, async () => PHOTO_URI),
    apiUrl: server.url,
    clock,
    // RxDB refuses two open databases with the same name and storage name, as one user on two devices would have.
    databaseStorage: { ...storage, name: randomUUID() },
    ...serviceOverrides,
  };
  observeCalls(services.secureStorage, ['setValue', 'deleteValue'], (key) => storageWrites.next(key));
  observeCalls(services.fileStorage, ['importFile', 'deletePath'], (location) => storageWrites.next(location));
  const sessionManager = getSessionManager(services);

  const device = {
    directory,
    files,
    services,
    sessionManager,
    /** Emits the SQL statement, key or file of each write just before it happens. */
    storageWrites,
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

/**
 * Cuts `device` off from the network, and returns a device with what a kill at this moment leaves behind: a copy of
 * its storage, with the databases unclosed. Whatever `device` writes afterwards is lost.
 */
export function killTestDevice(device) {
  const restartedDevice = createTestDevice({ url: device.services.apiUrl }, { clock: device.services.clock });
  fs.cpSync(device.directory, restartedDevice.directory, { recursive: true });
  device.files.forEach((blob, filePath) => restartedDevice.files.set(filePath, blob));
  for (const name of ['secureStorage', 'preferences']) {
    device.services[name].values.forEach((value, key) => restartedDevice.services[name].values.set(key, value));
  }
  device.network.setAirplaneMode(true);
  return restartedDevice;
}

/** Returns the raw content of the device's database files, including their logs and free pages. */
export function readDatabaseFiles(device) {
  return fs
    .readdirSync(device.directory)
    .map((fileName) => fs.readFileSync(path.join(device.directory, fileName), 'latin1'))
    .join('');
}

export async function disposeTestDevice(device) {
  openDevices.delete(device);
  await device.sessionManager.close();
  fs.rmSync(device.directory, { recursive: true });
}

export async function disposeTestDevices() {
  for (const device of openDevices) {
    await disposeTestDevice(device);
  }
}
