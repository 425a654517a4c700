import { interceptRequests } from '../support/device-loads.ts';
import { buildReadMarker, pullMessageTexts, sendMessage, sendTexts } from '../support/test-chat.ts';
import { createFleet, inviteMember, submitLoad, TEST_NOW } from '../support/test-fleet.ts';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';

const SENT_LABEL = /^10:00\sa\.m\. · Sent$/;

async function openDriverThread() {
  const fleet = await createFleet(server);
  const device = await renderApp(fleet.driver);
  await openTab('Chat');
  await pressButton('New message');
  return { ...fleet, device };
}

async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

test('opening a conversation clears its unread badge and the badge of the tab', async () => {
  const { broker, driver } = await createFleet(server);
  await sendTexts(broker, driver, ['Rack 2 is down', 'Load at North York']);
  await renderApp(driver);
  await screen.findByLabelText('Chat, 2 unread');
  await openTab('Chat');

  await pressButton(/^Priya Sandhu, 2 unread messages, Load at North York/);
  await screen.findByText('Rack 2 is down');
  await waitFor(async () => expect(await driver.pullRecords('conversation')).toMatchObject([{ unreadCount: 0 }]));
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Priya Sandhu, Load at North York/ })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText(/^Chat, \d+ unread/)).toBeNull());
});

test('a message that arrives while the app is in the background stays unread', async () => {
  const { broker, driver, device } = await openDriverThread();
  await screen.findByText('Only you and Priya Sandhu see this conversation.');
  device.services.appLifecycle.isForeground.next(false);

  await sendMessage(broker, driver, { text: 'Call me' });
  await device.account.syncEngine.synchronize();
  await screen.findByLabelText('Priya Sandhu: Call me');
  await device.account.syncEngine.flushOutbox();

  expect(await driver.pullRecords('conversation')).toMatchObject([{ unreadCount: 1 }]);
});

test('a message sent offline is pending until the phone reconnects', async () => {
  const { broker, device } = await openDriverThread();
  device.network.setAirplaneMode(true);

  await sendText('Loaded and rolling.');
  await screen.findByText('Pending');
  device.network.setAirplaneMode(false);

  await screen.findByText(SENT_LABEL);
  expect(await pullMessageTexts(broker)).toEqual(['Loaded and rolling.']);
});

test('a message shows Read once the recipient has read it', async () => {
  const { broker } = await openDriverThread();
  await sendText('Loaded');
  await screen.findByText(SENT_LABEL);

  const [message] = await broker.pullRecords('message');
  await broker.pushRecord(buildReadMarker(message));

  expect(await screen.findByText(/ · Read$/)).toBeOnTheScreen();
});

test('a photo from the camera reaches the recipient', async () => {
  const { broker } = await openDriverThread();

  await pressButton('Take a photo');
  await screen.findByLabelText('Remove photo');
  await pressButton('Send');

  await screen.findByText(SENT_LABEL);
  const [message] = await broker.pullRecords('message');
  expect((await broker.sendRequest('GET', `/${message.photoPath}`)).statusCode).toBe(200);
});

