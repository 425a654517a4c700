import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { describe, expect, test } from 'vitest';
import { signInAgain } from '../../../test/support/device-loads.ts';
import { buildAlertInput, createZone, inviteDriverToZones, publishAlert } from '../../../test/support/test-alerts.ts';
import { createFleet, inviteMember, setSubscription, TEST_NOW } from '../../../test/support/test-fleet.ts';
import { deliverPushes, registerPushToken } from '../../../test/support/test-pushes.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function editAlert(fleet, alert, fields = {}) {
  return fleet.broker.sendRequest('PUT', `/alerts/${alert.id}`, buildAlertInput(fleet, fields));
}

function endAlert(fleet, alert) {
  return fleet.broker.sendRequest('POST', `/alerts/${alert.id}/end`);
}

async function listPushTitles(token) {
  return (await deliverPushes(server, token)).map((push) => push.title);
}

describe('publishing', () => {
  test.each(['broker', 'driver', 'mechanic'])('syncs the alert to a %s', async (role) => {
    const fleet = await createFleet(server);
    const member = await inviteMember(fleet.broker, role);

    const alert = await publishAlert(fleet);

    expect(await member.pullRecords('alert')).toEqual([alert]);
  });

  test.each(['broker', 'driver', 'mechanic'])('pushes fixed text to a %s who has no zones', async (role) => {
    const fleet = await createFleet(server);
    const token = await registerPushToken(await inviteMember(fleet.broker, role));

    const { id } = await publishAlert(fleet);

    expect(await deliverPushes(server, token)).toEqual([
      {
        token,
        title: 'Rack down',
        body: 'A terminal rack is down. Check before you load.',
        payload: { type: 'alert', id },
      },
    ]);
  });

  test('pushes an alert without zones to a driver who has one', async () => {
    const fleet = await createFleet(server);
    const token = await registerPushToken(await inviteDriverToZones(fleet, [fleet.zone]));

    await publishAlert(fleet, { alertType: 'road_closure', zoneIds: [] });

    expect(await listPushTitles(token)).toEqual(['Road closure']);
  });

  test('pushes nothing to the sender', async () => {
    const fleet = await createFleet(server);
    const token = await registerPushToken(fleet.broker);

    await publishAlert(fleet);

    expect(await listPushTitles(token)).toEqual([]);
  });

  test('makes one alert and one push of a repeated request', async () => {
    const fleet = await createFleet(server);
    const token = await registerPushToken(fleet.driver);
    const id = randomUUID();

    await publishAlert(fleet, { id });
    await publishAlert(fleet, { id });

    expect(await fleet.driver.pullRecords('alert')).toHaveLength(1);
    expect(await listPushTitles(token)).toEqual(['Rack down']);
  });

  test('stores a repeated zone once', async () => {
    const fleet = await createFleet(server);

    const alert = await publishAlert(fleet, { zoneIds: [fleet.zone.id, fleet.zone.id.toUpperCase()] });

    expect(alert.zoneIds).toEqual([fleet.zone.id]);
  });

  test.each([
    [{ title: ' ' }, { title: 'REQUIRED' }],
    [{ body: 'a\0b' }, { body: 'TEXT_INVALID' }],
    [{ alertType: 'flood' }, { alertType: 'REQUIRED' }],
    [{ zoneIds: null }, { zoneIds: 'REQUIRED' }],
    [{ expiresAt: 'tomorrow' }, { expiresAt: 'DATE_INVALID' }],
    [{ expiresAt: TEST_NOW }, { expiresAt: 'ALERT_EXPIRY_IN_PAST' }],
  ])('refuses %j with %j', async (fields, fieldErrors) => {
    const fleet = await createFleet(server);

    const response = await fleet.broker.sendRequest('POST', '/alerts', buildAlertInput(fleet, fields));

    expect(response).toMatchObject({ statusCode: 422, body: { fieldErrors } });
  });

  test('answers 402 in a read-only organisation', async () => {
    const fleet = await createFleet(server);
    await setSubscription(fleet, 'canceled');

    const response = await fleet.broker.sendRequest('POST', '/alerts', buildAlertInput(fleet));

    expect(response.statusCode).toBe(402);
  });
});

