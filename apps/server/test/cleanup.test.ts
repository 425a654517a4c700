import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { addMilliseconds, DAY_MS } from '@fuel-fleet/domain/calendar';
import { INVITE_VALIDITY_DAYS } from '@fuel-fleet/domain/invites';
import { expect, test } from 'vitest';
import { signInAgain } from '../../../test/support/device-loads.ts';
import { createFleet, setSubscription, submitLoad, TEST_NOW } from '../../../test/support/test-fleet.ts';
import { enqueueJob } from '../src/jobs/enqueue-job.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { SCHEDULE_CLEANUP_JOB } from '../src/modules/cleanup/cleanup.jobs.ts';
import { buildJpeg } from './support/test-images.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const { database } = server.dependencies;

async function runCleanupOnDays(...dayNumbers) {
  for (const dayNumber of dayNumbers) {
    server.clock.setNow(addMilliseconds(TEST_NOW, dayNumber * DAY_MS));
    await database.runSystemTransaction((scope) => enqueueJob(scope, SCHEDULE_CLEANUP_JOB, {}));
    await runQueuedJobs(server.dependencies);
  }
}

async function createFleetWithPhoto() {
  const fleet = await createFleet(server);
  await setSubscription(fleet, 'trial', 1000);
  const photo = await fleet.driver.fetchBody('PUT', `/files/${randomUUID()}`, await buildJpeg());
  return { fleet, photoPaths: [photo.path] };
}

async function setLoadPhotos(fleet, { id, version }, photoPaths) {
  return submitLoad(fleet, { id, version, photoPaths }, await signInAgain(fleet.driver));
}

async function countStoredFiles({ orgId }) {
  return (await fs.readdir(path.join(server.fileDirectory, orgId))).length;
}

test('a photo is kept for as long as a load names it', async () => {
  const { fleet, photoPaths } = await createFleetWithPhoto();
  await submitLoad(fleet, { photoPaths });

  await runCleanupOnDays(0, 400);

  expect((await (await signInAgain(fleet.broker)).sendRequest('GET', `/${photoPaths[0]}`)).statusCode).toBe(200);
});

test('a file that no record names is deleted after 90 days', async () => {
  const { fleet } = await createFleetWithPhoto();

  await runCleanupOnDays(0, 89);
  expect(await countStoredFiles(fleet)).toBe(1);

  await runCleanupOnDays(90);
  expect(await countStoredFiles(fleet)).toBe(0);
});

test('the 90 days start when a file loses its last reference', async () => {
  const { fleet, photoPaths } = await createFleetWithPhoto();
  const load = await submitLoad(fleet, { photoPaths });
  await runCleanupOnDays(0, 200);
  await setLoadPhotos(fleet, load, []);

  await runCleanupOnDays(200, 289);
  expect(await countStoredFiles(fleet)).toBe(1);

  await runCleanupOnDays(290);
  expect(await countStoredFiles(fleet)).toBe(0);
});

test('a reference between two runs restarts the 90 days', async () => {
  const { fleet, photoPaths } = await createFleetWithPhoto();
  await runCleanupOnDays(0, 89);
  const load = await setLoadPhotos(fleet, { id: randomUUID() }, photoPaths);
  await setLoadPhotos(fleet, load, []);

  await runCleanupOnDays(90, 179);

  expect(await countStoredFiles(fleet)).toBe(1);
});

test('only expired sessions are deleted', async () => {
  const { orgId, broker } = await createFleet(server);
  server.clock.advanceTime(DAY_MS);
  await broker.refreshSession();

  await runCleanupOnDays(90);

  const sessions = await database.runTenantQuery(orgId, ({ transaction }) =>
    transaction.selectFrom('sessions').select('userId').execute(),
  );
  expect(sessions).toEqual([{ userId: broker.user.id }]);
});

test('only unused invites that have expired are deleted', async () => {
  const { broker, driver } = await createFleet(server);
  await broker.fetchBody('POST', '/invites', { role: 'driver', label: 'Expired' });
  server.clock.advanceTime(DAY_MS);
  await broker.refreshSession();
  await broker.fetchBody('POST', '/invites', { role: 'driver', label: 'Valid' });

  await runCleanupOnDays(INVITE_VALIDITY_DAYS);

  await broker.refreshSession();
  expect(await broker.pullRecords('invite')).toMatchObject([{ usedBy: driver.user.id }, { label: 'Valid' }]);
});
