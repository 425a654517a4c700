import { DAY_MS, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { decodeJwt, SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { requestMagicLink } from '../../../test/support/magic-links.ts';
import { sendRequest, TestClient } from '../../../test/support/test-client.ts';
import { buildEmail, signUpBroker, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { countStatusCodes, listTableRows, markUserInactive, postAuth } from './support/auth-requests.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function postSignIn(email, fields = {}) {
  return postAuth(server, 'sign-in', { email, password: TEST_PASSWORD, ...fields });
}

function postRefresh(client) {
  return postAuth(server, 'refresh', { refreshToken: client.session.refreshToken });
}

async function getPullStatusCode(client) {
  return (await client.sendRequest('GET', '/sync/changes')).statusCode;
}

test('sign-in ignores the case and the surrounding spaces of the address', async () => {
  const { user } = await signUpBroker(server);

  expect((await postSignIn(` ${user.email.toUpperCase()} `)).body.user).toEqual(user);
});

test('a wrong password and an unknown address get the same 401', async () => {
  const { user } = await signUpBroker(server);

  const response = await postSignIn(user.email, { password: 'wrong password' });

  expect(response).toMatchObject({ statusCode: 401, body: { code: 'INVALID_CREDENTIALS' } });
  expect(await postSignIn(buildEmail())).toEqual(response);
});

test('no password opens an account that has none', async () => {
  const email = buildEmail();
  const { emailCode } = await requestMagicLink(server, email);
  await signUpBroker(server, { email, emailCode, password: undefined });

  expect((await postSignIn(email)).body.code).toBe('INVALID_CREDENTIALS');
});

test('the access token names the role and the organisation', async () => {
  const { session, user } = await signUpBroker(server);

  expect(decodeJwt(session.accessToken)).toMatchObject({ sub: user.id, role: 'broker', orgId: user.orgId });
});

test('an access token signed with another key is refused', async () => {
  const { session } = await signUpBroker(server);
  const accessToken = await new SignJWT(decodeJwt(session.accessToken))
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.alloc(32));

  expect((await sendRequest(server, 'GET', '/sync/changes', undefined, accessToken)).statusCode).toBe(401);
});

test('an access token expires after 15 minutes', async () => {
  const broker = await signUpBroker(server);
  server.clock.advanceTime(15 * MINUTE_MS);

  expect(await getPullStatusCode(broker)).toBe(401);
});

test('a refresh whose response was lost succeeds when retried days later', async () => {
  const broker = await signUpBroker(server);
  await postRefresh(broker);
  server.clock.advanceTime(5 * DAY_MS);

  await broker.refreshSession();

  expect(await getPullStatusCode(broker)).toBe(200);
});

test('concurrent refreshes all succeed', async () => {
  const broker = await signUpBroker(server);

  expect(await countStatusCodes(5, () => postRefresh(broker))).toEqual({ 200: 5 });
});

test('a session expires after 90 days without a refresh', async () => {
  const broker = await signUpBroker(server);
  server.clock.advanceTime(90 * DAY_MS);

  expect(await postRefresh(broker)).toMatchObject({ statusCode: 401, body: { code: 'SESSION_EXPIRED' } });
});

test('each refresh extends the session', async () => {
  const broker = await signUpBroker(server);
  server.clock.advanceTime(89 * DAY_MS);
  await postRefresh(broker);
  server.clock.advanceTime(89 * DAY_MS);

  expect((await postRefresh(broker)).statusCode).toBe(200);
});

test('sign-out invalidates both tokens at once', async () => {
  const broker = await signUpBroker(server);

  await broker.fetchBody('POST', '/auth/sign-out');

  expect([await getPullStatusCode(broker), (await postRefresh(broker)).statusCode]).toEqual([401, 401]);
});

test('sign-out leaves the session of another device', async () => {
  const broker = await signUpBroker(server);
  const secondDevice = new TestClient(server, (await postSignIn(broker.user.email)).body);

  await broker.fetchBody('POST', '/auth/sign-out');

  expect(await getPullStatusCode(secondDevice)).toBe(200);
});

test('a member of a read-only organisation can sign in and out', async () => {
  const { user } = await signUpBroker(server);
  server.clock.advanceTime(31 * DAY_MS);

  const client = new TestClient(server, (await postSignIn(user.email)).body);

  expect((await client.sendRequest('POST', '/auth/sign-out')).statusCode).toBe(204);
});

test('a deactivated user can neither refresh nor sign in', async () => {
  const broker = await signUpBroker(server);

  await markUserInactive(server, broker.user);

  expect((await postRefresh(broker)).body.code).toBe('ACCOUNT_DEACTIVATED');
  expect((await postSignIn(broker.user.email)).body.code).toBe('INVALID_CREDENTIALS');
});

test('each session stores its device name', async () => {
  const { user } = await signUpBroker(server, { deviceName: 'iPhone' });
  await postSignIn(user.email, { deviceName: 'Pixel 9' });

  const sessions = (await listTableRows(server, 'sessions')).filter((session) => session.userId === user.id);

  expect(sessions.map((session) => session.deviceName).sort()).toEqual(['Pixel 9', 'iPhone']);
});

test('the database holds neither the password nor the refresh token', async () => {
  const { session } = await signUpBroker(server);

  const storedText = JSON.stringify([await listTableRows(server, 'users'), await listTableRows(server, 'sessions')]);

  expect(storedText).toContain('$argon2id$');
  expect(storedText).not.toContain(TEST_PASSWORD);
  expect(storedText).not.toContain(session.refreshToken);
});
