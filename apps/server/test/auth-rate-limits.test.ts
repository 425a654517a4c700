import { DAY_MS, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { buildWrongCode, requestMagicLink } from '../../../test/support/magic-links.ts';
import { buildEmail, signUpBroker, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { startDevServer } from '../dev/dev-server.ts';
import { AUTH_CLEANUP_JOB } from '../src/modules/auth/auth.jobs.ts';
import { countAttempt } from '../src/modules/auth/rate-limits.service.ts';
import { countStatusCodes, listTableRows, postAuth } from './support/auth-requests.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function createUserEmail() {
  return (await signUpBroker(server)).user.email;
}

function postPassword(email, password, ipAddress) {
  return postAuth(server, 'sign-in', { email, password }, ipAddress);
}

function postCode(email, emailCode) {
  return postAuth(server, 'sign-in', { email, emailCode });
}

function postInviteCode(inviteCode, ipAddress, email = buildEmail()) {
  return postAuth(server, 'sign-up', { email, fullName: 'Ali Hassan', password: TEST_PASSWORD, inviteCode }, ipAddress);
}

function postFleetSignUp(ipAddress, email = buildEmail()) {
  const body = { email, fullName: 'Rita Novak', password: TEST_PASSWORD, organisationName: 'Novak' };
  return postAuth(server, 'sign-up', body, ipAddress);
}

/** Sets the counter directly, because each real sign-up computes an Argon2 hash. */
async function setAttemptCount(limitName, ipAddress, attemptCount) {
  const [{ key }] = await countAttempt(server.dependencies, { [limitName]: { ipAddress } });
  await server.dependencies.database.runSystemTransaction(({ transaction }) =>
    transaction.updateTable('rateLimitCounters').set({ attemptCount }).where('key', '=', key).execute(),
  );
}

test('of 30 concurrent wrong passwords on two server processes, 10 are checked', async () => {
  const secondServer = await startDevServer(server);
  onTestFinished(() => secondServer.stopServer());
  const body = { email: await createUserEmail(), password: 'wrong' };

  const counts = await countStatusCodes(30, (index) => postAuth(index % 2 ? server : secondServer, 'sign-in', body));

  expect(counts).toEqual({ 401: 10, 429: 20 });
});

test('an unknown address has the same password limit', async () => {
  const email = buildEmail();

  expect(await countStatusCodes(11, () => postPassword(email, 'wrong'))).toEqual({ 401: 10, 429: 1 });
});

test('the password limit blocks the correct password for 15 minutes', async () => {
  const email = await createUserEmail();
  await countStatusCodes(10, () => postPassword(email, 'wrong'));

  expect((await postPassword(email, TEST_PASSWORD)).body.code).toBe('TOO_MANY_ATTEMPTS');
  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await postPassword(email, TEST_PASSWORD)).statusCode).toBe(200);
});

test('successful sign-ins do not count', async () => {
  const email = await createUserEmail();
  await countStatusCodes(10, () => postPassword(email, TEST_PASSWORD));

  expect((await postPassword(email, TEST_PASSWORD)).statusCode).toBe(200);
});

test('wrong passwords from one IP address do not block the user at another', async () => {
  const email = await createUserEmail();
  await countStatusCodes(70, () => postPassword(email, 'wrong', '127.0.1.1'));

  expect((await postPassword(email, TEST_PASSWORD, '127.0.1.2')).statusCode).toBe(200);
});

test('wrong passwords from many IP addresses stop at 60', async () => {
  const email = await createUserEmail();

  const counts = await countStatusCodes(62, (index) => postPassword(email, 'wrong', `127.0.2.${index}`));

  expect(counts).toEqual({ 401: 60, 429: 2 });
});

test('the addresses of one IPv6 /64 share the password limit', async () => {
  const email = await createUserEmail();

  const counts = await countStatusCodes(12, (index) => postPassword(email, 'wrong', `2001:db8:0:1::${index}`));

  expect(counts).toEqual({ 401: 10, 429: 2 });
});

test.each([
  ['IPv6 /64 subnets', '2001:db8:0:2::1', '2001:db8:0:3::1'],
  ['IPv4-mapped addresses', '::ffff:127.0.7.1', '::ffff:127.0.7.2'],
])('two %s have separate password limits', async (_, blockedAddress, otherAddress) => {
  const email = await createUserEmail();
  await countStatusCodes(10, () => postPassword(email, 'wrong', blockedAddress));

  expect((await postPassword(email, TEST_PASSWORD, otherAddress)).statusCode).toBe(200);
});

