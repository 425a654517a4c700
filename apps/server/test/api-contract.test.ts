import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFleet, TEST_NOW } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const { broker, driver, zone, company, truck, terminal, station } = await createFleet(server);
const driverId = driver.user.id;

/** The required fields of each entity that a broker creates. */
const MINIMAL_BODIES = Object.entries({
  '/invites': { role: 'driver' },
  '/zones': { name: 'Niagara' },
  '/companies': { name: 'Northway Gas' },
  '/trucks': { unitNumber: '007', plate: 'PA 1', capacityLitres: 56_000 },
  '/terminals': { name: 'Finch', city: 'Toronto', zoneId: zone.id },
  '/stations': { name: 'Essa Road', city: 'Barrie', zoneId: zone.id, companyId: company.id },
  '/rates': { terminalId: terminal.id, stationId: station.id, basis: 'per_litre', amount: '0.05' },
  '/pay-adjustments': { driverId, weekStart: '2027-01-04', kind: 'bonus', label: 'Safety', amount: '100.00' },
  '/alerts': {
    alertType: 'rack_down',
    title: 'Rack 2 down',
    body: 'Use rack 1.',
    zoneIds: [zone.id],
    expiresAt: '2027-01-09T00:00:00.000Z',
  },
  '/shifts': { driverId, date: '2027-01-11', start: '05:00', end: '15:00' },
  '/expenses': { category: 'fuel', amount: '410.25', date: '2027-01-07' },
});

/** The required fields of each record that a driver pushes. */
const MINIMAL_RECORDS = Object.entries({
  load: {
    truckId: truck.id,
    terminalId: terminal.id,
    stationId: station.id,
    bolNumber: 'BL-20931',
    product: 'diesel',
    litres: 30_000,
    loadedAt: TEST_NOW,
  },
  compliance_doc: { documentType: 'medical', expiresOn: '2027-01-28', filePath: `files/${randomUUID()}` },
  schedule_request: { kind: 'day_off', date: '2027-01-12', reason: 'Dentist' },
});

const UNUSUAL_VALUES = [
  null,
  '',
  ' ',
  'a\0b',
  '\ud83d',
  'x'.repeat(5000),
  -1,
  1e21,
  '1e400',
  '9'.repeat(20),
  '2027-02-30',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '24:00',
  randomUUID(),
  [randomUUID()],
  {},
];

function listUnusualBodies(body) {
  return Object.keys(body).flatMap((field) => UNUSUAL_VALUES.map((value) => ({ ...body, [field]: value })));
}

test.each(MINIMAL_BODIES)('POST %s takes the required fields alone and returns the record', async (path, body) => {
  expect(await broker.fetchBody('POST', path, body)).toMatchObject({ id: expect.any(String), ...body });
});

test.each(MINIMAL_RECORDS)('a pushed %s needs the required fields alone', async (type, fields) => {
  const result = await driver.pushRecord({ type, id: randomUUID(), updatedAt: TEST_NOW, ...fields });

  expect(result).toMatchObject({ statusCode: 200, record: { type, ...fields } });
});

test.each(MINIMAL_BODIES)('POST %s answers no unusual value with a server error', async (path, validBody) => {
  const failingBodies = [];

  for (const body of listUnusualBodies(validBody)) {
    if ((await broker.sendRequest('POST', path, body)).statusCode >= 500) {
      failingBodies.push(body);
    }
  }

  expect(failingBodies).toEqual([]);
});

test.each(MINIMAL_RECORDS)('a batch of unusual %s records is answered per record', async (type, fields) => {
  const records = listUnusualBodies({ updatedAt: TEST_NOW, version: 1, ...fields }).map((record) => ({
    type,
    id: randomUUID(),
    ...record,
  }));

  const { results } = await driver.fetchBody('POST', '/sync/push', { records });

  expect(results.map((result) => result.id)).toEqual(records.map((record) => record.id));
});
