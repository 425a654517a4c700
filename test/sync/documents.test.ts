import { pickDocumentInput } from '@fuel-fleet/domain/documents';
import { firstValueFrom } from 'rxjs';
import { afterEach, describe, expect, test } from 'vitest';
import { toDocument } from '../../apps/mobile/src/data/database/documents.ts';
import {
  observeCurrentDocuments,
  observeOwnerDocuments,
  observeSiblingDocuments,
} from '../../apps/mobile/src/data/queries/documents.ts';
import { observeUnreplacedRecords } from '../../apps/mobile/src/data/queries/records.ts';
import { createTestDevice, disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { addDocument, PDF_TEXT } from '../support/test-documents.ts';
import { createFleet } from '../support/test-fleet.ts';

const server = await createTestServer();
afterEach(disposeTestDevices);

/** Returns once the driver's phone has downloaded, unprompted, a document that the broker uploaded. */
async function receiveDocument() {
  const { broker, driver } = await createFleet(server);
  const device = createTestDevice(server);
  await device.signIn(driver);
  const document = await addDocument(broker, { userId: driver.user.id });
  await expect.poll(() => device.files.size).toBe(1);
  return { broker, device, document };
}

/** The first start notes which files are unused, and the second deletes them. */
async function passRetentionPeriodOffline(device) {
  device.network.setAirplaneMode(true);
  await device.restartDataLayer();
  device.services.clock.now = '2027-03-01T15:00:00.000Z';
  await device.restartDataLayer();
}

async function readDocument(device, { filePath }) {
  const response = await fetch(await device.account.fileStore.getFileUri(filePath, 'original', 'pdf'));
  return response.text();
}

test('a current document that the broker uploaded opens offline after more than 30 days', async () => {
  const { device, document } = await receiveDocument();

  await passRetentionPeriodOffline(device);

  expect(await readDocument(device, document)).toBe(PDF_TEXT);
});

test('the file of a replaced document leaves the phone after 30 days', async () => {
  const { broker, device, document } = await receiveDocument();
  await addDocument(broker, { userId: document.userId });
  await expect.poll(() => device.files.size).toBe(2);

  await passRetentionPeriodOffline(device);

  await expect(readDocument(device, document)).rejects.toMatchObject({ code: 'NETWORK_UNAVAILABLE' });
});

test('sign-out erases the downloaded documents', async () => {
  const { device } = await receiveDocument();

  await device.sessionManager.signOut();

  expect(device.files.size).toBe(0);
});

test('the page of a captive portal is not kept in place of a file', async () => {
  const { broker, driver } = await createFleet(server);
  const document = await addDocument(driver);
  const device = createTestDevice(server);
  await device.signIn(broker);
  device.network.interceptRequest = async () => new Response('<html>Accept the terms</html>');

  await expect(readDocument(device, document)).rejects.toMatchObject({ code: 'NETWORK_UNAVAILABLE' });

  expect(device.files.size).toBe(0);
});

describe("on a broker's phone with a replaced document", () => {
  async function receiveReplacement() {
    const fleet = await createFleet(server);
    const replaced = await addDocument(fleet.driver, { number: 'Replaced' });
    const current = await addDocument(fleet.driver, { number: 'Current' });
    await addDocument(fleet.broker, { number: 'Truck', truckId: fleet.truck.id, documentType: 'insurance' });
    const device = createTestDevice(server);
    await device.signIn(fleet.broker);
    return { device, account: device.account, replaced, current };
  }

  async function listNumbers(documents) {
    return (await firstValueFrom(documents)).map((document) => document.number).sort();
  }

  test('the query for the whole fleet does not read it', async () => {
    const { account } = await receiveReplacement();

    expect(await listNumbers(observeUnreplacedRecords(account.database, 'compliance_doc'))).toEqual([
      'Current',
      'Truck',
    ]);
  });

  test('it opens with the other documents of its owner', async () => {
    const { account, replaced } = await receiveReplacement();

    expect(await listNumbers(observeSiblingDocuments(account, replaced.id))).toEqual(['Current', 'Replaced']);
  });

  test('it is found when an earlier app version stored it without a lookupKey', async () => {
    const { account, replaced } = await receiveReplacement();

    await account.database.records.upsert({ ...toDocument(replaced), lookupKey: '' });

    expect(await listNumbers(observeOwnerDocuments(account, replaced.userId))).toEqual(['Current', 'Replaced']);
  });

  test.each([false, true])('deleting its replacement makes it current, with airplane mode %s', async (isOffline) => {
    const { device, account, current } = await receiveReplacement();
    device.network.setAirplaneMode(isOffline);

    await account.outbox.deleteRecord('compliance_doc', current.id, pickDocumentInput(current));
    await account.syncEngine.synchronize();

    expect(await listNumbers(observeCurrentDocuments(account))).toEqual(['Replaced', 'Truck']);
  });
});
