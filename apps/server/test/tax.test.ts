import { describe, expect, test } from 'vitest';
import {
  approveLoad,
  createFleet,
  inviteMember,
  setRate,
  signUpBroker,
  submitLoad,
} from '../../../test/support/test-fleet.ts';
import { listAuditEntries } from './support/audit-entries.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function putDriverTax(fleet, fields = {}, client = fleet.broker) {
  return client.sendRequest('PUT', `/users/${fleet.driver.user.id}/tax-settings`, { hstRegistered: true, ...fields });
}

function putTaxRate(client, fields = {}) {
  return client.sendRequest('PUT', '/organisation/tax-rate', { hstRate: '0.15', ...fields });
}

/** The driver has a subtotal of $1,000.00 in the previous week and in the current one. */
async function createPaidFleet() {
  const fleet = await createFleet(server);
  await setRate(fleet, { amount: '1000' });
  await approveLoad(fleet, await submitLoad(fleet, { loadedAt: '2026-12-30T15:00:00Z' }));
  await approveLoad(fleet, await submitLoad(fleet));
  return fleet;
}

async function fetchWeeklyHst(fleet) {
  const fetchHst = async (weekStart) =>
    (await fleet.broker.fetchBody('GET', `/payroll?weekStart=${weekStart}`)).drivers[0].hst;
  return { previousWeek: await fetchHst('2026-12-28'), currentWeek: await fetchHst('2027-01-04') };
}

function closePreviousWeek({ orgId }) {
  return server.dependencies.database.runTenantTransaction(orgId, ({ transaction }) =>
    transaction.updateTable('organisations').set({ firstOpenWeekStart: '2027-01-04' }).execute(),
  );
}

describe('a driver tax setting', () => {
  test('applies from the current week by default', async () => {
    const fleet = await createPaidFleet();

    await putDriverTax(fleet);

    expect(await fetchWeeklyHst(fleet)).toEqual({ previousWeek: '0.00', currentWeek: '130.00' });
  });

  test('charges no tax from the week in which zero-rating starts', async () => {
    const fleet = await createPaidFleet();
    await putDriverTax(fleet, { effectiveFrom: '2026-12-28' });

    await putDriverTax(fleet, { isZeroRated: true });

    expect(await fetchWeeklyHst(fleet)).toEqual({ previousWeek: '130.00', currentWeek: '0.00' });
  });

  test('replaces the setting of the same week', async () => {
    const fleet = await createFleet(server);
    await putDriverTax(fleet, { hstNumber: '123456782RT0001' });

    await putDriverTax(fleet, { hstRegistered: false });

    expect(await fleet.broker.pullRecords('driver_tax_setting')).toMatchObject([
      { hstRegistered: false, hstNumber: null },
    ]);
  });

  test('reaches its driver with the changed user record', async () => {
    const fleet = await createFleet(server);
    const { cursor } = await fleet.driver.pullChanges();

    await putDriverTax(fleet, { hstNumber: '12345 6782 rt0001' });

    expect((await fleet.driver.pullChanges(cursor)).records).toMatchObject([
      { type: 'driver_tax_setting', hstNumber: '123456782RT0001' },
      { type: 'user', hstRegistered: true },
    ]);
  });

  test.each(['driver', 'mechanic'])('sends nothing to another member who is a %s', async (role) => {
    const fleet = await createFleet(server);
    const member = await inviteMember(fleet.broker, role);
    const { cursor } = await member.pullChanges();

    await putDriverTax(fleet);

    expect((await member.pullChanges(cursor)).records).toEqual([]);
  });

  test('is not sent to another organisation', async () => {
    await putDriverTax(await createFleet(server));
    const otherBroker = await signUpBroker(server);

    expect(await otherBroker.pullRecords('driver_tax_setting')).toEqual([]);
  });

  test('cannot be set by the driver', async () => {
    const fleet = await createFleet(server);

    expect((await putDriverTax(fleet, {}, fleet.driver)).statusCode).toBe(403);
  });

  test('cannot be set by another organisation', async () => {
    const fleet = await createFleet(server);

    expect((await putDriverTax(fleet, {}, await signUpBroker(server))).statusCode).toBe(404);
  });

  test('is refused in a closed week', async () => {
    const fleet = await createFleet(server);
    await closePreviousWeek(fleet);

    expect(await putDriverTax(fleet, { effectiveFrom: '2026-12-28' })).toMatchObject({
      statusCode: 409,
      body: { code: 'WEEK_CLOSED' },
    });
  });

  test.each([
    [{ hstRegistered: 'yes' }, { hstRegistered: 'REQUIRED' }],
    [{ hstNumber: '123456789RT0001' }, { hstNumber: 'HST_NUMBER_CHECKSUM' }],
    [{ effectiveFrom: '2027-01-05' }, { effectiveFrom: 'WEEK_START_INVALID' }],
  ])('answers %j with the field errors %j', async (fields, fieldErrors) => {
    expect(await putDriverTax(await createFleet(server), fields)).toMatchObject({
      statusCode: 422,
      body: { fieldErrors },
    });
  });

  test('is audited', async () => {
    const fleet = await createFleet(server);

    await putDriverTax(fleet);

    expect(await listAuditEntries(fleet, 'driver_tax_setting')).toMatchObject([
      {
        actorId: fleet.broker.user.id,
        action: 'set',
        details: { driverId: fleet.driver.user.id, hstRegistered: true },
      },
    ]);
  });
});

describe('a tax rate', () => {
  test('leaves earlier weeks unchanged', async () => {
    const fleet = await createPaidFleet();
    await putDriverTax(fleet, { effectiveFrom: '2026-12-28' });

    await putTaxRate(fleet.broker);

    expect(await fetchWeeklyHst(fleet)).toEqual({ previousWeek: '130.00', currentWeek: '150.00' });
  });

  test('reaches a driver with the changed organisation record', async () => {
    const fleet = await createFleet(server);
    const { cursor } = await fleet.driver.pullChanges();

    await putTaxRate(fleet.broker);

    expect((await fleet.driver.pullChanges(cursor)).records).toMatchObject([
      { type: 'tax_rate', hstRate: '0.15', taxKind: 'hst', effectiveFrom: '2027-01-04' },
      { type: 'organisation', hstRate: '0.15' },
    ]);
  });

  test('is refused in a closed week', async () => {
    const fleet = await createFleet(server);
    await closePreviousWeek(fleet);

    expect((await putTaxRate(fleet.broker, { effectiveFrom: '2026-12-28' })).body.code).toBe('WEEK_CLOSED');
  });

  test.each(['13', '-0.13', '0.123456', 0.13])('refuses hstRate=%j', async (hstRate) => {
    expect((await putTaxRate(await signUpBroker(server), { hstRate })).statusCode).toBe(422);
  });

  test('cannot be set by a driver', async () => {
    const { driver } = await createFleet(server);

    expect((await putTaxRate(driver)).statusCode).toBe(403);
  });

  test('is audited', async () => {
    const fleet = await createFleet(server);

    await putTaxRate(fleet.broker, { hstRate: '0.05', taxKind: 'gst' });

    expect(await listAuditEntries(fleet, 'tax_rate')).toMatchObject([
      { action: 'set', details: { hstRate: '0.05', taxKind: 'gst', effectiveFrom: '2027-01-04' } },
    ]);
  });
});
