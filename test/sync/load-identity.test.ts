import { afterEach, expect, test } from 'vitest';
import { observeLoads } from '../../apps/mobile/src/data/queries/loads.ts';
import { disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { createDriverDevice } from '../support/device-loads.ts';
import { approveLoad, setRate, submitLoad } from '../support/test-fleet.ts';

const server = await createTestServer();
afterEach(disposeTestDevices);

test('an approval replaces the object of its load only', async () => {
  const { fleet, device } = await createDriverDevice(server);
  await setRate(fleet);
  await submitLoad(fleet, { bolNumber: 'UNCHANGED' });
  const load = await submitLoad(fleet, { bolNumber: 'APPROVED' });
  await device.account.syncEngine.synchronize();
  const pages = [];
  observeLoads(device.account, 'America/Toronto', {}).subscribe((page) => pages.push(page));
  await expect.poll(() => pages).toHaveLength(1);

  await approveLoad(fleet, load);
  await device.account.syncEngine.synchronize();

  await expect.poll(() => pages).toHaveLength(2);
  expect(pages[1].filter((row) => !pages[0].includes(row))).toMatchObject([{ bolNumber: 'APPROVED' }]);
});
