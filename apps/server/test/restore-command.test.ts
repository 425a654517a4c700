import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { signInAgain } from '../../../test/support/device-loads.ts';
import { signUpSubscriber } from '../../../test/support/test-billing.ts';
import { approveLoad, createFleet, setRate, signUpUser, submitLoad } from '../../../test/support/test-fleet.ts';
import { addAdjustment, closeWeek } from '../../../test/support/test-payroll.ts';
import { runAdminQuery } from '../dev/databases.ts';
import { startDevServer } from '../dev/dev-server.ts';
import { finishRestore } from '../src/modules/restore/restore.service.ts';
import { dumpDatabase } from './support/backups.ts';
import { getLatestInvoice } from './support/billing-jobs.ts';
import { createOwnedDatabase } from './support/owned-database.ts';
import { createTestServer } from './support/test-server.ts';

const { EMPTY_CLUSTER_TEST_URL } = process.env;
const server = await createTestServer();

function runOperatorCommand(databaseUrl, ...commandArguments) {
  const env = { PATH: process.env.PATH, DATABASE_URL: databaseUrl, FILE_STORAGE_DIRECTORY: server.fileDirectory };
  return promisify(execFile)(process.execPath, ['apps/server/src/cli/main.ts', ...commandArguments], { env });
}

async function startRestoredServer(dumpPath, databaseUrl) {
  await runOperatorCommand(databaseUrl, 'restore', dumpPath);
  const restoredServer = await startDevServer({
    databaseUrl,
    fileDirectory: server.fileDirectory,
    clock: server.clock,
  });
  onTestFinished(() => restoredServer.stopServer());
  return restoredServer;
}

async function issueInvoiceNumber(targetServer) {
  return (await getLatestInvoice(await signUpSubscriber(targetServer))).number;
}

async function restoreAndPullLoads({ broker }, databaseUrl) {
  const restoredServer = await startRestoredServer(await dumpDatabase(server.databaseUrl), databaseUrl);
  return (await signInAgain({ server: restoredServer, user: broker.user })).pullRecords('load');
}

test('restore keeps the pay of a load that was approved before the backup', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  await approveLoad(fleet, await submitLoad(fleet));

  const loads = await restoreAndPullLoads(fleet, await createOwnedDatabase());

  expect(loads).toMatchObject([{ status: 'approved', payAmount: '250.00', reviewFlags: [] }]);
});

test.runIf(EMPTY_CLUSTER_TEST_URL)('restore works in a cluster that has no tenant role', async () => {
  const fleet = await createFleet(server);
  const { id } = await submitLoad(fleet);
  onTestFinished(() => runAdminQuery('drop role if exists fuel_fleet_tenant', [], EMPTY_CLUSTER_TEST_URL));
  const databaseUrl = await createOwnedDatabase({ clusterUrl: EMPTY_CLUSTER_TEST_URL, roleOptions: 'createrole' });

  expect(await restoreAndPullLoads(fleet, databaseUrl)).toMatchObject([{ id }]);
});

test('restore does not reuse the number of an invoice that was issued after the backup', async () => {
  const dumpPath = await dumpDatabase(server.databaseUrl);
  await issueInvoiceNumber(server);
  const lastLostNumber = await issueInvoiceNumber(server);

  const restoredServer = await startRestoredServer(dumpPath, await createOwnedDatabase());

  expect(await issueInvoiceNumber(restoredServer)).toBeGreaterThan(lastLostNumber);
});

test('invoice numbers after a restore depend on its time, so two restores of one backup share none', async () => {
  server.clock.setNow('2050-01-01T00:00:00.000Z');

  await finishRestore(server.dependencies);

  expect(await issueInvoiceNumber(server)).toBe(757_382_401);
});

test('statement numbers after a restore exceed any that the backup can lack', async () => {
  const fleet = await createFleet(server);
  await addAdjustment(fleet);

  await finishRestore(server.dependencies);

  expect(await closeWeek({ broker: await signInAgain(fleet.broker) })).toMatchObject([{ number: 32_194_801 }]);
});

test('restore refuses to start without the variables of the file storage', async () => {
  const command = promisify(execFile)(process.execPath, ['apps/server/src/cli/main.ts', 'restore', 'fuel-fleet.dump'], {
    env: { DATABASE_URL: server.databaseUrl },
  });

  await expect(command).rejects.toThrow('FILE_STORAGE_DIRECTORY: is required');
});

test('restore refuses a database that has tables', async () => {
  const command = runOperatorCommand(server.databaseUrl, 'restore', await dumpDatabase(server.databaseUrl));

  await expect(command).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('is not empty') });
});

test('restore of a truncated dump leaves the database empty', async () => {
  const databaseUrl = await createOwnedDatabase();
  const dumpPath = await dumpDatabase(server.databaseUrl);
  await fs.truncate(dumpPath, (await fs.stat(dumpPath)).size - 100);

  await expect(runOperatorCommand(databaseUrl, 'restore', dumpPath)).rejects.toThrow('Nothing was restored');

  expect((await runAdminQuery('select from pg_stat_user_tables', [], databaseUrl)).rowCount).toBe(0);
});

test('finish-restore revokes every session', async () => {
  const { driver } = await createFleet(server);

  await runOperatorCommand(server.databaseUrl, 'finish-restore');

  expect((await driver.sendRequest('GET', '/sync/changes')).body.code).toBe('SESSION_EXPIRED');
});

test('a load that is pending in the backup is flagged once, since it may have been paid afterwards', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  await submitLoad(fleet);

  await finishRestore(server.dependencies);
  await finishRestore(server.dependencies);

  expect(await (await signInAgain(fleet.broker)).pullRecords('load')).toMatchObject([{ reviewFlags: ['restored'] }]);
});

test('an invite in the backup is void, since it may have been revoked afterwards', async () => {
  const { broker } = await createFleet(server);
  const { code } = await broker.fetchBody('POST', '/invites', { role: 'broker' });

  await finishRestore(server.dependencies);

  await expect(signUpUser(server, { fullName: 'Ali Hassan', inviteCode: code })).rejects.toThrow('INVITE_INVALID');
});
