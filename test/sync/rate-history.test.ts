import { buildRouteKey } from '@fuel-fleet/domain/rates';
import { firstValueFrom } from 'rxjs';
import { afterEach, expect, test } from 'vitest';
import { observeRecords, observeUnreplacedRecords } from '../../apps/mobile/src/data/queries/records.ts';
import { disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { enqueueJob } from '../../apps/server/src/jobs/enqueue-job.ts';
import { runQueuedJobs } from '../../apps/server/src/jobs/worker.ts';
import { SCHEDULE_CLEANUP_JOB } from '../../apps/server/src/modules/cleanup/cleanup.jobs.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { createDriverDevice, listDeviceLoads } from '../support/device-loads.ts';
import { setRate } from '../support/test-fleet.ts';
import { submitLoadOn } from '../support/test-payroll.ts';

const server = await createTestServer();
afterEach(disposeTestDevices);

/** The route paid 100.00 until September and 200.00 until January. It pays 300.00 today and 400.00 from February. */
async function createRateHistory() {
  const { fleet, device } = await createDriverDevice(server);
  await setRate(fleet, { amount: '100.00' });
  await setRate(fleet, { amount: '200.00', effectiveFrom: '2026-09-01' });
  const currentRate = await setRate(fleet, { amount: '300.00', effectiveFrom: '2027-01-01' });
  await setRate(fleet, { amount: '400.00', effectiveFrom: '2027-02-01' });
  await server.dependencies.database.runSystemTransaction((scope) => enqueueJob(scope, SCHEDULE_CLEANUP_JOB, {}));
  await runQueuedJobs(server.dependencies);
  await device.account.syncEngine.synchronize();
  return { fleet, device, currentRate };
}

function listAmounts(rates) {
  return rates.map((rate) => rate.amount).sort();
}

async function listUnreplacedAmounts({ account }) {
  await account.syncEngine.synchronize();
  return listAmounts(await firstValueFrom(observeUnreplacedRecords(account.database, 'rate')));
}

test('the query for every route reads only current and future rates', async () => {
  const { device } = await createRateHistory();

  expect(await listUnreplacedAmounts(device)).toEqual(['300.00', '400.00']);
});

test('the query for one route reads every version', async () => {
  const { device, currentRate } = await createRateHistory();

  const rates = await firstValueFrom(observeRecords(device.account.database, 'rate', buildRouteKey(currentRate)));

  expect(listAmounts(rates)).toEqual(['100.00', '200.00', '300.00', '400.00']);
});

test('a late load is estimated with the replaced rate of its date', async () => {
  const { fleet, device } = await createRateHistory();

  await submitLoadOn(fleet, '2026-12-30');
  await device.account.syncEngine.synchronize();

  expect(await listDeviceLoads(device)).toMatchObject([{ pay: { payAmount: '200.00' } }]);
});

test('deleting the current rate makes the previous one current again', async () => {
  const { fleet, device, currentRate } = await createRateHistory();

  await fleet.broker.fetchBody('DELETE', `/rates/${currentRate.id}`);

  expect(await listUnreplacedAmounts(device)).toEqual(['200.00', '400.00']);
});

test('a correction that is backdated onto a replaced version makes it current again', async () => {
  const { fleet, device } = await createRateHistory();
  await submitLoadOn(fleet, '2026-09-01');

  await setRate(fleet, { amount: '350.00', includesEarlierLoads: true });

  expect(await listUnreplacedAmounts(device)).toEqual(['350.00', '400.00']);
});

test.each([
  ['driver', ['200.00', '300.00', '400.00']],
  ['broker', ['100.00', '200.00', '300.00', '400.00']],
])('with a rate that was replaced over 13 weeks ago, the first pull of a %s has %j', async (role, expectedAmounts) => {
  const { fleet } = await createRateHistory();

  expect(listAmounts(await fleet[role].pullRecords('rate'))).toEqual(expectedAmounts);
});
