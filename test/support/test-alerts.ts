import { inviteMember } from './test-fleet.ts';

/** An alert for the fleet's zone that expires at 2:00 p.m. in Toronto, four hours after TEST_NOW. */
export function buildAlertInput(fleet, fields = {}) {
  return {
    alertType: 'rack_down',
    title: 'Rack 2 down at Oakville',
    body: 'Use racks 1 and 3.',
    zoneIds: [fleet.zone.id],
    expiresAt: '2027-01-08T19:00:00.000Z',
    ...fields,
  };
}

export function publishAlert(fleet, fields = {}) {
  return fleet.broker.fetchBody('POST', '/alerts', buildAlertInput(fleet, fields));
}

export function createZone(fleet, name) {
  return fleet.broker.fetchBody('POST', '/zones', { name });
}

export async function inviteDriverToZones(fleet, zones) {
  const driver = await inviteMember(fleet.broker, 'driver');
  await fleet.broker.fetchBody('PATCH', `/users/${driver.user.id}`, { zoneIds: zones.map((zone) => zone.id) });
  return driver;
}
