import fs from 'node:fs/promises';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import { getFileId } from '@fuel-fleet/domain/files';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { requestMagicLink } from '../../../test/support/magic-links.ts';
import { pullMessageTexts, sendMessage } from '../../../test/support/test-chat.ts';
import { addDocument } from '../../../test/support/test-documents.ts';
import {
  createFleet,
  inviteMember,
  setSubscription,
  submitLoad,
  TEST_PASSWORD,
} from '../../../test/support/test-fleet.ts';
import { approveLoadOn, closeWeek, createRatedFleet, fetchPayroll } from '../../../test/support/test-payroll.ts';
import { registerPushToken } from '../../../test/support/test-pushes.ts';
import { createShift, submitRequest } from '../../../test/support/test-schedule.ts';
import { isPasswordValid, isSessionValid, signInDevice } from '../../../test/support/test-sessions.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { PERSONAL_TABLES, RETAINED_TABLES } from '../src/modules/privacy/account-erasure.repository.ts';
import { listQueryValues, listTablesContaining } from './support/database-contents.ts';
import { buildJpeg } from './support/test-images.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function deleteAccount(client, proof = { password: TEST_PASSWORD }) {
  return client.sendRequest('DELETE', '/account', proof);
}

async function uploadPhoto(client) {
  return (await client.fetchBody('PUT', `/files/${randomUUID()}`, await buildJpeg())).path;
}

test('every table that refers to a user is either erased or retained', async () => {
  const referringTables = await listQueryValues(
    server,
    sql`select distinct replace(conrelid::regclass::text, '_', '') from pg_constraint where confrelid = 'users'::regclass`,
  );
  const handledTables = [...Object.keys(PERSONAL_TABLES), ...Object.keys(RETAINED_TABLES), 'messages', 'files'];

  expect(handledTables.map((name) => name.toLowerCase())).toEqual(expect.arrayContaining(referringTables));
});

test('a driver without pay or training records leaves only an anonymous row', async () => {
  const fleet = await createFleet(server);
  const { broker, driver } = fleet;
  await driver.fetchBody('PATCH', '/account', { phone: '905 555 0142', zoneIds: [fleet.zone.id] });
  await driver.fetchBody('POST', '/account/consent', { privacyNoticeVersion: 1 });
  await driver.pullChanges();
  await registerPushToken(driver);
  await addDocument(driver);
  await sendMessage(driver, broker);
  await createShift(fleet, { date: '2027-01-04' });
  await submitRequest(fleet);

  expect((await deleteAccount(driver)).statusCode).toBe(204);

  expect(await listTablesContaining(server, driver.user.id)).toEqual(['sync_changes', 'users']);
  expect(await listTablesContaining(server, driver.user.email)).toEqual([]);
  expect(await broker.pullRecords('user')).toContainEqual(
    expect.objectContaining({ fullName: 'Deleted account', email: '', phone: null, zoneIds: [], isErased: true }),
  );
});

test('the fleet keeps the pay of a deleted driver under their name', async () => {
  const fleet = await createRatedFleet(server);
  await approveLoadOn(fleet, '2026-12-29');
  await closeWeek(fleet);

  await deleteAccount(fleet.driver);

  expect((await fetchPayroll(fleet.broker)).drivers).toMatchObject([{ fullName: 'Marc Tremblay', total: '250.00' }]);
  expect(await fleet.broker.pullRecords('user')).toContainEqual(
    expect.objectContaining({ fullName: 'Marc Tremblay', isErased: true }),
  );
});

test('only training documents remain', async () => {
  const { broker, driver } = await createFleet(server);
  for (const documentType of ['licence', 'tdg', 'whmis', 'cfa', 'medical', 'other']) {
    await addDocument(driver, { documentType });
  }

  await deleteAccount(driver);

  const documents = await broker.pullRecords('compliance_doc');
  expect(documents.map((document) => document.documentType).sort()).toEqual(['cfa', 'tdg', 'whmis']);
});

