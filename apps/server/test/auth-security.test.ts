import { describe, expect, test } from 'vitest';
import { listEmailsTo, requestMagicLink } from '../../../test/support/magic-links.ts';
import { buildEmail, createFleet, signUpBroker, TEST_NOW, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { isPasswordValid, isSessionValid, signInDevice } from '../../../test/support/test-sessions.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const NEW_PASSWORD = 'a much better password';

function changePassword(client, fields = { password: TEST_PASSWORD }) {
  return client.sendRequest('POST', '/auth/password', { newPassword: NEW_PASSWORD, ...fields });
}

async function listSessions(client) {
  return (await client.fetchBody('GET', '/auth/sessions')).sessions;
}

describe('a password change', () => {
  test('replaces the password', async () => {
    const broker = await signUpBroker(server);

    await changePassword(broker);

    expect(await isPasswordValid(broker, NEW_PASSWORD)).toBe(true);
    expect(await isPasswordValid(broker, TEST_PASSWORD)).toBe(false);
  });

  test('ends every session except its own', async () => {
    const broker = await signUpBroker(server);
    const tablet = await signInDevice(broker, 'iPad');

    await changePassword(broker);

    expect(await isSessionValid(tablet)).toBe(false);
    expect(await isSessionValid(broker)).toBe(true);
  });

  test.each([
    [{ password: 'a wrong guess' }, { password: 'PASSWORD_INCORRECT' }],
    [{ emailCode: '123456' }, { emailCode: 'EMAIL_CODE_INVALID' }],
    [{}, { password: 'REQUIRED' }],
    [{ password: TEST_PASSWORD, newPassword: 'short' }, { newPassword: 'PASSWORD_TOO_SHORT' }],
  ])('with %o is refused', async (fields, expectedFieldErrors) => {
    const broker = await signUpBroker(server);

    const response = await changePassword(broker, fields);

    expect(response).toMatchObject({ statusCode: 422, body: { fieldErrors: expectedFieldErrors } });
    expect(await isPasswordValid(broker, TEST_PASSWORD)).toBe(true);
  });

  test('gives a passwordless user a first password', async () => {
    const email = buildEmail();
    const signUpCode = (await requestMagicLink(server, email)).emailCode;
    const broker = await signUpBroker(server, { email, password: undefined, emailCode: signUpCode });
    const { emailCode } = await requestMagicLink(server, email, 'confirmation');

    await changePassword(broker, { emailCode });

    expect(await isPasswordValid(broker, NEW_PASSWORD)).toBe(true);
  });
});

test('a confirmation e-mail has no sign-in link', async () => {
  const { user } = await signUpBroker(server);

  expect((await requestMagicLink(server, user.email, 'confirmation')).url).toBeUndefined();
});

test('a deactivated member gets the confirmation e-mail, not the sign-up one', async () => {
  const { broker, driver } = await createFleet(server);
  await broker.fetchBody('POST', `/users/${driver.user.id}/deactivate`);

  await requestMagicLink(server, driver.user.email, 'confirmation');

  expect((await listEmailsTo(server, driver.user.email))[0].text).toContain('delete your account');
});

test('the device list has the valid sessions of the caller only, the current one first', async () => {
  const { driver } = await createFleet(server);
  await (await signInDevice(driver, 'Old phone')).fetchBody('POST', '/auth/sign-out');
  const tablet = await signInDevice(driver, 'iPad');

  const times = { createdAt: TEST_NOW, lastUsedAt: TEST_NOW };
  expect(await listSessions(tablet)).toEqual([
    { id: expect.any(String), deviceName: 'iPad', isCurrent: true, ...times },
    { id: expect.any(String), deviceName: null, isCurrent: false, ...times },
  ]);
});

test('revoking a device ends that session only', async () => {
  const broker = await signUpBroker(server);
  const tablet = await signInDevice(broker, 'iPad');
  const [{ id }] = await listSessions(tablet);

  await broker.fetchBody('DELETE', `/auth/sessions/${id}`);

  expect(await isSessionValid(tablet)).toBe(false);
  expect(await isSessionValid(broker)).toBe(true);
});

test('a broker cannot revoke the session of a driver', async () => {
  const { broker, driver } = await createFleet(server);
  const [{ id }] = await listSessions(driver);

  expect((await broker.sendRequest('DELETE', `/auth/sessions/${id}`)).statusCode).toBe(404);
  expect(await isSessionValid(driver)).toBe(true);
});

test('revoking all other devices leaves the current one', async () => {
  const broker = await signUpBroker(server, { deviceName: 'iPhone' });
  await signInDevice(broker, 'iPad');
  await signInDevice(broker, 'Pixel 9');

  await broker.fetchBody('DELETE', '/auth/sessions');

  expect(await listSessions(broker)).toMatchObject([{ deviceName: 'iPhone' }]);
});
