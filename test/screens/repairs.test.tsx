import { dropRequest, interceptRequests } from '../support/device-loads.ts';
import { pullMessageTexts, sendMessage } from '../support/test-chat.ts';
import { createFleet, TEST_NOW } from '../support/test-fleet.ts';
import { createRepairFleet } from '../support/test-repairs.ts';
import {
  createDevice,
  fillField,
  launchApp,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';

async function openRepairRequests(fleet) {
  const device = await renderApp(fleet.broker);
  await pressButton('Repairs');
  return device;
}

async function openRepairRequest() {
  const fleet = await createRepairFleet(server);
  await openRepairRequests(fleet);
  await pressText('Air leak at the trailer');
  return fleet;
}

async function fillNewRequest() {
  await pressButton('New request');
  await pressText('Truck');
  await pressText('Unit 214');
  await fillField('Description', 'Cracked mirror');
}

describe('a mechanic', () => {
  async function renderMechanicApp(handleConfigRequest) {
    const { mechanic } = await createRepairFleet(server);
    const device = createDevice();
    interceptRequests(device, '/config', handleConfigRequest);
    await renderApp(mechanic, device);
  }

  async function buildEnabledConfig() {
    return new Response('{"mechanics_enabled":true}', { headers: { 'x-server-time': TEST_NOW } });
  }

  test('sees Coming soon, which leads to Chat', async () => {
    await renderMechanicApp((request) => request.forwardRequest());
    await screen.findByText('Coming soon');

    await pressButton('Open Chat');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('gets the bundled flag when /config fails', async () => {
    await renderMechanicApp(dropRequest);

    expect(await screen.findByText('Coming soon')).toBeOnTheScreen();
  });

  test('sees their requests when /config enables mechanics', async () => {
    await renderMechanicApp(buildEnabledConfig);

    expect(await screen.findByText('Air leak at the trailer')).toBeOnTheScreen();
    expect(screen.queryByText('Coming soon')).toBeNull();
  });

  test('still sees their requests after a start without a connection', async () => {
    const { mechanic } = await createRepairFleet(server);
    const device = createDevice();
    let handleConfigRequest = buildEnabledConfig;
    interceptRequests(device, '/config', (request) => handleConfigRequest(request));
    await renderApp(mechanic, device);
    await screen.findByText('Air leak at the trailer');
    await quitApp(device);
    handleConfigRequest = dropRequest;
    device.network.setAirplaneMode(true);

    await launchApp(device);

    expect(await screen.findByText('Air leak at the trailer')).toBeOnTheScreen();
  });

  test('opens the latest message from Coming soon', async () => {
    const { broker, mechanic } = await createRepairFleet(server);
    await sendMessage(broker, mechanic, { text: 'Can you look at 214 today?' });
    await renderApp(mechanic);

    await pressText('Can you look at 214 today?');

    expect(await screen.findByLabelText('Priya Sandhu: Can you look at 214 today?')).toBeOnTheScreen();
  });

  test('reports a finished repair without typing', async () => {
    await renderMechanicApp(buildEnabledConfig);
    await pressText('Air leak at the trailer');

    await pressText('The repair is done.');
    await pressButton('Send');

    expect(await screen.findByText('About unit 214: The repair is done.')).toBeOnTheScreen();
  });

  describe('who writes to the broker from a request', () => {
    async function openComposer() {
      await renderMechanicApp(buildEnabledConfig);
      await pressText('Air leak at the trailer');
      await pressButton('Message broker');
      await screen.findByText('Only you and Priya Sandhu see this conversation.');
    }

    test('starts with the unit number', async () => {
      await openComposer();

      expect(screen.getByLabelText('Message')).toHaveDisplayValue('About unit 214: ');
    });

    test('gets their unsent text back', async () => {
      await openComposer();
      await fillField('Message', 'Half a sentence');
      await pressButton('Back');

      await pressButton('Message broker');

      expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
    });
  });
});

describe('a broker', () => {
  test('is told that the mechanic app is coming soon', async () => {
    await openRepairRequests(await createFleet(server));

    expect(await screen.findByText('Mechanic app coming soon')).toBeOnTheScreen();
  });

  test('creates a request without a mechanic, and is offered to assign one', async () => {
    const fleet = await createFleet(server);
    await openRepairRequests(fleet);
    await fillNewRequest();

    await pressButton('Save request');

    await screen.findByRole('button', { name: 'Assign a mechanic' });
    expect(await fleet.broker.pullRecords('repair_request')).toMatchObject([
      { unitNumber: '214', description: 'Cracked mirror', mechanicId: null },
    ]);
  });

  test('keeps the typed description when saving fails offline', async () => {
    const device = await openRepairRequests(await createFleet(server));
    await fillNewRequest();
    device.network.setAirplaneMode(true);

    await pressButton('Save request');

    await screen.findByText(/^Can’t reach the server/);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cracked mirror');
  });

  test('sends a request to its mechanic in chat', async () => {
    const { mechanic } = await openRepairRequest();

    await pressButton('Send in chat');

    await screen.findByText(/ · Sent$/);
    expect(await pullMessageTexts(mechanic)).toEqual([
      'Repair request for unit 214 (PA 41207):\nAir leak at the trailer',
    ]);
  });

  test('marks a request accepted', async () => {
    const { broker } = await openRepairRequest();

    await pressButton('Mark accepted');

    await screen.findByText('Marked accepted');
    expect(await broker.pullRecords('repair_request')).toMatchObject([{ status: 'accepted' }]);
  });

  test.each([
    ['$1,240.5', '1240.50'],
    ['', null],
  ])('marks a request done with the invoice amount typed as "%s"', async (typedAmount, invoiceAmount) => {
    const { broker } = await openRepairRequest();
    await pressButton('Mark done');

    await fillField('Invoice amount ($)', typedAmount);
    await pressButton('Mark done');

    await screen.findByText('Marked done');
    expect(await broker.pullRecords('repair_request')).toMatchObject([{ status: 'done', invoiceAmount }]);
  });

  test('deletes a request after a confirmation', async () => {
    await openRepairRequest();

    await pressButton('Delete request');
    await pressButton('Delete');

    expect(await screen.findByText('No repair requests')).toBeOnTheScreen();
  });
});
