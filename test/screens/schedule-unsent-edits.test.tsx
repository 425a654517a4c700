import {
  launchApp,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { findCell, openBuilder, pressCell, waitForShifts } from '../support/schedule-screens.ts';
import { createFleet, inviteMember, setSubscription } from '../support/test-fleet.ts';
import { createTwoDriverFleet } from '../support/test-schedule.ts';
import { signInDevice } from '../support/test-sessions.ts';

describe('a tap made offline', () => {
  async function pressCellOffline() {
    const fleet = await createFleet(server);
    const device = await openBuilder(fleet);
    device.network.setAirplaneMode(true);
    await pressCell('Saturday');
    await screen.findByText(/^The days you tap are saved on this phone/);
    await findCell('Saturday', '5:00');
    return { fleet, device };
  }

  async function openSyncScreen() {
    await pressButton('Back');
    await pressButton('Settings');
    await pressText('1 unsent');
  }

  async function pressSignOut() {
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Sign out');
  }

  async function signOutAndReconnect(device) {
    await pressSignOut();
    await pressButton('Sign out anyway');
    await screen.findByText('I run a fleet');
    await quitApp(device);
    device.network.setAirplaneMode(false);
  }

  test('is sent after reconnecting, with the builder closed', async () => {
    const { fleet, device } = await pressCellOffline();
    await pressButton('Back');

    device.network.setAirplaneMode(false);

    await waitForShifts(fleet, [{ date: '2027-01-09' }]);
  });

  test('is still in the grid after a restart', async () => {
    const { device } = await pressCellOffline();
    await quitApp(device);

    await launchApp(device);
    await pressButton('Schedule');

    expect(await findCell('Saturday', '5:00')).toBeOnTheScreen();
  });

  test('is sent after a restart, without opening the builder', async () => {
    const { fleet, device } = await pressCellOffline();
    await quitApp(device);
    device.network.setAirplaneMode(false);

    await launchApp(device);

    await waitForShifts(fleet, [{ date: '2027-01-09' }]);
  });

  test('is counted in the offline banner of other screens', async () => {
    await pressCellOffline();

    await pressButton('Back');
    await pressButton('Settings');

    expect(await screen.findByText(/^1 shift change is saved on this phone/)).toBeOnTheScreen();
  });

  test('is listed on the Sync screen', async () => {
    await pressCellOffline();

    await openSyncScreen();

    expect(await screen.findByText('1 shift change')).toBeOnTheScreen();
    expect(screen.queryByText('Everything is sent')).toBeNull();
  });

  test('opens in the builder from the Sync screen', async () => {
    await pressCellOffline();
    await openSyncScreen();

    await pressText('1 shift change');

    expect(await findCell('Saturday', '5:00')).toBeOnTheScreen();
  });

  test('leaves the Sync screen once it is sent', async () => {
    const { device } = await pressCellOffline();
    await openSyncScreen();
    await screen.findByText('1 shift change');

    device.network.setAirplaneMode(false);

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('is counted in the sign-out warning', async () => {
    await pressCellOffline();

    await pressSignOut();

    expect(await screen.findByText('1 item hasn’t been sent')).toBeOnTheScreen();
  });

  test('is sent when its broker returns after a sign-out', async () => {
    const { fleet, device } = await pressCellOffline();
    await signOutAndReconnect(device);

    await renderApp(await signInDevice(fleet.broker), device);

    await waitForShifts(fleet, [{ date: '2027-01-09' }]);
  });

  test('is not sent with the taps of another broker after a sign-out', async () => {
    const { fleet, device } = await pressCellOffline();
    const otherBroker = await inviteMember(fleet.broker, 'broker');
    await signOutAndReconnect(device);

    await renderApp(otherBroker, device);
    await pressButton('Schedule');
    await pressCell('Sunday');

    await waitForShifts(fleet, [{ date: '2027-01-10' }]);
  });
});

test('an unsent tap for a driver who has been deactivated blocks no other tap', async () => {
  const fleet = await createTwoDriverFleet(server);
  const device = await openBuilder(fleet);
  device.network.setAirplaneMode(true);
  await pressButton(/^Ali Hassan, Saturday/);
  await pressCell('Saturday');
  await fleet.broker.fetchBody('POST', `/users/${fleet.colleague.user.id}/deactivate`);

  device.network.setAirplaneMode(false);

  await waitForShifts(fleet, [{ date: '2027-01-09' }]);
});

test('a tap that the server refuses can be discarded', async () => {
  const fleet = await createFleet(server);
  const device = await openBuilder(fleet);
  device.network.setAirplaneMode(true);
  await pressCell('Saturday');
  await setSubscription(fleet, 'canceled');
  device.network.setAirplaneMode(false);
  await pressText('Retry');

  await pressButton('Discard');

  expect(await findCell('Saturday', 'No shift')).toBeOnTheScreen();
});
