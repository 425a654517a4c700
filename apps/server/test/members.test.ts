import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { sendRequest } from '../../../test/support/test-client.ts';
import {
  approveLoad,
  createFleet,
  inviteMember,
  setRate,
  setSubscription,
  signUpBroker,
  submitLoad,
  TEST_NOW,
  TEST_PASSWORD,
} from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function deactivateMember(broker, member) {
  return broker.sendRequest('POST', `/users/${member.user.id}/deactivate`);
}

function reactivateMember(broker, member) {
  return broker.sendRequest('POST', `/users/${member.user.id}/reactivate`);
}

async function fetchLastSyncedAt({ broker, driver }) {
  return (await broker.fetchBody('GET', `/users/${driver.user.id}/sync-status`)).lastSyncedAt;
}

describe.each([
  ['PATCH', '', { fullName: 'Changed' }],
  ['GET', '/sync-status', undefined],
  ['POST', '/deactivate', undefined],
  ['POST', '/reactivate', undefined],
])('%s /users/:id%s', (method, suffix, body) => {
  test('is refused for a driver', async () => {
    const { driver } = await createFleet(server);

    expect((await driver.sendRequest(method, `/users/${driver.user.id}${suffix}`, body)).statusCode).toBe(403);
  });

  test('is refused for another organisation', async () => {
    const { driver } = await createFleet(server);
    const otherBroker = await signUpBroker(server);

    expect((await otherBroker.sendRequest(method, `/users/${driver.user.id}${suffix}`, body)).statusCode).toBe(404);
  });
});

describe('editing a member', () => {
  test('keeps the fields that the request omits', async () => {
    const { broker, driver } = await createFleet(server);
    await broker.fetchBody('PATCH', `/users/${driver.user.id}`, { phone: '905 555 0142' });

    await broker.fetchBody('PATCH', `/users/${driver.user.id}`, { fullName: 'Marc-André Tremblay' });

    expect(await driver.pullRecords('user')).toMatchObject([
      { fullName: 'Marc-André Tremblay', phone: '905 555 0142' },
    ]);
  });

  test('ignores role, email and active', async () => {
    const { broker, driver } = await createFleet(server);
    const update = { role: 'broker', email: 'other@test.example', active: false };

    expect(await broker.fetchBody('PATCH', `/users/${driver.user.id}`, update)).toEqual(driver.user);
  });

  test('refuses the zone of another organisation', async () => {
    const { broker, driver } = await createFleet(server);
    const { zone } = await createFleet(server);

    const response = await broker.sendRequest('PATCH', `/users/${driver.user.id}`, { zoneIds: [zone.id] });

    expect(response).toMatchObject({ statusCode: 422, body: { fieldErrors: { zoneIds: 'REFERENCE_NOT_FOUND' } } });
  });
});

describe('deactivation', () => {
  test('ends the access of the member at once', async () => {
    const { broker, driver } = await createFleet(server);

    await deactivateMember(broker, driver);

    expect((await driver.sendRequest('GET', '/sync/changes')).body.code).toBe('ACCOUNT_DEACTIVATED');
  });

  test('closes the socket of the member', async () => {
    const { broker, driver } = await createFleet(server);
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/chat`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'authenticate', accessToken: driver.session.accessToken }));
    await once(socket, 'message');
    const closeEvents = once(socket, 'close');

    await deactivateMember(broker, driver);

    expect((await closeEvents)[0].code).toBe(4401);
  });

  test('keeps the pay history', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    await approveLoad(fleet, await submitLoad(fleet));

    await deactivateMember(fleet.broker, fleet.driver);

    expect((await fleet.broker.fetchBody('GET', '/payroll?weekStart=2027-01-04')).drivers).toMatchObject([
      { total: '250.00' },
    ]);
  });

  test('removes the driver from the phones of colleagues', async () => {
    const { broker, driver } = await createFleet(server);
    const colleague = await inviteMember(broker, 'driver');
    const { cursor } = await colleague.pullChanges();

    await deactivateMember(broker, driver);

    expect((await colleague.pullChanges(cursor)).records).toEqual([
      { type: 'colleague', id: driver.user.id, deleted: true },
    ]);
  });

  test('works while the organisation is read-only', async () => {
    const fleet = await createFleet(server);
    await setSubscription(fleet, 'canceled');

    expect(await deactivateMember(fleet.broker, fleet.driver)).toMatchObject({
      statusCode: 200,
      body: { active: false },
    });
  });

  test('refuses the last broker', async () => {
    const broker = await signUpBroker(server);

    expect(await deactivateMember(broker, broker)).toMatchObject({ statusCode: 409, body: { code: 'LAST_BROKER' } });
  });

  test('leaves one of two brokers who deactivate each other at the same moment', async () => {
    const firstBroker = await signUpBroker(server);
    const secondBroker = await inviteMember(firstBroker, 'broker');

    const responses = await Promise.all([
      deactivateMember(firstBroker, secondBroker),
      deactivateMember(secondBroker, firstBroker),
    ]);

    expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(1);
  });
});

describe('reactivation', () => {
  test('lets the member sign in again', async () => {
    const { broker, driver } = await createFleet(server);
    await deactivateMember(broker, driver);

    await reactivateMember(broker, driver);

    const response = await sendRequest(server, 'POST', '/auth/sign-in', {
      email: driver.user.email,
      password: TEST_PASSWORD,
    });
    expect(response.body.user).toEqual(driver.user);
  });

  test('does not restore an earlier session', async () => {
    const { broker, driver } = await createFleet(server);
    await deactivateMember(broker, driver);

    await reactivateMember(broker, driver);

    expect((await driver.sendRequest('GET', '/sync/changes')).body.code).toBe('SESSION_EXPIRED');
  });

  test('is refused after the address has joined another fleet', async () => {
    const { broker, driver } = await createFleet(server);
    await deactivateMember(broker, driver);
    await inviteMember(await signUpBroker(server), 'driver', { email: driver.user.email });

    expect(await reactivateMember(broker, driver)).toMatchObject({
      statusCode: 409,
      body: { code: 'MEMBER_EMAIL_TAKEN' },
    });
  });
});

describe('lastSyncedAt', () => {
  test('is null before the first pull', async () => {
    expect(await fetchLastSyncedAt(await createFleet(server))).toBeNull();
  });

  test.each([
    ['2027-01-08T15:04:59.000Z', TEST_NOW],
    ['2027-01-08T15:05:00.000Z', '2027-01-08T15:05:00.000Z'],
  ])('after a second pull at %s is %s', async (pulledAt, expectedTime) => {
    const fleet = await createFleet(server);
    await fleet.driver.pullChanges();
    server.clock.setNow(pulledAt);

    await fleet.driver.pullChanges();

    expect(await fetchLastSyncedAt(fleet)).toBe(expectedTime);
  });

  test('is recorded without a change for other phones to pull', async () => {
    const { broker, driver } = await createFleet(server);
    const { cursor } = await broker.pullChanges();

    await driver.pullChanges();

    expect((await broker.pullChanges(cursor)).records).toEqual([]);
  });

  test('is recorded while a write holds the organisation lock', async () => {
    const fleet = await createFleet(server);

    await server.dependencies.database.runTenantTransaction(fleet.orgId, () => fleet.driver.pullChanges());

    expect(await fetchLastSyncedAt(fleet)).toBe(TEST_NOW);
  });
});
