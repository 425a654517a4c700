import { beforeAll, describe, expect, test } from 'vitest';
import { createFleet, inviteMember, setSubscription, TEST_NOW } from '../../../test/support/test-fleet.ts';
import {
  addAdjustment,
  approveLoadOn,
  buildAdjustment,
  closeWeek,
  createRatedFleet,
  CURRENT_WEEK,
  fetchPayroll,
} from '../../../test/support/test-payroll.ts';
import { fetchCsvRows } from './support/csv-rows.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

const BROKER_REQUESTS = [
  ['POST', '/pay-adjustments'],
  ['PUT', '/pay-adjustments/:adjustmentId'],
  ['DELETE', '/pay-adjustments/:adjustmentId'],
  ['POST', '/payroll/weeks/2026-12-28/close'],
  ['POST', '/payroll/weeks/2026-12-28/reopen'],
  ['POST', '/payroll/weeks/2026-12-28/mark-paid'],
  ['GET', '/payroll/yearly-totals?year=2027'],
  ['GET', '/payroll/export/yearly-totals?year=2027'],
];
const REPORT_PATH = '/payroll?weekStart=2026-12-28&driverId=:driverId';
const RANGE_PATH = '/payroll/export/range?from=2026-01-01&to=2027-12-31';
const STATEMENT_PATHS = [
  '/payroll/drivers/:driverId?weekStart=2026-12-28',
  ...['pdf', 'csv', 'quickbooks'].map(
    (format) => `/payroll/export?weekStart=2026-12-28&format=${format}&driverId=:driverId`,
  ),
];

// No test changes this fleet.
let fleet, adjustment, colleague, mechanic, otherFleet;

beforeAll(async () => {
  fleet = await createRatedFleet(server);
  await approveLoadOn(fleet, '2026-12-30');
  await closeWeek(fleet);
  adjustment = await addAdjustment(fleet, { weekStart: CURRENT_WEEK });
  colleague = await inviteMember(fleet.broker, 'driver');
  mechanic = await inviteMember(fleet.broker, 'mechanic');
  otherFleet = await createFleet(server);
});

function resolvePath(path) {
  return path.replace(':driverId', fleet.driver.user.id).replace(':adjustmentId', adjustment.id);
}

async function pullPayRecordTypes(client) {
  const { records } = await client.pullChanges();
  return records.map((record) => record.type).filter((type) => type.startsWith('pay_'));
}

describe('a driver', () => {
  test('pulls their own statement and adjustment', async () => {
    expect(await pullPayRecordTypes(fleet.driver)).toEqual(['pay_statement', 'pay_adjustment']);
  });

  test('pulls no pay record of a colleague', async () => {
    expect(await pullPayRecordTypes(colleague)).toEqual([]);
  });

  test('gets a payroll of themselves only', async () => {
    expect(await fetchPayroll(colleague)).toMatchObject({
      drivers: [{ driverId: colleague.user.id }],
      totals: { total: '0.00' },
    });
  });

  test.each([RANGE_PATH, '/payroll/export?weekStart=2026-12-28&format=csv'])(
    'gets no row of a colleague from %s',
    async (path) => {
      expect(await fetchCsvRows(colleague, path)).toEqual([]);
    },
  );

  test.each([REPORT_PATH, `${RANGE_PATH}&driverId=:driverId`, ...STATEMENT_PATHS])(
    'may not read %s for a colleague',
    async (path) => {
      expect((await colleague.sendRequest('GET', resolvePath(path))).statusCode).toBe(403);
    },
  );

  test.each(BROKER_REQUESTS)('may not call %s %s', async (method, path) => {
    expect((await fleet.driver.sendRequest(method, resolvePath(path))).statusCode).toBe(403);
  });

  test.each(['pay_adjustment', 'pay_statement'])('may not push a %s', async (type) => {
    expect((await fleet.driver.pushRecord({ ...adjustment, type, updatedAt: TEST_NOW })).statusCode).toBe(403);
  });
});

describe('a mechanic', () => {
  const readRequests = [REPORT_PATH, RANGE_PATH, ...STATEMENT_PATHS].map((path) => ['GET', path]);

  test('pulls no pay record', async () => {
    expect(await pullPayRecordTypes(mechanic)).toEqual([]);
  });

  test.each([...BROKER_REQUESTS, ...readRequests])('may not call %s %s', async (method, path) => {
    expect((await mechanic.sendRequest(method, resolvePath(path))).statusCode).toBe(403);
  });
});

describe('a broker of another organisation', () => {
  test('pulls no pay record', async () => {
    expect(await pullPayRecordTypes(otherFleet.broker)).toEqual([]);
  });

  test('gets no payroll for the driver', async () => {
    expect((await otherFleet.broker.fetchBody('GET', resolvePath(REPORT_PATH))).drivers).toEqual([]);
  });

  test('gets no row from a range export', async () => {
    expect(await fetchCsvRows(otherFleet.broker, RANGE_PATH)).toEqual([]);
  });

  test.each(STATEMENT_PATHS)('gets 404 from %s', async (path) => {
    expect((await otherFleet.broker.sendRequest('GET', resolvePath(path))).statusCode).toBe(404);
  });

  test.each(['PUT', 'DELETE'])('gets 404 from %s on an adjustment', async (method) => {
    const response = await otherFleet.broker.sendRequest(
      method,
      `/pay-adjustments/${adjustment.id}`,
      buildAdjustment(fleet),
    );

    expect(response.statusCode).toBe(404);
  });

  test('cannot add an adjustment for the driver', async () => {
    expect((await otherFleet.broker.sendRequest('POST', '/pay-adjustments', buildAdjustment(fleet))).statusCode).toBe(
      422,
    );
  });
});

test.each([
  ['GET', '/payroll/export?weekStart=2026-12-28&format=csv', 200],
  ['POST', '/payroll/weeks/2026-12-28/close', 402],
])('in a read-only organisation, %s %s answers %i', async (method, path, expectedStatusCode) => {
  const readOnlyFleet = await createFleet(server);
  await setSubscription(readOnlyFleet, 'canceled');

  expect((await readOnlyFleet.broker.sendRequest(method, path)).statusCode).toBe(expectedStatusCode);
});
