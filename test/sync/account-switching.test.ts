import fs from 'node:fs';
import path from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { createTestDevice, disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { createDriverDevice, importPhoto, listDeviceLoads, saveLoad, signInAgain } from '../support/device-loads.ts';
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
  return fs
    .readdirSync(device.directory)
    .some((fileName) => fs.readFileSync(path.join(device.directory, fileName)).includes(text));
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
