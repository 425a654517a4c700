import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { addDocument, buildDocument, PDF_TEXT } from '../../../test/support/test-documents.ts';
import { createFleet, inviteMember, signUpBroker } from '../../../test/support/test-fleet.ts';
import { extractPdfPages } from './support/pdf-text.ts';
import { buildJpeg } from './support/test-images.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer({ logLevel: 'silent' });

async function downloadArchive(broker, query = '') {
  const archivePath = path.join(server.fileDirectory, `${randomUUID()}.zip`);
  await fs.writeFile(archivePath, await broker.fetchBody('GET', `/documents/export?${query}`));
  const readEntry = (entryName) => execFileSync('unzip', ['-p', archivePath, entryName]);
  return {
    entryNames: execFileSync('unzip', ['-Z1', archivePath], { encoding: 'utf8' }).trim().split('\n'),
    indexText: extractPdfPages(readEntry('Index.pdf')).join(' '),
    readEntry,
  };
}

async function createDocumentedFleet() {
  const fleet = await createFleet(server);
  await addDocument(fleet.driver, { documentType: 'tdg', number: 'T-1', expiresOn: '2026-03-01' });
  await addDocument(fleet.driver, { documentType: 'tdg', number: 'T-2', expiresOn: '2029-03-01' }, await buildJpeg());
  await addDocument(fleet.broker, { truckId: fleet.truck.id, documentType: 'insurance', expiresOn: '2027-01-07' });
  return fleet;
}

test('the fleet archive holds the index and every current and replaced file', async () => {
  const { broker } = await createDocumentedFleet();

  expect((await downloadArchive(broker)).entryNames).toEqual([
    'Index.pdf',
    'Drivers/Marc-Tremblay/001-Dangerous-goods-TDG.jpg',
    'Drivers/Marc-Tremblay/002-Dangerous-goods-TDG.pdf',
    'Trucks/Unit-214/003-Insurance.pdf',
  ]);
});

test('the index of one driver lists their missing, current and replaced documents only', async () => {
  const { broker, driver } = await createDocumentedFleet();

  const { indexText } = await downloadArchive(broker, `userId=${driver.user.id}`);

  expect(indexText).toContain('Driver’s licence Missing');
  expect(indexText).toContain('Dangerous goods (TDG) T-2 2029-03-01 Valid 2027-01-08 001');
  expect(indexText).toContain('Dangerous goods (TDG) T-1 2026-03-01 Replaced 2027-01-08 002');
  expect(indexText).not.toContain('Unit 214');
});

test('the archive of one truck holds the uploaded bytes of its documents only', async () => {
  const { broker, truck } = await createDocumentedFleet();

  const { entryNames, readEntry } = await downloadArchive(broker, `truckId=${truck.id}`);

  expect(entryNames).toEqual(['Index.pdf', 'Trucks/Unit-214/001-Insurance.pdf']);
  expect(String(readEntry(entryNames[1]))).toBe(PDF_TEXT);
});

test('the fleet index keeps a deactivated driver who has documents', async () => {
  const { broker, driver } = await createDocumentedFleet();
  await broker.fetchBody('POST', `/users/${driver.user.id}/deactivate`);

  expect((await downloadArchive(broker)).indexText).toContain('Marc Tremblay (no longer active)');
});

test('the index marks a document whose file has not arrived', async () => {
  const { broker, driver } = await createFleet(server);
  await driver.pushRecord(buildDocument());

  expect((await downloadArchive(broker)).indexText).toContain('Medical 2027-01-28 Expiring 2027-01-08 Not uploaded');
});

test('slashes and dots in names do not reach the paths of the archive', async () => {
  const broker = await signUpBroker(server);
  const driver = await inviteMember(broker, 'driver', { fullName: 'J.R. O’Neil / Sr..' });
  await addDocument(driver, { documentType: 'other', name: '../First aid: CPR\\AED' });

  const { entryNames } = await downloadArchive(broker);

  expect(entryNames).toEqual(['Index.pdf', 'Drivers/J-R-ONeil-Sr/001-First-aid-CPR-AED.pdf']);
});

test('the archive of a new fleet holds nothing of another organisation', async () => {
  await createDocumentedFleet();

  const { entryNames, indexText } = await downloadArchive(await signUpBroker(server));

  expect(entryNames).toEqual(['Index.pdf']);
  expect(indexText).toContain('has no drivers or trucks');
});

test('a file that the storage has lost fails the download instead of leaving a gap', async () => {
  const { broker, orgId } = await createDocumentedFleet();
  await server.dependencies.fileStorage.deleteDirectory(orgId);

  await expect(broker.fetchBody('GET', '/documents/export')).rejects.toThrow();
});

test('a broker cannot export a driver of another organisation', async () => {
  const { driver } = await createFleet(server);
  const otherBroker = await signUpBroker(server);

  expect((await otherBroker.sendRequest('GET', `/documents/export?userId=${driver.user.id}`)).statusCode).toBe(404);
});

test.each(['driver', 'mechanic'])('a %s cannot export documents', async (role) => {
  const member = await inviteMember(await signUpBroker(server), role);

  expect((await member.sendRequest('GET', '/documents/export')).statusCode).toBe(403);
});
