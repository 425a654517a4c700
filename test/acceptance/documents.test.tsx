import {
  openTab,
  pickDateTime,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
  within,
} from '../../apps/mobile/test/support/render-app.tsx';
import { createFleet } from '../support/test-fleet.ts';

test('check 6: a medical that expires in 20 days shows as expiring, and the dashboard counts it', async () => {
  const fleet = await createFleet(server);
  const driverDevice = await renderApp(fleet.driver);
  await openTab('Documents');
  await pressButton('Add document: Medical');
  await pressButton('Camera');
  await screen.findByLabelText('Open photo 1');
  await pressText('Expiry date');
  await pickDateTime('2027-01-28');
  await pressButton('Save document');

  const card = await screen.findByRole('button', { name: /Expires Jan 28 · in 20 days/ });
  expect(within(card).getByText('Medical')).toBeOnTheScreen();
  expect(within(card).getByText('Expiring')).toBeOnTheScreen();

  await driverDevice.account.syncEngine.flushOutbox();
  await quitApp(driverDevice);
  await renderApp(fleet.broker);
  expect(await screen.findByLabelText('Documents expiring: 1')).toBeOnTheScreen();
});
