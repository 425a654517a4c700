import { MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { expect, test } from 'vitest';
import { buildWrongCode, requestMagicLink } from '../../../test/support/magic-links.ts';
import { TestClient } from '../../../test/support/test-client.ts';
import { buildEmail, signUpBroker, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { countStatusCodes, listTableRows, markUserInactive, postAuth } from './support/auth-requests.ts';
import { createTestServer } from './support/test-server.ts';
import { isPasswordValid, isSessionValid } from '../../../test/support/test-sessions.ts';

const NEW_PASSWORD = 'a new long password';

const server = await createTestServer();

async function createUserWithMagicLink(purpose = 'sign_in') {
  const client = await signUpBroker(server);
  const { user } = client;
  return { client, user, email: user.email, ...(await requestMagicLink(server, user.email, purpose)) };
}

test('a known and an unknown address get the same reply', async () => {
  const { user } = await signUpBroker(server);

  expect(await postAuth(server, 'magic-link', { email: user.email })).toEqual({ statusCode: 204 });
  expect(await postAuth(server, 'magic-link', { email: buildEmail() })).toEqual({ statusCode: 204 });
});

test('a refusal by the mail server is reported', async () => {
  const response = await postAuth(server, 'magic-link', { email: 'marc@fleet.invalid' });

  expect(response).toMatchObject({ statusCode: 424, body: { code: 'MAGIC_LINK_NOT_SENT' } });
});

test('the code signs in, also when typed with a space', async () => {
  const { user, email, emailCode } = await createUserWithMagicLink();

  const response = await postAuth(server, 'sign-in', { email, emailCode: emailCode.replace(/^\d{3}/, '$& ') });

  expect(response.body.user).toEqual(user);
});

test('a link that a mail scanner fetched twice still signs in, once', async () => {
  const { user, url, linkToken } = await createUserWithMagicLink();
  expect([(await fetch(url)).status, (await fetch(url)).status]).toEqual([200, 200]);

  expect((await postAuth(server, 'link/sign-in', { linkToken })).body.user).toEqual(user);
  expect((await postAuth(server, 'link/sign-in', { linkToken })).body.code).toBe('MAGIC_LINK_INVALID');
});

test('concurrent requests with one link start one session', async () => {
  const { linkToken } = await createUserWithMagicLink();

  expect(await countStatusCodes(8, () => postAuth(server, 'link/sign-in', { linkToken }))).toEqual({ 200: 1, 422: 7 });
});

test('using a code invalidates the links of every e-mail to that address', async () => {
  const { email, linkToken } = await createUserWithMagicLink();
  const { emailCode } = await requestMagicLink(server, email);

  await postAuth(server, 'sign-in', { email, emailCode });

  expect((await postAuth(server, 'link/sign-in', { linkToken })).body.code).toBe('MAGIC_LINK_INVALID');
});

test('the code and the link expire after 15 minutes', async () => {
  const { email, emailCode, linkToken } = await createUserWithMagicLink();

  server.clock.advanceTime(15 * MINUTE_MS);

  expect((await postAuth(server, 'sign-in', { email, emailCode })).body.code).toBe('EMAIL_CODE_INVALID');
  expect((await postAuth(server, 'link/sign-in', { linkToken })).body.code).toBe('MAGIC_LINK_INVALID');
});

test.each([
  [1, 200],
  [2, 422],
])('after %i resends the first code gets %i', async (resendCount, expectedStatusCode) => {
  const { email, emailCode } = await createUserWithMagicLink();
  await countStatusCodes(resendCount, () => postAuth(server, 'magic-link', { email }));

  expect((await postAuth(server, 'sign-in', { email, emailCode })).statusCode).toBe(expectedStatusCode);
});

test('a link for another address than expectedEmail is refused and stays usable', async () => {
  const { linkToken } = await createUserWithMagicLink();

  const response = await postAuth(server, 'link/sign-in', { linkToken, expectedEmail: buildEmail() });

  expect(response.body.code).toBe('MAGIC_LINK_WRONG_ACCOUNT');
  expect((await postAuth(server, 'link/sign-in', { linkToken })).statusCode).toBe(200);
});

test('a link does not sign in a user who was deactivated after it was sent', async () => {
  const { user, linkToken } = await createUserWithMagicLink();
  await markUserInactive(server, user);

  expect((await postAuth(server, 'link/sign-in', { linkToken })).body.code).toBe('ACCOUNT_NOT_FOUND');
});

test('the database holds only hashes of the code and the token', async () => {
  const { email } = await createUserWithMagicLink();

  const rows = await listTableRows(server, 'magicLinks');

  expect(rows.find((row) => row.email === email)).toEqual({
    id: expect.any(String),
    email,
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    tokenHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    expiresAt: '2027-01-08T15:15:00.000Z',
  });
});

test('a sign-in by e-mail keeps the password and the session of another phone', async () => {
  const { client, linkToken } = await createUserWithMagicLink();

  await client.fetchBody('POST', '/auth/link/sign-in', { linkToken });

  expect([await isSessionValid(client), await isPasswordValid(client, TEST_PASSWORD)]).toEqual([true, true]);
});

test('a password reset replaces the password', async () => {
  const { email, emailCode } = await createUserWithMagicLink('password_reset');

  await postAuth(server, 'password-reset', { email, emailCode, newPassword: NEW_PASSWORD });

  expect((await postAuth(server, 'sign-in', { email, password: TEST_PASSWORD })).statusCode).toBe(401);
  expect((await postAuth(server, 'sign-in', { email, password: NEW_PASSWORD })).statusCode).toBe(200);
});

test('a password reset ends every session except the one that it starts', async () => {
  const { client, linkToken } = await createUserWithMagicLink('password_reset');

  const response = await postAuth(server, 'link/password-reset', { linkToken, newPassword: NEW_PASSWORD });

  expect((await client.sendRequest('GET', '/sync/changes')).body.code).toBe('SESSION_EXPIRED');
  expect((await new TestClient(server, response.body).sendRequest('GET', '/sync/changes')).statusCode).toBe(200);
});

test('no sign-in with the old password outlives a concurrent reset', async () => {
  const { user, email, linkToken } = await createUserWithMagicLink('password_reset');

  await Promise.all([
    countStatusCodes(8, () => postAuth(server, 'sign-in', { email, password: TEST_PASSWORD })),
    postAuth(server, 'link/password-reset', { linkToken, newPassword: NEW_PASSWORD, deviceName: 'Resetting phone' }),
  ]);

  const sessions = await listTableRows(server, 'sessions');
  expect(sessions.filter((session) => session.userId === user.id && session.revokedAt === null)).toMatchObject([
    { deviceName: 'Resetting phone' },
  ]);
});

test('a password reset with a wrong code keeps the password', async () => {
  const { email, emailCode } = await createUserWithMagicLink('password_reset');

  await postAuth(server, 'password-reset', { email, emailCode: buildWrongCode(emailCode), newPassword: NEW_PASSWORD });

  expect((await postAuth(server, 'sign-in', { email, password: TEST_PASSWORD })).statusCode).toBe(200);
});
