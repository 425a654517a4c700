import { afterEach, expect, test } from 'vitest';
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
