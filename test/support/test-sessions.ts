import { TestClient } from './test-client.ts';
import { TEST_PASSWORD } from './test-fleet.ts';

/** Starts another session of `client`'s user. */
export async function signInDevice(client, deviceName) {
  const credentials = { email: client.user.email, password: TEST_PASSWORD, deviceName };
  return new TestClient(client.server, await client.fetchBody('POST', '/auth/sign-in', credentials));
}

export async function isSessionValid(client) {
  return (await client.sendRequest('GET', '/account')).statusCode === 200;
}

export async function isPasswordValid(client, password) {
  const { statusCode } = await client.sendRequest('POST', '/auth/sign-in', { email: client.user.email, password });
  return statusCode === 200;
}
