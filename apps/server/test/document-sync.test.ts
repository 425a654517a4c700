import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addDocument, buildDocument, PDF_TEXT } from '../../../test/support/test-documents.ts';
import { createFleet, inviteMember, signUpBroker } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

test('a document that a driver adds reaches the broker, with the format of its bytes', async () => {
  const { broker, driver } = await createFleet(server);

  await addDocument(driver, { number: ' M-1 ' });

  expect(await broker.pullRecords('compliance_doc')).toMatchObject([
    { userId: driver.user.id, documentType: 'medical', number: 'M-1', fileFormat: 'pdf', missingFileIds: [] },
  ]);
});

test('a driver opens the file that the broker uploaded for them', async () => {
  const { broker, driver } = await createFleet(server);
  await addDocument(broker, { userId: driver.user.id });

  const [{ filePath }] = await driver.pullRecords('compliance_doc');

  expect(String(await driver.fetchBody('GET', `/${filePath}`))).toBe(PDF_TEXT);
});

test('a repeated push makes one document', async () => {
  const { driver } = await createFleet(server);
  const document = buildDocument();
  await driver.pushRecord(document);

  await driver.pushRecord(document);

  expect(await driver.pullRecords('compliance_doc')).toMatchObject([{ version: 1 }]);
});

test('of two documents added at one instant, the later arrival is newer', async () => {
  const { driver } = await createFleet(server);
  await addDocument(driver);

  expect(await addDocument(driver)).toMatchObject({ uploadedAt: '2027-01-08T15:00:00.001Z' });
});

test('an upload time far in the future becomes the time of the server', async () => {
  const { driver } = await createFleet(server);

  const document = await addDocument(driver, { uploadedAt: '2031-01-01T00:00:00.000Z' });

  expect(document.uploadedAt).toBe('2027-01-08T15:00:00.000Z');
});

test.each([
  ['expiresOn', '2027-02-30'],
  ['documentType', 'passport'],
  ['documentType', 'insurance'],
  ['number', 'a\0b'],
  ['filePath', 'card.pdf'],
])('%s=%j is refused with a field error', async (field, value) => {
  const { driver } = await createFleet(server);

  const result = await driver.pushRecord(buildDocument({ [field]: value }));

  expect([result.statusCode, Object.keys(result.fieldErrors)]).toEqual([422, [field]]);
});

test('a document from a broker that names no owner is refused', async () => {
  const broker = await signUpBroker(server);

  expect(await broker.pushRecord(buildDocument())).toMatchObject({ fieldErrors: { userId: 'REQUIRED' } });
});

test('the broker corrects the expiry date of a document', async () => {
  const { broker, driver } = await createFleet(server);
  const document = await addDocument(driver);

  await broker.pushRecord({ ...document, expiresOn: '2028-01-28' });

  expect(await driver.pullRecords('compliance_doc')).toMatchObject([{ expiresOn: '2028-01-28', version: 2 }]);
});

test('the file of a saved document cannot change', async () => {
  const { driver } = await createFleet(server);
  const document = await addDocument(driver);

  const result = await driver.pushRecord({ ...document, filePath: `files/${randomUUID()}` });

  expect(result).toMatchObject({ statusCode: 409, code: 'DOCUMENT_IMMUTABLE' });
});

test('a delayed push does not recreate a deleted document', async () => {
  const { driver } = await createFleet(server);
  const document = await addDocument(driver);
  await driver.pushRecord({ ...document, deleted: true });

  await driver.pushRecord({ ...document, updatedAt: '2027-01-08T15:01:00.000Z' });

  expect(await driver.pullRecords('compliance_doc')).toEqual([]);
});

test('a TDG certificate that expired a year ago cannot be deleted', async () => {
  const { broker, driver } = await createFleet(server);
  const fields = { documentType: 'tdg', expiresOn: '2026-01-08', uploadedAt: '2023-01-08T15:00:00.000Z' };
  const document = await addDocument(driver, fields);

  expect(await broker.pushRecord({ ...document, deleted: true })).toMatchObject({ code: 'DOCUMENT_RETAINED' });
});

test('a driver cannot edit a document that the broker added', async () => {
  const { broker, driver } = await createFleet(server);
  const document = await addDocument(broker, { userId: driver.user.id });

  expect(await driver.pushRecord({ ...document, expiresOn: '2030-01-01' })).toMatchObject({ statusCode: 403 });
});

test('a driver cannot add a truck document', async () => {
  const { driver, truck } = await createFleet(server);

  const result = await driver.pushRecord(buildDocument({ truckId: truck.id, documentType: 'insurance' }));

  expect(result.statusCode).toBe(403);
});

test('a driver can read neither a truck document nor its file', async () => {
  const { broker, driver, truck } = await createFleet(server);
  const { filePath } = await addDocument(broker, { truckId: truck.id, documentType: 'insurance' });

  expect(await driver.pullRecords('compliance_doc')).toEqual([]);
  expect((await driver.sendRequest('GET', `/${filePath}`)).statusCode).toBe(404);
});

test('a document that names the file of a colleague is refused', async () => {
  const { broker, driver } = await createFleet(server);
  const { filePath } = await addDocument(await inviteMember(broker, 'driver'));

  expect((await driver.pushRecord(buildDocument({ filePath }))).statusCode).toBe(403);
});

describe.each([
  ['another driver', (broker) => inviteMember(broker, 'driver'), 403],
  ['a mechanic', (broker) => inviteMember(broker, 'mechanic'), 403],
  ['the broker of another organisation', () => signUpBroker(server), 422],
])('%s', (_name, createOutsider, expectedStatusCode) => {
  async function createScenario() {
    const { broker, driver } = await createFleet(server);
    return { broker, driver, document: await addDocument(driver), outsider: await createOutsider(broker) };
  }

  test('pulls neither the documents nor the reminders of a driver', async () => {
    const { broker, driver, outsider } = await createScenario();
    await broker.fetchBody('POST', '/document-requests', { userIds: [driver.user.id] });

    const { records } = await outsider.pullChanges();

    expect(records.filter(({ type }) => type === 'compliance_doc' || type === 'document_request')).toEqual([]);
  });

  test('cannot open the file of a document', async () => {
    const { document, outsider } = await createScenario();

    expect((await outsider.sendRequest('GET', `/${document.filePath}`)).statusCode).toBe(404);
  });

  test('cannot add a document for the driver', async () => {
    const { driver, outsider } = await createScenario();

    expect((await outsider.pushRecord(buildDocument({ userId: driver.user.id }))).statusCode).toBe(expectedStatusCode);
  });

  test('cannot delete a document, and learns nothing from trying', async () => {
    const { driver, document, outsider } = await createScenario();

    const result = await outsider.pushRecord({ ...document, deleted: true });

    expect(result.record?.expiresOn).toBeUndefined();
    expect(await driver.pullRecords('compliance_doc')).toEqual([document]);
  });
});
