import {
  createDevice,
  launchApp,
  pressButton,
  quitApp,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { publishAlert } from '../support/test-alerts.ts';
import { createFleet, TEST_PASSWORD } from '../support/test-fleet.ts';
import { deliverPushes } from '../support/test-pushes.ts';

/** A device whose `registeredTokens` lists the tokens that the server has accepted from it. */
function createRecordingDevice() {
  const device = createDevice();
  device.registeredTokens = [];
  device.network.interceptRequest = async ({ url, init, forwardRequest }) => {
    const response = await forwardRequest();
    if (url.endsWith('/push-token') && response.ok) {
      device.registeredTokens.push(JSON.parse(init.body).token);
    }
    return response;
  };
  return device;
}

async function waitForRegistration(device, registrationCount) {
  await waitFor(() => expect(device.registeredTokens).toHaveLength(registrationCount));
  return device.registeredTokens.at(-1);
}

async function renderRegisteredApp(client) {
  const device = await renderApp(client, createRecordingDevice());
  await waitForRegistration(device, 1);
  return device;
}

/** The explanation hides the tabs from queries, so this cannot wait for them as `renderApp` does. */
async function launchBeforePermission(client) {
  const device = createRecordingDevice();
  device.services.permissions.statuses.notifications = 'denied';
  await device.services.secureStorage.setValue('session', JSON.stringify(client.session));
  await launchApp(device);
  await screen.findByText('Hear about it right away');
  return device;
}

test('the explanation precedes the system prompt and the registration', async () => {
  const device = await launchBeforePermission((await createFleet(server)).driver);
  expect(device.services.permissions.statuses.notifications).toBe('denied');
  expect(device.services.pushService.token).toBeUndefined();

  await pressButton('Notify me');

  expect(await waitForRegistration(device, 1)).toBe(device.services.pushService.token);
});

test('after "Not now" and a restart, the feed works without another explanation', async () => {
  const fleet = await createFleet(server);
  const device = await launchBeforePermission(fleet.driver);
  await pressButton('Not now');
  await quitApp(device);
  await publishAlert(fleet);

  await launchApp(device);
  await pressButton('Open alerts, 1 unread');

  expect(await screen.findByText('Use racks 1 and 3.')).toBeOnTheScreen();
  expect(screen.queryByText('Hear about it right away')).toBeNull();
});

test('a refreshed token receives the next push', async () => {
  const fleet = await createFleet(server);
  const device = await renderRegisteredApp(fleet.driver);

  const token = device.services.pushService.refreshToken();
  await waitForRegistration(device, 2);
  await publishAlert(fleet);

  expect(await deliverPushes(server, token)).toHaveLength(1);
});

test('a new session of the same user registers the token again', async () => {
  const fleet = await createFleet(server);
  const { driver } = fleet;
  const device = await renderRegisteredApp(driver);
  const session = await driver.fetchBody('POST', '/auth/sign-in', {
    email: driver.user.email,
    password: TEST_PASSWORD,
  });

  await device.sessionManager.startSession(session);
  const token = await waitForRegistration(device, 2);
  await driver.fetchBody('POST', '/auth/sign-out');
  await publishAlert(fleet);

  expect(await deliverPushes(server, token)).toHaveLength(1);
});

test('after an offline sign-out and a restart, the token is deleted on reconnection', async () => {
  const device = await renderRegisteredApp((await createFleet(server)).driver);
  device.network.setAirplaneMode(true);
  await device.sessionManager.signOut();
  await quitApp(device);
  await launchApp(device);

  device.network.setAirplaneMode(false);

  await waitFor(() => expect(device.services.pushService.token).toBeUndefined());
});

test('nothing for a user who signed out offline is sent to the token that the next user registers', async () => {
  const fleet = await createFleet(server);
  const device = await renderRegisteredApp(fleet.driver);
  const [token] = device.registeredTokens;
  device.network.setAirplaneMode(true);
  await device.sessionManager.signOut();
  await quitApp(device);
  device.network.setAirplaneMode(false);

  await renderApp((await createFleet(server)).driver, device);
  expect(await waitForRegistration(device, 2)).toBe(token);
  await publishAlert(fleet);

  expect(await deliverPushes(server, token)).toEqual([]);
});