test('a text above the length limit shows an error and cannot be sent', async () => {
  await openDriverThread();

  await fillField('Message', 'x'.repeat(2001));

  expect(await screen.findByRole('alert')).toHaveTextContent('That’s too long.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an unsent text is restored when the conversation opens again', async () => {
  await openDriverThread();
  await screen.findByText('Only you and Priya Sandhu see this conversation.');
  await fillField('Message', 'Half a sentence');
  await pressButton('Back');

  await pressButton('New message');

  expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
});

test('a server error offers Retry but not Delete', async () => {
  const { device } = await openDriverThread();
  const responseInit = { status: 500, headers: { 'x-server-time': TEST_NOW } };
  interceptRequests(device, '/sync/push', async () => new Response('{"code":"INTERNAL_ERROR"}', responseInit));

  await sendText('Loaded');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

describe('a message to a driver who was deactivated meanwhile', () => {
  async function sendRefusedMessage() {
    const fleet = await createFleet(server);
    const device = await renderApp(fleet.broker);
    device.network.setAirplaneMode(true);
    await openTab('Chat');
    await pressButton('New message');
    await pressText('Marc Tremblay');
    await sendText('Are you there?');
    await fleet.broker.fetchBody('POST', `/users/${fleet.driver.user.id}/deactivate`);
    device.network.setAirplaneMode(false);
    await screen.findByText('Not sent');
    return fleet;
  }

  test('is sent by Retry after the driver is reactivated', async () => {
    const { broker, driver } = await sendRefusedMessage();
    await broker.fetchBody('POST', `/users/${driver.user.id}/reactivate`);

    await pressButton('Retry');

    await screen.findByText(SENT_LABEL);
    expect(await pullMessageTexts(broker)).toEqual(['Are you there?']);
  });

  test('can be deleted after a confirmation', async () => {
    await sendRefusedMessage();

    await pressButton('Delete');
    await pressButton('Delete message');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('a load link', () => {
  async function pressMessageBroker(fleet) {
    const load = await submitLoad(fleet, { bolNumber: 'BL-20931' });
    await renderApp(fleet.driver);
    await pressText('Dixie & Derry');
    await pressButton('Message broker');
    return load;
  }

  test('from Message broker opens the load for the driver', async () => {
    await pressMessageBroker(await createFleet(server));
    await sendText('The litres are wrong');

    await pressButton('Open load BL-20931');

    expect(await screen.findByRole('button', { name: 'Message broker' })).toBeOnTheScreen();
  });

  test('goes to the chosen broker in a fleet with two', async () => {
    const fleet = await createFleet(server);
    const secondBroker = await inviteMember(fleet.broker, 'broker', { fullName: 'Rita Novak' });
    const load = await pressMessageBroker(fleet);

    await pressText('Rita Novak');
    await pressButton('Send');

    await screen.findByText(SENT_LABEL);
    expect(await secondBroker.pullRecords('message')).toMatchObject([
      { loadLink: { id: load.id, bolNumber: 'BL-20931' } },
    ]);
  });

  test('opens the review for the broker', async () => {
    const fleet = await createFleet(server);
    const { id, bolNumber } = await submitLoad(fleet, { bolNumber: 'BL-20931' });
    await sendMessage(fleet.driver, fleet.broker, { loadLink: { id, bolNumber } });
    await renderApp(fleet.broker);
    await openTab('Chat');
    await pressText('Marc Tremblay');

    await pressButton('Open load BL-20931');

    expect(await screen.findByRole('button', { name: 'Reject' })).toBeOnTheScreen();
  });
});

test('the offline banner counts a message and its photo as one message', async () => {
  const { device } = await openDriverThread();
  device.network.setAirplaneMode(true);
  await pressButton('Take a photo');
  await screen.findByLabelText('Remove photo');

  await pressButton('Send');

  expect(await screen.findByText('1 message is saved on this phone and will send by itself.')).toBeOnTheScreen();
});

describe('a queued read marker', () => {
  async function readMessageOffline() {
    const { broker, driver } = await createFleet(server);
    await sendMessage(broker, driver, { text: 'Call me' });
    const device = await renderApp(driver);
    device.network.setAirplaneMode(true);
    await openTab('Chat');
    await pressButton(/^Priya Sandhu, 1 unread message/);
    await waitFor(async () => expect(await device.account.outbox.listEntries()).toHaveLength(1));
  }

  test('is on neither the offline banner nor the sync screen', async () => {
    await readMessageOffline();

    await pressText('You’re seeing what was saved on this phone.');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('causes no warning at sign-out', async () => {
    await readMessageOffline();
    await pressButton('Back');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText('Sign out of Fuel Fleet?')).toBeOnTheScreen();
  });
});
