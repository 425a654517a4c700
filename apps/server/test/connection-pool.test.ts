import { expect, onTestFinished, test, vi } from 'vitest';
import { createFleet, submitLoad } from '../../../test/support/test-fleet.ts';
import { buildBaseApp } from '../src/app.ts';
import { OrganisationQueue } from '../src/database/organisation-queue.ts';
import { POOL_SIZE } from '../src/database/pool.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const { database } = server.dependencies;

/** Starts more operations than the pool has connections. None finishes before `finishBurst` is called. */
function startBurst(method, orgId) {
  const burstEnd = Promise.withResolvers();
  const operations = Array.from({ length: 3 * POOL_SIZE }, () => database[method](orgId, () => burstEnd.promise));
  function finishBurst() {
    burstEnd.resolve('finished');
    return Promise.all(operations);
  }
  onTestFinished(finishBurst);
  return { finishBurst };
}

test.each([
  ['writes', 'runTenantTransaction'],
  ['unlocked writes', 'runUnlockedTenantTransaction'],
  ['reads', 'runTenantQuery'],
])("a burst of one organisation's %s leaves connections for another", async (_kind, method) => {
  const busyFleet = await createFleet(server);
  const fleet = await createFleet(server);
  startBurst(method, busyFleet.orgId);

  expect(await submitLoad(fleet)).toMatchObject({ status: 'submitted' });
});

test("a burst of writes leaves connections for the same organisation's reads", async () => {
  const fleet = await createFleet(server);
  startBurst('runTenantTransaction', fleet.orgId);

  expect(await fleet.driver.pullRecords('zone')).toMatchObject([{ name: 'GTA West' }]);
});

test('a push that waits behind a burst is stored when the burst ends', async () => {
  const fleet = await createFleet(server);
  const { finishBurst } = startBurst('runTenantTransaction', fleet.orgId);
  const submission = submitLoad(fleet);

  await finishBurst();

  expect(await submission).toMatchObject({ status: 'submitted' });
});

test('failed writes leave the queue of their organisation', async () => {
  const fleet = await createFleet(server);
  const failWrite = () => database.runTenantTransaction(fleet.orgId, () => Promise.reject(new Error('Write failed')));

  await Promise.allSettled(Array.from({ length: POOL_SIZE }, failWrite));

  expect(await submitLoad(fleet)).toMatchObject({ status: 'submitted' });
});

test('a request that waits 15 seconds in its queue gets 503', async () => {
  const queue = new OrganisationQueue(1);
  void queue.runOperation('busy', () => new Promise(() => undefined));
  const app = await buildBaseApp(server.dependencies);
  app.get('/queued', { config: { access: 'public' }, logLevel: 'silent' }, () => {
    vi.useFakeTimers();
    const result = queue.runOperation('busy', async () => 'finished');
    vi.advanceTimersByTime(15_000).useRealTimers();
    return result;
  });

  expect((await app.inject('/queued')).statusCode).toBe(503);
});
