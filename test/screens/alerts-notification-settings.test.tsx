import {
  createDevice,
  fireEvent,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { createFleet } from '../support/test-fleet.ts';

async function openNotificationSettings(client, device = createDevice()) {
  await renderApp(client, device);
  await pressButton('Settings');
  await pressText('Notifications');
  await screen.findByLabelText('Rejected loads');
  return device;
}

/** The host component's prop is `on` on Android, which `toBeChecked` does not support, and `value` on iOS. */
function isSwitchOn(label) {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}

test('a switch that is turned off is saved on the server', async () => {
  const { driver } = await createFleet(server);
  await openNotificationSettings(driver);

  await fireEvent(screen.getByLabelText('Rejected loads'), 'valueChange', false);

  await waitFor(async () =>
    expect(await driver.pullRecords('push_settings')).toMatchObject([{ disabledTypes: ['load'] }]),
  );
  expect(isSwitchOn('Rejected loads')).toBe(false);
});

test('a switch that cannot be saved goes back and says why', async () => {
  const device = await openNotificationSettings((await createFleet(server)).driver);
  device.network.setAirplaneMode(true);

  await fireEvent(screen.getByLabelText('Rejected loads'), 'valueChange', false);

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  await waitFor(() => expect(isSwitchOn('Rejected loads')).toBe(true));
});

test('a blocked permission links to the system settings', async () => {
  const device = createDevice();
  device.services.permissions.statuses.notifications = 'blocked';
  await openNotificationSettings((await createFleet(server)).driver, device);

  await pressText('Open settings');

  expect(device.services.permissions.settingsOpenCount).toBe(1);
});

test('a permission granted in the system settings takes effect on return', async () => {
  const device = createDevice();
  const { appLifecycle, permissions, pushService } = device.services;
  permissions.statuses.notifications = 'blocked';
  await openNotificationSettings((await createFleet(server)).driver, device);
  await screen.findByText('Notifications are off on this phone');

  permissions.statuses.notifications = 'granted';
  appLifecycle.isForeground.next(true);

  await waitFor(() => expect(pushService.token).toBeDefined());
  expect(screen.queryByText('Notifications are off on this phone')).toBeNull();
});

test('a build without push says so', async () => {
  const device = createDevice();
  device.services.pushService.isConfigured = false;

  await openNotificationSettings((await createFleet(server)).driver, device);

  expect(await screen.findByText('Notifications aren’t available in this version')).toBeOnTheScreen();
});
