import { randomUUID } from 'node:crypto';
import {
  fillField,
  openTab,
  pickDateTime,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { openInbox } from '../support/schedule-screens.ts';
import { createFleet } from '../support/test-fleet.ts';
import {
  createShift,
  createTwoDriverFleet,
  sendRequestAction,
  submitRequest,
  submitSwap,
} from '../support/test-schedule.ts';

async function openSchedule(driver) {
  const device = await renderApp(driver);
  await openTab('Schedule');
  return device;
}

function waitForRequests(fleet, expectedRequests) {
  return waitFor(async () =>
    expect(await fleet.broker.pullRecords('schedule_request')).toMatchObject(expectedRequests),
  );
}

test("yesterday's overnight shift shows as in progress", async () => {
  const fleet = await createFleet(server);
  await createShift(fleet, { date: '2027-01-07', start: '23:00', end: '11:00' });

  await openSchedule(fleet.driver);

  await screen.findByText('Yesterday into Friday');
  expect(screen.getByText('Now')).toBeOnTheScreen();
});

test('a swap requested offline is local, then reaches the broker', async () => {
  const fleet = await createTwoDriverFleet(server);
  const device = await openSchedule(fleet.driver);
  device.network.setAirplaneMode(true);
  await pressButton(/^Saturday, Jan 9/);
  await pressText('Swap');
  await pressText('Swap with');
  await pressText('Ali Hassan');
  await fillField('Reason', 'Dentist');
  await pressButton('Send request');
  await screen.findByText('Local');

  device.network.setAirplaneMode(false);

  await waitForRequests(fleet, [
    { kind: 'swap', date: '2027-01-09', swapWithId: fleet.colleague.user.id, reason: 'Dentist' },
  ]);
});

test('a request for a past day shows an error on the date', async () => {
  await openSchedule((await createFleet(server)).driver);
  await pressButton('Request');
  await pressText('Date');
  await pickDateTime('2027-01-07');

  await pressButton('Send request');

  expect(await screen.findByText('Choose today or a later day.')).toBeOnTheScreen();
});

test('a driver withdraws a pending request', async () => {
  const fleet = await createFleet(server);
  await submitRequest(fleet);
  await openSchedule(fleet.driver);

  await pressText('Day off');
  await pressButton('Withdraw');
  await pressButton('Withdraw request');

  await screen.findByText('No recent requests');
  await waitForRequests(fleet, []);
});

test('a driver edits a pending request', async () => {
  const fleet = await createFleet(server);
  const { id } = await submitRequest(fleet);
  await openSchedule(fleet.driver);

  await pressText('Day off');
  await pressButton('Edit');
  await fillField('Reason', 'Family visit');
  await pressButton('Send request');

  await waitForRequests(fleet, [{ id, reason: 'Family visit' }]);
});

test('the colleague accepts a swap without seeing its reason', async () => {
  const fleet = await createTwoDriverFleet(server);
  await submitSwap(fleet);
  await openSchedule(fleet.colleague);

  await pressText('Swap with Marc Tremblay');
  await pressButton('Accept swap');

  await screen.findByText('You accepted');
  expect(screen.queryByText(/Dentist/, { includeHiddenElements: true })).toBeNull();
});

test("a swapped shift disappears from the first driver's phone", async () => {
  const fleet = await createTwoDriverFleet(server);
  await createShift(fleet);
  const swap = await submitSwap(fleet);
  await openSchedule(fleet.driver);
  await screen.findByLabelText(/^Saturday, Jan 9: 5:00/);

  await sendRequestAction(fleet.broker, swap, 'approve');

  expect(await screen.findByLabelText('Saturday, Jan 9: No shift')).toBeOnTheScreen();
});

test('the inbox shows the effect of a swap and the overlap that it would cause', async () => {
  const fleet = await createTwoDriverFleet(server);
  await createShift(fleet);
  await createShift(fleet, { driverId: fleet.colleague.user.id, date: '2027-01-08', start: '19:00', end: '07:00' });
  await submitSwap(fleet);

  await openInbox(fleet);

  expect(await screen.findByText('Ali Hassan takes this shift')).toBeOnTheScreen();
  expect(screen.getByText('Ali Hassan is booked twice')).toBeOnTheScreen();
});

test('approving a declined swap asks first', async () => {
  const fleet = await createTwoDriverFleet(server);
  await sendRequestAction(fleet.colleague, await submitSwap(fleet), 'answer', { swapAnswer: 'declined' });
  await openInbox(fleet);

  await pressButton('Approve');

  expect(await screen.findByText('Ali Hassan declined this swap')).toBeOnTheScreen();
});

test('approving a change opens the editor, which saves the shift with the approval', async () => {
  const fleet = await createFleet(server);
  await createShift(fleet);
  await submitRequest(fleet, { kind: 'change' });
  await openInbox(fleet);

  await pressButton('Approve');
  await pressText('Start');
  await pickDateTime('09:00');
  await pressButton('Save and approve');

  await screen.findByText('No requests to decide');
  expect(await fleet.driver.pullRecords('shift')).toMatchObject([{ start: '09:00' }]);
});

test('a broker denies a request after confirming', async () => {
  const fleet = await createFleet(server);
  await submitRequest(fleet);
  await openInbox(fleet);

  await pressButton('Deny');
  await pressButton('Deny request');

  await screen.findByText('No requests to decide');
  await waitForRequests(fleet, [{ status: 'denied' }]);
});

test.each([
  ['driver', 'Up next'],
  ['broker', 'On shift'],
])('a missing request leads a %s to the schedule', async (role, expectedText) => {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet[role]);
  device.services.pushService.tapPush({ type: 'request', id: randomUUID() });
  await screen.findByText('Request not found');

  await pressButton('Open schedule');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
