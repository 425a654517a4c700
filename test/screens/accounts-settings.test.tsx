import {
  fillField,
  launchApp,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { buildLoad, buildLoadInput, createFleet, signUpBroker } from '../support/test-fleet.ts';

async function openSettings(client) {
  const device = await renderApp(client);
  await pressButton('Settings');
  await findSettingsHeading();
  return device;
}

function findSettingsHeading() {
  return screen.findByRole('heading', { name: 'Settings' });
}

test('a saved profile appears in Settings', async () => {
  await openSettings((await createFleet(server)).driver);
  await pressText('Profile');
  await fillField('Full name', 'Marc Côté');
  await fillField('Phone (optional)', '905 555 0142');

  await pressButton('Save');

  expect(await screen.findByText('Marc Côté')).toBeOnTheScreen();
  expect(screen.getByText('905 555 0142')).toBeOnTheScreen();
});

test('a profile that cannot be saved offline keeps its values', async () => {
  const device = await openSettings(await signUpBroker(server));
  await pressText('Profile');
  await fillField('Full name', 'Priya Gill');
  device.network.setAirplaneMode(true);

  await pressButton('Save');

  await screen.findByText(/^Can’t reach the server/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Priya Gill');
});

test('a driver chooses a zone', async () => {
  const { driver, zone } = await createFleet(server);
  await openSettings(driver);
  await pressText('Zones');
  await pressText('GTA West');

  await pressButton('Save');

  await findSettingsHeading();
  expect(await driver.pullRecords('user')).toMatchObject([{ zoneIds: [zone.id] }]);
});

test('"All zones" clears the chosen zones', async () => {
  const { driver, zone } = await createFleet(server);
  await driver.fetchBody('PATCH', '/account', { zoneIds: [zone.id] });
  await openSettings(driver);
  await pressText('GTA West');
  await pressText('All zones');

  await pressButton('Save');

  await findSettingsHeading();
  expect(await driver.pullRecords('user')).toMatchObject([{ zoneIds: [] }]);
});

test('the dark theme still applies after a restart', async () => {
  const device = await openSettings(await signUpBroker(server));
  await pressText('Dark');

  await quitApp(device);
  await launchApp(device);

  expect(await screen.findByRole('heading', { name: 'Dashboard' })).toHaveStyle({ color: '#EDF3F6' });
});

test.each([
  ['broker', 2],
  ['driver', 0],
])('a %s has %i rows for the settings of the fleet', async (role, expectedRowCount) => {
  await openSettings((await createFleet(server))[role]);

  expect(screen.queryAllByText(/^(Tax settings|Audit log)$/)).toHaveLength(expectedRowCount);
});

test('sign-out ends the session on the server and on the phone', async () => {
  const broker = await signUpBroker(server);
  const device = await openSettings(broker);

  await pressButton('Sign out');
  await screen.findByText('Sign out of Fuel Fleet?');
  await pressButton('Sign out');

  await screen.findByText('I run a fleet');
  expect(await device.services.secureStorage.findValue('session')).toBeUndefined();
  expect((await broker.sendRequest('GET', '/sync/changes')).statusCode).toBe(401);
});

test('sign-out warns about an unsent load and can be declined', async () => {
  const fleet = await createFleet(server);
  const device = await openSettings(fleet.driver);
  device.network.setAirplaneMode(true);
  await device.account.outbox.saveRecord('load', buildLoad(fleet).id, buildLoadInput(fleet));

  await pressButton('Sign out');
  await screen.findByText('1 item hasn’t been sent');
  await pressButton('Stay signed in');

  expect(await screen.findByText('1 unsent')).toBeOnTheScreen();
});
