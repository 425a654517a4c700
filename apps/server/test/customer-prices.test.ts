import { describe, expect, test } from 'vitest';
import { buildLoad, createFleet, inviteMember, reopenLoad, submitLoad } from '../../../test/support/test-fleet.ts';
import {
  createPricedFleet,
  fetchIncomeLoads,
  setCustomerPrice,
  THREE_WEEKS,
} from '../../../test/support/test-insights.ts';
import { approveLoadOn, closeWeek, PREVIOUS_WEEK } from '../../../test/support/test-payroll.ts';
import { extractPdfPages } from './support/pdf-text.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

describe('versions', () => {
  test('the first price has no start date, and the next starts today', async () => {
    const fleet = await createPricedFleet(server);

    const nextPrice = await setCustomerPrice(fleet, { amount: '420' });

    expect(fleet.price).toMatchObject({ type: 'customer_price', effectiveFrom: null });
    expect(nextPrice.effectiveFrom).toBe('2027-01-08');
  });

  test('a price leaves the driver rate of its route unchanged', async () => {
    const fleet = await createPricedFleet(server);

    expect(await fleet.broker.pullRecords('rate')).toMatchObject([{ amount: '250.00' }]);
    expect(await fleet.broker.pullRecords('customer_price')).toMatchObject([{ amount: '400.00' }]);
  });

  test.each(['terminal', 'station'])('deleting the %s deletes its price, with an audit entry', async (site) => {
    const fleet = await createPricedFleet(server);

    await fleet.broker.fetchBody('DELETE', `/${site}s/${fleet[site].id}`);

    const { items } = await fleet.broker.fetchBody('GET', '/audit-entries?recordType=customer_price');
    expect(await fleet.broker.pullRecords('customer_price')).toEqual([]);
    expect(items).toMatchObject([{ action: 'deleted' }, { action: 'set' }]);
  });
});

describe('billedAmount', () => {
  test('is rounded once, after the add-ons of a per-litre price', async () => {
    const adjustments = [{ kind: 'addon', label: 'Toll', amount: '25.00' }];
    const fleet = await createPricedFleet(server, { basis: 'per_litre', amount: '0.0115', adjustments });

    await approveLoadOn(fleet, '2027-01-05', { litres: 44_570 });

    expect(await fetchIncomeLoads(fleet)).toMatchObject([{ billedAmount: '537.56', payAmount: '250.00' }]);
  });

  test('uses the price of the load’s date', async () => {
    const fleet = await createPricedFleet(server);
    await setCustomerPrice(fleet, { amount: '420', effectiveFrom: '2027-01-06' });

    await approveLoadOn(fleet, '2027-01-05');
    await approveLoadOn(fleet, '2027-01-06');

    expect(await fetchIncomeLoads(fleet)).toMatchObject([{ billedAmount: '420.00' }, { billedAmount: '400.00' }]);
  });

  test('is stored by bulk approval', async () => {
    const fleet = await createPricedFleet(server);
    const { id, version } = await submitLoad(fleet);

    await fleet.broker.fetchBody('POST', '/loads/approve', { loads: [{ id, version }] });

    expect(await fetchIncomeLoads(fleet)).toMatchObject([{ billedAmount: '400.00' }]);
  });

  test('is unchanged by a later price change', async () => {
    const fleet = await createPricedFleet(server);
    await approveLoadOn(fleet, '2027-01-05');

    await setCustomerPrice(fleet, { amount: '999', effectiveFrom: '2027-01-01' });

    expect(await fetchIncomeLoads(fleet)).toMatchObject([{ billedAmount: '400.00' }]);
  });

  test('leaves the income when its load is reopened', async () => {
    const fleet = await createPricedFleet(server);

    await reopenLoad(fleet, await approveLoadOn(fleet, '2027-01-05'));

    expect(await fetchIncomeLoads(fleet)).toEqual([]);
  });
});

describe('access', () => {
  const LEAK_PATTERN = /billed|customer_price|987\.65/i;

  async function createFleetWithStatement() {
    const fleet = await createPricedFleet(server, { amount: '987.65' });
    const load = await approveLoadOn(fleet, '2026-12-30');
    await closeWeek(fleet);
    return { ...fleet, load };
  }

  test.each([
    '/sync/changes',
    '/loads/:id',
    '/loads/:id/history',
    `/payroll?weekStart=${PREVIOUS_WEEK}`,
    `/payroll/export?weekStart=${PREVIOUS_WEEK}&format=csv`,
  ])('GET %s gives a driver the pay and no price', async (path) => {
    const { driver, load } = await createFleetWithStatement();

    const body = await driver.fetchBody('GET', path.replace(':id', load.id));

    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    expect(text).toContain('250.00');
    expect(text).not.toMatch(LEAK_PATTERN);
  });

  test('a driver’s PDF statement has the pay and no price', async () => {
    const { driver } = await createFleetWithStatement();

    const pdf = await driver.fetchBody('GET', `/payroll/export?weekStart=${PREVIOUS_WEEK}&format=pdf`);

    const text = JSON.stringify(await extractPdfPages(pdf));
    expect(text).toContain('250.00');
    expect(text).not.toMatch(LEAK_PATTERN);
  });

  test('the refusal of an edit to an approved load has no billed amount', async () => {
    const fleet = await createFleetWithStatement();

    const result = await fleet.driver.pushRecord(buildLoad(fleet, { id: fleet.load.id }));

    expect(result).toMatchObject({ statusCode: 409, record: { payAmount: '250.00' } });
    expect(JSON.stringify(result)).not.toMatch(LEAK_PATTERN);
  });

  test('a driver receives no tombstone of a deleted price', async () => {
    const { broker, driver, price } = await createPricedFleet(server);
    const { cursor } = await driver.pullChanges();

    await broker.fetchBody('DELETE', `/customer-prices/${price.id}`);

    expect((await driver.pullChanges(cursor)).records).toEqual([]);
  });

  test.each(['driver', 'mechanic'])('a %s is refused every price and income endpoint', async (role) => {
    const { broker, price } = await createPricedFleet(server);
    const member = await inviteMember(broker, role);
    const reportPaths = ['', '/export', '/dashboard', '/totals', '/loads', '/loads/export'];

    const responses = await Promise.all([
      member.sendRequest('POST', '/customer-prices', price),
      member.sendRequest('DELETE', `/customer-prices/${price.id}`),
      member.sendRequest('GET', '/audit-entries'),
      ...reportPaths.map((path) => member.sendRequest('GET', `/insights${path}?${THREE_WEEKS}`)),
    ]);

    expect(new Set(responses.map((response) => response.statusCode))).toEqual(new Set([403]));
  });

  test('another organisation can neither read, set nor delete a price', async () => {
    const { price } = await createPricedFleet(server);
    const { broker } = await createFleet(server);

    expect(await broker.pullRecords('customer_price')).toEqual([]);
    expect((await broker.sendRequest('POST', '/customer-prices', price)).statusCode).toBe(422);
    expect((await broker.sendRequest('DELETE', `/customer-prices/${price.id}`)).statusCode).toBe(404);
  });
});
