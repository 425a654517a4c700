import { afterEach, expect, test } from 'vitest';
import { createTestDevice, disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { buildJpeg } from '../../apps/server/test/support/test-images.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import {
  createDriverDevice,
  dropRequest,
  dropResponse,
  importPhoto,
  interceptRequests,
  listDeviceLoads,
  saveLoad,
  stopIntercepting,
} from '../support/device-loads.ts';
import { approveLoad, setRate } from '../support/test-fleet.ts';

const server = await createTestServer();
afterEach(disposeTestDevices);

async function restartOn(device, date) {
  device.network.setAirplaneMode(true);
  await device.sessionManager.close();
  device.services.clock.now = `${date}T15:00:00.000Z`;
  await device.sessionManager.restoreSession();
}

test.each([
  ['the push request', '/sync/push', dropRequest],
  ['the push response', '/sync/push', dropResponse],
  ['the upload request', '/files/', dropRequest],
  ['the upload response', '/files/', dropResponse],
])('a load is synced only after recovering from the loss of %s', async (_name, path, handleRequest) => {
  const { fleet, device } = await createDriverDevice(server);
  interceptRequests(device, path, handleRequest);
  await saveLoad(device, fleet, { photoPaths: [await importPhoto(device), await importPhoto(device)] });
  await device.account.syncEngine.flushOutbox();
  expect(await listDeviceLoads(device)).toMatchObject([{ syncState: 'local' }]);

  stopIntercepting(device);
  await device.account.syncEngine.flushOutbox();

  expect(await listDeviceLoads(device)).toMatchObject([{ syncState: 'synced' }]);
  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ version: 1, missingFileIds: [] }]);
});

test('a photo displays and uploads after its temporary file is gone', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const temporaryUri = URL.createObjectURL(new Blob([await buildJpeg()]));
  const photoPath = await importPhoto(device, temporaryUri);
  URL.revokeObjectURL(temporaryUri);
  await device.restartDataLayer();

  await saveLoad(device, fleet, { photoPaths: [photoPath] });
  await device.account.syncEngine.flushOutbox();

  expect((await fetch(await device.account.fileStore.getFileUri(photoPath, 'original'))).ok).toBe(true);
  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ missingFileIds: [] }]);
});

test('HEIC bytes labelled JPEG are visibly refused, and the load reaches the broker', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const photoPath = await importPhoto(device, 'data:image/jpeg;base64,AAAAGGZ0eXBoZWljAAAAAG1pZjFoZWlj');

  await saveLoad(device, fleet, { photoPaths: [photoPath] });
  await device.account.syncEngine.flushOutbox();

  expect(await listDeviceLoads(device)).toMatchObject([
    { syncState: 'conflict', refusal: { code: 'FILE_TYPE_UNSUPPORTED' } },
  ]);
  expect(await fleet.broker.pullRecords('load')).toHaveLength(1);
});

test('an edit does not upload a photo again', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const photoPaths = [await importPhoto(device)];
  const id = await saveLoad(device, fleet, { photoPaths });
  await device.account.syncEngine.flushOutbox();
  device.network.setAirplaneMode(true);

  await saveLoad(device, fleet, { id, photoPaths, notes: 'Edited' });

  expect(await device.account.outbox.listEntries()).toMatchObject([{ kind: 'record' }]);
});

test('a photo reaches an approved load although a refused edit removed it', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await setRate(fleet);
  interceptRequests(device, '/files/', dropRequest);
  const photoPaths = [await importPhoto(device)];
  const id = await saveLoad(device, fleet, { photoPaths });
  await device.account.syncEngine.flushOutbox();
  device.network.setAirplaneMode(true);
  await approveLoad(fleet, { id, version: 1 });
  await saveLoad(device, fleet, { id, photoPaths: [] });

  stopIntercepting(device);
  device.network.setAirplaneMode(false);
  await device.account.syncEngine.flushOutbox();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ photoPaths, missingFileIds: [] }]);
});

test('a photo that is removed before its load is sent is never uploaded', async () => {
  const { fleet, device } = await createDriverDevice(server);
  device.network.setAirplaneMode(true);
  const photoPath = await importPhoto(device);
  const id = await saveLoad(device, fleet, { photoPaths: [photoPath] });
  await saveLoad(device, fleet, { id, photoPaths: [] });
  await device.account.syncEngine.flushOutbox();

  device.network.setAirplaneMode(false);
  await device.account.syncEngine.flushOutbox();

  expect(await fleet.driver.sendRequest('GET', `/${photoPath}`)).toMatchObject({ statusCode: 404 });
  expect(await device.account.outbox.listEntries()).toEqual([]);
});

test('a broker can open a photo offline after opening it once', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const photoPath = await importPhoto(device);
  await saveLoad(device, fleet, { photoPaths: [photoPath] });
  await device.account.syncEngine.flushOutbox();
  const brokerDevice = createTestDevice(server);
  await brokerDevice.signIn(fleet.broker);
  await brokerDevice.account.fileStore.getFileUri(photoPath, 'original');

  brokerDevice.network.setAirplaneMode(true);
  const response = await fetch(await brokerDevice.account.fileStore.getFileUri(photoPath, 'original'));

  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

test.each([
  ['kept after 30 days', '2027-02-07', 1],
  ['deleted after 31 days', '2027-02-08', 0],
])('an uploaded photo is %s', async (_name, date, expectedFileCount) => {
  const { fleet, device } = await createDriverDevice(server);
  await saveLoad(device, fleet, { photoPaths: [await importPhoto(device)] });
  await device.account.syncEngine.flushOutbox();
  await restartOn(device, '2027-01-08');

  await restartOn(device, date);

  expect(device.files.size).toBe(expectedFileCount);
});

test('an unsent photo is kept after a year', async () => {
  const { fleet, device } = await createDriverDevice(server);
  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet, { photoPaths: [await importPhoto(device)] });
  await restartOn(device, '2027-01-08');

  await restartOn(device, '2028-01-08');

  expect(device.files.size).toBe(1);
});
