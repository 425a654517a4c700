import { afterEach, expect, test } from 'vitest';
import { simulateFullDisk } from '../../apps/mobile/dev/fakes/fake-disk.ts';
import { getErrorCode } from '../../apps/mobile/src/data/api/api-error.ts';
import { StorageFullError } from '../../apps/mobile/src/services/storage-full-error.ts';
import { disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { createDriverDevice } from '../support/device-loads.ts';

const server = await createTestServer();
afterEach(disposeTestDevices);

test('an export that does not fit fails as full storage, not as a lost connection', async () => {
  const { device } = await createDriverDevice(server);
  simulateFullDisk(device.services, () => true);

  const download = device.account.fileStore.downloadFile('/account/export', {}, 'export.zip');

  expect(await download.catch(getErrorCode)).toBe('STORAGE_FULL');
});

test('a request succeeds although a new clock offset cannot be stored', async () => {
  const { device } = await createDriverDevice(server);
  await device.account.syncEngine.stop();
  device.services.preferences.setValue = () => Promise.reject(new StorageFullError());
  device.services.clock.now = '2020-01-01T00:00:00.000Z';

  expect(await device.account.api.sendRequest('GET', '/last-restore')).toEqual({ restoredAt: null });
});
