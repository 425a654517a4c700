import {
  fillField,
  openTab,
  pickDateTime,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { createZone, inviteDriverToZones, publishAlert } from '../support/test-alerts.ts';
import { createFleet } from '../support/test-fleet.ts';

async function openAlertsTab(fleet) {
  const device = await renderApp(fleet.broker);
  await openTab('Alerts');
  return device;
}

async function fillNewAlert() {
  await pressButton('New alert');
  await fillField('Title', 'QEW closed');
  await fillField('Details', 'Take Eastport Drive.');
}

test('the reach count follows the chosen zones', async () => {
  const fleet = await createFleet(server);
  await inviteDriverToZones(fleet, [fleet.zone]);
  await inviteDriverToZones(fleet, [await createZone(fleet, 'Hamilton')]);
  await openAlertsTab(fleet);
  await pressButton('New alert');
  await screen.findByText('Reaches 3 people');

  await pressButton('Hamilton');

  expect(await screen.findByText('Reaches 2 people')).toBeOnTheScreen();
  expect(screen.getByText('2 drivers, including 1 who has no zones')).toBeOnTheScreen();
});

test('an expiry preset counts from now', async () => {
  await openAlertsTab(await createFleet(server));
  await fillNewAlert();

  await pressButton('1 day');
  await pressButton('Publish alert');

  expect(await screen.findByText('Until tomorrow, 10:00 a.m.')).toBeOnTheScreen();
});

test('an expiry that has passed gets an error on its field', async () => {
  await openAlertsTab(await createFleet(server));
  await fillNewAlert();
  await pressText('Expires');
  await pickDateTime('2027-01-08 10:00');

  await pressButton('Publish alert');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a time that hasn’t passed.');
});

test('publishing offline fails and keeps the text', async () => {
  const device = await openAlertsTab(await createFleet(server));
  await fillNewAlert();
  device.network.setAirplaneMode(true);

  await pressButton('Publish alert');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Take Eastport Drive.');
});

test('an edit keeps a zone that has been archived', async () => {
  const fleet = await createFleet(server);
  await publishAlert(fleet);
  await fleet.broker.fetchBody('POST', `/zones/${fleet.zone.id}/archive`);
  await openAlertsTab(fleet);
  await pressText('Rack 2 down at Oakville');
  await pressButton('Edit');

  await fillField('Title', 'Racks 2 and 3 down');
  await pressButton('Save changes');

  await screen.findByRole('heading', { name: 'Racks 2 and 3 down' });
  expect(await fleet.driver.pullRecords('alert')).toMatchObject([{ zoneIds: [fleet.zone.id] }]);
});

test('ending an alert moves it to Past', async () => {
  const fleet = await createFleet(server);
  await publishAlert(fleet);
  await openAlertsTab(fleet);
  await pressText('Rack 2 down at Oakville');

  await pressButton('End now');
  await pressButton('End alert');
  await screen.findByText('Post again');
  await pressButton('Back');

  await screen.findByText('No active alerts');
  await pressText('Past');
  expect(await screen.findByText('Ended Jan 8, 10:00 a.m.')).toBeOnTheScreen();
});

test('a past alert is posted again as a new alert', async () => {
  const fleet = await createFleet(server);
  const { id } = await publishAlert(fleet);
  await fleet.broker.fetchBody('POST', `/alerts/${id}/end`);
  await openAlertsTab(fleet);
  await pressText('Past');
  await pressText('Rack 2 down at Oakville');

  await pressButton('Post again');
  await pressButton('Publish alert');

  await screen.findByText('Until 2:00 p.m.');
  expect(await fleet.driver.pullRecords('alert')).toMatchObject([
    { id, isEndedEarly: true },
    { title: 'Rack 2 down at Oakville', zoneIds: [fleet.zone.id], isEndedEarly: false },
  ]);
});
