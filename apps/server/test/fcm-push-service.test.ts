import { HOUR_MS } from '@fuel-fleet/domain/calendar';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { publishAlert } from '../../../test/support/test-alerts.ts';
import { createFleet, inviteMember } from '../../../test/support/test-fleet.ts';
import { registerPushToken } from '../../../test/support/test-pushes.ts';
import { createFcmPushService } from '../src/adapters/fcm-push-service.ts';
import { parseServiceAccount } from '../src/adapters/google-access-token-cache.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { buildFcmError, startMockFcmServer } from './support/mock-fcm-server.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer({ logLevel: 'silent' });

const PUSH = { token: 'phone-1', title: 'Rack down', body: 'Check first.', payload: { type: 'alert', id: 'a1' } };

async function startFcm() {
  const fcm = await startMockFcmServer();
  const serviceAccount = parseServiceAccount(fcm.serviceAccountJson);
  return { fcm, pushService: createFcmPushService({ serviceAccount, apiUrl: fcm.url, clock: server.clock }) };
}

/** Runs every queued job, including those that await a retry. */
async function runAllJobs(pushService) {
  await server.dependencies.database.runSystemTransaction(({ transaction }) =>
    sql`select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`.execute(
      transaction,
    ),
  );
  await runQueuedJobs({ ...server.dependencies, pushService });
}

function countRequests(fcm, token) {
  return fcm.sendRequests.filter(({ message }) => message.token === token).length;
}

describe('the access token', () => {
  test('is exchanged for a signed assertion', async () => {
    const { fcm, pushService } = await startFcm();

    await pushService.sendPush(PUSH);

    expect(fcm.tokenRequests).toEqual([
      {
        grantType: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        claims: {
          iss: 'sender@test.example',
          aud: `${fcm.url}/token`,
          scope: 'https://www.googleapis.com/auth/firebase.messaging',
          iat: 1_799_420_400,
          exp: 1_799_424_000,
        },
      },
    ]);
  });

  test('is shared by concurrent and later pushes', async () => {
    const { fcm, pushService } = await startFcm();

    await Promise.all([pushService.sendPush(PUSH), pushService.sendPush(PUSH)]);
    await pushService.sendPush(PUSH);

    expect(fcm.tokenRequests).toHaveLength(1);
  });

  test('is replaced when it expires', async () => {
    const { fcm, pushService } = await startFcm();
    await pushService.sendPush(PUSH);

    server.clock.advanceTime(HOUR_MS);
    await pushService.sendPush(PUSH);

    expect(fcm.sendRequests.map((request) => request.authorization)).toEqual(['Bearer access-1', 'Bearer access-2']);
  });

  test('is replaced after a 401', async () => {
    const { fcm, pushService } = await startFcm();
    fcm.queuedErrors.push({ statusCode: 401, body: { error: { status: 'UNAUTHENTICATED' } } });
    await expect(pushService.sendPush(PUSH)).rejects.toThrow('status=401');

    await pushService.sendPush(PUSH);

    expect(fcm.sendRequests[1].authorization).toBe('Bearer access-2');
  });
});

describe('the message', () => {
  test('names the channel and expires with the push', async () => {
    const { fcm, pushService } = await startFcm();

    await pushService.sendPush(PUSH, '2027-01-08T16:00:00.000Z');

    expect(fcm.sendRequests[0].message).toEqual({
      token: 'phone-1',
      notification: { title: 'Rack down', body: 'Check first.' },
      data: { type: 'alert', id: 'a1' },
      android: {
        priority: 'HIGH',
        ttl: '3600s',
        notification: { channelId: 'alert', tag: 'alert:a1', defaultSound: true },
      },
      apns: {
        headers: { 'apns-collapse-id': 'alert:a1', 'apns-expiration': '1799424000' },
        payload: { aps: { sound: 'default', 'thread-id': 'alert' } },
      },
    });
  });

  test('has a time to live of at most 28 days', async () => {
    const { fcm, pushService } = await startFcm();

    await pushService.sendPush(PUSH, '2028-01-01T00:00:00.000Z');

    expect(fcm.sendRequests[0].message.android.ttl).toBe('2419200s');
  });
});

test.each([
  [429, {}, 60_000],
  [429, { 'retry-after': '5' }, 5000],
  [503, { 'retry-after': '30' }, 30_000],
])('after status %i with headers %j, nothing is sent for %i ms', async (statusCode, headers, delayMs) => {
  const { fcm, pushService } = await startFcm();
  fcm.queuedErrors.push({ statusCode, headers, body: 'Try again later' });
  await expect(pushService.sendPush(PUSH)).rejects.toThrow(`status=${statusCode}`);

  server.clock.advanceTime(delayMs - 1);
  await expect(pushService.sendPush(PUSH)).rejects.toThrow('pausedUntil');
  server.clock.advanceTime(1);

  expect(await pushService.sendPush(PUSH)).toBe('sent');
});

describe('through the job queue', () => {
  test.each([
    [429, 'QUOTA_EXCEEDED'],
    [500, 'INTERNAL'],
    [503, 'UNAVAILABLE'],
  ])('status %i is retried for the failed phone only', async (statusCode, errorCode) => {
    const { fcm, pushService } = await startFcm();
    const fleet = await createFleet(server);
    const servedToken = await registerPushToken(fleet.driver);
    const failedToken = await registerPushToken(await inviteMember(fleet.broker, 'driver'));
    fcm.queuedErrors.push({ token: failedToken, ...buildFcmError(statusCode, errorCode) });
    await publishAlert(fleet);
    await runAllJobs(pushService);

    server.clock.advanceTime(60_000);
    await runAllJobs(pushService);

    expect([countRequests(fcm, servedToken), countRequests(fcm, failedToken)]).toEqual([1, 2]);
  });

  test.each([
    [404, 'UNREGISTERED'],
    [400, 'INVALID_ARGUMENT'],
  ])('status %i with %s removes the token', async (statusCode, errorCode) => {
    const { fcm, pushService } = await startFcm();
    const fleet = await createFleet(server);
    const token = await registerPushToken(fleet.driver);
    fcm.queuedErrors.push(buildFcmError(statusCode, errorCode));
    await publishAlert(fleet);
    await runAllJobs(pushService);

    await publishAlert(fleet);
    await runAllJobs(pushService);

    expect(countRequests(fcm, token)).toBe(1);
  });
});

test.each([
  [
    'an invalid field of the message',
    buildFcmError(400, 'INVALID_ARGUMENT', [{ fieldViolations: [{ field: 'message.android.ttl' }] }]),
  ],
  ['credentials of another project', buildFcmError(403, 'SENDER_ID_MISMATCH')],
  ['a 404 from a proxy', { statusCode: 404, body: 'Not Found' }],
])('%s is a failure, not an invalid token', async (_description, error) => {
  const { fcm, pushService } = await startFcm();
  fcm.queuedErrors.push(error);

  await expect(pushService.sendPush(PUSH)).rejects.toThrow(`status=${error.statusCode}`);
});
