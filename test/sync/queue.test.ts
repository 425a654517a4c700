import { addRxPlugin } from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { afterEach, expect, test } from 'vitest';
import { disposeTestDevices, killTestDevice } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import {
  createDriverDevice,
  dropResponse,
  importPhoto,
  interceptRequests,
  listDeviceLoads,
  saveLoad,
  signInAgain,
  stopIntercepting,
} from '../support/device-loads.ts';
import { inviteMember, setRate, setSubscription, submitLoad } from '../support/test-fleet.ts';
import { COLLECTIONS, openLocalDatabase } from '../../apps/mobile/src/data/database/local-database.ts';
import { Outbox } from '../../apps/mobile/src/data/sync/outbox.ts';
import { pushPendingRecords } from '../../apps/mobile/src/data/sync/push-records.ts';

const server = await createTestServer();
afterEach(disposeTestDevices);

test('three queued loads arrive once each after a lost response and an expired session', async () => {
  const { fleet, device } = await createDriverDevice(server);
  interceptRequests(device, '/sync/push', dropResponse);
  const loadIds = [await saveLoad(device, fleet)];
  await device.account.syncEngine.synchronize();
  server.clock.setNow('2027-06-01T00:00:00.000Z');
  stopIntercepting(device);
  loadIds.push(await saveLoad(device, fleet), await saveLoad(device, fleet));
  await expect.poll(() => device.account.api.sessionStatus.value).toBe('expired');
  await setSubscription(fleet, 'active');

  await device.signIn(await signInAgain(fleet.driver));

  const loads = await (await signInAgain(fleet.broker)).pullRecords('load');
  expect(loads.map((load) => load.id).sort()).toEqual(loadIds.sort());
  expect(await device.account.outbox.listEntries()).toEqual([]);
});

test('a load and its two photos arrive when the process is killed right after the save', async () => {
  const { fleet, device } = await createDriverDevice(server);
  device.network.setAirplaneMode(true);
  const photoPaths = [await importPhoto(device), await importPhoto(device)];
  await saveLoad(device, fleet, { photoPaths });

  await killTestDevice(device).sessionManager.restoreSession();

  await expect.poll(() => fleet.broker.pullRecords('load')).toMatchObject([{ photoPaths, missingFileIds: [] }]);
});

test('nine of ten loads sync when the second gets 403', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const colleagueLoad = await submitLoad(fleet, {}, await inviteMember(fleet.broker, 'driver'));
  device.network.setAirplaneMode(true);
  for (let index = 0; index < 10; index += 1) {
    await saveLoad(device, fleet, index === 1 ? { id: colleagueLoad.id } : {});
  }

  device.network.setAirplaneMode(false);
  await device.account.syncEngine.synchronize();

  const loads = await listDeviceLoads(device);
  expect(loads.filter((load) => load.syncState === 'synced')).toHaveLength(9);
  expect(loads.filter((load) => load.syncState === 'conflict')).toMatchObject([
    { id: colleagueLoad.id, refusal: { code: 'NOT_PERMITTED' } },
  ]);
});

test('a load stays local while the organisation is read-only, and pulls continue', async () => {
  const { fleet, device } = await createDriverDevice(server);
  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet);
  await setRate(fleet);
  await setSubscription(fleet, 'canceled');

  device.network.setAirplaneMode(false);
  await device.account.syncEngine.flushOutbox();

  expect(await listDeviceLoads(device)).toMatchObject([{ syncState: 'local', pay: { payAmount: '250.00' } }]);
});

test('a load queued while the organisation was read-only sends with its photo after renewal', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await setSubscription(fleet, 'canceled');
  await saveLoad(device, fleet, { photoPaths: [await importPhoto(device)] });
  await device.account.syncEngine.flushOutbox();

  await setSubscription(fleet, 'active');

  await expect.poll(() => listDeviceLoads(device)).toMatchObject([{ syncState: 'synced' }]);
});

test('an unpushed load is pushed after the local schema migrates', async () => {
  const { fleet, device } = await createDriverDevice(server);
  device.network.setAirplaneMode(true);
  const id = await saveLoad(device, fleet);
  const { userId, fileStore, clock } = device.account;
  await device.sessionManager.close();
  addRxPlugin(RxDBMigrationSchemaPlugin);
  const nextOutbox = {
    schema: { ...COLLECTIONS.outbox.schema, version: 1 },
    migrationStrategies: { 1: (document) => document },
  };

  const database = await openLocalDatabase(device.services.databaseStorage, userId, {
    ...COLLECTIONS,
    outbox: nextOutbox,
  });
  const api = { sendRequest: (method, path, { body }) => fleet.driver.fetchBody(method, path, body) };
  await pushPendingRecords({ api, clock, database, outbox: new Outbox(database, fileStore, clock) });
  await database.close();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id }]);
});

test('a load created and deleted offline never reaches the broker', async () => {
  const { fleet, device } = await createDriverDevice(server);
  device.network.setAirplaneMode(true);
  const id = await saveLoad(device, fleet);
  const [{ input }] = await device.account.outbox.listEntries();
  await device.account.outbox.deleteRecord('load', id, input);

  device.network.setAirplaneMode(false);
  await device.account.syncEngine.synchronize();

  expect(await fleet.broker.pullRecords('load')).toEqual([]);
  expect(await device.account.outbox.listEntries()).toEqual([]);
});

test('a refused load syncs once it is corrected', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const id = await saveLoad(device, fleet, { litres: 99_000 });
  await expect.poll(() => listDeviceLoads(device)).toMatchObject([{ litres: 99_000, syncState: 'conflict' }]);

  await saveLoad(device, fleet, { id, litres: 49_000 });

  await expect.poll(() => listDeviceLoads(device)).toMatchObject([{ litres: 49_000, syncState: 'synced' }]);
});
