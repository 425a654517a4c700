import { describe, expect, test } from 'vitest';
import {
  approveLoad,
  createFleet,
  reopenLoad,
  setRate,
  signUpBroker,
  submitLoad,
  TEST_NOW,
} from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function createFleetWithApprovedLoad() {
  const fleet = await createFleet(server);
  await setRate(fleet);
  return { fleet, load: await approveLoad(fleet, await submitLoad(fleet, { bolNumber: 'BL-100' })) };
}

describe('the history of a load', () => {
  test('shows its driver who did what and why', async () => {
    const { fleet, load } = await createFleetWithApprovedLoad();
    await reopenLoad(fleet, load, 'Wrong rate');

    const { entries } = await fleet.driver.fetchBody('GET', `/loads/${load.id}/history`);

    expect(entries).toMatchObject([
      { action: 'created', actorName: 'Marc Tremblay', input: { bolNumber: 'BL-100', litres: 30_000 } },
      { action: 'approved', actorName: 'Priya Sandhu' },
      { action: 'reopened', actorName: 'Priya Sandhu', reason: 'Wrong rate', payAmount: '250.00' },
    ]);
  });

  test('holds only the pay and its week from the details of an approval', async () => {
    const { fleet, load } = await createFleetWithApprovedLoad();

    const { entries } = await fleet.driver.fetchBody('GET', `/loads/${load.id}/history`);

    expect(entries[1]).toEqual({
      id: expect.any(String),
      action: 'approved',
      actorName: 'Priya Sandhu',
      createdAt: TEST_NOW,
      payAmount: '250.00',
      payWeekStart: '2027-01-04',
    });
  });

  test('outlives the load', async () => {
    const fleet = await createFleet(server);
    const load = await submitLoad(fleet);
    await fleet.driver.pushRecord({ ...load, deleted: true });

    const { entries } = await fleet.broker.fetchBody('GET', `/loads/${load.id}/history`);

    expect(entries).toMatchObject([{ action: 'created' }, { action: 'deleted' }]);
  });
});

describe('the audit log', () => {
  test('is paged, newest first', async () => {
    const { fleet } = await createFleetWithApprovedLoad();

    const firstPage = await fleet.broker.fetchBody('GET', '/audit-entries?limit=2');
    const lastPage = await fleet.broker.fetchBody('GET', `/audit-entries?limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { recordType: 'load', action: 'approved', bolNumber: 'BL-100', actorName: 'Priya Sandhu' },
      { recordType: 'load', action: 'created', bolNumber: 'BL-100', actorName: 'Marc Tremblay' },
      { recordType: 'rate', bolNumber: null },
    ]);
  });

  test('is filtered by record type', async () => {
    const { fleet } = await createFleetWithApprovedLoad();

    const { items } = await fleet.broker.fetchBody('GET', '/audit-entries?recordType=rate');

    expect(items).toMatchObject([{ recordType: 'rate' }]);
  });

  test('holds nothing of another organisation', async () => {
    await createFleetWithApprovedLoad();
    const otherBroker = await signUpBroker(server);

    expect(await otherBroker.fetchBody('GET', '/audit-entries')).toEqual({ items: [], nextCursor: null });
  });

  test('cannot be deleted from in a tenant transaction', async () => {
    const { fleet } = await createFleetWithApprovedLoad();

    const deletion = server.dependencies.database.runTenantTransaction(fleet.orgId, ({ transaction }) =>
      transaction.deleteFrom('auditEntries').execute(),
    );

    await expect(deletion).rejects.toThrow('permission denied');
  });
});
