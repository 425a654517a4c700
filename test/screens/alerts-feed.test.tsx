import { pressButton, pressText, renderApp, screen, server } from '../../apps/mobile/test/support/render-app.tsx';
import { buildAlertInput, createZone, inviteDriverToZones, publishAlert } from '../support/test-alerts.ts';
import { createFleet, inviteMember } from '../support/test-fleet.ts';

test('the feed of a driver leaves out an alert for another zone', async () => {
  const fleet = await createFleet(server);
  await publishAlert(fleet);
  await renderApp(await inviteDriverToZones(fleet, [await createZone(fleet, 'Hamilton')]));

  await pressButton('Open alerts');

  expect(await screen.findByText('No alerts in your zones')).toBeOnTheScreen();
});

test('the banner on Loads opens the only alert', async () => {
  const fleet = await createFleet(server);
  await publishAlert(fleet);
  await renderApp(fleet.driver);

  await pressText('Until 2:00 p.m.');

  expect(await screen.findByText('Use racks 1 and 3.')).toBeOnTheScreen();
  expect(await screen.findByText('Priya Sandhu')).toBeOnTheScreen();
});

test('reading the feed clears the unread count of the bell', async () => {
  const fleet = await createFleet(server);
  await publishAlert(fleet);
  await publishAlert(fleet, { title: 'QEW closed' });
  await renderApp(fleet.driver);

  await pressButton('Open alerts, 2 unread');
  await screen.findAllByText('New');
  await pressButton('Back');

  expect(await screen.findByLabelText('Open alerts')).toBeOnTheScreen();
});

test('an edit makes a read alert unread again', async () => {
  const fleet = await createFleet(server);
  const { id } = await publishAlert(fleet);
  await renderApp(fleet.driver);
  await pressButton('Open alerts, 1 unread');
  await screen.findByText('New');
  await pressButton('Back');
  await screen.findByLabelText('Open alerts');

  await fleet.broker.fetchBody('PUT', `/alerts/${id}`, buildAlertInput(fleet, { body: 'Use rack 1.' }));

  expect(await screen.findByLabelText('Open alerts, 1 unread')).toBeOnTheScreen();
});

test('a zone chip filters the feed', async () => {
  const fleet = await createFleet(server);
  const zone = await createZone(fleet, 'Hamilton');
  await publishAlert(fleet);
  await publishAlert(fleet, { title: 'Snow squalls', zoneIds: [] });
  await renderApp(await inviteDriverToZones(fleet, [fleet.zone, zone]));
  await pressButton('Open alerts, 2 unread');
  await screen.findByText('Snow squalls');

  await pressButton('Hamilton');

  expect(screen.getByText('Snow squalls')).toBeOnTheScreen();
  expect(screen.queryByText('Rack 2 down at Oakville')).toBeNull();
});

test('an alert expires while the phone is offline', async () => {
  const fleet = await createFleet(server);
  await publishAlert(fleet);
  const device = await renderApp(fleet.driver);
  await pressButton('Open alerts, 1 unread');
  await screen.findByText('Use racks 1 and 3.');
  device.network.setAirplaneMode(true);

  device.services.clock.now = '2027-01-08T19:00:00.000Z';
  device.services.appLifecycle.isForeground.next(true);

  expect(await screen.findByText('No alerts in your zones')).toBeOnTheScreen();
});

test('a mechanic reads an alert without its zone names', async () => {
  const fleet = await createFleet(server);
  await publishAlert(fleet);
  await renderApp(await inviteMember(fleet.broker, 'mechanic'));

  await pressButton('Open alerts, 1 unread');

  expect(await screen.findByText('Use racks 1 and 3.')).toBeOnTheScreen();
  expect(screen.queryByText(/GTA West|Whole fleet/)).toBeNull();
});
