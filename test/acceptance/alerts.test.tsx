import {
  fillField,
  openTab,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { createZone, inviteDriverToZones } from '../support/test-alerts.ts';
import { createFleet } from '../support/test-fleet.ts';
import { deliverPushes, registerPushToken } from '../support/test-pushes.ts';

test('check 8: a rack-down alert for zone A is pushed to a driver in zone A, and not to one in only zone B', async () => {
  const fleet = await createFleet(server);
  const zoneAToken = await registerPushToken(await inviteDriverToZones(fleet, [await createZone(fleet, 'Zone A')]));
  const zoneBToken = await registerPushToken(await inviteDriverToZones(fleet, [await createZone(fleet, 'Zone B')]));
  await renderApp(fleet.broker);
  await openTab('Alerts');
  await pressButton('New alert');
  await pressText('Rack down');
  await fillField('Title', 'Rack 2 down at Oakville');
  await fillField('Details', 'Use racks 1 and 3.');
  await pressButton('Zone A');

  await pressButton('Publish alert');

  await screen.findByText('Rack down · Just now');
  const [alert] = await fleet.broker.pullRecords('alert');
  expect(await deliverPushes(server, zoneAToken)).toMatchObject([
    { title: 'Rack down', payload: { type: 'alert', id: alert.id } },
  ]);
  expect(await deliverPushes(server, zoneBToken)).toEqual([]);
});
