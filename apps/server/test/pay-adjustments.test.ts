import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFleet } from '../../../test/support/test-fleet.ts';
import {
  addAdjustment,
  buildAdjustment,
  closeWeek,
  CURRENT_WEEK,
  fetchPayroll,
  registerForHst,
} from '../../../test/support/test-payroll.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function fetchAmountsByWeek(fleet) {
  const adjustments = await fleet.broker.pullRecords('pay_adjustment');
  return Object.fromEntries(adjustments.map((adjustment) => [adjustment.weekStart, adjustment.amount]));
}

/** The series runs in the weeks of December 28, January 4 and January 11. */
async function createFleetWithSeries() {
  const fleet = await createFleet(server);
  const firstRow = await addAdjustment(fleet, { repeatUntil: '2027-01-13' });
  const secondRow = (await fleet.broker.pullRecords('pay_adjustment')).find((row) => row.weekStart === CURRENT_WEEK);
  return { fleet, firstRow, secondRow };
}

function sendEdit(fleet, row, fields = {}) {
  return fleet.broker.sendRequest('PUT', `/pay-adjustments/${row.id}`, {
    kind: 'bonus',
    label: 'Edited',
    amount: '5.00',
    ...fields,
  });
}

describe('creating an adjustment', () => {
  test('tax applies after bonuses and deductions, and a negative week stays negative', async () => {
    const fleet = await createFleet(server);
    await registerForHst(fleet);

    await addAdjustment(fleet, { amount: '200' });
    await addAdjustment(fleet, { kind: 'deduction', amount: '300.50' });

    expect((await fetchPayroll(fleet.broker)).drivers).toMatchObject([
      { subtotal: '-100.50', hst: '-13.07', total: '-113.57' },
    ]);
  });

  test('a series has one row for each week up to its end date', async () => {
    const { fleet } = await createFleetWithSeries();

    expect(await fetchAmountsByWeek(fleet)).toEqual({
      '2026-12-28': '100.00',
      '2027-01-04': '100.00',
      '2027-01-11': '100.00',
    });
  });

  test('a request that is repeated with the same seriesId pays once', async () => {
    const fleet = await createFleet(server);
    const seriesId = randomUUID();

    await Promise.all([addAdjustment(fleet, { seriesId }), addAdjustment(fleet, { seriesId })]);

    expect((await fetchPayroll(fleet.broker)).totals.total).toBe('100.00');
  });

  test.each([
    ['amount', '0', 'AMOUNT_ZERO'],
    ['amount', '-5.00', 'AMOUNT_INVALID'],
    ['amount', '1.005', 'AMOUNT_INVALID'],
    ['label', ' ', 'REQUIRED'],
    ['kind', 'addon', 'REQUIRED'],
    ['weekStart', '2027-01-05', 'WEEK_START_INVALID'],
    ['repeatUntil', '2026-12-27', 'REPEAT_UNTIL_TOO_EARLY'],
    ['repeatUntil', '2199-01-01', 'REPEAT_UNTIL_TOO_LATE'],
    ['driverId', '00000000-0000-4000-8000-000000000000', 'REFERENCE_NOT_FOUND'],
  ])('%s=%s is refused with %s', async (field, value, expectedCode) => {
    const fleet = await createFleet(server);

    const response = await fleet.broker.sendRequest(
      'POST',
      '/pay-adjustments',
      buildAdjustment(fleet, { [field]: value }),
    );

    expect(response).toMatchObject({ statusCode: 422, body: { fieldErrors: { [field]: expectedCode } } });
  });
});

describe('changing a series', () => {
  test('an edit leaves the weeks before effectiveFrom unchanged', async () => {
    const { fleet, firstRow } = await createFleetWithSeries();

    await sendEdit(fleet, firstRow, { effectiveFrom: CURRENT_WEEK });

    expect(await fetchAmountsByWeek(fleet)).toEqual({
      '2026-12-28': '100.00',
      '2027-01-04': '5.00',
      '2027-01-11': '5.00',
    });
  });

  test('an edit with a null repeatUntil ends the series with the edited week', async () => {
    const { fleet, secondRow } = await createFleetWithSeries();

    await sendEdit(fleet, secondRow, { repeatUntil: null });

    expect(await fetchAmountsByWeek(fleet)).toEqual({ '2026-12-28': '100.00', '2027-01-04': '5.00' });
  });

  test('an edit that extends the series does not restore a deleted week', async () => {
    const { fleet, firstRow, secondRow } = await createFleetWithSeries();
    await fleet.broker.fetchBody('DELETE', `/pay-adjustments/${secondRow.id}`);

    await sendEdit(fleet, firstRow, { repeatUntil: '2027-01-18' });

    expect(await fetchAmountsByWeek(fleet)).toEqual({
      '2026-12-28': '5.00',
      '2027-01-11': '5.00',
      '2027-01-18': '5.00',
    });
  });

  test('deleting the second and later weeks leaves a one-off', async () => {
    const { fleet, secondRow } = await createFleetWithSeries();

    await fleet.broker.fetchBody('DELETE', `/pay-adjustments/${secondRow.id}?extent=week_and_later`);

    expect(await fleet.driver.pullRecords('pay_adjustment')).toMatchObject([
      { weekStart: '2026-12-28', repeatUntil: null },
    ]);
  });

  test('deactivating the driver deletes the weeks after the current one', async () => {
    const { fleet } = await createFleetWithSeries();

    await fleet.broker.fetchBody('POST', `/users/${fleet.driver.user.id}/deactivate`);

    expect(await fetchAmountsByWeek(fleet)).toEqual({ '2026-12-28': '100.00', '2027-01-04': '100.00' });
  });

  test('each change is one audit entry', async () => {
    const { fleet, secondRow } = await createFleetWithSeries();
    await sendEdit(fleet, secondRow);
    await fleet.broker.fetchBody('DELETE', `/pay-adjustments/${secondRow.id}`);

    const { items } = await fleet.broker.fetchBody('GET', '/audit-entries?recordType=pay_adjustment');

    expect(items).toMatchObject([
      { action: 'deleted', details: { amount: '5.00', weekCount: 1 } },
      { action: 'edited', details: { amount: '5.00', weekCount: 2 } },
      { action: 'created', details: { amount: '100.00', weekCount: 3 } },
    ]);
  });
});

describe('a closed week', () => {
  const REFUSAL = { statusCode: 409, body: { code: 'WEEK_CLOSED' } };

  test('refuses a new adjustment', async () => {
    const fleet = await createFleet(server);
    await closeWeek(fleet);

    expect(await fleet.broker.sendRequest('POST', '/pay-adjustments', buildAdjustment(fleet))).toMatchObject(REFUSAL);
  });

  test('refuses an edit', async () => {
    const { fleet, firstRow } = await createFleetWithSeries();
    await closeWeek(fleet);

    expect(await sendEdit(fleet, firstRow)).toMatchObject(REFUSAL);
  });

  test('refuses a deletion', async () => {
    const { fleet, firstRow } = await createFleetWithSeries();
    await closeWeek(fleet);

    expect(await fleet.broker.sendRequest('DELETE', `/pay-adjustments/${firstRow.id}`)).toMatchObject(REFUSAL);
  });

  test('refuses the replacement of its row through a reused seriesId', async () => {
    const { fleet, firstRow } = await createFleetWithSeries();
    await closeWeek(fleet);
    const body = buildAdjustment(fleet, { weekStart: CURRENT_WEEK, seriesId: firstRow.seriesId });

    expect(await fleet.broker.sendRequest('POST', '/pay-adjustments', body)).toMatchObject(REFUSAL);
  });
});
