import {
  createDevice,
  fillField,
  launchApp,
  openTab,
  pickDateTime,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { addDocument, PDF_TEXT } from '../support/test-documents.ts';
import { createFleet } from '../support/test-fleet.ts';

/** Opens the Documents tab of a driver who has one document. */
async function openDocuments(fields = {}) {
  const fleet = await createFleet(server);
  await addDocument(fleet.driver, fields);
  const device = await renderApp(fleet.driver);
  await openTab('Documents');
  return { ...fleet, device };
}

async function chooseFile(device, parts) {
  device.services.documentPicker.setNextDocument('card.pdf', new Blob(parts, { type: 'application/pdf' }));
  await pressButton('PDF');
}

async function chooseExpiryDate(date) {
  await pressText('Expiry date');
  await pickDateTime(date);
}

async function saveWithPdf(device, expiresOn) {
  await chooseFile(device, [PDF_TEXT]);
  await screen.findByText('Open PDF');
  await chooseExpiryDate(expiresOn);
  await pressButton('Save document');
}

test('a replacement saved offline survives a restart and reaches the broker with its PDF', async () => {
  const { broker, device } = await openDocuments();
  device.network.setAirplaneMode(true);
  await pressButton('Replace Medical');
  await saveWithPdf(device, '2029-01-28');
  await screen.findByText('Local');

  await quitApp(device);
  device.network.setAirplaneMode(false);
  await launchApp(device);

  await waitFor(async () =>
    expect(await broker.pullRecords('compliance_doc')).toContainEqual(
      expect.objectContaining({ expiresOn: '2029-01-28', fileFormat: 'pdf', missingFileIds: [] }),
    ),
  );
});

test('the form says offline that it can be finished', async () => {
  const { device } = await openDocuments();
  device.network.setAirplaneMode(true);

  await pressButton('Replace Medical');

  expect(await screen.findByText('You can still finish this. It will send by itself.')).toBeOnTheScreen();
});

test('the offline banner counts a document and its PDF as one document', async () => {
  const { device } = await openDocuments();
  device.network.setAirplaneMode(true);
  await pressButton('Replace Medical');

  await saveWithPdf(device, '2029-01-28');

  await screen.findByText('Local');
  expect(screen.getByText('1 document is saved on this phone and will send by itself.')).toBeOnTheScreen();
});

test('replacing an "other" document shows the new one, with the old one in its history', async () => {
  const { device } = await openDocuments({ documentType: 'other', name: 'First aid' });
  await pressText('First aid');
  await pressButton('Replace');

  await saveWithPdf(device, '2029-01-28');

  expect(await screen.findByText('Valid until Jan 28')).toBeOnTheScreen();
  expect(screen.getByText('Expires Jan 28, 2029')).toBeOnTheScreen();
});

test.each([
  ['too large', [PDF_TEXT, new Uint8Array(15 * 1024 * 1024)], /^That file is over 15 MB/],
  ['neither an image nor a PDF', ['name,expiry'], /^That file isn’t a photo or a PDF/],
])('a file that is %s is refused, and the form keeps its values', async (_name, parts, expectedMessage) => {
  const { device } = await openDocuments();
  await pressButton('Add document: WHMIS');
  await fillField('Number (optional)', 'W-4471');
  await chooseExpiryDate('2028-03-01');

  await chooseFile(device, parts);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Number (optional)')).toHaveDisplayValue('W-4471');
  expect(screen.getByText('Wednesday, Mar 1, 2028')).toBeOnTheScreen();
});

test('saving without a file or a date names both', async () => {
  await openDocuments();
  await pressButton('Add another document');

  await pressButton('Save document');

  expect(await screen.findByText('Add a photo or PDF of the document.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a valid date.')).toBeOnTheScreen();
});

test('a current PDF that was never viewed opens in airplane mode', async () => {
  const { device } = await openDocuments();
  await waitFor(() => expect(device.files.size).toBe(1));
  device.network.setAirplaneMode(true);

  await pressText('Medical');
  await pressText('Open PDF');

  const [{ uri }] = device.services.documentViewer.viewedDocuments;
  expect(await (await fetch(uri)).text()).toBe(PDF_TEXT);
});

test('a mistyped expiry date can be corrected', async () => {
  await openDocuments();
  await pressText('Medical');
  await pressButton('Edit');

  await chooseExpiryDate('2028-01-28');
  await pressButton('Save document');

  expect(await screen.findByText('Expires Jan 28, 2028')).toBeOnTheScreen();
});

test('deleting a mistaken document makes its type missing again', async () => {
  await openDocuments();
  await pressText('Medical');

  await pressButton('Delete document');
  await pressButton('Delete');

  expect(await screen.findByLabelText('Add document: Medical')).toBeOnTheScreen();
});

test('a reminder from the broker appears on the tab without a push', async () => {
  const { broker, driver } = await openDocuments();

  await broker.fetchBody('POST', '/document-requests', { userIds: [driver.user.id] });

  expect(await screen.findByText('Your broker asked you to update your documents')).toBeOnTheScreen();
});

test.each([
  ['the driver', 'their checklist', (fleet) => fleet.driver.user.id, 'Needs attention'],
  ['no document', 'an explanation', (fleet) => fleet.zone.id, 'This document isn’t here'],
])('a push whose id names %s opens %s', async (_subject, _result, getId, expectedText) => {
  const fleet = await createFleet(server);
  const device = createDevice();
  await renderApp(fleet.driver, device);

  device.services.pushService.tapPush({ type: 'doc_expiry', id: getId(fleet) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a push opens, from a cold start, a document that has not synced yet', async () => {
  const { broker, driver, device } = await openDocuments();
  await quitApp(device);
  const { id } = await addDocument(broker, { userId: driver.user.id, documentType: 'cfa', number: 'CFA-9041' });
  device.services.pushService.tapPush({ type: 'doc_expiry', id });

  await launchApp(device);

  expect(await screen.findByText('CFA-9041')).toBeOnTheScreen();
});
