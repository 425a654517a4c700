import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { buildLoad, createFleet, inviteMember, setRate, submitLoad } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function submitLoads(fleet, loadCount) {
  const records = Array.from({ length: loadCount }, () => buildLoad(fleet));
  const { results } = await fleet.driver.fetchBody('POST', '/sync/push', { records });
  return results.map((result) => result.record);
}

async function approveLoads(broker, loads) {
  const body = { loads: loads.map(({ id, version, expectedPayAmount }) => ({ id, version, expectedPayAmount })) };
  return (await broker.fetchBody('POST', '/loads/approve', body)).results;
}

/** Counts the queries on tenant tables, which leaves out those of the job queue. */
async function countApprovalQueries(fleet, loads) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await approveLoads(fleet.broker, loads);
  const queryCount = querySpy.mock.calls.filter(
    ([, values]) => Array.isArray(values) && values.includes(fleet.orgId),
  ).length;
  querySpy.mockRestore();
  return queryCount;
}

test('150 loads are approved in one request', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);

  await approveLoads(fleet.broker, await submitLoads(fleet, 150));

  const { drivers } = await fleet.broker.fetchBody('GET', '/payroll?weekStart=2027-01-04');
  expect(drivers).toMatchObject([{ subtotal: '37500.00' }]);
});

test('150 loads take as many queries as one', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  const singleQueryCount = await countApprovalQueries(fleet, await submitLoads(fleet, 1));

  const bulkQueryCount = await countApprovalQueries(fleet, await submitLoads(fleet, 150));

  expect(singleQueryCount).toBeGreaterThan(0);
  expect(bulkQueryCount).toBe(singleQueryCount);
});

test('each load gets its own result, in the order of the request', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  const [first, second, third] = await submitLoads(fleet, 3);
  const loads = [
    { ...first, version: 9 },
    second,
    { id: randomUUID(), version: 1 },
    { ...third, expectedPayAmount: '1' },
  ];

  expect(await approveLoads(fleet.broker, loads)).toMatchObject([
    { id: first.id, statusCode: 409, code: 'LOAD_CHANGED' },
    { id: second.id, statusCode: 200, payAmount: '250.00', payWeekStart: '2027-01-04' },
    { statusCode: 404, code: 'NOT_FOUND' },
    { id: third.id, statusCode: 409, code: 'LOAD_CHANGED' },
  ]);
});

test('a load that the request repeats is approved once', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  const load = await submitLoad(fleet);

  expect(await approveLoads(fleet.broker, [load, load])).toMatchObject([{ statusCode: 200 }, { statusCode: 409 }]);
});

test('two brokers at once approve each load once', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  const brokers = [fleet.broker, await inviteMember(fleet.broker, 'broker')];
  const loads = await submitLoads(fleet, 20);

  const results = await Promise.all(brokers.map((broker) => approveLoads(broker, loads)));

  expect(results.flat().filter((result) => result.statusCode === 200)).toHaveLength(20);
});

test.each([
  ['duplicate_bol', { bolNumber: 'BL-100' }],
  ['photos_uploading', { photoPaths: [`files/${randomUUID()}`] }],
  ['unpriced_accessorials', { accessorials: [{ kind: 'split_drop' }] }],
  ['negative_pay', { litres: 100 }],
  ['clock_skew', { clockOffsetMs: 3_600_000 }],
  ['restored', { isRestored: true }],
])('a load flagged %s is left out', async (flag, fields) => {
  const fleet = await createFleet(server);
  const adjustments = [{ kind: 'deduction', label: 'Card fee', amount: '5.00' }];
  await setRate(fleet, { basis: 'per_litre', amount: '0.01', adjustments });
  await submitLoad(fleet, { bolNumber: 'BL-100' });

  const results = await approveLoads(fleet.broker, [await submitLoad(fleet, fields)]);

  expect(results).toMatchObject([{ statusCode: 409, code: 'LOAD_FLAGGED', message: expect.stringContaining(flag) }]);
});

test('a load without a rate is left out', async () => {
  const fleet = await createFleet(server);

  expect(await approveLoads(fleet.broker, [await submitLoad(fleet)])).toMatchObject([{ code: 'RATE_NOT_FOUND' }]);
});

test('a load of another organisation is not found', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  const otherFleet = await createFleet(server);

  expect(await approveLoads(otherFleet.broker, [await submitLoad(fleet)])).toMatchObject([{ statusCode: 404 }]);
});
