import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { compactVerify, decodeJwt } from 'jose';
import { onTestFinished } from 'vitest';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** An error response in the format of the FCM HTTP v1 reference. */
export function buildFcmError(statusCode, errorCode, otherDetails = []) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }, ...otherDetails];
  return { statusCode, body: { error: { code: statusCode, details } } };
}

/** Serves the OAuth token endpoint and `messages:send` on the loopback interface, for the current test. */
export async function startMockFcmServer() {
  const app = Fastify({ forceCloseConnections: true });
  const mock = {
    tokenRequests: [],
    sendRequests: [],
    /** Each entry answers one request for its `token`, or for any token if it has none. */
    queuedErrors: [],
  };

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, text) =>
    Object.fromEntries(new URLSearchParams(text)),
  );

  app.post('/token', async ({ body }) => {
    await compactVerify(body.assertion, publicKey, { algorithms: ['RS256'] });
    mock.tokenRequests.push({ grantType: body.grant_type, claims: decodeJwt(body.assertion) });
    return { access_token: `access-${mock.tokenRequests.length}`, expires_in: 3599, token_type: 'Bearer' };
  });

  app.post('/v1/projects/test-project/messages::send', async ({ headers, body: { message } }, reply) => {
    mock.sendRequests.push({ authorization: headers.authorization, message });
    const errorIndex = mock.queuedErrors.findIndex(({ token = message.token }) => token === message.token);
    if (errorIndex === -1) {
      return { name: 'projects/test-project/messages/1' };
    }
    const [error] = mock.queuedErrors.splice(errorIndex, 1);
    return reply
      .status(error.statusCode)
      .headers(error.headers ?? {})
      .send(error.body);
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const serviceAccountJson = JSON.stringify({
    project_id: 'test-project',
    client_email: 'sender@test.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  });
  return { ...mock, url, serviceAccountJson };
}
