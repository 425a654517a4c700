import fs from 'node:fs';
import path from 'node:path';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { PHOTO_URI } from '../../apps/mobile/test/support/test-device.ts';
import { readMagicLink, requestMagicLink } from '../support/magic-links.ts';
import {
  buildEmail,
  buildLoad,
  buildLoadInput,
  createFleet,
  setSubscription,
  signUpBroker,
  TEST_PASSWORD,
} from '../support/test-fleet.ts';
import { isPasswordValid, isSessionValid, signInDevice } from '../support/test-sessions.ts';

async function openSettingsRows(client, ...rowTitles) {
  const device = await renderApp(client);
  await pressButton('Settings');
  for (const rowTitle of rowTitles) {
    await pressText(rowTitle);
  }
  return device;
}

/** The fleet is read-only, so the load stays unsent while the phone is online. */
async function requestDeletionWithUnsentLoad(password = TEST_PASSWORD) {
  const fleet = await createFleet(server);
  await setSubscription(fleet, 'past_due');
  const device = await openSettingsRows(fleet.driver, 'Privacy and data', 'Delete account');
  const { fileStore, outbox, drafts } = device.account;
  const photoPaths = [await fileStore.importFile(PHOTO_URI, 'jpg')];
  await outbox.saveRecord('load', buildLoad(fleet).id, buildLoadInput(fleet, { bolNumber: 'BL-20931', photoPaths }));
  await drafts.setValue('note', 'Unfinished draft');
  await fillField('Current password', password);
  await pressButton('Delete my account');
  return { driver: fleet.driver, device };
}

test('the sign-up form opens the privacy notice', async () => {
  await launchApp();
  await pressButton('I run a fleet');

  await pressText('privacy notice');

  expect(await screen.findByText('What leaves Canada')).toBeOnTheScreen();
});

test('sign-up records consent', async () => {
  const device = await launchApp();
  await pressButton('I run a fleet');
  await fillField('Fleet name', 'Novak Fuels');
  await fillField('Full name', 'Rita Novak');
  await fillField('E-mail', buildEmail());
  await fillField('Password', TEST_PASSWORD);

  await pressButton('Start free trial');

  await screen.findByLabelText('Settings');
  expect(await device.account.api.sendRequest('GET', '/account')).toMatchObject({ consent: { noticeVersion: 1 } });
});

test('a user without recorded consent agrees in Settings', async () => {
  const broker = await signUpBroker(server);
  await openSettingsRows(broker, 'Privacy and data', 'Please read it and agree');

  await pressButton('I agree');

  await screen.findByText('Your consent is recorded');
  expect(await broker.fetchBody('GET', '/account')).toMatchObject({ consent: { noticeVersion: 1 } });
});

test.each([
  ['Download my data', 'Fuel-Fleet-my-data.zip'],
  ['Export all records', 'Fuel-Fleet-fleet-data.zip'],
])('"%s" shares %s', async (rowTitle, expectedTitle) => {
  const device = await openSettingsRows(await signUpBroker(server), 'Privacy and data', rowTitle);

  await waitFor(() => expect(device.services.shareSheet.sharedDocuments).toMatchObject([{ title: expectedTitle }]));
});

test('a user changes their password', async () => {
  const broker = await signUpBroker(server);
  await openSettingsRows(broker, 'Change password');
  await fillField('New password', 'a much better password');
  await fillField('Current password', TEST_PASSWORD);

  await pressButton('Save password');

  await screen.findByText('Password saved');
  expect(await isPasswordValid(broker, 'a much better password')).toBe(true);
});

test('a passwordless user sets a password with an e-mailed code', async () => {
  const email = buildEmail();
  const { emailCode } = await requestMagicLink(server, email);
  const broker = await signUpBroker(server, { email, emailCode, password: undefined });
  await openSettingsRows(broker, 'Set a password');
  await fillField('New password', TEST_PASSWORD);
  await pressButton('E-mail me a code');
  await screen.findByText(/^We sent a code/);
  await fillField('Code from the e-mail', (await readMagicLink(server, email)).emailCode);

  await pressButton('Save password');

  await screen.findByText('Password saved');
  expect(await isPasswordValid(broker, TEST_PASSWORD)).toBe(true);
});

test('a user signs out another device', async () => {
  const broker = await signUpBroker(server);
  const tablet = await signInDevice(broker, 'iPad');
  await openSettingsRows(broker, 'Signed-in devices');

  await pressButton('Sign out iPad');
  await pressButton('Sign out device');

  await screen.findByText('No other devices');
  expect(await isSessionValid(tablet)).toBe(false);
});

test('account deletion warns about an unsent load and can be declined', async () => {
  const { driver } = await requestDeletionWithUnsentLoad();
  await screen.findByText(/^1 unsent item will be lost/);

  await pressButton('Keep my account');

  expect(await screen.findByText('1 item hasn’t been sent')).toBeOnTheScreen();
  expect(await isSessionValid(driver)).toBe(true);
});

test('account deletion with a wrong password keeps the unsent load', async () => {
  await requestDeletionWithUnsentLoad('a wrong guess');

  await pressButton('Delete for good');

  await screen.findByText('That password isn’t right.');
  expect(screen.getByText('1 item hasn’t been sent')).toBeOnTheScreen();
});

test('account deletion leaves no session, file, record or draft on the phone', async () => {
  const { device } = await requestDeletionWithUnsentLoad();

  await pressButton('Delete for good');

  await screen.findByText('Your account is deleted');
  const databaseFiles = fs
    .readdirSync(device.directory)
    .map((name) => fs.readFileSync(path.join(device.directory, name)));
  expect(databaseFiles.join().match(/Marc Tremblay|BL-20931|Unfinished draft/g)).toBeNull();
  expect([...device.files.keys()]).toEqual([]);
  expect(await device.services.secureStorage.findValue('session')).toBeUndefined();
});

test('a broker cannot reactivate a driver who deleted their account', async () => {
  const { broker, driver } = await createFleet(server);
  await driver.fetchBody('DELETE', '/account', { password: TEST_PASSWORD });
  await renderApp(broker);
  await openTab('Fleet');

  await pressText('Deleted account');

  await screen.findByText('They deleted their account');
  expect(screen.queryByRole('button', { name: /^Reactivate/ })).toBeNull();
});

test('a deactivated driver can open the deletion page', async () => {
  const { broker, driver } = await createFleet(server);
  const { services } = await renderApp(driver);
  await broker.fetchBody('POST', `/users/${driver.user.id}/deactivate`);

  await pressButton('Delete my account');

  await waitFor(() => expect(services.inAppBrowser.openedUrls).toEqual([`${server.url}/delete-account`]));
});

test('the last broker deletes the fleet instead of their account', async () => {
  const { broker, driver } = await createFleet(server);
  await openSettingsRows(broker, 'Privacy and data', 'Delete account');
  await pressButton('Delete fleet and account');
  await fillField('Fleet name', 'Sandhu Petroleum');
  await fillField('Current password', TEST_PASSWORD);

  await pressButton('Delete this fleet');
  await pressButton('Delete for good');

  await screen.findByText('Your fleet is deleted');
  expect(await isSessionValid(driver)).toBe(false);
});

test('the fleet name to type stays visible beside the error for a wrong one', async () => {
  await openSettingsRows((await createFleet(server)).broker, 'Privacy and data', 'Delete fleet');
  await fillField('Fleet name', 'Sandhu');

  await pressButton('Delete this fleet');

  await screen.findByText('That isn’t this fleet’s name.');
  expect(screen.getByText('Type “Sandhu Petroleum”')).toBeOnTheScreen();
});
