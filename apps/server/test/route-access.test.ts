import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, test } from 'vitest';
import { sendRequest } from '../../../test/support/test-client.ts';
import {
  buildLoad,
  createFleet,
  inviteMember,
  setSubscription,
  TEST_NOW,
  TEST_PASSWORD,
} from '../../../test/support/test-fleet.ts';
import {
  BILLING_LINK_ROUTES,
  DRIVER_ROUTES,
  MEMBER_ROUTES,
  PUBLIC_ROUTES,
  READ_ONLY_WRITE_ROUTES,
} from './support/route-exceptions.ts';
import { createTestServer } from './support/test-server.ts';
import { connectClient } from './support/test-socket.ts';

const server = await createTestServer();

/** Every production route, such as "POST /zones". Each HEAD route shares the rules of its GET route. */
const routes = [];

// Fastify announces each new instance here, before any route is added to it.
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url, config }) => {
    if (method !== 'HEAD' && !url.startsWith('/dev/')) {
      routes.push({ name: `${method} ${url}`, isPublic: config.access === 'public' });
    }
  });
});

// These settings add the routes that only a configured server has.
const settings = { ...server.dependencies.settings, appleTeamId: 'A1B2C3D4E5', androidCertificateFingerprints: [] };
await createTestServer({ overrides: { settings } });

const publicRoutes = routes.filter((route) => route.isPublic).map((route) => route.name);
// Signing out would end the session that the remaining calls use. It has its own test below.
const privateRoutes = routes
  .filter((route) => !route.isPublic && route.name !== 'POST /auth/sign-out')
  .map((route) => route.name);

/** Calls each route without a body, and returns those whose answer is not `statusCode`. */
async function listRoutesNotAnswering(statusCode, routeNames, client) {
  const exceptions = [];
  for (const routeName of routeNames) {
    const [method, url] = routeName.split(' ');
    const path = url.replace(/:\w+/g, randomUUID());
    const response = await sendRequest(server, method, path, undefined, client?.session.accessToken);
    if (response.statusCode !== statusCode) {
      exceptions.push(routeName);
    }
  }
  return exceptions.sort();
}

async function createReadOnlyFleet(subscriptionStatus = 'canceled') {
  const fleet = await createFleet(server);
  await setSubscription(fleet, subscriptionStatus);
  return fleet;
}

describe('authentication', () => {
  test('is skipped by the listed routes only', () => {
    expect(publicRoutes.sort()).toEqual([...PUBLIC_ROUTES, ...BILLING_LINK_ROUTES].sort());
  });

  test('is required by every other route, and by the billing pages', async () => {
    const routeNames = [...privateRoutes, ...BILLING_LINK_ROUTES, 'POST /auth/sign-out'];

    expect(await listRoutesNotAnswering(401, routeNames)).toEqual([]);
  });
});

describe('the role', () => {
  test('of a driver is refused by all but the listed routes', async () => {
    const { driver } = await createFleet(server);

    expect(await listRoutesNotAnswering(403, privateRoutes, driver)).toEqual(
      [...MEMBER_ROUTES, ...DRIVER_ROUTES].sort(),
    );
  });

  test('of a mechanic is refused by all but the listed routes', async () => {
    const mechanic = await inviteMember((await createFleet(server)).broker, 'mechanic');

    expect(await listRoutesNotAnswering(403, privateRoutes, mechanic)).toEqual([...MEMBER_ROUTES].sort());
  });
});

describe('a read-only organisation', () => {
  const readRoutes = privateRoutes.filter((name) => name.startsWith('GET '));
  const writeRoutes = privateRoutes.filter((name) => !name.startsWith('GET '));

  test.each([
    ['trial', 'broker'],
    ['past_due', 'broker'],
    ['canceled', 'broker'],
    ['canceled', 'driver'],
  ])('with status %s gets 402 for every write of a %s but the listed ones', async (subscriptionStatus, role) => {
    const client = (await createReadOnlyFleet(subscriptionStatus))[role];
    const roleRoutes = await listRoutesNotAnswering(403, writeRoutes, client);

    const allowedRoutes = await listRoutesNotAnswering(402, roleRoutes, client);

    expect(allowedRoutes).toEqual(roleRoutes.filter((name) => READ_ONLY_WRITE_ROUTES.includes(name)));
  });

  test('has no listed exception without a route', () => {
    expect(writeRoutes).toEqual(expect.arrayContaining(READ_ONLY_WRITE_ROUTES));
  });

  test('gets 402 for no read or export', async () => {
    const { broker } = await createReadOnlyFleet();

    expect(await listRoutesNotAnswering(402, readRoutes, broker)).toEqual([...readRoutes].sort());
  });

  test('lets a member sign out and sign in again', async () => {
    const { driver } = await createReadOnlyFleet();
    await driver.fetchBody('POST', '/auth/sign-out');

    const response = await sendRequest(server, 'POST', '/auth/sign-in', {
      email: driver.user.email,
      password: TEST_PASSWORD,
    });

    expect(response.statusCode).toBe(200);
  });

  test('cannot send a message through a socket that was already open', async () => {
    const fleet = await createFleet(server);
    const connection = await connectClient(fleet.driver);
    await setSubscription(fleet, 'canceled');

    const message = { id: randomUUID(), recipientId: fleet.broker.user.id, text: 'Hello', updatedAt: TEST_NOW };
    connection.socket.send(JSON.stringify({ type: 'message', ...message }));

    await expect.poll(() => connection.closeCode).toBeDefined();
    expect(await fleet.broker.pullRecords('message')).toEqual([]);
  });
});

test.each([
  ['2027-02-07T14:59:59.999Z', 200],
  ['2027-02-07T15:00:00.000Z', 402],
])('a push at %s by the server clock, at the end of a 30-day trial, answers %i', async (now, expectedStatusCode) => {
  const fleet = await createFleet(server);
  server.clock.setNow(now);
  await fleet.driver.refreshSession();

  const response = await fleet.driver.sendRequest('POST', '/sync/push', {
    records: [buildLoad(fleet)],
    sentAt: TEST_NOW,
  });

  expect(response.statusCode).toBe(expectedStatusCode);
});
