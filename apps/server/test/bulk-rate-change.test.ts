import { expect, test } from 'vitest';
import { createFleet, setRate, signUpBroker } from '../../../test/support/test-fleet.ts';
import { listAuditEntries } from './support/audit-entries.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

const RAISE = { method: 'percentage', value: '3', effectiveFrom: '2027-02-01' };

function previewChange(broker, fields = {}, path = '/rates') {
  return broker.sendRequest('POST', `${path}/bulk-change/preview`, { ...RAISE, ...fields });
}

async function createRatedFleet(rateFields = {}) {
  const fleet = await createFleet(server);
  return { ...fleet, rate: await setRate(fleet, rateFields) };
}

test.each([
  [{ amount: '250.50' }, { value: '1' }, '253.01'],
  [{ amount: '250.00' }, { value: '-2.5' }, '243.75'],
  [{ basis: 'per_litre', amount: '0.00555' }, { value: '3' }, '0.005717'],
  [{ basis: 'per_litre', amount: '0.0055' }, { method: 'amount', basis: 'per_litre', value: '0.0002' }, '0.0057'],
])('the rate %j changed by %j becomes %s', async (rateFields, change, amount) => {
  const { broker } = await createRatedFleet(rateFields);

  expect((await previewChange(broker, change)).body.changes).toMatchObject([{ amount }]);
});

test('a change adds an audited version from its date, with the same add-ons', async () => {
  const adjustments = [{ label: 'Toll', amount: '10.00', kind: 'addon' }];
  const fleet = await createRatedFleet({ adjustments });
  const { previewHash } = (await previewChange(fleet.broker)).body;

  await fleet.broker.fetchBody('POST', '/rates/bulk-change', { ...RAISE, previewHash });

  expect(await fleet.driver.pullRecords('rate')).toMatchObject([
    { amount: '250.00', effectiveFrom: null },
    { amount: '257.5', effectiveFrom: '2027-02-01', adjustments },
  ]);
  expect(await listAuditEntries(fleet, 'rate')).toHaveLength(2);
});

test('a repeated request does not compound the change', async () => {
  const { broker } = await createRatedFleet();
  const { previewHash } = (await previewChange(broker)).body;
  await broker.fetchBody('POST', '/rates/bulk-change', { ...RAISE, previewHash });

  const response = await broker.sendRequest('POST', '/rates/bulk-change', { ...RAISE, previewHash });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'RATES_CHANGED' } });
});

test('a zone selects the routes to its stations', async () => {
  const fleet = await createRatedFleet();
  const zone = await fleet.broker.fetchBody('POST', '/zones', { name: 'Niagara' });
  const station = await fleet.broker.fetchBody('POST', '/stations', { ...fleet.station, zoneId: zone.id });
  await setRate(fleet, { stationId: station.id });

  const { body } = await previewChange(fleet.broker, { zoneId: zone.id });

  expect(body.changes).toMatchObject([{ stationId: station.id }]);
});

test('a terminal selects its routes', async () => {
  const fleet = await createRatedFleet();
  const terminal = await fleet.broker.fetchBody('POST', '/terminals', { ...fleet.terminal, name: 'Finch' });
  await setRate(fleet, { terminalId: terminal.id });

  const { body } = await previewChange(fleet.broker, { terminalId: terminal.id });

  expect(body.changes).toMatchObject([{ terminalId: terminal.id }]);
});

test('an amount per load leaves per-litre rates alone', async () => {
  const { broker } = await createRatedFleet({ basis: 'per_litre', amount: '0.0055' });

  const { body } = await previewChange(broker, { method: 'amount', basis: 'per_load', value: '10' });

  expect(body.changedCount).toBe(0);
});

test.each([
  [{ method: 'amount' }, { basis: 'REQUIRED' }],
  [{ method: 'amount', basis: 'per_load', value: '-250.01' }, { value: 'RATE_BELOW_ZERO' }],
])('the change %j gets the field error %j', async (change, fieldErrors) => {
  const { broker } = await createRatedFleet();

  expect(await previewChange(broker, change)).toMatchObject({ statusCode: 422, body: { fieldErrors } });
});

test('the preview counts the routes with a later version', async () => {
  const fleet = await createRatedFleet();
  await setRate(fleet, { amount: '300', effectiveFrom: '2027-03-01' });

  const { body } = await previewChange(fleet.broker);

  expect(body).toMatchObject({ laterVersionCount: 1, changes: [{ previousAmount: '250.00' }] });
});

test('a change of customer prices leaves driver rates alone', async () => {
  const { broker, rate } = await createRatedFleet();
  await broker.fetchBody('POST', '/customer-prices', { ...rate, amount: '400' });
  const { previewHash } = (await previewChange(broker, {}, '/customer-prices')).body;

  await broker.fetchBody('POST', '/customer-prices/bulk-change', { ...RAISE, previewHash });

  expect(await broker.pullRecords('customer_price')).toMatchObject([{ amount: '400' }, { amount: '412' }]);
  expect(await broker.pullRecords('rate')).toEqual([rate]);
});

test.each(['/rates/bulk-change', '/customer-prices/bulk-change/preview'])('a driver cannot call %s', async (path) => {
  const { driver } = await createFleet(server);

  expect((await driver.sendRequest('POST', path, RAISE)).statusCode).toBe(403);
});

test('the terminal of another organisation selects nothing', async () => {
  const { terminal } = await createRatedFleet();

  const { body } = await previewChange(await signUpBroker(server), { terminalId: terminal.id });

  expect(body.changes).toEqual([]);
});
