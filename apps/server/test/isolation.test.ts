import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  buildLoad,
  createFleet,
  inviteMember,
  setRate,
  submitLoad,
  TEST_NOW,
} from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const { database } = server.dependencies;

async function listPulledTypes(client) {
  const { records } = await client.pullChanges();
  return [...new Set(records.map((record) => record.type))].sort();
}

describe('another organisation', () => {
  test.each(['broker', 'driver'])('pulls none of the records of a fleet as a %s', async (role) => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    await submitLoad(fleet);
    const fleetRecordIds = (await fleet.broker.pullChanges()).records.map((record) => record.id);
    const otherFleet = await createFleet(server);

    const { records } = await otherFleet[role].pullChanges();

    expect(records.filter((record) => fleetRecordIds.includes(record.id))).toEqual([]);
  });

  test('cannot overwrite a load by reusing its id', async () => {
    const fleet = await createFleet(server);
    const load = await submitLoad(fleet);

    await submitLoad(await createFleet(server), { id: load.id, version: load.version });

    expect(await fleet.broker.pullRecords('load')).toEqual([load]);
  });

  test('cannot reference a station in a load', async () => {
    const { station } = await createFleet(server);
    const otherFleet = await createFleet(server);

    const result = await otherFleet.driver.pushRecord(buildLoad(otherFleet, { stationId: station.id }));

    expect(result.code).toBe('REFERENCE_NOT_FOUND');
  });

  test('cannot reference a zone in a terminal', async () => {
    const { zone } = await createFleet(server);
    const otherFleet = await createFleet(server);

    const response = await otherFleet.broker.sendRequest('POST', '/terminals', {
      name: 'A',
      city: 'B',
      zoneId: zone.id,
    });

    expect(response).toMatchObject({ statusCode: 422, body: { code: 'REFERENCE_NOT_FOUND' } });
  });

  test('cannot approve a load', async () => {
    const load = await submitLoad(await createFleet(server));
    const otherFleet = await createFleet(server);

    const response = await otherFleet.broker.sendRequest('POST', `/loads/${load.id}/approve`, { version: 1 });

    expect(response.statusCode).toBe(404);
  });
});

describe('a driver', () => {
  test('receives only the id and name of a colleague', async () => {
    const fleet = await createFleet(server);
    const colleague = await inviteMember(fleet.broker, 'driver');
    await submitLoad(fleet, {}, colleague);

    const { records } = await fleet.driver.pullChanges();

    expect(records.filter((record) => JSON.stringify(record).includes(colleague.user.id))).toEqual([
      { type: 'colleague', id: colleague.user.id, fullName: 'Ali Hassan' },
    ]);
  });

  test('receives no company contact address', async () => {
    const fleet = await createFleet(server);

    const [company] = await fleet.driver.pullRecords('company');

    expect(company).not.toHaveProperty('contactEmail');
  });

  test('receives no invite', async () => {
    const fleet = await createFleet(server);

    expect(await listPulledTypes(fleet.driver)).not.toContain('invite');
  });

  test.each([{ notes: 'Edited' }, { deleted: true }])(
    'gets 403 and no record for %j on the load of a colleague',
    async (fields) => {
      const fleet = await createFleet(server);
      const { id } = await submitLoad(fleet, {}, await inviteMember(fleet.broker, 'driver'));

      const result = await fleet.driver.pushRecord(buildLoad(fleet, { id, version: 1, ...fields }));

      expect(result).toEqual({ id, statusCode: 403, code: 'NOT_PERMITTED', message: expect.any(String) });
    },
  );

  test.each([{ payAmount: '9999.00' }, { status: 'approved' }, { driverId: randomUUID() }])(
    'cannot push a load with %j',
    async (fields) => {
      const fleet = await createFleet(server);

      expect((await fleet.driver.pushRecord(buildLoad(fleet, fields))).statusCode).toBe(403);
    },
  );

  test.each([
    'organisation',
    'user',
    'colleague',
    'broker_contact',
    'invite',
    'zone',
    'company',
    'truck',
    'terminal',
    'station',
    'rate',
    'tax_rate',
    'driver_tax_setting',
    'constructor',
  ])('cannot push a record of type %s', async (type) => {
    const { driver } = await createFleet(server);

    expect((await driver.pushRecord({ type, id: driver.user.id, updatedAt: TEST_NOW })).statusCode).toBe(403);
  });

  test.each(['/invites', '/zones', '/companies', '/trucks', '/terminals', '/stations', '/rates', '/loads/1/approve'])(
    'cannot POST %s',
    async (path) => {
      const { driver } = await createFleet(server);

      expect((await driver.sendRequest('POST', path, {})).statusCode).toBe(403);
    },
  );
});

test('a mechanic receives no fleet data', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  await submitLoad(fleet);

  const mechanic = await inviteMember(fleet.broker, 'mechanic');

  expect(await listPulledTypes(mechanic)).toEqual(['broker_contact', 'organisation', 'user']);
});

test('a mechanic receives neither the tax rate nor the state of payroll', async () => {
  const fleet = await createFleet(server);
  await fleet.broker.fetchBody('POST', '/payroll/weeks/2026-12-28/close');

  const mechanic = await inviteMember(fleet.broker, 'mechanic');

  const [{ hstRate, firstOpenWeekStart }] = await mechanic.pullRecords('organisation');
  expect({ hstRate, firstOpenWeekStart }).toEqual({ hstRate: undefined, firstOpenWeekStart: null });
});

describe('row-level security', () => {
  test('hides other organisations from a query without a filter', async () => {
    await createFleet(server);
    const fleet = await createFleet(server);

    const rows = await database.runTenantQuery(fleet.orgId, ({ transaction }) =>
      transaction.selectFrom('stations').select('id').execute(),
    );

    expect(rows).toEqual([{ id: fleet.station.id }]);
  });

  test('refuses a row for another organisation', async () => {
    const otherFleet = await createFleet(server);
    const fleet = await createFleet(server);

    const insertion = database.runTenantTransaction(fleet.orgId, ({ transaction }) =>
      transaction.insertInto('zones').values({ orgId: otherFleet.orgId, name: 'North' }).execute(),
    );

    await expect(insertion).rejects.toThrow('row-level security');
  });

  test('covers every table that the tenant role can use', async () => {
    const { rows } = await database.runSystemQuery(({ transaction }) =>
      sql`
        select relname from pg_class
        where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity
          and has_table_privilege('fuel_fleet_tenant', oid, 'select, insert, update, delete')
      `.execute(transaction),
    );

    expect(rows).toEqual([]);
  });
});
