import { addMilliseconds, HOUR_MS } from '@fuel-fleet/domain/calendar';
import { pickDocumentInput } from '@fuel-fleet/domain/documents';
import { pickLoadInput } from '@fuel-fleet/domain/loads';
import { afterEach, expect, test } from 'vitest';
import { disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import {
  createDriverDevice,
  dropRequest,
  interceptRequests,
  saveLoad,
  stopIntercepting,
} from '../support/device-loads.ts';
import { addDocument } from '../support/test-documents.ts';
import { buildLoadInput, submitLoad } from '../support/test-fleet.ts';

const server = await createTestServer();
afterEach(disposeTestDevices);

/** Fails every push from now on, and resolves with the body of the first, for the test to deliver later. */
function captureNextPush(device) {
  return new Promise((resolve) => {
    interceptRequests(device, '/sync/push', ({ init }) => {
      resolve(JSON.parse(init.body));
      return dropRequest();
    });
  });
}

async function resumePushes(device) {
  await device.account.syncEngine.synchronize();
  stopIntercepting(device);
  await device.account.syncEngine.synchronize();
}

test('a load stays deleted when its deletion overtakes its creation', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const [delayedPush, id] = await Promise.all([captureNextPush(device), saveLoad(device, fleet)]);
  await device.account.outbox.deleteRecord('load', id, buildLoadInput(fleet));
  await resumePushes(device);

  await fleet.driver.fetchBody('POST', '/sync/push', delayedPush);

  expect(await fleet.broker.pullRecords('load')).toEqual([]);
});

test('a document stays deleted when its deletion overtakes its creation', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const { outbox } = device.account;
  const earlierDocument = await addDocument(fleet.driver);
  const input = pickDocumentInput(earlierDocument);
  const id = crypto.randomUUID();
  const [delayedPush] = await Promise.all([captureNextPush(device), outbox.saveRecord('compliance_doc', id, input)]);
  await outbox.deleteRecord('compliance_doc', id, input);
  await resumePushes(device);

  await fleet.driver.fetchBody('POST', '/sync/push', delayedPush);

  expect(await fleet.broker.pullRecords('compliance_doc')).toMatchObject([{ id: earlierDocument.id }]);
});

test('a delayed copy of an acknowledged push does not undo an edit made after a restart', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const [delayedPush, id] = await Promise.all([captureNextPush(device), saveLoad(device, fleet, { litres: 1000 })]);
  await resumePushes(device);
  await device.restartDataLayer();
  await saveLoad(device, fleet, { id, litres: 2000 });
  await device.account.syncEngine.synchronize();

  server.clock.advanceTime(60_000);
  await fleet.driver.fetchBody('POST', '/sync/push', delayedPush);

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ litres: 2000 }]);
});

test('a delayed edit does not apply after the driver has restored the earlier values', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const load = await submitLoad(fleet);
  await device.account.syncEngine.synchronize();
  const fields = { id: load.id, ...pickLoadInput(load) };
  const [delayedPush] = await Promise.all([
    captureNextPush(device),
    saveLoad(device, fleet, { ...fields, notes: 'Typo' }),
  ]);
  await saveLoad(device, fleet, fields);
  await resumePushes(device);

  await fleet.driver.fetchBody('POST', '/sync/push', delayedPush);

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ notes: null, version: 1 }]);
});

test('a delayed correction of a document does not apply after the driver has restored the earlier values', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const document = await addDocument(fleet.driver);
  await device.account.syncEngine.synchronize();
  const saveExpiry = (expiresOn) =>
    device.account.outbox.saveRecord('compliance_doc', document.id, { ...pickDocumentInput(document), expiresOn });
  const [delayedPush] = await Promise.all([captureNextPush(device), saveExpiry('2030-01-28')]);
  await saveExpiry('2027-01-28');
  await resumePushes(device);

  await fleet.driver.fetchBody('POST', '/sync/push', delayedPush);

  expect(await fleet.broker.pullRecords('compliance_doc')).toMatchObject([{ expiresOn: '2027-01-28' }]);
});

test('an edit that is delayed by 10 minutes does not undo a later edit from another phone', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const load = await submitLoad(fleet);
  await device.account.syncEngine.synchronize();
  const [delayedPush] = await Promise.all([
    captureNextPush(device),
    saveLoad(device, fleet, { id: load.id, notes: 'Earlier' }),
  ]);
  server.clock.setNow('2027-01-08T15:05:00.000Z');
  await fleet.driver.pushRecord({ ...load, notes: 'Later', updatedAt: '2027-01-08T15:05:00.000Z' });

  server.clock.setNow('2027-01-08T15:10:00.000Z');
  await fleet.driver.sendRequest('POST', '/sync/push', delayedPush);

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ notes: 'Later' }]);
});

test('a push that is delayed by 12 minutes does not flag its load for a wrong clock', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const [delayedPush] = await Promise.all([captureNextPush(device), saveLoad(device, fleet)]);
  server.clock.setNow('2027-01-08T15:12:00.000Z');
  device.services.clock.now = '2027-01-08T15:12:00.000Z';

  await fleet.driver.sendRequest('POST', '/sync/push', delayedPush);
  await resumePushes(device);

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ reviewFlags: [] }]);
});

test('a load arrives when the clock is wrong and every response is too slow to correct it', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const { clock } = device.services;
  interceptRequests(device, '/', (request) => {
    clock.now = addMilliseconds(clock.now, 20_000);
    return request.forwardRequest();
  });
  clock.now = addMilliseconds(clock.now, -HOUR_MS);

  const id = await saveLoad(device, fleet);
  await device.account.syncEngine.synchronize();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id }]);
});
