import { buildRecordKey } from '@fuel-fleet/domain/records';
import { afterEach, beforeEach, expect, inject, onTestFinished, test } from 'vitest';
import { listReplicaRecords } from '../../apps/mobile/src/data/database/replica.ts';
import { createTestDevice, disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { startDevServer } from '../../apps/server/dev/dev-server.ts';
import { startTemporaryServer } from '../../apps/server/dev/temporary-server.ts';
import { Database } from '../../apps/server/src/database/database.ts';
import { finishRestore, importDump } from '../../apps/server/src/modules/restore/restore.service.ts';
import { dumpDatabase } from '../../apps/server/test/support/backups.ts';
import { createOwnedDatabase } from '../../apps/server/test/support/owned-database.ts';
import { createTemporaryDirectory } from '../../apps/server/test/support/temporary-directory.ts';
import {
  createDriverDevice,
  dropRequest,
  importPhoto,
  interceptRequests,
  saveLoad,
  signInAgain,
  stopIntercepting,
} from '../support/device-loads.ts';
import { pullMessageTexts, sendTexts } from '../support/test-chat.ts';
import { buildDocument } from '../support/test-documents.ts';
import { approveLoad, setRate, submitLoad, TEST_NOW } from '../support/test-fleet.ts';
import { submitRequest } from '../support/test-schedule.ts';

let server;
let fleet;
let device;

beforeEach(async () => {
  server = await startTemporaryServer({ now: TEST_NOW, templateName: inject('templateName') });
  ({ fleet, device } = await createDriverDevice(server));
});

afterEach(async () => {
  await disposeTestDevices();
  await server.stopServer();
});

/** Replaces the server, at the same address, with one that has the dump's data and an empty file directory. */
async function restoreServer(dumpPath) {
  await device.account.syncEngine.flushOutbox();
  await server.app.close();
  const { clock } = server;
  clock.advanceTime(60_000);
  device.services.clock.now = clock.getNow();

  const databaseUrl = await createOwnedDatabase();
  const database = new Database(databaseUrl, server.dependencies.logger);
  await importDump({ database, clock }, dumpPath);
  await finishRestore({ ...server.dependencies, database });
  await database.close();

  const port = Number(new URL(server.url).port);
  const fileDirectory = await createTemporaryDirectory();
  const restoredServer = await startDevServer({ databaseUrl, fileDirectory, clock, port });
  onTestFinished(() => restoredServer.stopServer());
  fleet.broker = await signInAgain(fleet.broker);
}

async function recoverDevice(targetDevice = device, client = fleet.driver) {
  await targetDevice.account?.syncEngine.synchronize();
  await targetDevice.signIn(await signInAgain(client));
  await targetDevice.account.syncEngine.flushOutbox();
}

function indexRecords(records) {
  return Object.fromEntries(
    records.filter(({ deleted }) => !deleted).map((record) => [buildRecordKey(record), record]),
  );
}

test('a phone must sign in again', async () => {
  await restoreServer(await dumpDatabase(server.databaseUrl));

  await device.account.syncEngine.synchronize();

  expect(device.account.api.sessionStatus.value).toBe('expired');
});

test('a load approved after the backup returns as pending and flagged', async () => {
  await setRate(fleet);
  const dumpPath = await dumpDatabase(server.databaseUrl);
  const { id } = await approveLoad(fleet, await submitLoad(fleet, { litres: 41_500 }));
  await restoreServer(dumpPath);

  await recoverDevice();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([
    { id, litres: 41_500, status: 'submitted', payAmount: null, reviewFlags: ['restored'] },
  ]);
});

test('the photo of a load newer than the backup returns', async () => {
  const dumpPath = await dumpDatabase(server.databaseUrl);
  const photoPath = await importPhoto(device);
  await saveLoad(device, fleet, { photoPaths: [photoPath] });
  await restoreServer(dumpPath);

  await recoverDevice();

  expect((await fleet.broker.sendRequest('GET', `/${photoPath}`)).statusCode).toBe(200);
});

test('a photo returns when the backup has only its load', async () => {
  interceptRequests(device, '/files/', dropRequest);
  const photoPath = await importPhoto(device);
  await saveLoad(device, fleet, { photoPaths: [photoPath] });
  await device.account.syncEngine.flushOutbox();
  const dumpPath = await dumpDatabase(server.databaseUrl);
  stopIntercepting(device);
  await restoreServer(dumpPath);

  await recoverDevice();

  expect((await fleet.broker.sendRequest('GET', `/${photoPath}`)).statusCode).toBe(200);
});

test('an edit newer than the backup returns', async () => {
  const { id } = await submitLoad(fleet);
  const dumpPath = await dumpDatabase(server.databaseUrl);
  server.clock.advanceTime(60_000);
  await saveLoad(device, fleet, { id, litres: 31_000 });
  await restoreServer(dumpPath);

  await recoverDevice();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id, litres: 31_000 }]);
});

