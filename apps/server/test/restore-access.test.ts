import { afterEach, beforeEach, expect, inject, onTestFinished, test } from 'vitest';
import { signInAgain } from '../../../test/support/device-loads.ts';
import { requestMagicLink } from '../../../test/support/magic-links.ts';
import { TestClient } from '../../../test/support/test-client.ts';
import { createFleet, inviteMember, signUpUser, TEST_NOW, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { addAdjustment } from '../../../test/support/test-payroll.ts';
import { isPasswordValid } from '../../../test/support/test-sessions.ts';
import { startDevServer } from '../dev/dev-server.ts';
import { startTemporaryServer } from '../dev/temporary-server.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { finishRestore, importDump } from '../src/modules/restore/restore.service.ts';
import { dumpDatabase } from './support/backups.ts';
import { listTablesContaining } from './support/database-contents.ts';
import { createOwnedDatabase } from './support/owned-database.ts';

const NEW_PASSWORD = 'a new long password';

let server;
let fleet;

beforeEach(async () => {
  server = await startTemporaryServer({ now: TEST_NOW, templateName: inject('templateName') });
  fleet = await createFleet(server);
});

afterEach(() => server.stopServer());

/** Makes a backup, runs `operation`, and restores the backup into a second server with the same file storage. */
async function restoreBackupFromBefore(operation) {
  const dumpPath = await dumpDatabase(server.databaseUrl);
  await operation();
  await runQueuedJobs(server.dependencies);

  const { clock, fileDirectory } = server;
  const restoredServer = await startDevServer({ databaseUrl: await createOwnedDatabase(), fileDirectory, clock });
  onTestFinished(() => restoredServer.stopServer());
  await importDump(restoredServer.dependencies, dumpPath);
  return { restoredServer, summary: await finishRestore(restoredServer.dependencies) };
}

function canSignIn(targetServer, { session }, password = TEST_PASSWORD) {
  return isPasswordValid(new TestClient(targetServer, session), password);
}

function deactivateMember(member, broker = fleet.broker) {
  return broker.fetchBody('POST', `/users/${member.user.id}/deactivate`);
}

function changePassword(member) {
  return member.fetchBody('POST', '/auth/password', { password: TEST_PASSWORD, newPassword: NEW_PASSWORD });
}

test('a driver who was deactivated after the backup cannot sign in', async () => {
  const { restoredServer } = await restoreBackupFromBefore(() => deactivateMember(fleet.driver));

  expect(await canSignIn(restoredServer, fleet.driver)).toBe(false);
});

test('a driver who was deactivated and reactivated after the backup can sign in', async () => {
  const { restoredServer } = await restoreBackupFromBefore(async () => {
    await deactivateMember(fleet.driver);
    await runQueuedJobs(server.dependencies);
    await fleet.broker.fetchBody('POST', `/users/${fleet.driver.user.id}/reactivate`);
  });

  expect(await canSignIn(restoredServer, fleet.driver)).toBe(true);
});

test('a weekly adjustment ends in the week of the deactivation, not that of the restore', async () => {
  await addAdjustment(fleet, { weekStart: '2027-01-04', repeatUntil: '2027-02-01' });

  const { restoredServer } = await restoreBackupFromBefore(async () => {
    await deactivateMember(fleet.driver);
    server.clock.setNow('2027-01-20T15:00:00.000Z');
  });

  const broker = await signInAgain({ server: restoredServer, user: fleet.broker.user });
  expect(await broker.pullRecords('pay_adjustment')).toMatchObject([{ weekStart: '2027-01-04' }]);
});

test('an account that was deleted after the backup is erased again', async () => {
  const { restoredServer } = await restoreBackupFromBefore(() =>
    fleet.driver.fetchBody('DELETE', '/account', { password: TEST_PASSWORD }),
  );

  expect(await listTablesContaining(restoredServer, fleet.driver.user.email)).toEqual([]);
});

test('an organisation that was deleted after the backup is erased again', async () => {
  const { restoredServer } = await restoreBackupFromBefore(() =>
    fleet.broker.fetchBody('DELETE', '/organisation', {
      password: TEST_PASSWORD,
      organisationName: 'Sandhu Petroleum',
    }),
  );

  expect(await listTablesContaining(restoredServer, fleet.orgId)).toEqual([]);
});

test('a password that was changed after the backup does not work again', async () => {
  const { restoredServer } = await restoreBackupFromBefore(() => changePassword(fleet.driver));

  expect(await canSignIn(restoredServer, fleet.driver)).toBe(false);
});

test('a password that was reset after the backup does not work again', async () => {
  const { restoredServer } = await restoreBackupFromBefore(async () => {
    const { linkToken } = await requestMagicLink(server, fleet.driver.user.email, 'password_reset');
    await fleet.driver.fetchBody('POST', '/auth/link/password-reset', { linkToken, newPassword: NEW_PASSWORD });
  });

  expect(await canSignIn(restoredServer, fleet.driver)).toBe(false);
});

test('a password that was changed before the backup still works', async () => {
  await changePassword(fleet.driver);

  const { restoredServer } = await restoreBackupFromBefore(() => undefined);

  expect(await canSignIn(restoredServer, fleet.driver, NEW_PASSWORD)).toBe(true);
});

test('a fleet whose only remaining broker joined after the backup gets a broker invite', async () => {
  const { restoredServer, summary } = await restoreBackupFromBefore(async () =>
    deactivateMember(fleet.broker, await inviteMember(fleet.broker, 'broker')),
  );

  const { user } = await signUpUser(restoredServer, { fullName: 'Ali', inviteCode: summary.brokerInvites[0].code });

  expect(user).toMatchObject({ orgId: fleet.orgId, role: 'broker' });
});
