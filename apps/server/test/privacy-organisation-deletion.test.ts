import fs from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addDocument } from '../../../test/support/test-documents.ts';
import { createFleet, submitLoad, TEST_NOW, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { isSessionValid } from '../../../test/support/test-sessions.ts';
import { DEMO_BROKER_NAME, DEMO_ORGANISATION_NAME, DEMO_PASSWORD } from '../dev/seed/demo-data.ts';
import { seedDemoFleet } from '../dev/seed/seed-demo-fleet.ts';
import { JOB_DEFINITIONS } from '../src/jobs/job-definitions.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { listQueryValues, listTableNames, listTablesContaining } from './support/database-contents.ts';
import { signInDemoMember } from './support/demo-clients.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function deleteOrganisation(client, fields = {}) {
  const body = { password: TEST_PASSWORD, organisationName: 'sandhu petroleum', ...fields };
  return client.sendRequest('DELETE', '/organisation', body);
}

test('only the listed tables lack the org_id column by which deletion finds rows', async () => {
  const tenantTables = await listQueryValues(
    server,
    sql`select table_name from information_schema.columns where column_name = 'org_id'`,
  );

  expect((await listTableNames(server)).filter((name) => !tenantTables.includes(name))).toEqual([
    'invoices',
    'magic_links',
    'organisations',
    'rate_limit_counters',
    'restores',
    'session_tombstones',
  ]);
});

test('deleting the demo fleet leaves no row and no file', async () => {
  const { orgId } = (await seedDemoFleet(server.dependencies)).broker;
  const broker = await signInDemoMember(server, DEMO_BROKER_NAME);

  await deleteOrganisation(broker, { password: DEMO_PASSWORD, organisationName: DEMO_ORGANISATION_NAME });
  await runQueuedJobs(server.dependencies);

  expect(await listTablesContaining(server, orgId)).toEqual([]);
  expect(await fs.readdir(server.fileDirectory)).not.toContain(orgId);
});

test('another organisation keeps its records and files', async () => {
  const otherFleet = await createFleet(server);
  await submitLoad(otherFleet);
  const { filePath } = await addDocument(otherFleet.driver);
  const expectedPage = await otherFleet.broker.pullChanges();

  expect((await deleteOrganisation((await createFleet(server)).broker)).statusCode).toBe(204);
  await runQueuedJobs(server.dependencies);

  expect(await otherFleet.broker.pullChanges()).toEqual(expectedPage);
  expect((await otherFleet.broker.sendRequest('GET', `/${filePath}`)).statusCode).toBe(200);
});

test.each(JOB_DEFINITIONS)('the job $name succeeds after its organisation is deleted', async (job) => {
  const { orgId, broker } = await createFleet(server);
  const { id } = broker.user;
  const ids = {
    orgId,
    id,
    userId: id,
    driverId: id,
    actorId: id,
    sessionId: id,
    fileIds: [id],
    directoryKeys: [orgId],
  };
  const payload = { ...ids, event: 'schedule_changed', weekStart: '2027-01-04', language: 'en', changedAt: TEST_NOW };
  await deleteOrganisation(broker);

  await expect(job.runJob(server.dependencies, payload)).resolves.toBeUndefined();
});

test('the phone of a driver learns that the account is gone', async () => {
  const { broker, driver } = await createFleet(server);

  await deleteOrganisation(broker);

  await expect(driver.refreshSession()).rejects.toThrow('ACCOUNT_DEACTIVATED');
});

test.each([
  ['driver', {}, 'NOT_PERMITTED'],
  ['broker', { password: 'a wrong guess' }, 'PASSWORD_INCORRECT'],
  ['broker', { organisationName: 'Sandhu' }, 'ORGANISATION_NAME_MISMATCH'],
])('a %s who sends %o deletes nothing', async (role, fields, expectedCode) => {
  const client = (await createFleet(server))[role];

  expect((await deleteOrganisation(client, fields)).body.code).toBe(expectedCode);
  expect(await isSessionValid(client)).toBe(true);
});