test('a document newer than the backup returns with its file', async () => {
  const dumpPath = await dumpDatabase(server.databaseUrl);
  const { type, id, updatedAt, ...input } = buildDocument({ filePath: await importPhoto(device) });
  await device.account.outbox.saveRecord(type, id, input);
  await restoreServer(dumpPath);

  await recoverDevice();

  expect(await fleet.broker.pullRecords(type)).toMatchObject([{ id, expiresOn: '2027-01-28', missingFileIds: [] }]);
});

test('a schedule request newer than the backup returns', async () => {
  const dumpPath = await dumpDatabase(server.databaseUrl);
  const { id } = await submitRequest(fleet);
  await restoreServer(dumpPath);

  await recoverDevice();

  expect(await fleet.broker.pullRecords('schedule_request')).toMatchObject([{ id, reason: 'Dentist' }]);
});

test('messages newer than the backup return once each and in order', async () => {
  await sendTexts(fleet.driver, fleet.broker, ['first']);
  const dumpPath = await dumpDatabase(server.databaseUrl);
  await sendTexts(fleet.driver, fleet.broker, ['second', 'third', 'fourth']);
  await restoreServer(dumpPath);

  await recoverDevice();

  expect(await pullMessageTexts(fleet.broker)).toEqual(['first', 'second', 'third', 'fourth']);
});

test("the broker's and the driver's phone converge on the restored server's records", async () => {
  const brokerDevice = createTestDevice(server);
  const dumpPath = await dumpDatabase(server.databaseUrl);
  await setRate(fleet);
  await approveLoad(fleet, await submitLoad(fleet));
  await sendTexts(fleet.broker, fleet.driver, ['Call me']);
  await sendTexts(fleet.driver, fleet.broker, ['At the rack']);
  await brokerDevice.signIn(fleet.broker);
  await restoreServer(dumpPath);

  await recoverDevice(brokerDevice, fleet.broker);
  await recoverDevice();
  await brokerDevice.account.syncEngine.synchronize();

  for (const { account } of [brokerDevice, device]) {
    const { records } = await account.api.sendRequest('GET', '/sync/changes');
    expect(indexRecords(await listReplicaRecords(account.database))).toEqual(indexRecords(records));
    expect(records.filter(({ type }) => type === 'load' || type === 'message')).toHaveLength(3);
  }
});

test('records that the backup holds are not sent again', async () => {
  await submitLoad(fleet);
  await submitRequest(fleet);
  await sendTexts(fleet.driver, fleet.broker, ['first']);
  await restoreServer(await dumpDatabase(server.databaseUrl));
  interceptRequests(device, '/sync/push', dropRequest);

  await recoverDevice();

  expect(await device.account.outbox.listEntries()).toEqual([]);
});

test('an unsent edit of a load newer than the backup arrives flagged', async () => {
  await setRate(fleet);
  const dumpPath = await dumpDatabase(server.databaseUrl);
  const id = await saveLoad(device, fleet);
  await device.account.syncEngine.flushOutbox();
  interceptRequests(device, '/sync/push', dropRequest);
  await saveLoad(device, fleet, { id, litres: 31_000 });
  await restoreServer(dumpPath);
  stopIntercepting(device);

  await recoverDevice();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id, litres: 31_000, reviewFlags: ['restored'] }]);
});

test('a load returns when the app restarts during the recovery', async () => {
  const dumpPath = await dumpDatabase(server.databaseUrl);
  const id = await saveLoad(device, fleet);
  await restoreServer(dumpPath);
  interceptRequests(device, '/sync/push', dropRequest);
  await recoverDevice();

  await device.restartDataLayer();
  stopIntercepting(device);
  await device.account.syncEngine.flushOutbox();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id }]);
});

test('a load and its photo return when the driver signs out before signing in again', async () => {
  const dumpPath = await dumpDatabase(server.databaseUrl);
  const id = await saveLoad(device, fleet, { photoPaths: [await importPhoto(device)] });
  await restoreServer(dumpPath);

  await device.sessionManager.signOut();
  await recoverDevice();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id, missingFileIds: [] }]);
});

test('a load newer than the backup survives a sign-out after a failed start', async () => {
  const dumpPath = await dumpDatabase(server.databaseUrl);
  const id = await saveLoad(device, fleet);
  await restoreServer(dumpPath);
  await device.services.secureStorage.setValue('session', '{');
  await device.restartDataLayer();

  await device.sessionManager.signOut();
  await recoverDevice();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id }]);
});

test('a load whose truck is newer than the backup stays on the phone for the driver to correct', async () => {
  const dumpPath = await dumpDatabase(server.databaseUrl);
  const truck = await fleet.broker.fetchBody('POST', '/trucks', {
    unitNumber: '9',
    plate: 'A',
    capacityLitres: 50_000,
  });
  const id = await saveLoad(device, fleet, { truckId: truck.id, litres: 41_500 });
  await restoreServer(dumpPath);

  await recoverDevice();

  expect(await device.account.outbox.listEntries()).toMatchObject([
    { id, input: { litres: 41_500 }, refusal: { fieldErrors: { truckId: 'REFERENCE_NOT_FOUND' } } },
  ]);
});
