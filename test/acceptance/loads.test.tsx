import {
  createDevice,
  launchApp,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { fillNewLoad } from '../support/load-screens.ts';
import { approveLoad, createFleet, setRate, submitLoad } from '../support/test-fleet.ts';

test('check 4: a load saved offline with two photos is local, then synced after a restart and a reconnection', async () => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  device.network.setAirplaneMode(true);
  await fillNewLoad('30,000');
  await pressButton('Camera');
  await screen.findByLabelText('Open photo 1');
  await pressButton('Gallery');
  await screen.findByLabelText('Open photo 2');
  await pressButton('Save load');
  await screen.findByText('Local');

  await quitApp(device);
  await launchApp(device);
  expect(await screen.findByText('Local')).toBeOnTheScreen();
  device.network.setAirplaneMode(false);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(await fleet.broker.pullRecords('load')).toMatchObject([
    { bolNumber: 'BL-20931', litres: 30_000, photoPaths: [expect.any(String), expect.any(String)], missingFileIds: [] },
  ]);
});

test('check 5: litres above the capacity of the truck block the save with an inline error', async () => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  device.network.setAirplaneMode(true);
  await fillNewLoad('58001');

  await pressButton('Save load');

  expect(await screen.findByRole('alert')).toHaveTextContent(/58,001 L is more than unit 214 holds \(58,000 L\)/);
  await screen.findByRole('button', { name: 'Save load', busy: false });
  expect(await device.account.outbox.listEntries()).toEqual([]);
});

test('check 11: an approved load has no edit or delete action', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  await approveLoad(fleet, await submitLoad(fleet));
  await renderApp(fleet.driver);

  await pressText('Dixie & Derry');

  await screen.findByText('Approved and locked');
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});

test('check 12: a denied camera permission shows an explanation that links to the settings', async () => {
  const fleet = await createFleet(server);
  const device = createDevice();
  const { permissions } = device.services;
  permissions.statuses.camera = 'denied';
  permissions.requestResults.camera = 'blocked';
  await renderApp(fleet.driver, device);
  await pressButton('New load');

  await pressButton('Camera');
  await screen.findByText('Camera access is off');
  await pressButton('Open settings');

  await waitFor(() => expect(permissions.settingsOpenCount).toBe(1));
});
