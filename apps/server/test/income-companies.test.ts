import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { approveLoad, reopenLoad, submitLoad } from '../../../test/support/test-fleet.ts';
import { createPricedFleet, fetchIncomeLoads, fetchInsights } from '../../../test/support/test-insights.ts';
import { approveLoadOn } from '../../../test/support/test-payroll.ts';
import { up as applyMigration } from '../src/database/migrations/0210-income-summaries.ts';
import { listQueryValues } from './support/database-contents.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function createFleetWithLoad() {
  const fleet = await createPricedFleet(server);
  return { ...fleet, load: await approveLoadOn(fleet, '2027-01-05') };
}

async function moveStationToNewCompany({ broker, station }) {
  const company = await broker.fetchBody('POST', '/companies', { name: 'Northline' });
  await broker.fetchBody('PUT', `/stations/${station.id}`, { ...station, companyId: company.id });
  return company;
}

describe('after a station moves to another company', () => {
  test('each load counts for the company that had the station at its approval', async () => {
    const fleet = await createFleetWithLoad();
    const newCompany = await moveStationToNewCompany(fleet);
    await approveLoadOn(fleet, '2027-01-06');
    await approveLoadOn(fleet, '2027-01-07');

    expect(await fetchInsights(fleet)).toMatchObject({
      companies: [
        { key: newCompany.id, income: '800.00' },
        { key: fleet.company.id, income: '400.00' },
      ],
      routes: [{ income: '1200.00' }],
    });
  });

  test('the loads behind the former company’s figure stay the same', async () => {
    const fleet = await createFleetWithLoad();
    await moveStationToNewCompany(fleet);
    await approveLoadOn(fleet, '2027-01-06');

    expect(await fetchIncomeLoads(fleet, `companyId=${fleet.company.id}`)).toMatchObject([{ id: fleet.load.id }]);
  });

  test('a load that is reopened and approved again counts for the new company', async () => {
    const fleet = await createFleetWithLoad();
    const newCompany = await moveStationToNewCompany(fleet);

    await approveLoad(fleet, await reopenLoad(fleet, fleet.load));

    expect((await fetchInsights(fleet)).companies).toMatchObject([{ key: newCompany.id }]);
  });

  test('the former company cannot be deleted while it has an approved load', async () => {
    const fleet = await createFleetWithLoad();
    await moveStationToNewCompany(fleet);

    const response = await fleet.broker.sendRequest('DELETE', `/companies/${fleet.company.id}`);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'RECORD_IN_USE' } });
  });

  test('the former company can be deleted once its load is reopened', async () => {
    const fleet = await createFleetWithLoad();
    await moveStationToNewCompany(fleet);
    await reopenLoad(fleet, fleet.load);

    expect((await fleet.broker.sendRequest('DELETE', `/companies/${fleet.company.id}`)).statusCode).toBe(204);
  });
});

describe('the migration that adds loads.company_id', () => {
  /** Removes what the migration added, so that it meets the existing loads as it did in an upgrade. */
  function repeatMigration() {
    return server.dependencies.database.runSystemTransaction(async ({ transaction }) => {
      await sql`
        drop table income_summaries;
        alter table loads drop column company_id;
        create index loads_income on loads (org_id);
      `.execute(transaction);
      await applyMigration(transaction);
    });
  }

  test('gives each approved load its station’s company', async () => {
    const fleet = await createFleetWithLoad();
    await submitLoad(fleet);

    await repeatMigration();

    const query = sql`select id from loads where company_id = ${fleet.company.id}`;
    expect(await listQueryValues(server, query)).toEqual([fleet.load.id]);
  });

  test('sends no load to the phones again, and later changes still sync', async () => {
    const fleet = await createFleetWithLoad();
    const { cursor } = await fleet.driver.pullChanges();

    await repeatMigration();
    const newLoad = await submitLoad(fleet);

    const { records } = await fleet.driver.fetchBody('GET', `/sync/changes?since=${cursor}`);
    expect(records).toMatchObject([{ id: newLoad.id }]);
  });
});
