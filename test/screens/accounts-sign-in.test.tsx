import {
  fillField,
  launchApp,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { buildWrongCode, listEmailsTo, readMagicLink } from '../support/magic-links.ts';
import { sendRequest, TestClient } from '../support/test-client.ts';
import {
  buildEmail,
  buildLoad,
  buildLoadInput,
  createFleet,
  signUpBroker,
  TEST_PASSWORD,
} from '../support/test-fleet.ts';

async function fillFleetSignUp(email) {
  await pressButton('I run a fleet');
  await fillField('Fleet name', 'Novak Fuels');
  await fillField('Full name', 'Rita Novak');
  await fillField('E-mail', email);
}

async function submitSignIn(email, password) {
  await pressButton('Sign in');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function requestCode(email, buttonName) {
  await pressButton('Sign in');
  await fillField('E-mail', email);
  await pressButton(buttonName);
  await pressButton('Send code');
  await screen.findByText('Check your e-mail');
}

async function enterEmailedCode(email) {
  await screen.findByText('Check your e-mail');
  await fillField('Code from the e-mail', (await readMagicLink(server, email)).emailCode);
}

function findDashboard() {
  return screen.findByRole('heading', { name: 'Dashboard' });
}

describe('sign-up', () => {
  test('a broker creates a fleet in the chosen province', async () => {
    const device = await launchApp();
    await fillFleetSignUp(buildEmail());
    await pressText('Ontario');
    await pressText('Quebec');
    await screen.findByText(/^Sets GST \+ QST at 14\.975%/);
    await fillField('Password', TEST_PASSWORD);

    await pressButton('Start free trial');

    await findDashboard();
    const broker = new TestClient(server, JSON.parse(await device.services.secureStorage.findValue('session')));
    expect(await broker.pullRecords('organisation')).toMatchObject([{ name: 'Novak Fuels', hstRate: '0.14975' }]);
  });

  test('an e-mailed code replaces the password', async () => {
    const email = buildEmail();
    await launchApp();
    await fillFleetSignUp(email);
    await pressText('No password');

    await pressButton('Send code');
    await enterEmailedCode(email);

    expect(await findDashboard()).toBeOnTheScreen();
  });

  test('an empty form shows an error on each of its four text fields', async () => {
    await launchApp();
    await pressButton('I have an invite code');

    await pressButton('Join fleet');

    await waitFor(() => expect(screen.getAllByRole('alert')).toHaveLength(4));
  });

  test('an address in use gets a field error, and the form keeps its values', async () => {
    const { user } = await signUpBroker(server);
    await launchApp();
    await fillFleetSignUp(user.email);
    await fillField('Password', TEST_PASSWORD);

    await pressButton('Start free trial');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
    expect(screen.getByLabelText('Fleet name')).toHaveDisplayValue('Novak Fuels');
  });
});

describe('sign-in', () => {
  test('the session opens the app after an offline restart', async () => {
    const { user } = await signUpBroker(server);
    const device = await launchApp();
    await submitSignIn(user.email, TEST_PASSWORD);
    await findDashboard();

    await quitApp(device);
    device.network.setAirplaneMode(true);
    await launchApp(device);

    expect(await findDashboard()).toBeOnTheScreen();
  });

  test('a wrong password is explained', async () => {
    const { user } = await signUpBroker(server);
    await launchApp();

    await submitSignIn(user.email, 'wrong password');

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
  });

  test('an unreachable server is explained', async () => {
    const device = await launchApp();
    device.network.setAirplaneMode(true);

    await submitSignIn(buildEmail(), TEST_PASSWORD);

    expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });

  test('the right code pasted after a wrong one signs in', async () => {
    const { user } = await signUpBroker(server);
    await launchApp();
    await requestCode(user.email, 'E-mail me a sign-in link');
    const { emailCode } = await readMagicLink(server, user.email);
    await fillField('Code from the e-mail', buildWrongCode(emailCode));
    await screen.findByText('That code is wrong or has expired.');

    await fillField('Code from the e-mail', `${buildWrongCode(emailCode)} ${emailCode}`);

    expect(await findDashboard()).toBeOnTheScreen();
  });

  test('a new code can be sent after 30 seconds', async () => {
    const email = buildEmail();
    const device = await launchApp();
    await requestCode(email, 'E-mail me a sign-in link');
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    device.services.clock.now = '2027-01-08T15:00:30.000Z';
    await pressButton('Send a new code');

    await screen.findByText(/^You can ask for a new code in 30/);
    expect(await listEmailsTo(server, email)).toHaveLength(2);
  });

  test('"Forgot password" sets a new password and signs in', async () => {
    const { email } = (await signUpBroker(server)).user;
    await launchApp();
    await requestCode(email, 'Forgot password');
    await enterEmailedCode(email);
    await fillField('New password', 'a new long password');

    await pressButton('Save and sign in');

    await findDashboard();
    const response = await sendRequest(server, 'POST', '/auth/sign-in', { email, password: 'a new long password' });
    expect(response.statusCode).toBe(200);
  });
});

describe('an expired session', () => {
  test('sends its queued load after the password is entered', async () => {
    const fleet = await createFleet(server);
    const device = await renderApp(fleet.driver);
    await fleet.driver.fetchBody('POST', '/auth/sign-out');
    const { id } = buildLoad(fleet);
    await device.account.outbox.saveRecord('load', id, buildLoadInput(fleet));
    await screen.findByText('Local');

    await pressText('Sign in again to sync');
    await fillField('Password', TEST_PASSWORD);
    await pressButton('Sign in');

    await screen.findByText('Synced');
    expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id }]);
  });

  test('returns to the open form after a code is entered', async () => {
    const broker = await signUpBroker(server);
    await renderApp(broker);
    await pressButton('Settings');
    await pressText('Profile');
    await fillField('Full name', 'Priya Gill');
    await broker.fetchBody('POST', '/auth/sign-out');
    await pressButton('Save');

    await pressText('Sign in again to sync');
    await pressButton('E-mail me a sign-in link');
    await pressButton('Send code');
    await enterEmailedCode(broker.user.email);

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Priya Gill');
    expect(screen.queryByText('Sign in again to sync')).toBeNull();
  });
});
