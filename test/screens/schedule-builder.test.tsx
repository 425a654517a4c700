import {
  fillField,
  fireEvent,
  launchApp,
  pickDateTime,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { openBuilder } from '../support/schedule-screens.ts';
import { createFleet, inviteMember, setSubscription } from '../support/test-fleet.ts';
import { createShift, createTwoDriverFleet } from '../support/test-schedule.ts';
import { signInDevice } from '../support/test-sessions.ts';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

function findCell(weekday, content = '') {
  return screen.findByLabelText(new RegExp(`^Marc Tremblay, ${weekday}, Jan \\d+: ${content}`));
}

async function pressCell(weekday) {
  await fireEvent.press(await findCell(weekday));
}

function waitForShifts(fleet, expectedShifts) {
  return waitFor(async () => expect(await fleet.driver.pullRecords('shift')).toMatchObject(expectedShifts));
}

/** Delays every batch until the returned function is called. */
function suspendBatches(device) {
  const { promise, resolve } = Promise.withResolvers();
  device.network.interceptRequest = async ({ url, forwardRequest }) => {
    if (url.endsWith('/shifts/batch')) {
      await promise;
    }
    return forwardRequest();
  };
  return resolve;
}

test('seven taps show before the server answers, and all are saved', async () => {
  const fleet = await createFleet(server);
  const resumeBatches = suspendBatches(await openBuilder(fleet));

  for (const weekday of WEEKDAYS) {
    await pressCell(weekday);
  }

  expect(screen.getAllByText('5a')).toHaveLength(7);
  resumeBatches();
  await waitForShifts(fleet, Array(7).fill({ start: '05:00', end: '15:00' }));
});

test('a second tap clears a cell whose first tap is still being saved', async () => {
  const fleet = await createFleet(server);
  const resumeBatches = suspendBatches(await openBuilder(fleet));

  await pressCell('Monday');
  await pressCell('Monday');
  await pressCell('Tuesday');
  resumeBatches();

  await waitForShifts(fleet, [{ date: '2027-01-05' }]);
});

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

test('another template replaces the hours and keeps the truck', async () => {
  const fleet = await createFleet(server);
  await createShift(fleet, { truckId: fleet.truck.id });
  await openBuilder(fleet);

  await pressButton('5 pm – 3 am');
  await pressCell('Saturday');

  await waitForShifts(fleet, [{ start: '17:00', end: '03:00', truckId: fleet.truck.id }]);
});

test('Undo restores a cleared shift', async () => {
  const fleet = await createFleet(server);
  const shift = await createShift(fleet, { truckId: fleet.truck.id });
  await openBuilder(fleet);
  await pressCell('Saturday');
  await waitForShifts(fleet, []);

  await pressButton('Undo');

  await waitForShifts(fleet, [shift]);
});

test('"Copy last week" repeats its shifts', async () => {
  const fleet = await createFleet(server);
  await createShift(fleet, { date: '2027-01-02' });
  await openBuilder(fleet);

  await pressButton('Copy last week');

  await waitForShifts(fleet, [{ date: '2027-01-02' }, { date: '2027-01-09' }]);
});

test('the editor saves an overnight shift with a truck', async () => {
  const fleet = await createFleet(server);
  await openBuilder(fleet);

  await fireEvent(await findCell('Saturday'), 'longPress');
  await pressText('End');
  await pickDateTime('02:30');
  await screen.findByText('Ends the next day');
  await pressText('No truck');
  await pressText('Unit 214');
  await pressButton('Save');

  await screen.findByText('Schedule updated');
  await waitForShifts(fleet, [{ date: '2027-01-09', start: '05:00', end: '02:30', truckId: fleet.truck.id }]);
});

test('tapping a day with two shifts opens the editor, which can remove one', async () => {
  const fleet = await createFleet(server);
  await createShift(fleet);
  const laterShift = await createShift(fleet, { start: '17:00', end: '20:00' });
  await openBuilder(fleet);

  await pressCell('Saturday');
  await pressButton('Remove Shift 1');
  await pressButton('Save');

  await screen.findByText('Schedule updated');
  await waitForShifts(fleet, [laterShift]);
});

test('a saved template appears among the tools', async () => {
  await openBuilder(await createFleet(server));

  await pressButton('Templates');
  await pressButton('Add a template');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: '7 am – 7 pm' })).toBeOnTheScreen();
});

test('a truck with overlapping shifts shows a warning', async () => {
  const fleet = await createTwoDriverFleet(server);
  await createShift(fleet, { truckId: fleet.truck.id });
  await createShift(fleet, { truckId: fleet.truck.id, driverId: fleet.colleague.user.id });

  await openBuilder(fleet);

  expect(await screen.findByText('Unit 214 is booked twice')).toBeOnTheScreen();
});

test('a search hides the other drivers', async () => {
  await openBuilder(await createTwoDriverFleet(server));
  await screen.findByText('Ali Hassan');

  await pressButton('Search');
  await fillField('Search drivers', 'tremb');

  await waitFor(() => expect(screen.queryByText('Ali Hassan')).toBeNull());
  expect(screen.getByText('Marc Tremblay')).toBeOnTheScreen();
});

test('a tap in a read-only organisation says why it does nothing', async () => {
  const fleet = await createFleet(server);
  await setSubscription(fleet, 'canceled');
  await openBuilder(fleet);

  await pressCell('Saturday');

  await screen.findByText(/changes are paused/);
  expect(await findCell('Saturday', 'No shift')).toBeOnTheScreen();
});