describe('editing', () => {
  test('syncs a change of zones', async () => {
    const fleet = await createFleet(server);
    const zone = await createZone(fleet, 'Hamilton');
    const alert = await publishAlert(fleet);
    const { cursor } = await fleet.driver.pullChanges();

    await editAlert(fleet, alert, { zoneIds: [zone.id] });

    expect((await fleet.driver.pullChanges(cursor)).records).toEqual([
      { ...alert, zoneIds: [zone.id], editedAt: TEST_NOW },
    ]);
  });

  test.each([
    [false, ['Rack down']],
    [true, ['Rack down', 'Alert updated']],
  ])('with notifiesAgain=%s leaves the first audience with %j', async (notifiesAgain, expectedTitles) => {
    const fleet = await createFleet(server);
    const token = await registerPushToken(fleet.driver);

    await editAlert(fleet, await publishAlert(fleet), { title: 'Racks 2 and 3 down', notifiesAgain });

    expect(await listPushTitles(token)).toEqual(expectedTitles);
  });

  test('pushes to a driver in an added zone', async () => {
    const fleet = await createFleet(server);
    const zone = await createZone(fleet, 'Hamilton');
    const token = await registerPushToken(await inviteDriverToZones(fleet, [zone]));

    await editAlert(fleet, await publishAlert(fleet), { zoneIds: [fleet.zone.id, zone.id] });

    expect(await listPushTitles(token)).toEqual(['Rack down']);
  });

  test('refuses an alert that has ended', async () => {
    const fleet = await createFleet(server);
    const alert = await publishAlert(fleet);
    await endAlert(fleet, alert);

    expect(await editAlert(fleet, alert)).toMatchObject({ statusCode: 409, body: { code: 'ALERT_ENDED' } });
  });
});

test('ending an alert twice keeps the first end time', async () => {
  const fleet = await createFleet(server);
  const alert = await publishAlert(fleet);

  await endAlert(fleet, alert);
  server.clock.advanceTime(MINUTE_MS);
  await endAlert(fleet, alert);

  expect(await fleet.driver.pullRecords('alert')).toMatchObject([{ expiresAt: TEST_NOW, isEndedEarly: true }]);
});

test('a zone that an alert uses cannot be deleted', async () => {
  const fleet = await createFleet(server);
  const zone = await createZone(fleet, 'Hamilton');
  await publishAlert(fleet, { zoneIds: [zone.id] });

  const response = await fleet.broker.sendRequest('DELETE', `/zones/${zone.id}`);

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'RECORD_IN_USE' } });
});

describe('isolation', () => {
  test.each(['driver', 'mechanic'])('a %s cannot publish, edit or end an alert', async (role) => {
    const fleet = await createFleet(server);
    const member = await inviteMember(fleet.broker, role);
    const { id } = await publishAlert(fleet);

    const responses = await Promise.all([
      member.sendRequest('POST', '/alerts', buildAlertInput(fleet)),
      member.sendRequest('PUT', `/alerts/${id}`, buildAlertInput(fleet)),
      member.sendRequest('POST', `/alerts/${id}/end`),
    ]);

    expect(responses.map((response) => response.statusCode)).toEqual([403, 403, 403]);
  });

  test('a mechanic does not learn the name of the zone of an alert', async () => {
    const fleet = await createFleet(server);
    const mechanic = await inviteMember(fleet.broker, 'mechanic');

    await publishAlert(fleet);

    expect(JSON.stringify(await mechanic.pullChanges())).not.toContain('GTA West');
  });

  test('another organisation gets neither the alert nor its push', async () => {
    const { driver } = await createFleet(server);
    const token = await registerPushToken(driver);

    await publishAlert(await createFleet(server), { zoneIds: [] });

    expect(await driver.pullRecords('alert')).toEqual([]);
    expect(await listPushTitles(token)).toEqual([]);
  });

  test('another organisation cannot edit or end the alert', async () => {
    const alert = await publishAlert(await createFleet(server));
    const otherFleet = await createFleet(server);

    const responses = [await editAlert(otherFleet, alert), await endAlert(otherFleet, alert)];

    expect(responses.map((response) => response.statusCode)).toEqual([404, 404]);
  });

  test('another organisation cannot overwrite the alert by reusing its id', async () => {
    const fleet = await createFleet(server);
    const alert = await publishAlert(fleet);

    await publishAlert(await createFleet(server), { id: alert.id, title: 'Overwritten' });

    expect(await fleet.driver.pullRecords('alert')).toEqual([alert]);
  });

  test('an alert cannot name the zone of another organisation', async () => {
    const input = buildAlertInput(await createFleet(server));
    const otherFleet = await createFleet(server);

    const response = await otherFleet.broker.sendRequest('POST', '/alerts', input);

    expect(response).toMatchObject({ statusCode: 422, body: { code: 'REFERENCE_NOT_FOUND' } });
  });
});

test('the first pull of a driver skips an alert that expired over 13 weeks ago', async () => {
  const fleet = await createFleet(server);
  await publishAlert(fleet);

  server.clock.setNow('2027-04-16T15:00:00.000Z');

  expect(await (await signInAgain(fleet.driver)).pullRecords('alert')).toEqual([]);
});
