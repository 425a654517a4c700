import {
  createDevice,
  fireEvent,
  openTab,
  pressButton,
  quitApp,
  renderApp,
  screen,
} from '../../apps/mobile/test/support/render-app.tsx';
import { forkServer } from '../support/jest-server/fork-server.cjs';
import { openBuilder, openInbox } from '../support/schedule-screens.ts';
import { createShift, createTwoDriverFleet, submitRequest } from '../support/test-schedule.ts';
import { startSmtpServer } from '../support/test-smtp-server.ts';

let smtp;
let server;

beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await forkServer({ smtpUrl: smtp.url });
});

afterAll(async () => {
  await server.stopServer();
  await smtp.stopServer();
});

/** Marc works Saturday's day shift, and Ali works Sunday's night shift. */
async function createScheduledFleet() {
  const fleet = await createTwoDriverFleet(server);
  await createShift(fleet);
  await createShift(fleet, { driverId: fleet.colleague.user.id, date: '2027-01-10', start: '17:00', end: '03:00' });
  return fleet;
}

function listEmailedShifts(driver) {
  return smtp.listMessages(driver).map((message) => message.text.match(/^\w+day, .*/gm));
}

test('check 9: an approved day off shows as approved to the driver, and its shift is gone', async () => {
  const fleet = await createScheduledFleet();
  await submitRequest(fleet);
  const brokerDevice = await openInbox(fleet);
  await screen.findByText('Marc Tremblay is taken off this shift');

  await pressButton('Approve');
  await screen.findByText('Request approved');
  await quitApp(brokerDevice);
  await renderApp(fleet.driver, createDevice({ apiUrl: server.url }));
  await openTab('Schedule');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Saturday, Jan 9: No shift')).toBeOnTheScreen();
});

test('check 10: each selected driver receives an e-mail with their shifts over SMTP', async () => {
  const fleet = await createScheduledFleet();
  await openBuilder(fleet);

  await pressButton('Email schedule');
  await pressButton('Send to 2 drivers');

  await screen.findByText('Schedule emailed to 2 drivers');
  expect(listEmailedShifts(fleet.driver)).toEqual([['Saturday, Jan 9 · 5:00 a.m. – 3:00 p.m.']]);
  expect(listEmailedShifts(fleet.colleague)).toEqual([['Sunday, Jan 10 · 5:00 p.m. – 3:00 a.m. (next day)']]);
});

test('a driver who is not selected receives no e-mail', async () => {
  const fleet = await createScheduledFleet();
  await openBuilder(fleet);
  await pressButton('Email schedule');

  await fireEvent.press(await screen.findByRole('checkbox', { name: /Ali Hassan/ }));
  await pressButton('Send to 1 driver');

  await screen.findByRole('button', { name: 'Done' });
  expect(smtp.listMessages(fleet.colleague)).toEqual([]);
});

test('a refused address shows "Email not sent", and Retry sends only that e-mail', async () => {
  const fleet = await createScheduledFleet();
  smtp.refusedAddresses.add(fleet.driver.user.email);
  await openBuilder(fleet);
  await pressButton('Email schedule');
  await pressButton('Send to 2 drivers');
  await screen.findByRole('checkbox', { name: /Marc Tremblay.*Email not sent/ });
  smtp.refusedAddresses.clear();

  await pressButton('Retry');

  await screen.findByRole('button', { name: 'Done' });
  expect([fleet.driver, fleet.colleague].map((driver) => smtp.listMessages(driver).length)).toEqual([1, 1]);
});
