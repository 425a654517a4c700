import { describe, expect, test } from 'vitest';
import { approveLoad, inviteMember, rejectLoad } from '../../../test/support/test-fleet.ts';
import {
  addAdjustment,
  approveLoadOn,
  closeWeek,
  createRatedFleet,
  CURRENT_WEEK,
  EARLIER_WEEK,
  fetchPayroll,
  markWeekPaid,
  PREVIOUS_WEEK,
  registerForHst,
  reopenWeek,
  submitLoadOn,
} from '../../../test/support/test-payroll.ts';
import { deliverPushes, registerPushToken } from '../../../test/support/test-pushes.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

/** The load is in the previous week and pays $250.00. */
async function createFleetWithLoad() {
  const fleet = await createRatedFleet(server);
  await approveLoadOn(fleet, '2026-12-30');
  return fleet;
}

function sendWeekAction(client, weekStart, action, body) {
  return client.sendRequest('POST', `/payroll/weeks/${weekStart}/${action}`, body);
}

describe('the estimate', () => {
  test('counts a submitted load as pending, and a rejected load nowhere', async () => {
    const fleet = await createFleetWithLoad();
    await submitLoadOn(fleet, '2026-12-31');
    await rejectLoad(fleet, await submitLoadOn(fleet, '2026-12-31'));

    expect(await fetchPayroll(fleet.broker)).toMatchObject({
      status: 'open',
      pendingLoadCount: 1,
      totals: { total: '250.00' },
    });
  });

  test('adds the rounded tax of each driver', async () => {
    const fleet = await createRatedFleet(server, { amount: '1000.50' });
    for (const driver of [fleet.driver, await inviteMember(fleet.broker, 'driver')]) {
      await registerForHst(fleet, {}, driver);
      await approveLoadOn(fleet, '2026-12-30', {}, driver);
    }

    expect((await fetchPayroll(fleet.broker)).totals).toMatchObject({ subtotal: '2001.00', hst: '260.14' });
  });

  test('counts the pending load of a closed week in the first open week', async () => {
    const fleet = await createRatedFleet(server);
    await submitLoadOn(fleet, '2026-12-22');

    await closeWeek(fleet);

    expect((await fetchPayroll(fleet.broker, EARLIER_WEEK)).pendingLoadCount).toBe(0);
    expect((await fetchPayroll(fleet.broker, CURRENT_WEEK)).pendingLoadCount).toBe(1);
  });
});

describe('closing a week', () => {
  test('numbers the statements of every open week by week and name, and skips drivers without lines', async () => {
    const fleet = await createFleetWithLoad();
    await approveLoadOn(fleet, '2026-11-04');
    await addAdjustment(fleet, { driverId: (await inviteMember(fleet.broker, 'driver')).user.id });

    expect(await closeWeek(fleet)).toMatchObject([
      { number: 1, weekStart: '2026-11-02', fullName: 'Marc Tremblay', total: '250.00' },
      { number: 2, weekStart: '2026-12-28', fullName: 'Ali Hassan', total: '100.00' },
      { number: 3, weekStart: '2026-12-28', fullName: 'Marc Tremblay', total: '250.00' },
    ]);
  });

  test.each([
    ['2027-01-11T04:59:59.999Z', 409],
    ['2027-01-11T05:00:00.000Z', 200],
  ])('at %s, around the end of Sunday in Toronto, answers %i', async (now, expectedStatusCode) => {
    const fleet = await createRatedFleet(server);
    server.clock.setNow(now);
    await fleet.broker.refreshSession();

    expect((await sendWeekAction(fleet.broker, CURRENT_WEEK, 'close')).statusCode).toBe(expectedStatusCode);
  });

  test('by two brokers at once gives both the same single statement', async () => {
    const fleet = await createFleetWithLoad();
    const brokers = [fleet.broker, await inviteMember(fleet.broker, 'broker')];

    const results = await Promise.all(brokers.map((broker) => closeWeek({ broker })));

    const statements = await fleet.driver.pullRecords('pay_statement');
    expect(statements).toMatchObject([{ number: 1 }]);
    expect(results).toEqual([statements, statements]);
  });

  test('during approvals pays each load once', async () => {
    const fleet = await createRatedFleet(server);
    const loads = await Promise.all(Array.from({ length: 6 }, () => submitLoadOn(fleet, '2026-12-30')));
    const approveLoads = (batch) => batch.map((load) => approveLoad(fleet, load));

    await Promise.all([...approveLoads(loads.slice(0, 3)), closeWeek(fleet), ...approveLoads(loads.slice(3))]);

    const [closedWeek, openWeek] = [await fetchPayroll(fleet.broker), await fetchPayroll(fleet.broker, CURRENT_WEEK)];
    expect(closedWeek.drivers[0].loadCount + openWeek.drivers[0].loadCount).toBe(6);
  });

  test('changes nothing when the total is not the expected one', async () => {
    const fleet = await createFleetWithLoad();

    const response = await sendWeekAction(fleet.broker, PREVIOUS_WEEK, 'close', { expectedTotal: '0.00' });

    expect(response.body.code).toBe('PAYROLL_CHANGED');
    expect(await fetchPayroll(fleet.broker)).toMatchObject({ status: 'open', drivers: [{ statement: null }] });
  });

  test('sends a driver one push, for their newest statement', async () => {
    const fleet = await createFleetWithLoad();
    await approveLoadOn(fleet, '2026-12-22');
    const token = await registerPushToken(fleet.driver);

    const statements = await closeWeek(fleet);

    expect(await deliverPushes(server, token)).toMatchObject([
      { payload: { type: 'statement', id: statements[1].id } },
    ]);
  });

  test('freezes the names on the statement', async () => {
    const fleet = await createFleetWithLoad();
    await closeWeek(fleet);

    await fleet.broker.fetchBody('PUT', `/stations/${fleet.station.id}`, { ...fleet.station, name: 'Renamed' });

    const payroll = await fleet.broker.fetchBody(
      'GET',
      `/payroll/drivers/${fleet.driver.user.id}?weekStart=${PREVIOUS_WEEK}`,
    );
    expect(payroll.loads).toMatchObject([{ stationName: 'Dixie & Derry' }]);
  });

  test('leaves statements that the database refuses to edit', async () => {
    const fleet = await createFleetWithLoad();
    await closeWeek(fleet);

    const update = server.dependencies.database.runTenantTransaction(fleet.orgId, ({ transaction }) =>
      transaction.updateTable('payStatements').set({ loadCount: 2 }).execute(),
    );

    await expect(update).rejects.toThrow('permission denied');
  });
});

