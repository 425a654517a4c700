import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { approveLoad, createFleet, setRate, submitLoad } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

const FOURTEEN_WEEKS_AGO = '2026-10-01T15:00:00Z';

test('a pull returns only the changes after its cursor', async () => {
  const fleet = await createFleet(server);
  const { cursor } = await fleet.broker.pullChanges();
  const load = await submitLoad(fleet);

  expect((await fleet.broker.pullChanges(cursor)).records).toEqual([load]);
});

test.each([1, 2, 5])('pages of %i add up to the full pull', async (limit) => {
  const fleet = await createFleet(server);
  for (const name of ['Niagara', 'Durham', 'Simcoe']) {
    await submitLoad(fleet);
    await submitLoad(fleet);
    await fleet.broker.fetchBody('POST', '/zones', { name });
  }
  const pagedRecords = [];

  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    page = await fleet.broker.fetchBody('GET', `/sync/changes?limit=${limit}&since=${page.cursor}`);
    pagedRecords.push(...page.records);
  }

  expect(pagedRecords).toEqual((await fleet.broker.pullChanges()).records);
});

test('collection limits a pull to that collection', async () => {
  const fleet = await createFleet(server);
  const load = await submitLoad(fleet);

  expect((await fleet.driver.fetchBody('GET', '/sync/changes?collection=loads')).records).toEqual([load]);
});

test('a deleted load arrives as a tombstone', async () => {
  const fleet = await createFleet(server);
  const load = await submitLoad(fleet);
  const { cursor } = await fleet.broker.pullChanges();

  await fleet.driver.pushRecord({ ...load, deleted: true });

  expect((await fleet.broker.pullChanges(cursor)).records).toEqual([{ type: 'load', id: load.id, deleted: true }]);
});

test('a load that arrives three days late reaches the broker', async () => {
  const fleet = await createFleet(server);
  await submitLoad(fleet);
  const { cursor } = await fleet.broker.pullChanges();

  const lateLoad = await submitLoad(fleet, { loadedAt: '2027-01-05T15:00:00Z', updatedAt: '2027-01-05T15:00:00Z' });

  expect((await fleet.broker.pullChanges(cursor)).records).toEqual([lateLoad]);
});

test('a slow write is not skipped by a pull that overlaps it and a later write', async () => {
  const fleet = await createFleet(server);
  const { database } = server.dependencies;
  const slowWriteStart = Promise.withResolvers();
  const slowWriteEnd = Promise.withResolvers();
  const slowWrite = database.runTenantTransaction(fleet.orgId, async ({ transaction, orgId }) => {
    await transaction.insertInto('zones').values({ orgId, name: 'Slow' }).execute();
    slowWriteStart.resolve();
    await slowWriteEnd.promise;
  });
  await slowWriteStart.promise;
  const laterWrite = fleet.broker.fetchBody('POST', '/zones', { name: 'Later' });
  const lockWaitQuery = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(() => database.runSystemQuery(({ transaction }) => lockWaitQuery.execute(transaction)))
    .toMatchObject({ rows: [{}] });
  const { cursor } = await fleet.broker.pullChanges();

  slowWriteEnd.resolve();
  await Promise.all([slowWrite, laterWrite]);

  expect((await fleet.broker.pullChanges(cursor)).records).toMatchObject([{ name: 'Slow' }, { name: 'Later' }]);
});

test('the first pull of a broker skips settled loads older than 13 weeks', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  await approveLoad(fleet, await submitLoad(fleet, { loadedAt: FOURTEEN_WEEKS_AGO }));
  const submittedLoad = await submitLoad(fleet, { loadedAt: FOURTEEN_WEEKS_AGO });

  expect(await fleet.broker.pullRecords('load')).toEqual([submittedLoad]);
});

test('a later change to an old load reaches the broker', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  const load = await submitLoad(fleet, { loadedAt: FOURTEEN_WEEKS_AGO });
  const { cursor } = await fleet.broker.pullChanges();

  const approvedLoad = await approveLoad(fleet, load);

  expect((await fleet.broker.pullChanges(cursor)).records).toEqual([approvedLoad]);
});

test('a driver receives their whole history', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  await approveLoad(fleet, await submitLoad(fleet, { loadedAt: FOURTEEN_WEEKS_AGO }));

  expect(await fleet.driver.pullRecords('load')).toHaveLength(1);
});

test('a malformed cursor gets 400', async () => {
  const fleet = await createFleet(server);

  expect(await fleet.driver.sendRequest('GET', '/sync/changes?since=nonsense')).toMatchObject({
    statusCode: 400,
    body: { code: 'CURSOR_INVALID' },
  });
});
