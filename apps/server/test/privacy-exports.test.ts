import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { signUpSubscriber } from '../../../test/support/test-billing.ts';
import { sendMessage } from '../../../test/support/test-chat.ts';
import { addDocument, PDF_TEXT } from '../../../test/support/test-documents.ts';
import { approveLoad, createFleet, inviteMember, submitLoad } from '../../../test/support/test-fleet.ts';
import { createRatedFleet } from '../../../test/support/test-payroll.ts';
import { registerPushToken } from '../../../test/support/test-pushes.ts';
import { createTwoDriverFleet, submitSwap } from '../../../test/support/test-schedule.ts';
import { DEMO_BROKER_NAME } from '../dev/seed/demo-data.ts';
import { seedDemoFleet } from '../dev/seed/seed-demo-fleet.ts';
import { EXPORTED_TABLES } from '../src/modules/privacy/exports/exported-tables.ts';
import { listQueryValues, listTableNames } from './support/database-contents.ts';
import { signInDemoMember } from './support/demo-clients.ts';
import { buildJpeg } from './support/test-images.ts';
import { createTestServer } from './support/test-server.ts';
import { fetchZipEntries } from './support/zip-entries.ts';

const server = await createTestServer({ logLevel: 'silent' });

const UNEXPORTED_TABLES = {
  privateToMembers: ['conversations', 'messages', 'push_settings'],
  copiedToInvoices: ['subscriptions'],
  derivedFromLoads: ['income_summaries'],
  credentials: ['magic_links', 'push_tokens', 'rate_limit_counters', 'session_tombstones', 'sessions'],
  internalState: ['document_reminders', 'file_references', 'files', 'restores', 'socket_leases', 'sync_changes'],
};

function parseRows(csvText) {
  return Papa.parse(csvText, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

/** The paths and contents of all entries. */
async function fetchArchiveText(client, archivePath) {
  return JSON.stringify(await fetchZipEntries(client, archivePath));
}

test.each(['/account/export', '/organisation/export'])('%s holds no hash, token or invite code', async (exportPath) => {
  const { broker } = await createFleet(server);
  const { code } = await broker.fetchBody('POST', '/invites', { role: 'broker' });
  await registerPushToken(broker);

  expect(await fetchArchiveText(broker, exportPath)).not.toMatch(new RegExp(`argon2|hash|token|${code}`, 'i'));
});

describe('a personal export', () => {
  test('holds the profile, records, messages and files of a driver', async () => {
    const fleet = await createRatedFleet(server);
    await approveLoad(fleet, await submitLoad(fleet, { bolNumber: 'BL-20931' }));
    await sendMessage(fleet.broker, fleet.driver, { text: '=Call me, "now"' });
    const { filePath } = await addDocument(fleet.driver);

    const entries = await fetchZipEntries(fleet.driver, '/account/export');

    expect(parseRows(entries['user.csv'])).toMatchObject([{ fullName: 'Marc Tremblay' }]);
    expect(parseRows(entries['load.csv'])).toMatchObject([{ bolNumber: 'BL-20931', payAmount: '250.00' }]);
    expect(parseRows(entries['message.csv'])).toMatchObject([{ text: '\'=Call me, "now"' }]);
    expect(entries[`${filePath}.pdf`]).toBe(PDF_TEXT);
  });

  test('holds no customer price or billed amount', async () => {
    const fleet = await createRatedFleet(server);
    const route = { terminalId: fleet.terminal.id, stationId: fleet.station.id };
    await fleet.broker.fetchBody('POST', '/customer-prices', { ...route, basis: 'per_load', amount: '987.65' });
    await approveLoad(fleet, await submitLoad(fleet));

    expect(await fetchArchiveText(fleet.driver, '/account/export')).not.toMatch(/987\.65|billed/i);
  });

  test('holds no load, document or message of a colleague', async () => {
    const fleet = await createFleet(server);
    const colleague = await inviteMember(fleet.broker, 'driver');
    await submitLoad(fleet);
    await addDocument(fleet.driver);
    await sendMessage(fleet.driver, fleet.broker);

    const entries = await fetchZipEntries(colleague, '/account/export');

    expect(Object.keys(entries)).toEqual(['README.txt', 'user.csv', 'sign_in.csv']);
  });

  test('holds the swap request of a colleague without its reason', async () => {
    const fleet = await createTwoDriverFleet(server);
    const swap = await submitSwap(fleet);

    const archiveText = await fetchArchiveText(fleet.colleague, '/account/export');

    expect(archiveText).toContain(swap.id);
    expect(archiveText).not.toContain(swap.reason);
  });

  test('fails when a stored file is unreadable', async () => {
    const { driver, orgId } = await createFleet(server);
    await addDocument(driver);
    await fs.rm(path.join(server.fileDirectory, orgId), { recursive: true });

    await expect(driver.fetchBody('GET', '/account/export')).rejects.toThrow('terminated');
  });
});

describe('an organisation export', () => {
  test('covers every table that is not a listed exception', async () => {
    const exportedNames = EXPORTED_TABLES.map((table) => table.name);

    expect([...exportedNames, ...Object.values(UNEXPORTED_TABLES).flat()].sort()).toEqual(await listTableNames(server));
  });

  test('holds each load of the demo fleet once, across pages', async () => {
    const { orgId } = (await seedDemoFleet(server.dependencies)).broker;
    const expectedIds = await listQueryValues(server, sql`select id from loads where org_id = ${orgId}`);

    const entries = await fetchZipEntries(await signInDemoMember(server, DEMO_BROKER_NAME), '/organisation/export');

    expect(expectedIds.length).toBeGreaterThan(1000);
    expect(parseRows(entries['loads.csv']).map((row) => row.id)).toEqual(expectedIds);
  });

  test.each([
    ['', PDF_TEXT],
    ['?includesFiles=false', undefined],
  ])('with the query "%s" has the file content %s', async (query, expectedContent) => {
    const { broker, driver } = await createFleet(server);
    const { filePath } = await addDocument(driver);

    const entries = await fetchZipEntries(broker, `/organisation/export${query}`);

    expect(entries[`${filePath}.pdf`]).toBe(expectedContent);
  });

  test('holds no text or photo of a conversation', async () => {
    const { broker, driver } = await createFleet(server);
    const { path: photoPath } = await driver.fetchBody('PUT', `/files/${randomUUID()}`, await buildJpeg());
    await sendMessage(driver, await inviteMember(broker, 'broker'), { text: 'Between us', photoPath });

    expect(await fetchArchiveText(broker, '/organisation/export')).not.toMatch(new RegExp(`Between us|${photoPath}`));
  });

  test('holds the invoice of its own subscription only', async () => {
    await signUpSubscriber(server);
    const broker = await signUpSubscriber(server);

    const entries = await fetchZipEntries(broker, '/organisation/export');

    expect(parseRows(entries['invoices.csv'])).toMatchObject([{ customerId: broker.user.orgId }]);
  });

  test('holds nothing of another organisation', async () => {
    const otherFleet = await createFleet(server);
    const { filePath } = await addDocument(otherFleet.driver);
    const { broker } = await createFleet(server);

    const archiveText = await fetchArchiveText(broker, '/organisation/export');

    expect(archiveText).not.toMatch(new RegExp(`${otherFleet.orgId}|${filePath}`));
  });

  test.each(['driver', 'mechanic'])('is refused for a %s', async (role) => {
    const member = await inviteMember((await createFleet(server)).broker, role);

    expect((await member.sendRequest('GET', '/organisation/export')).statusCode).toBe(403);
  });
});