test('of 20 concurrent wrong codes, 5 are checked', async () => {
  const email = await createUserEmail();
  const { emailCode } = await requestMagicLink(server, email);

  expect(await countStatusCodes(20, () => postCode(email, buildWrongCode(emailCode)))).toEqual({ 422: 5, 429: 15 });
});

test('wrong sign-in codes also block a password reset by code', async () => {
  const email = await createUserEmail();
  const { emailCode } = await requestMagicLink(server, email);
  await countStatusCodes(5, () => postCode(email, buildWrongCode(emailCode)));

  const response = await postAuth(server, 'password-reset', { email, emailCode, newPassword: 'a new long password' });

  expect(response.statusCode).toBe(429);
});

test('the link works while wrong codes block the code', async () => {
  const email = await createUserEmail();
  const { emailCode, linkToken } = await requestMagicLink(server, email);
  await countStatusCodes(5, () => postCode(email, buildWrongCode(emailCode)));

  expect((await postAuth(server, 'link/sign-in', { linkToken })).statusCode).toBe(200);
});

test('wrong codes stop at 20 a day', async () => {
  const email = await createUserEmail();
  for (let windowIndex = 0; windowIndex < 4; windowIndex += 1) {
    expect(await countStatusCodes(5, () => postCode(email, '000000'))).toEqual({ 422: 5 });
    server.clock.advanceTime(15 * MINUTE_MS);
  }

  expect((await postCode(email, '000000')).statusCode).toBe(429);
});

test('wrong invite codes from one IP address stop at 200', async () => {
  expect(await countStatusCodes(205, () => postInviteCode('WRONG000', '127.0.3.1'))).toEqual({ 422: 200, 429: 5 });
});

test('sign-ups with an address in use stop at 200 from one IP address', async () => {
  const email = await createUserEmail();
  await setAttemptCount('signUpFailuresByIp', '127.0.8.3', 198);

  expect(await countStatusCodes(3, () => postFleetSignUp('127.0.8.3', email))).toEqual({ 409: 2, 429: 1 });
});

test('new fleets from one IP address stop at 1,000', async () => {
  await setAttemptCount('fleetSignUpsByIp', '127.0.8.1', 998);

  expect(await countStatusCodes(3, () => postFleetSignUp('127.0.8.1'))).toEqual({ 200: 2, 429: 1 });
});

test('the limit on new fleets does not block an invited driver', async () => {
  const { code } = await (await signUpBroker(server)).fetchBody('POST', '/invites', { role: 'driver' });
  await setAttemptCount('fleetSignUpsByIp', '127.0.8.2', 1000);

  expect((await postInviteCode(code, '127.0.8.2')).statusCode).toBe(200);
});

test('of 10 concurrent requests for one address, 4 send an e-mail', async () => {
  const email = buildEmail();

  expect(await countStatusCodes(10, () => postAuth(server, 'magic-link', { email }))).toEqual({ 204: 4, 429: 6 });
  expect(server.mailer.sentEmails.filter(({ to }) => to === email)).toHaveLength(4);
});

test('e-mails to one address from many IP addresses stop at 24', async () => {
  const body = { email: buildEmail() };

  const counts = await countStatusCodes(26, (index) => postAuth(server, 'magic-link', body, `127.0.4.${index}`));

  expect(counts).toEqual({ 204: 24, 429: 2 });
});

test('e-mails to many addresses from one IP address stop at 300', async () => {
  const counts = await countStatusCodes(302, () =>
    postAuth(server, 'magic-link', { email: buildEmail() }, '127.0.5.1'),
  );

  expect(counts).toEqual({ 204: 300, 429: 2 });
});

test('60 drivers behind one IP address join and sign in at once, each after a typing mistake', async () => {
  const broker = await signUpBroker(server);
  const ipAddress = '127.0.6.1';

  const counts = await countStatusCodes(60, async () => {
    const email = buildEmail();
    const { code } = await broker.fetchBody('POST', '/invites', { role: 'driver' });
    await postInviteCode('WRONG000', ipAddress, email);
    await postInviteCode(code, ipAddress, email);
    await postPassword(email, 'wrong', ipAddress);
    return postPassword(email, TEST_PASSWORD, ipAddress);
  });

  expect(counts).toEqual({ 200: 60 });
});

test('the clean-up job deletes the expired links and counters only', async () => {
  await requestMagicLink(server, 'expired@test.example');
  server.clock.advanceTime(2 * DAY_MS);
  await requestMagicLink(server, 'current@test.example');

  await AUTH_CLEANUP_JOB.runJob(server.dependencies, {});

  expect(await listTableRows(server, 'magicLinks')).toMatchObject([{ email: 'current@test.example' }]);
  expect(await listTableRows(server, 'rateLimitCounters')).toHaveLength(3);
});
