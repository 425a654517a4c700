import { randomUUID } from 'node:crypto';
import {
  launchApp,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { publishAlert } from '../support/test-alerts.ts';
import { sendMessage } from '../support/test-chat.ts';
import { approveLoad, createFleet, rejectLoad, setRate, submitLoad } from '../support/test-fleet.ts';
import { submitRequest } from '../support/test-schedule.ts';

/** Returns a phone on which `client` has synced and the app is not running. */
async function createStoppedDevice(client) {
  const device = await renderApp(client);
  await quitApp(device);
  return device;
}

async function tapPushInRunningApp(client, payload) {
  const device = await renderApp(client);
  device.services.pushService.tapPush(payload);
  return device;
}

test('a tap opens an alert that has not synced, from a cold start', async () => {
  const fleet = await createFleet(server);
  const device = await createStoppedDevice(fleet.driver);
  const { id } = await publishAlert(fleet);

  device.services.pushService.tapPush({ type: 'alert', id });
  await launchApp(device);

  expect(await screen.findByText('Use racks 1 and 3.')).toBeOnTheScreen();
});

test('a tap opens a rejected load, from a cold start', async () => {
  const fleet = await createFleet(server);
  const device = await createStoppedDevice(fleet.driver);
  const { id } = await rejectLoad(fleet, await submitLoad(fleet));

  device.services.pushService.tapPush({ type: 'load', id });
  await launchApp(device);

  expect(await screen.findByText('Fix and resubmit')).toBeOnTheScreen();
});

test('an alert that is tapped offline appears after reconnection', async () => {
  const fleet = await createFleet(server);
  const device = await createStoppedDevice(fleet.driver);
  const { id } = await publishAlert(fleet);
  device.network.setAirplaneMode(true);
  device.services.pushService.tapPush({ type: 'alert', id });
  await launchApp(device);
  await screen.findByText('This hasn’t reached your phone yet');

  device.network.setAirplaneMode(false);

  expect(await screen.findByText('Use racks 1 and 3.')).toBeOnTheScreen();
});

test('a tap on an unknown alert says that it is not available', async () => {
  const { driver } = await createFleet(server);

  await tapPushInRunningApp(driver, { type: 'alert', id: randomUUID() });

  expect(await screen.findByText('This alert isn’t available')).toBeOnTheScreen();
});

test('a foreground push shows a banner that opens its record', async () => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  const { id } = await publishAlert(fleet);

  device.services.pushService.foregroundPushes.next({
    title: 'Rack down',
    body: 'Check first.',
    payload: { type: 'alert', id },
  });
  await pressText('Check first.');

  expect(await screen.findByText('Use racks 1 and 3.')).toBeOnTheScreen();
});

test('going back from a tapped push returns to the form that was open', async () => {
  const fleet = await createFleet(server);
  const { id } = await publishAlert(fleet);
  const device = await renderApp(fleet.driver);
  await pressButton('New load');
  device.services.pushService.tapPush({ type: 'alert', id });
  await screen.findByText('Use racks 1 and 3.');

  await pressButton('Back');

  expect(await screen.findByText('Save load')).toBeOnTheScreen();
});

test('a push for the conversation that a tap opened shows no banner', async () => {
  const { broker, driver } = await createFleet(server);
  const { conversationId } = await sendMessage(broker, driver, { text: 'Call me' });
  const payload = { type: 'chat', id: conversationId };
  const device = await tapPushInRunningApp(driver, payload);
  await screen.findByText('Call me');

  device.services.pushService.foregroundPushes.next({ title: 'New message', body: 'Tap to read it.', payload });
  await sendMessage(broker, driver, { text: 'Never mind' });

  await screen.findByText('Never mind');
  expect(screen.queryByText('Tap to read it.')).toBeNull();
});

test('a tap opens a statement', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  await approveLoad(fleet, await submitLoad(fleet, { loadedAt: '2026-12-30T15:00:00.000Z' }));
  await fleet.broker.fetchBody('POST', '/payroll/weeks/2026-12-28/close');
  const [{ id }] = await fleet.driver.pullRecords('pay_statement');

  await tapPushInRunningApp(fleet.driver, { type: 'statement', id });

  expect(await screen.findByLabelText('Statement total: $250.00')).toBeOnTheScreen();
});

test('a tap on a reminder about a missing document opens the documents of the driver', async () => {
  const { driver } = await createFleet(server);

  await tapPushInRunningApp(driver, { type: 'doc_expiry', id: driver.user.id });

  expect(await screen.findByText('WHMIS')).toBeOnTheScreen();
});

test('a tap opens a schedule request', async () => {
  const fleet = await createFleet(server);
  const { id } = await submitRequest(fleet, { reason: 'Dentist' });

  await tapPushInRunningApp(fleet.broker, { type: 'request', id });

  expect(await screen.findByText(/Dentist/)).toBeOnTheScreen();
});

test('a tap opens the Schedule tab at the week of the push', async () => {
  const { driver } = await createFleet(server);

  await tapPushInRunningApp(driver, { type: 'schedule', id: '2027-01-18' });

  expect(await screen.findByText(/Jan 18 – 24/)).toBeOnTheScreen();
});
