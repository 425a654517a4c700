import { expect, test } from 'vitest';
import { sendRequest } from '../../../test/support/test-client.ts';
import { signUpBroker } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function postJsonText(payload) {
  return server.app.inject({
    method: 'POST',
    url: '/auth/sign-in',
    headers: { 'content-type': 'application/json' },
    payload,
  });
}

test('invalid fields get 422 with a code per field', async () => {
  const broker = await signUpBroker(server);

  const response = await broker.sendRequest('POST', '/trucks', { unitNumber: ' ', plate: 'A', capacityLitres: -1 });

  expect(response).toMatchObject({
    statusCode: 422,
    body: { code: 'VALIDATION_FAILED', fieldErrors: { unitNumber: 'REQUIRED', capacityLitres: 'LITRES_NOT_POSITIVE' } },
  });
});

test('malformed JSON gets 400', async () => {
  const response = await postJsonText('{');

  expect([response.statusCode, response.json().code]).toEqual([400, 'BAD_REQUEST']);
});

test('a JSON body over 2 MiB gets 413', async () => {
  const response = await postJsonText(JSON.stringify('x'.repeat(2 * 1024 * 1024)));

  expect([response.statusCode, response.json().code]).toEqual([413, 'PAYLOAD_TOO_LARGE']);
});

test('a request without a token gets 401', async () => {
  expect(await sendRequest(server, 'GET', '/sync/changes')).toMatchObject({
    statusCode: 401,
    body: { code: 'UNAUTHENTICATED' },
  });
});

test('an unknown path gets 404', async () => {
  expect(await sendRequest(server, 'GET', '/unknown')).toMatchObject({ statusCode: 404, body: { code: 'NOT_FOUND' } });
});
