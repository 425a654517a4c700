import { MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { requestMagicLink } from '../../../test/support/magic-links.ts';
import { signUpBroker } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const logLines = [];
const server = await createTestServer({ overrides: { logger: pino({}, { write: (line) => logLines.push(line) }) } });

async function createMagicLink(purpose) {
  return requestMagicLink(server, (await signUpBroker(server)).user.email, purpose);
}

test.each(['sign_in', 'password_reset'])('the page of a %s link opens the app with its query', async (purpose) => {
  const { url, linkToken } = await createMagicLink(purpose);

  const response = await server.app.inject(url);

  expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
  expect(response.body).toContain(`href="fuelfleet://auth/link?token=${linkToken}&amp;purpose=${purpose}"`);
});

test('the page of a link is neither cached nor sent as a referrer', async () => {
  const response = await server.app.inject((await createMagicLink()).url);

  expect(response.headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
});

test('the page of an expired link says so', async () => {
  const { url } = await createMagicLink();
  server.clock.advanceTime(15 * MINUTE_MS);

  expect((await server.app.inject(url)).body).toContain('<h1>This link has expired</h1>');
});

test.each([
  ['/auth/link', 410],
  ['/auth/link?token=a&token=b', 410],
  ['/auth/link?token=%00%3Cscript%3E', 410],
  ['/invite/%3Cscript%3E', 404],
])('the malformed link %s gets a page with status %i that omits the input', async (url, expectedStatusCode) => {
  const response = await server.app.inject(url);

  expect(response.statusCode).toBe(expectedStatusCode);
  expect(response.body).toContain('<h1>');
  expect(response.body).not.toContain('script');
});

test('the invite page shows the code and opens the app with it', async () => {
  const { body } = await server.app.inject('/invite/abcd2345');

  expect(body).toContain('>ABCD2345<');
  expect(body).toContain('href="fuelfleet://invite/ABCD2345"');
});

test('the invite page does not reveal whether a code exists', async () => {
  const { code } = await (await signUpBroker(server)).fetchBody('POST', '/invites', { role: 'driver' });

  const existingPage = await server.app.inject(`/invite/${code}`);
  const unknownPage = await server.app.inject('/invite/WRONG000');

  expect(existingPage.body.replaceAll(code, 'WRONG000')).toBe(unknownPage.body);
});

test.each(['/auth/link?token=SECRET23', '/auth/link/?token=SECRET23', '/invite/SECRET23', '/invite/SECRET23/'])(
  'the request log omits the secret of %s',
  async (url) => {
    logLines.length = 0;

    await server.app.inject(url);

    expect(logLines.join('')).toContain('incoming request');
    expect(logLines.join('')).not.toContain('SECRET23');
  },
);
