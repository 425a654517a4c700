import {
  fillField,
  fireEvent,
  pickDateTime,
  pressButton,
  pressText,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { findCell, openBuilder, pressCell, waitForShifts } from '../support/schedule-screens.ts';
import { createFleet, setSubscription } from '../support/test-fleet.ts';
import { createShift, createTwoDriverFleet } from '../support/test-schedule.ts';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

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
