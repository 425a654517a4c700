import { filter, firstValueFrom, map } from 'rxjs';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { findReplicaRecord } from '../../apps/mobile/src/data/database/replica.ts';
import {
  createTestDevice,
  disposeTestDevices,
  killTestDevice,
  readDatabaseFiles,
} from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import {
  createDriverDevice,
  importPhoto,
  interceptRequests,
  listDeviceLoads,
  saveLoad,
  signInAgain,
} from '../support/device-loads.ts';
import { createFleet, inviteMember, submitLoad } from '../support/test-fleet.ts';

const server = await createTestServer();
afterEach(disposeTestDevices);

async function signOutWithUnsentLoad() {
  const { fleet, device } = await createDriverDevice(server);
  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet, { photoPaths: [await importPhoto(device)] });
  await device.sessionManager.signOut();
  device.network.setAirplaneMode(false);
  return { fleet, device };
}

function isTextOnDisk(device, text) {
  return readDatabaseFiles(device).includes(text);
}

/** Kills the app during a sign-out, just before the write that matches `writePattern`, and returns it restarted. */
async function killDuringSignOut(device, writePattern) {
  const kill = device.storageWrites.pipe(
    filter((write) => writePattern.test(write)),
    map(() => killTestDevice(device)),
  );
  const [restartedDevice] = await Promise.all([firstValueFrom(kill), device.sessionManager.signOut()]);
  await restartedDevice.sessionManager.restoreSession();
  return restartedDevice;
}

test('the next user neither sees nor sends the unsent work of the previous one', async () => {
  const { fleet, device } = await signOutWithUnsentLoad();

  await device.signIn(await inviteMember(fleet.broker, 'driver'));
  await device.account.syncEngine.flushOutbox();

  expect(await listDeviceLoads(device)).toEqual([]);
  expect(await fleet.broker.pullRecords('load')).toEqual([]);
});

test('unsent work is sent when its author returns', async () => {
  const { fleet, device } = await signOutWithUnsentLoad();
  await device.signIn(await inviteMember(fleet.broker, 'driver'));

  await device.signIn(await signInAgain(fleet.driver));
  await device.account.syncEngine.flushOutbox();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([
    { driverId: fleet.driver.user.id, missingFileIds: [] },
  ]);
});

test('no record of a broker remains on disk after sign-out', async () => {
  const fleet = await createFleet(server);
  await submitLoad(fleet, { bolNumber: 'BL-CONFIDENTIAL' });
  const device = createTestDevice(server);
  await device.signIn(fleet.broker);
  const brokerTexts = ['BL-CONFIDENTIAL', 'orders@lakeshore.example'];
  expect(brokerTexts.filter((text) => isTextOnDisk(device, text))).toEqual(brokerTexts);

  await device.sessionManager.signOut();

  expect(brokerTexts.filter((text) => isTextOnDisk(device, text))).toEqual([]);
});

test('a sent load and its photo do not remain on the phone after sign-out', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await saveLoad(device, fleet, { bolNumber: 'BL-CONFIDENTIAL', photoPaths: [await importPhoto(device)] });
  await device.account.syncEngine.flushOutbox();

  await device.sessionManager.signOut();

  expect(isTextOnDisk(device, 'BL-CONFIDENTIAL')).toBe(false);
  expect(device.files.size).toBe(0);
});

test('a copy that the share sheet made does not remain on the phone after sign-out', async () => {
  const { device } = await createDriverDevice(server);
  device.files.set('temporary/statement.pdf', new Blob());

  await device.sessionManager.signOut();

  expect(device.files.size).toBe(0);
});

test('a sent load does not remain on disk after sign-out although the clock was set back', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await saveLoad(device, fleet, { bolNumber: 'BL-CONFIDENTIAL' });
  await device.account.syncEngine.flushOutbox();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - 3_600_000 });
  onTestFinished(() => void vi.useRealTimers());

  await device.sessionManager.signOut();

  expect(isTextOnDisk(device, 'BL-CONFIDENTIAL')).toBe(false);
});

test('the next start erases the records that a killed sign-out left', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await submitLoad(fleet, { bolNumber: 'BL-CONFIDENTIAL' });
  await device.account.syncEngine.synchronize();

  const restartedDevice = await killDuringSignOut(device, /^drop table/);

  expect(restartedDevice.sessionManager.state.value.status).toBe('signed_out');
  expect(isTextOnDisk(restartedDevice, 'BL-CONFIDENTIAL')).toBe(false);
});

test('a user gets their records back after a sign-out that was killed before it erased the cursor', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const restartedDevice = await killDuringSignOut(device, /^drop table.*local-documents-records/);

  await restartedDevice.signIn(await signInAgain(fleet.driver));

  expect(await findReplicaRecord(restartedDevice.account.database, fleet.station)).toMatchObject({
    name: 'Dixie & Derry',
  });
});

test('a photo whose download ends after the sign-out does not remain on the phone', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const photoPath = await importPhoto(device);
  await saveLoad(device, fleet, { photoPaths: [photoPath] });
  await device.account.syncEngine.flushOutbox();
  await device.signIn(fleet.broker);
  interceptRequests(device, '/files/', async (request) => {
    const response = await request.forwardRequest();
    await device.sessionManager.signOut();
    return response;
  });

  await Promise.allSettled([device.account.fileStore.getFileUri(photoPath, 'original')]);

  expect(device.files.size).toBe(0);
});

test('the user can change 20 times in one process', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await submitLoad(fleet, {}, await inviteMember(fleet.broker, 'driver'));
  const ownLoad = await submitLoad(fleet);

  for (let index = 0; index < 10; index += 1) {
    await device.signIn(await signInAgain(fleet.broker));
    await device.signIn(await signInAgain(fleet.driver));
  }

  expect(await listDeviceLoads(device)).toMatchObject([{ id: ownLoad.id }]);
});
