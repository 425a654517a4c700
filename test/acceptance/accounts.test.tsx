import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { buildEmail, signUpBroker, TEST_PASSWORD } from '../support/test-fleet.ts';

test('check 2: a driver who signs up with an invite code lands on Loads and appears in Fleet > Drivers', async () => {
  const broker = await signUpBroker(server);
  const { code } = await broker.fetchBody('POST', '/invites', { role: 'driver' });

  const driverDevice = await launchApp();
  await pressButton('I have an invite code');
  await fillField('Invite code', code);
  await fillField('Full name', 'Marc Tremblay');
  await fillField('E-mail', buildEmail());
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Join fleet');

  expect(await screen.findByRole('heading', { name: 'Loads' })).toBeOnTheScreen();
  await quitApp(driverDevice);
  await renderApp(broker);
  await openTab('Fleet');
  await pressText('Drivers');
  expect(await screen.findByText('Marc Tremblay')).toBeOnTheScreen();
});
