import { randomUUID } from 'node:crypto';
import { sendRequest } from './test-client.ts';

/** Registers a token for the client's session, and returns it. */
export async function registerPushToken(client, token = `token-${randomUUID()}`) {
  await client.fetchBody('PUT', '/push-token', { token });
  return token;
}

/** Runs the queued jobs, and returns every push that `token` has been sent. */
export async function deliverPushes(server, token) {
  await sendRequest(server, 'POST', '/dev/jobs/run');
  const { body } = await sendRequest(server, 'GET', '/dev/pushes');
  return body.filter((push) => push.token === token);
}
