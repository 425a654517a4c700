import { afterEach, describe, expect, test, vi } from 'vitest';
import { createTestDevice, disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import {
  createDriverDevice,
  dropRequest,
  interceptRequests,
  listDeviceLoads,
  saveLoad,
  stopIntercepting,
} from '../support/device-loads.ts';
import { createFleet } from '../support/test-fleet.ts';

const server = await createTestServer();
afterEach(async () => {
  vi.useRealTimers();
  await disposeTestDevices();
});

describe('with the network reported offline and the server reachable', () => {
  /** Leaves one load queued after `failureCount` failed pushes, on a phone whose socket never opens. */
  async function queueLoad(failureCount) {
    const fleet = await createFleet(server);
    const device = createTestDevice(server);
    device.network.openSocket = () => ({ close: () => undefined });
    await device.signIn(fleet.driver);
    device.network.reportedIsOnline.next(false);
    interceptRequests(device, '/sync/push', dropRequest);
    await saveLoad(device, fleet);
    for (let index = 0; index < failureCount; index += 1) {
      await device.account.syncEngine.synchronize();
    }
    stopIntercepting(device);
    return { fleet, device };
  }

  test('the retry timer sends the load', async () => {
    const { fleet } = await queueLoad(1);

    await expect.poll(() => fleet.broker.pullRecords('load'), { interval: 200 }).toHaveLength(1);
  });

  test('returning to the foreground sends the load before the backoff ends', async () => {
    const { fleet, device } = await queueLoad(8);

    device.services.appLifecycle.isForeground.next(true);

    await expect.poll(() => fleet.broker.pullRecords('load')).toHaveLength(1);
  });

  test('a manual refresh sends the load and clears the offline state', async () => {
    const { fleet, device } = await queueLoad(8);

    await device.account.syncEngine.synchronize();

    expect(await fleet.broker.pullRecords('load')).toHaveLength(1);
    expect(device.account.syncEngine.status.value.isOffline).toBe(false);
  });
});

test('a pull that finishes after the signal is lost keeps the offline state', async () => {
  const { device } = await createDriverDevice(server);
  interceptRequests(device, '/sync/changes', async ({ forwardRequest }) => {
    const response = await forwardRequest();
    device.network.setAirplaneMode(true);
    return response;
  });

  await device.account.syncEngine.synchronize();

  expect(device.account.syncEngine.status.value.isOffline).toBe(true);
});

test('a load stays local when a captive portal answers 200 with HTML, and is sent afterwards', async () => {
  const { fleet, device } = await createDriverDevice(server);
  interceptRequests(device, '/', async () => new Response('<html>Accept the terms</html>'));
  await saveLoad(device, fleet);
  await device.account.syncEngine.synchronize();
  expect(await listDeviceLoads(device)).toMatchObject([{ syncState: 'local' }]);

  stopIntercepting(device);
  await device.account.syncEngine.synchronize();

  expect(await listDeviceLoads(device)).toMatchObject([{ syncState: 'synced' }]);
});

test('a push that hangs is aborted after 30 seconds and sent again', async () => {
  const { fleet, device } = await createDriverDevice(server);
  const pushStart = Promise.withResolvers();
  interceptRequests(device, '/sync/push', ({ init }) => {
    stopIntercepting(device);
    pushStart.resolve();
    return new Promise((_resolve, reject) => init.signal.addEventListener('abort', reject));
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  await saveLoad(device, fleet);
  await pushStart.promise;

  vi.advanceTimersByTime(30_000);
  vi.useRealTimers();

  await expect.poll(() => listDeviceLoads(device)).toMatchObject([{ syncState: 'synced' }]);
});
