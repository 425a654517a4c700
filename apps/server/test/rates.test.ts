import { describe, expect, test } from 'vitest';
import { approveLoad, createFleet, rejectLoad, setRate, submitLoad } from '../../../test/support/test-fleet.ts';
import { listAuditEntries } from './support/audit-entries.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

const MONDAY_MORNING = '2027-01-04T15:00:00Z';
const THURSDAY_MORNING = '2027-01-07T15:00:00Z';

test('the first rate of a route has no start date', async () => {
  const fleet = await createFleet(server);

  expect((await setRate(fleet, { effectiveFrom: '2027-02-01' })).effectiveFrom).toBeNull();
});

test('an edit applies from today and leaves earlier loads at the old rate', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  const earlierLoad = await submitLoad(fleet, { loadedAt: THURSDAY_MORNING });
  const currentLoad = await submitLoad(fleet);

  await setRate(fleet, { amount: '275' });

  expect((await approveLoad(fleet, earlierLoad)).payAmount).toBe('250.00');
  expect((await approveLoad(fleet, currentLoad)).payAmount).toBe('275.00');
});

describe('includesEarlierLoads', () => {
  test('prices every submitted load, also those under a later version', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet, { amount: '25' });
    await setRate(fleet, { amount: '2500', effectiveFrom: '2027-01-06' });
    await setRate(fleet, { amount: '2.50' });
    const loads = [
      await submitLoad(fleet, { loadedAt: MONDAY_MORNING }),
      await submitLoad(fleet, { loadedAt: THURSDAY_MORNING }),
      await submitLoad(fleet),
    ];

    await setRate(fleet, { amount: '250', includesEarlierLoads: true });

    const approvedLoads = await Promise.all(loads.map((load) => approveLoad(fleet, load)));
    expect(approvedLoads.map((load) => load.payAmount)).toEqual(['250.00', '250.00', '250.00']);
  });

  test('keeps a version that starts in the future', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    const futureRate = await setRate(fleet, { amount: '300', effectiveFrom: '2027-02-01' });
    await submitLoad(fleet, { loadedAt: MONDAY_MORNING });

    await setRate(fleet, { amount: '275', includesEarlierLoads: true });

    expect(await fleet.broker.pullRecords('rate')).toContainEqual(futureRate);
  });

  test('does not reprice an approved load', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    await submitLoad(fleet, { loadedAt: MONDAY_MORNING });
    const { id } = await approveLoad(fleet, await submitLoad(fleet, { loadedAt: THURSDAY_MORNING }));

    await setRate(fleet, { amount: '275', includesEarlierLoads: true });

    expect(await fleet.broker.pullRecords('load')).toContainEqual(expect.objectContaining({ id, payAmount: '250.00' }));
  });

  test('ignores approved and rejected loads when it picks the start date', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    await approveLoad(fleet, await submitLoad(fleet, { loadedAt: MONDAY_MORNING }));
    await rejectLoad(fleet, await submitLoad(fleet, { loadedAt: THURSDAY_MORNING }));

    expect((await setRate(fleet, { includesEarlierLoads: true })).effectiveFrom).toBe('2027-01-08');
  });

  test('audits the versions that it replaces', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    await setRate(fleet, { amount: '2750' });
    await submitLoad(fleet, { loadedAt: MONDAY_MORNING });

    await setRate(fleet, { amount: '275', includesEarlierLoads: true });

    expect((await listAuditEntries(fleet, 'rate')).slice(2)).toMatchObject([
      { action: 'deleted', details: { amount: '2750', effectiveFrom: '2027-01-08' } },
      { action: 'set', details: { amount: '275', effectiveFrom: '2027-01-04' } },
    ]);
  });
});

describe('deleting a rate version', () => {
  test('returns its dates to the previous version', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    const { id } = await setRate(fleet, { amount: '2750' });

    await fleet.broker.fetchBody('DELETE', `/rates/${id}`);

    expect((await approveLoad(fleet, await submitLoad(fleet))).payAmount).toBe('250.00');
  });

  test('clears the start date of the next version when it was the first', async () => {
    const fleet = await createFleet(server);
    const { id } = await setRate(fleet, { amount: '25' });
    await setRate(fleet, { amount: '300', effectiveFrom: '2027-02-01' });
    await setRate(fleet, { amount: '250' });

    await fleet.broker.fetchBody('DELETE', `/rates/${id}`);

    expect(await fleet.driver.pullRecords('rate')).toMatchObject([
      { amount: '300', effectiveFrom: '2027-02-01' },
      { amount: '250', effectiveFrom: null },
    ]);
  });

  test('is refused for a driver', async () => {
    const fleet = await createFleet(server);
    const { id } = await setRate(fleet);

    expect((await fleet.driver.sendRequest('DELETE', `/rates/${id}`)).statusCode).toBe(403);
  });

  test('is refused for another organisation', async () => {
    const { id } = await setRate(await createFleet(server));
    const otherFleet = await createFleet(server);

    expect((await otherFleet.broker.sendRequest('DELETE', `/rates/${id}`)).statusCode).toBe(404);
  });
});
