import fs from 'node:fs';
import path from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { listDeviceLoads } from '../../../test/support/device-loads.ts';
import { createTestDevice, disposeTestDevices } from './support/test-device.ts';

afterEach(disposeTestDevices);

// A fixture is a driver's database as the app wrote it. Never regenerate one; add another for a new schema version.
test('a database of schema version 0 opens with its approved load and its unsent load', async () => {
  const device = createTestDevice({ url: '' });
  device.network.setAirplaneMode(true);
  fs.copyFileSync(
    path.join(import.meta.dirname, 'fixtures/database-version-0.sqlite'),
    path.join(device.directory, 'user-1'),
  );

  await device.sessionManager.startSession({ user: { id: '1', role: 'driver' } });

  expect(await listDeviceLoads(device)).toMatchObject([
    { bolNumber: 'BL-200', syncState: 'local', photoPaths: [expect.any(String)], pay: { payAmount: '250.00' } },
    { bolNumber: 'BL-100', syncState: 'synced', payAmount: '250.00' },
  ]);
});
