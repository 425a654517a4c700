import {
  fillField,
  pickDateTime,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { addDocument } from '../support/test-documents.ts';
import { createFleet, inviteMember, submitLoad } from '../support/test-fleet.ts';

/** The truck has an expired document, Marc an expiring one, and Ali none. */
async function openCompliance() {
  const fleet = await createFleet(server);
  await inviteMember(fleet.broker, 'driver', { fullName: 'Ali Hassan' });
  await addDocument(fleet.driver);
  await addDocument(fleet.broker, { truckId: fleet.truck.id, documentType: 'insurance', expiresOn: '2027-01-07' });
  const device = await renderApp(fleet.broker);
  await pressButton('Documents expiring: 1');
  await screen.findByText('Needs attention');
  return { ...fleet, device };
}

function listOwnerNames() {
  return screen.queryAllByText(/^(Ali Hassan|Marc Tremblay|Unit 214)$/).map((element) => element.props.children);
}

test('the grid orders expired before expiring before missing', async () => {
  await openCompliance();

  await waitFor(() => expect(listOwnerNames()).toEqual(['Unit 214', 'Marc Tremblay', 'Ali Hassan']));
});

test('the Expiring filter keeps only the owners of an expiring document', async () => {
  await openCompliance();

  await pressButton('Expiring');

  await waitFor(() => expect(listOwnerNames()).toEqual(['Marc Tremblay']));
});

test('the Drivers filter leaves a truck’s document out of the summary', async () => {
  await openCompliance();

  await pressButton('Drivers');

  expect(await screen.findByLabelText('Expired: 0')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openCompliance();

  await fillField('Search', 'nobody');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('a document that the broker adds from a missing cell reaches the driver', async () => {
  const { driver } = await openCompliance();
  await pressButton('Marc Tremblay, CFA card: Missing');
  await pressButton('Gallery');
  await screen.findByLabelText('Open photo 1');
  await pressText('Expiry date');
  await pickDateTime('2029-05-01');

  await pressButton('Save document');

  await waitFor(async () =>
    expect(await driver.pullRecords('compliance_doc')).toContainEqual(
      expect.objectContaining({ documentType: 'cfa', expiresOn: '2029-05-01', missingFileIds: [] }),
    ),
  );
});

test('the broker reminds every listed driver at once', async () => {
  await openCompliance();

  await pressButton('Remind 2 drivers');
  await pressButton('Send reminder');

  expect(await screen.findByText('Reminder sent to 2 drivers')).toBeOnTheScreen();
});

test('a reminder in airplane mode says why it was not sent', async () => {
  const { device } = await openCompliance();
  await pressText('Marc Tremblay');
  device.network.setAirplaneMode(true);

  await pressButton('Send reminder');

  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
});

test('the export of a truck goes to the share sheet as a ZIP', async () => {
  const { device } = await openCompliance();
  await pressText('Unit 214');
  await screen.findByText('Annual safety inspection');

  await pressButton('Export for an audit');

  await waitFor(() =>
    expect(device.services.shareSheet.sharedDocuments).toMatchObject([
      { title: 'Compliance-Unit-214-2027-01-08.zip', mimeType: 'application/zip' },
    ]),
  );
});

test('the review of a load warns about an expired document, and not about one that was replaced', async () => {
  const fleet = await createFleet(server);
  await addDocument(fleet.broker, { truckId: fleet.truck.id, documentType: 'insurance', expiresOn: '2027-01-07' });
  await addDocument(fleet.driver, { expiresOn: '2027-01-07' });
  await addDocument(fleet.driver, { expiresOn: '2029-01-07' });
  await submitLoad(fleet);
  await renderApp(fleet.broker);
  await pressButton(/^Loads to approve/);

  await pressText('Dixie & Derry');

  expect(await screen.findByText('Unit 214 has an expired document')).toBeOnTheScreen();
  expect(screen.queryByText('Marc Tremblay has an expired document')).toBeNull();
});
