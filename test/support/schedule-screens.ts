import { createDevice, pressButton, renderApp, screen } from '../../apps/mobile/test/support/render-app.tsx';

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
