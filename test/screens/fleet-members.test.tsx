import {
  fillField,
  fireEvent,
  openTab,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { dropResponse, interceptRequests, stopIntercepting } from '../support/device-loads.ts';
import { createFleet, signUpBroker } from '../support/test-fleet.ts';

async function openFleet(broker) {
  const device = await renderApp(broker);
  await openTab('Fleet');
  return device;
}

async function registerDriverForHst(hstNumber) {
  await pressText('Marc Tremblay');
  await pressButton('Change tax settings');
  await fireEvent(await screen.findByLabelText('Registered for HST'), 'valueChange', true);
  await fillField('HST number (optional)', hstNumber);
}

test('the invite of a mechanic is shared with its link', async () => {
  const broker = await signUpBroker(server);
  const device = await openFleet(broker);
  await pressButton('Mechanics, 0');
  await pressButton('Invite mechanic');
  await fillField('Who is it for? (optional)', 'Gus');
  await pressButton('Create invite');

  await pressButton('Share invite');

  const [invite] = await broker.pullRecords('invite');
  expect(invite).toMatchObject({ role: 'mechanic', label: 'Gus' });
  expect(device.services.shareSheet.sharedTexts).toEqual([
    expect.stringContaining(`${server.url}/invite/${invite.code}`),
  ]);
});

test('creating again after a lost response makes one invite', async () => {
  const broker = await signUpBroker(server);
  const device = await openFleet(broker);
  await pressButton('Invite driver');
  interceptRequests(device, '/invites', dropResponse);
  await pressButton('Create invite');
  await screen.findByText(/Can’t reach the server/);
  await screen.findByRole('button', { name: 'Create invite', busy: false });

  stopIntercepting(device);
  await pressButton('Create invite');

  await screen.findByText('Invite created');
  expect(await broker.pullRecords('invite')).toHaveLength(1);
});

test('a revoked invite leaves the list', async () => {
  const broker = await signUpBroker(server);
  await broker.fetchBody('POST', '/invites', { role: 'driver', label: 'Zoe' });
  await openFleet(broker);
  await pressText('Zoe');

  await pressButton('Revoke');
  await pressButton('Revoke invite');

  expect(await screen.findByText('No drivers yet')).toBeOnTheScreen();
});

test('a broker sets the phone and zones of a driver', async () => {
  const { broker, driver, zone } = await createFleet(server);
  await openFleet(broker);
  await pressText('Marc Tremblay');
  await pressButton('Edit profile');

  await fillField('Phone (optional)', '905 555 0142');
  await pressText('All zones');
  await pressText('GTA West');
  await pressButton('Done');
  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(await driver.pullRecords('user')).toMatchObject([{ phone: '905 555 0142', zoneIds: [zone.id] }]);
});

test('a driver is registered as zero-rated from the chosen week', async () => {
  const { broker } = await createFleet(server);
  await openFleet(broker);
  await registerDriverForHst('123456782 RT0001');

  await fireEvent(screen.getByLabelText('Zero-rated'), 'valueChange', true);
  await pressButton('Next week');
  await pressButton('Save');

  await screen.findByText('Scheduled');
  expect(await broker.pullRecords('driver_tax_setting')).toMatchObject([
    { hstRegistered: true, hstNumber: '123456782RT0001', isZeroRated: true, effectiveFrom: '2027-01-11' },
  ]);
});

test('a mistyped HST number gets a field error', async () => {
  await openFleet((await createFleet(server)).broker);
  await registerDriverForHst('123456789RT0001');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a valid business number/);
});

test('the deactivation dialog shows when the phone last synced', async () => {
  const { broker, driver } = await createFleet(server);
  await driver.pullChanges();
  await openFleet(broker);
  await pressText('Marc Tremblay');

  await pressButton('Deactivate driver');

  expect(await screen.findByText(/Their phone last synced: Today, 10:00/)).toBeOnTheScreen();
});

test('a confirmed deactivation ends the access of the driver', async () => {
  const { broker, driver } = await createFleet(server);
  await openFleet(broker);
  await pressText('Marc Tremblay');

  await pressButton('Deactivate driver');
  await pressButton('Deactivate');

  await screen.findByText('Marc Tremblay deactivated');
  expect((await driver.sendRequest('GET', '/sync/changes')).statusCode).toBe(401);
});

test('a tax rate is typed as a percentage', async () => {
  const broker = await signUpBroker(server);
  await openFleet(broker);
  await pressButton('Organisation and tax');
  await pressButton('Change tax rate');

  await pressText('GST + QST');
  await fillField('Rate in percent', '14,975');
  await pressButton('Save');

  expect(await screen.findByLabelText('GST + QST this week: 14.975%')).toBeOnTheScreen();
  expect(await broker.pullRecords('organisation')).toMatchObject([{ hstRate: '0.14975' }]);
});

test('choosing a province presets the time zone', async () => {
  const broker = await signUpBroker(server);
  await openFleet(broker);
  await pressButton('Organisation and tax');
  await pressText('Sandhu Petroleum');

  await pressText('Ontario');
  await pressText('Alberta');
  await pressButton('Save');

  await screen.findByText('Organisation saved');
  expect(await broker.pullRecords('organisation')).toMatchObject([{ province: 'AB', timeZone: 'America/Edmonton' }]);
});
