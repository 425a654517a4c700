import { AccessibilityInfo } from 'react-native';
import {
  createDevice,
  launchApp,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { importPhoto, saveLoad } from '../support/device-loads.ts';
import { createFleet } from '../support/test-fleet.ts';

async function openRefusedLoad() {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  await saveLoad(device, fleet, { bolNumber: 'BL-100', litres: 60_000 });
  await pressText('1 item couldn’t be sent');
  await screen.findByText('The litres are more than the truck holds.');
  return fleet;
}

test('the sync screen lists a waiting load with its photos', async () => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet, { photoPaths: [await importPhoto(device), await importPhoto(device)] });

  await pressText('1 load and 2 photos are saved on this phone and will send by themselves.');

  expect(await screen.findByText('Not sent yet · 2 files to upload')).toBeOnTheScreen();
});

test('the screen reader announces the offline banner', async () => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Offline\n1 load is saved on this phone and will send by itself.',
      { queue: true },
    ),
  );
});

test('Sync now without a connection says why nothing was sent', async () => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet);
  await pressText('Offline');

  await pressButton('Sync now');

  expect(await screen.findByText('Can’t reach the server. Check your connection and try again.')).toBeOnTheScreen();
});

test('the sync screen leads to sign-in when the session has expired', async () => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet);
  await pressText('Offline');
  await fleet.driver.fetchBody('POST', '/auth/sign-out');
  device.network.setAirplaneMode(false);

  await pressButton('Sign in to sync');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('Retry sends a refused load once the cause is fixed', async () => {
  const fleet = await openRefusedLoad();
  await fleet.broker.fetchBody('PUT', `/trucks/${fleet.truck.id}`, { ...fleet.truck, capacityLitres: 61_000 });

  await pressButton('Retry');

  await screen.findByText('Everything is sent');
  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ bolNumber: 'BL-100' }]);
});

test('Discard removes a refused load after a confirmation that names it', async () => {
  await openRefusedLoad();

  await pressButton('Discard');
  await screen.findByText('Discard “Load BL-100”?');
  await pressButton('Discard for good');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('discarding a refused photo keeps its load', async () => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  await saveLoad(device, fleet, { photoPaths: [await importPhoto(device, 'data:image/jpeg,unreadable')] });
  await pressText('1 item couldn’t be sent');

  await pressButton('Discard');
  await pressButton('Discard for good');

  await screen.findByText('Everything is sent');
  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ photoPaths: [], missingFileIds: [] }]);
});

test('a first sync without signal offers Retry and shows no empty list', async () => {
  const fleet = await createFleet(server);
  const device = createDevice();
  device.network.setAirplaneMode(true);
  await device.services.secureStorage.setValue('session', JSON.stringify(fleet.driver.session));

  await launchApp(device);

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('No loads yet, tap + to log one')).toBeNull();
});

test('a deactivated driver can share an unsent load', async () => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet, { bolNumber: 'BL-100' });
  await fleet.broker.fetchBody('POST', `/users/${fleet.driver.user.id}/deactivate`);
  device.network.setAirplaneMode(false);

  await pressButton('Share');

  await waitFor(() =>
    expect(device.services.shareSheet.sharedTexts).toEqual([
      'BOL number BL-100\nOakville → Dixie & Derry, Mississauga\n30,000\u00a0L Diesel\nJan\u00a08,\u00a02027, 6:42\u00a0a.m.\nUnit 214',
    ]),
  );
});
