import { DAY_MS, HOUR_MS } from '@fuel-fleet/domain/calendar';
import { describe, expect, test } from 'vitest';
import { TestClient } from '../../../test/support/test-client.ts';
import {
  createFleet,
  inviteMember,
  setSubscription,
  signUpBroker,
  TEST_PASSWORD,
} from '../../../test/support/test-fleet.ts';
import { deliverPushes, registerPushToken } from '../../../test/support/test-pushes.ts';
import { enqueuePush } from '../src/modules/push/enqueue-push.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const { database } = server.dependencies;

function enqueueUserPush({ user }, fields = {}) {
  const request = { event: 'message_received', id: 'record-1', userIds: [user.id], ...fields };
  return database.runTenantTransaction(user.orgId, (scope) => enqueuePush(scope, request));
}

function setPushEnabled(client, pushType, isEnabled) {
  return client.fetchBody('PATCH', '/push-settings', { pushType, isEnabled });
}

async function signUpWithToken() {
  const client = await signUpBroker(server);
  return { client, token: await registerPushToken(client) };
}

describe('delivery', () => {
  test('sends the fixed text of the event with its type and id', async () => {
    const { client, token } = await signUpWithToken();

    await enqueueUserPush(client);

    expect(await deliverPushes(server, token)).toEqual([
      { token, title: 'New message', body: 'Tap to read it.', payload: { type: 'chat', id: 'record-1' } },
    ]);
  });

  test('reaches each phone of a user', async () => {
    const { client, token } = await signUpWithToken();
    const session = await client.fetchBody('POST', '/auth/sign-in', {
      email: client.user.email,
      password: TEST_PASSWORD,
    });
    const secondToken = await registerPushToken(new TestClient(server, session));

    await enqueueUserPush(client);

    expect(await deliverPushes(server, token)).toHaveLength(1);
    expect(await deliverPushes(server, secondToken)).toHaveLength(1);
  });

  test('skips a user of another organisation', async () => {
    const { client, token } = await signUpWithToken();

    await enqueueUserPush(await signUpBroker(server), { userIds: [client.user.id] });

    expect(await deliverPushes(server, token)).toEqual([]);
  });
});

describe('a queued push is dropped', () => {
  test('when the user signs out', async () => {
    const { client, token } = await signUpWithToken();
    await enqueueUserPush(client);

    await client.fetchBody('POST', '/auth/sign-out');

    expect(await deliverPushes(server, token)).toEqual([]);
  });

  test('when the session expires', async () => {
    const { client, token } = await signUpWithToken();
    await enqueueUserPush(client);

    server.clock.advanceTime(91 * DAY_MS);

    expect(await deliverPushes(server, token)).toEqual([]);
  });

  test('when the user is deactivated', async () => {
    const { client, token } = await signUpWithToken();
    await enqueueUserPush(client);

    await database.runTenantTransaction(client.user.orgId, ({ transaction }) =>
      transaction.updateTable('users').set({ active: false }).where('id', '=', client.user.id).execute(),
    );

    expect(await deliverPushes(server, token)).toEqual([]);
  });

  test('when its type is switched off', async () => {
    const { client, token } = await signUpWithToken();
    await enqueueUserPush(client);

    await setPushEnabled(client, 'chat', false);

    expect(await deliverPushes(server, token)).toEqual([]);
  });

  test('when its expiresAt passes', async () => {
    const { client, token } = await signUpWithToken();
    await enqueueUserPush(client, { expiresAt: '2027-01-08T16:00:00.000Z' });

    server.clock.advanceTime(HOUR_MS);

    expect(await deliverPushes(server, token)).toEqual([]);
  });

  test('when a colleague registers the token', async () => {
    const { client, token } = await signUpWithToken();
    await enqueueUserPush(client);

    await registerPushToken(await inviteMember(client, 'driver'), token);

    expect(await deliverPushes(server, token)).toEqual([]);
  });
});

describe('PUT /push-token', () => {
  test('takes the token from a user of another fleet whose session is still valid', async () => {
    const { client, token } = await signUpWithToken();
    const nextClient = await signUpBroker(server);

    await registerPushToken(nextClient, token);
    await enqueueUserPush(client, { id: 'previous-user' });
    await enqueueUserPush(nextClient, { id: 'next-user' });

    expect(await deliverPushes(server, token)).toMatchObject([{ payload: { id: 'next-user' } }]);
  });

  test('replaces the previous token of the session', async () => {
    const { client, token } = await signUpWithToken();

    const refreshedToken = await registerPushToken(client);
    await enqueueUserPush(client);

    expect(await deliverPushes(server, token)).toEqual([]);
    expect(await deliverPushes(server, refreshedToken)).toHaveLength(1);
  });

  test('works in a read-only organisation', async () => {
    const fleet = await createFleet(server);
    await setSubscription(fleet, 'canceled');

    const response = await fleet.driver.sendRequest('PUT', '/push-token', { token: 'read-only-token' });

    expect(response.statusCode).toBe(204);
  });

  test.each([
    ['an empty token', ''],
    ['a NUL character', 'a\0b'],
    ['an oversized token', 'a'.repeat(2049)],
    ['a number', 7],
  ])('answers 422 for %s', async (_description, token) => {
    const client = await signUpBroker(server);

    expect(await client.sendRequest('PUT', '/push-token', { token })).toMatchObject({ statusCode: 422 });
  });
});

describe('PATCH /push-settings', () => {
  test('leaves the other types on', async () => {
    const { client, token } = await signUpWithToken();

    await setPushEnabled(client, 'alert', false);
    await enqueueUserPush(client);

    expect(await deliverPushes(server, token)).toHaveLength(1);
  });

  test('switches one type back on', async () => {
    const client = await signUpBroker(server);
    await setPushEnabled(client, 'alert', false);
    await setPushEnabled(client, 'chat', false);

    await setPushEnabled(client, 'alert', true);

    expect(await client.pullRecords('push_settings')).toEqual([
      { type: 'push_settings', id: client.user.id, disabledTypes: ['chat'] },
    ]);
  });

  test.each(['broker', 'driver'])('keeps the switches of a driver from another %s', async (role) => {
    const fleet = await createFleet(server);
    const otherMember = await inviteMember(fleet.broker, role);

    await setPushEnabled(fleet.driver, 'chat', false);

    expect(await otherMember.pullRecords('push_settings')).toEqual([]);
  });

  test('answers 422 for an unknown type', async () => {
    const client = await signUpBroker(server);

    const response = await client.sendRequest('PATCH', '/push-settings', { pushType: 'news', isEnabled: false });

    expect(response.statusCode).toBe(422);
  });
});
