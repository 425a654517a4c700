import {
  createDevice,
  fireEvent,
  pressButton,
  renderApp,
  screen,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';

/** Opens the builder as the fleet's broker, waits for its grid, and returns the device. */
export async function openBuilder(fleet) {
  const device = await renderApp(fleet.broker, createDevice({ apiUrl: fleet.server.url }));
  await pressButton('Schedule');
  await screen.findByText('On shift');
  return device;
}

export async function openInbox(fleet) {
  const device = await openBuilder(fleet);
  await pressButton(/^Requests, \d+ pending$/);
  return device;
}

export function findCell(weekday, content = '') {
  return screen.findByLabelText(new RegExp(`^Marc Tremblay, ${weekday}, Jan \\d+: ${content}`));
}

export async function pressCell(weekday) {
  await fireEvent.press(await findCell(weekday));
}

export function waitForShifts(fleet, expectedShifts) {
  return waitFor(async () => expect(await fleet.driver.pullRecords('shift')).toMatchObject(expectedShifts));
}