describe('reopening a week', () => {
  test('removes its statement from the phone of the driver', async () => {
    const fleet = await createFleetWithLoad();
    const [statement] = await closeWeek(fleet);
    const { cursor } = await fleet.driver.pullChanges();

    await reopenWeek(fleet);

    expect((await fleet.driver.pullChanges(cursor)).records).toContainEqual({
      type: 'pay_statement',
      id: statement.id,
      deleted: true,
    });
  });

  test('and closing it again issues a new number, without the load that was carried forward', async () => {
    const fleet = await createFleetWithLoad();
    await closeWeek(fleet);
    await approveLoadOn(fleet, '2026-12-31');

    await reopenWeek(fleet);

    expect(await closeWeek(fleet)).toMatchObject([{ number: 2, loadCount: 1 }]);
    expect((await fetchPayroll(fleet.broker, CURRENT_WEEK)).drivers).toMatchObject([{ loadCount: 1 }]);
  });

  test('leaves closed the earlier weeks that closed with it', async () => {
    const fleet = await createFleetWithLoad();
    await approveLoadOn(fleet, '2026-12-22');
    await closeWeek(fleet);

    await reopenWeek(fleet);

    expect(await fetchPayroll(fleet.broker, EARLIER_WEEK)).toMatchObject({
      status: 'closed',
      drivers: [{ statement: { number: 1 } }],
    });
  });

  test('that is empty makes the week before it the last closed week', async () => {
    const fleet = await createRatedFleet(server);
    await approveLoadOn(fleet, '2026-12-22');
    await closeWeek(fleet);

    await reopenWeek(fleet);

    expect(await reopenWeek(fleet, EARLIER_WEEK)).toEqual({ voidedNumbers: [1] });
  });

  test.each([
    [EARLIER_WEEK, 'Mistake', 'WEEK_NOT_LAST_CLOSED'],
    [CURRENT_WEEK, 'Mistake', 'WEEK_NOT_CLOSED'],
    [PREVIOUS_WEEK, 'Mistake', 'WEEK_PAID'],
    [PREVIOUS_WEEK, ' ', 'VALIDATION_FAILED'],
  ])('%s with reason %j, after the week of 2026-12-28 was paid, gives %s', async (weekStart, reason, expectedCode) => {
    const fleet = await createFleetWithLoad();
    await closeWeek(fleet);
    await markWeekPaid(fleet);

    expect((await sendWeekAction(fleet.broker, weekStart, 'reopen', { reason })).body.code).toBe(expectedCode);
  });
});

describe('marking a week paid', () => {
  test('a second time corrects the date that the driver receives', async () => {
    const fleet = await createFleetWithLoad();
    await closeWeek(fleet);
    await markWeekPaid(fleet);

    await markWeekPaid(fleet, PREVIOUS_WEEK, '2027-01-05');

    expect(await fleet.driver.pullRecords('pay_statement')).toMatchObject([{ paidOn: '2027-01-05' }]);
  });

  test.each([
    [CURRENT_WEEK, '2027-01-08', 'WEEK_NOT_CLOSED'],
    [EARLIER_WEEK, '2027-01-08', 'WEEK_EMPTY'],
    [PREVIOUS_WEEK, '2026-01-08', 'VALIDATION_FAILED'],
  ])('%s on %s gives %s', async (weekStart, paidOn, expectedCode) => {
    const fleet = await createFleetWithLoad();
    await closeWeek(fleet);

    expect((await sendWeekAction(fleet.broker, weekStart, 'mark-paid', { paidOn })).body.code).toBe(expectedCode);
  });
});

test('closing, reopening and paying are in the audit log', async () => {
  const fleet = await createFleetWithLoad();
  await closeWeek(fleet);
  await reopenWeek(fleet);
  await closeWeek(fleet);
  await markWeekPaid(fleet);

  const { items } = await fleet.broker.fetchBody('GET', '/audit-entries?recordType=pay_week');

  expect(items).toMatchObject([
    { action: 'paid', details: { paidOn: '2027-01-08' } },
    { action: 'closed' },
    { action: 'reopened', details: { reason: 'Missed a bonus', voidedNumbers: [1] } },
    { action: 'closed', details: { weekStart: '2026-12-28', total: '250.00' } },
  ]);
});
