import { describe, expect, test } from 'vitest';
import {
  approveLoad,
  buildLoad,
  createFleet,
  reopenLoad,
  setRate,
  signUpBroker,
  submitLoad,
} from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const accessorials = [
  { kind: 'wait_time', minutes: 95 },
  { kind: 'split_drop' },
  { kind: 'other', description: 'Pump-off' },
];
const accessorialAmounts = ['50', null, '12.35'];

describe('a claim', () => {
  test('becomes an add-on when it is priced, and none when it is declined', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);

    await approveLoad(fleet, await submitLoad(fleet, { accessorials }), { accessorialAmounts });

    const [load] = await fleet.driver.pullRecords('load');
    expect(load).toMatchObject({ payAmount: '312.35', accessorialAmounts: ['50.00', null, '12.35'], reviewFlags: [] });
    expect(load.payBreakdown.adjustments).toEqual([
      { kind: 'addon', label: 'Wait time, 95 min', amount: '50.00', accessorial: accessorials[0] },
      { kind: 'addon', label: 'Pump-off', amount: '12.35', accessorial: accessorials[2] },
    ]);
  });

  test.each([
    [undefined, 'ACCESSORIALS_UNPRICED'],
    [['50.00'], 'ACCESSORIALS_UNPRICED'],
    [['-5.00', null, null], 'VALIDATION_FAILED'],
  ])('with accessorialAmounts=%j blocks approval with %s', async (amounts, code) => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    const load = await submitLoad(fleet, { accessorials });

    await expect(approveLoad(fleet, load, { accessorialAmounts: amounts })).rejects.toThrow(code);
  });

  test('is unpriced again after a reopening', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    const load = await approveLoad(fleet, await submitLoad(fleet, { accessorials }), { accessorialAmounts });

    expect(await reopenLoad(fleet, load)).toMatchObject({
      accessorialAmounts: [],
      reviewFlags: ['reopened', 'unpriced_accessorials'],
    });
  });

  test('cannot be priced by its driver', async () => {
    const fleet = await createFleet(server);

    const load = await submitLoad(fleet, {
      accessorials: [{ kind: 'split_drop', amount: '99.00' }],
      accessorialAmounts: ['99.00'],
    });

    expect([load.accessorials, load.accessorialAmounts]).toEqual([[{ kind: 'split_drop' }], []]);
  });

  test('pushed again after approval is recognized as unchanged', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    const load = buildLoad(fleet, { accessorials });
    await approveLoad(fleet, await submitLoad(fleet, load), { accessorialAmounts });

    expect((await fleet.driver.pushRecord(load)).statusCode).toBe(200);
  });

  test.each([
    { kind: 'wait_time', minutes: 0 },
    { kind: 'wait_time', minutes: 1441 },
    { kind: 'other' },
    { kind: 'tip' },
  ])('%j gets 422', async (accessorial) => {
    const fleet = await createFleet(server);

    expect((await fleet.driver.pushRecord(buildLoad(fleet, { accessorials: [accessorial] }))).statusCode).toBe(422);
  });
});

describe('default prices', () => {
  test('are replaced by each update', async () => {
    const broker = await signUpBroker(server);
    await broker.fetchBody('PUT', '/accessorial-prices', { splitDropAmount: '35' });

    await broker.fetchBody('PUT', '/accessorial-prices', { waitTimeHourlyAmount: '60', freeWaitMinutes: 45 });

    expect(await broker.fetchBody('GET', '/accessorial-prices')).toEqual({
      waitTimeHourlyAmount: '60.00',
      freeWaitMinutes: 45,
      splitDropAmount: null,
    });
  });

  test('are not shared with another organisation', async () => {
    const [broker, otherBroker] = [await signUpBroker(server), await signUpBroker(server)];

    await broker.fetchBody('PUT', '/accessorial-prices', { splitDropAmount: '35' });

    expect((await otherBroker.fetchBody('GET', '/accessorial-prices')).splitDropAmount).toBeNull();
  });
});