test('only the files of loads and training documents remain in storage', async () => {
  const fleet = await createFleet(server);
  const { broker, driver } = fleet;
  const { photoPaths } = await submitLoad(fleet, { photoPaths: [await uploadPhoto(driver)] });
  const { filePath } = await addDocument(driver, { documentType: 'tdg' });
  await addDocument(broker, { userId: driver.user.id, documentType: 'medical' });
  await sendMessage(broker, driver, { photoPath: await uploadPhoto(broker) });
  await uploadPhoto(driver);

  await deleteAccount(driver);
  await runQueuedJobs(server.dependencies);

  const storedIds = await fs.readdir(path.join(server.fileDirectory, fleet.orgId));
  expect(storedIds.sort()).toEqual([...photoPaths, filePath].map(getFileId).sort());
});

test('the phone of the broker receives tombstones for the conversation', async () => {
  const { broker, driver } = await createFleet(server);
  const message = await sendMessage(broker, driver);
  const { cursor } = await broker.pullChanges();

  await deleteAccount(driver);

  const { records } = await broker.pullChanges(cursor);
  expect(records).toContainEqual({ type: 'message', id: message.id, deleted: true });
  expect(records).toContainEqual({ type: 'conversation', id: message.conversationId, deleted: true });
});

test('the data of a colleague is unchanged', async () => {
  const { broker, driver } = await createFleet(server);
  const colleague = await inviteMember(broker, 'driver');
  const medical = await addDocument(colleague);
  await sendMessage(broker, colleague, { text: 'Call me' });

  await deleteAccount(driver);

  expect(await pullMessageTexts(colleague)).toEqual(['Call me']);
  expect(await colleague.pullRecords('compliance_doc')).toEqual([medical]);
});

test('a truck document outlives the broker who uploaded it', async () => {
  const { broker, truck } = await createFleet(server);
  const successor = await inviteMember(broker, 'broker');
  const { filePath } = await addDocument(broker, { truckId: truck.id, documentType: 'insurance' });

  await deleteAccount(broker);
  await runQueuedJobs(server.dependencies);

  expect(await isSessionValid(broker)).toBe(false);
  expect((await successor.sendRequest('GET', `/${filePath}`)).statusCode).toBe(200);
});

test('another phone of the user learns that the account is gone', async () => {
  const { driver } = await createFleet(server);
  const tablet = await signInDevice(driver, 'iPad');

  await deleteAccount(driver);

  await expect(tablet.refreshSession()).rejects.toThrow('ACCOUNT_DEACTIVATED');
});

test('a deleted account cannot be reactivated', async () => {
  const { broker, driver } = await createFleet(server);
  await deleteAccount(driver);

  const response = await broker.sendRequest('POST', `/users/${driver.user.id}/reactivate`);

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'ACCOUNT_ERASED' } });
});

test('a broker cannot write a phone number back to a deleted account', async () => {
  const { broker, driver } = await createFleet(server);
  await deleteAccount(driver);

  const response = await broker.sendRequest('PATCH', `/users/${driver.user.id}`, { phone: '416 555 0100' });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'ACCOUNT_ERASED' } });
});

test('an e-mail code deletes an account in a read-only fleet', async () => {
  const fleet = await createFleet(server);
  await setSubscription(fleet, 'past_due');
  const { emailCode } = await requestMagicLink(server, fleet.driver.user.email, 'confirmation');

  await deleteAccount(fleet.driver, { emailCode });

  expect(await isPasswordValid(fleet.driver, TEST_PASSWORD)).toBe(false);
});

test.each([[{ password: 'a wrong guess' }], [{}], [null]])('the proof %o deletes nothing', async (proof) => {
  const { driver } = await createFleet(server);

  expect((await deleteAccount(driver, proof)).statusCode).toBe(422);
  expect(await isSessionValid(driver)).toBe(true);
});

test('the last broker cannot delete their account', async () => {
  const { broker } = await createFleet(server);

  expect(await deleteAccount(broker)).toMatchObject({ statusCode: 409, body: { code: 'LAST_BROKER' } });
});
