import { Linking } from 'react-native';
import {
  createDevice,
  fillField,
  launchApp,
  pressButton,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { requestMagicLink } from '../support/magic-links.ts';
import { signUpBroker } from '../support/test-fleet.ts';

function launchWithUrl(url, device) {
  Linking.getInitialURL.mockResolvedValue(url);
  return launchApp(device);
}

function openUrlWhileRunning(url) {
  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;
  handleUrlEvent({ url });
}

async function createMagicLink(purpose) {
  const { user } = await signUpBroker(server);
  return { user, ...(await requestMagicLink(server, user.email, purpose)) };
}

afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('the link of the e-mail signs in from a cold start', async () => {
  const { user, url } = await createMagicLink();

  const device = await launchWithUrl(url);

  await screen.findByRole('heading', { name: 'Dashboard' });
  expect(device.account.userId).toBe(user.id);
});

test('the launch link does not open again after sign-out', async () => {
  const device = await launchWithUrl((await createMagicLink()).url);
  await screen.findByRole('heading', { name: 'Dashboard' });

  await device.sessionManager.signOut();

  expect(await screen.findByText('I run a fleet')).toBeOnTheScreen();
});

test('a link opened offline signs in on Retry', async () => {
  const device = createDevice();
  device.network.setAirplaneMode(true);
  await launchWithUrl(`fuelfleet://auth/link?token=${(await createMagicLink()).linkToken}`, device);
  await screen.findByText('Offline');
  device.network.setAirplaneMode(false);

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});

test.each(['fuelfleet://auth/link?token=unknown', 'fuelfleet://auth/link'])('%s offers a new link', async (url) => {
  await launchWithUrl(url);

  await screen.findByText('That link has expired or was already used.');
  await pressButton('Get a new link');

  expect(await screen.findByText('Sign in by e-mail')).toBeOnTheScreen();
});

test('a password reset link asks for the new password and signs in', async () => {
  await launchWithUrl((await createMagicLink('password_reset')).url);

  await fillField('New password', 'a new long password');
  await pressButton('Save and sign in');

  expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('the link of another user does not switch the open account', async () => {
  const broker = await signUpBroker(server);
  const device = await renderApp(broker);

  openUrlWhileRunning((await createMagicLink()).url);

  await screen.findByText(/^That link is for another account/);
  expect(device.account.userId).toBe(broker.user.id);
});

test('an invite link fills in the code', async () => {
  await launchWithUrl(`${server.url}/invite/ABCD2345`);

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
});

test('an invite link opened over the form keeps what was typed', async () => {
  await launchApp();
  await pressButton('I have an invite code');
  await fillField('Full name', 'Marc Tremblay');

  openUrlWhileRunning('fuelfleet://invite/WXYZ6789');

  await screen.findByDisplayValue('WXYZ6789');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Marc Tremblay');
});

test('an invite link on a signed-in phone says to sign out first', async () => {
  await renderApp(await signUpBroker(server));

  openUrlWhileRunning('fuelfleet://invite/ABCD2345');

  expect(await screen.findByText(/^This phone is signed in to Sandhu Petroleum/)).toBeOnTheScreen();
});
