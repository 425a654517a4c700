import { afterEach, expect, test } from 'vitest';
import { createTestDevice, disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import {
  createDriverDevice,
  dropResponse,
  interceptRequests,
  listDeviceLoads,
  saveLoad,
  signInAgain,
  stopIntercepting,
} from '../support/device-loads.ts';
import { approveLoad, setRate, submitLoad } from '../support/test-fleet.ts';

const server = await createTestServer();
afterEach(disposeTestDevices);

/** Lets the next push reach the server, and runs `operation` before its response reaches the phone. */
function runDuringNextPush(device, operation) {
  interceptRequests(device, '/sync/push', async (request) => {
    stopIntercepting(device);
    const response = await request.forwardRequest();
    await operation();
    return response;
  });
}

test('three quick edits leave the last value and no conflict', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const id = await saveLoad(device, fleet);

  await Promise.all([1000, 2000, 3000].map((litres) => saveLoad(device, fleet, { id, litres })));

  await expect.poll(() => listDeviceLoads(device)).toMatchObject([{ litres: 3000, syncState: 'synced' }]);
});

test('an edit made while its load is being pushed is not dropped by the acknowledgement', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const id = crypto.randomUUID();
  runDuringNextPush(device, () => saveLoad(device, fleet, { id, litres: 2000 }));

  await saveLoad(device, fleet, { id, litres: 1000 });

  await expect.poll(() => fleet.broker.pullRecords('load')).toMatchObject([{ litres: 2000 }]);
});

test('an edit after a lost acknowledgement applies although the clock of the phone moved back', async () => {
  const { fleet, device } = await createDriverDevice(server);
  interceptRequests(device, '/sync/push', dropResponse);
  const id = await saveLoad(device, fleet, { litres: 1000 });
  await device.account.syncEngine.synchronize();
  device.services.clock.now = '2027-01-08T14:55:00.000Z';

  await saveLoad(device, fleet, { id, litres: 2000 });
  stopIntercepting(device);
  await device.account.syncEngine.synchronize();

  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ litres: 2000 }]);
});

test('an approval made while a push is in flight shows on the phone', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await setRate(fleet);
  runDuringNextPush(device, async () => approveLoad(fleet, (await fleet.broker.pullRecords('load'))[0]));

  await saveLoad(device, fleet);
  await device.account.syncEngine.synchronize();

  expect(await listDeviceLoads(device)).toMatchObject([{ status: 'approved', syncState: 'synced' }]);
});

test('an offline edit that arrives after the approval keeps the server copy and the typed values', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await setRate(fleet);
  const load = await submitLoad(fleet);
  await device.account.syncEngine.synchronize();
  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet, { id: load.id, litres: 31_000 });
  await approveLoad(fleet, load);

  device.network.setAirplaneMode(false);
  await device.account.syncEngine.synchronize();

  expect(await listDeviceLoads(device)).toMatchObject([
    { status: 'approved', litres: 30_000, syncState: 'conflict', outboxEntry: { input: { litres: 31_000 } } },
  ]);
});

test.each([
  ['fast', '2027-01-09', '2027-01-07'],
  ['slow', '2027-01-07', '2027-01-09'],
])(
  'the later of two edits wins when the earlier comes last from a phone that is a day %s',
  async (_name, firstDate, secondDate) => {
    const { fleet, device: firstDevice } = await createDriverDevice(server);
    const { id } = await submitLoad(fleet);
    const secondDevice = createTestDevice(server);
    await secondDevice.signIn(await signInAgain(fleet.driver));
    await firstDevice.account.syncEngine.synchronize();
    function setTimeOfDay(time) {
      server.clock.setNow(`2027-01-08T${time}:00.000Z`);
      firstDevice.services.clock.now = `${firstDate}T${time}:00.000Z`;
      secondDevice.services.clock.now = `${secondDate}T${time}:00.000Z`;
    }
    firstDevice.network.setAirplaneMode(true);
    setTimeOfDay('15:01');
    await saveLoad(firstDevice, fleet, { id, notes: 'Earlier' });
    setTimeOfDay('15:02');
    await saveLoad(secondDevice, fleet, { id, notes: 'Later' });
    await secondDevice.account.syncEngine.synchronize();

    firstDevice.network.setAirplaneMode(false);
    await firstDevice.account.syncEngine.synchronize();

    expect(await listDeviceLoads(firstDevice)).toMatchObject([{ notes: 'Later', syncState: 'synced' }]);
  },
);

test('the corrected clock survives a restart without signal', async () => {
  const { device } = await createDriverDevice(server);
  device.services.clock.now = '2027-01-09T15:00:00.000Z';
  await device.account.syncEngine.synchronize();
  device.network.setAirplaneMode(true);

  await device.restartDataLayer();

  expect(device.account.clock.getNow()).toBe('2027-01-08T15:00:00.000Z');
});
