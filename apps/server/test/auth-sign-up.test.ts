import { DAY_MS } from '@fuel-fleet/domain/calendar';
import { expect, test } from 'vitest';
import { requestMagicLink } from '../../../test/support/magic-links.ts';
import { buildEmail, inviteMember, signUpBroker, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { countStatusCodes, markUserInactive, postAuth } from './support/auth-requests.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function postSignUp(fields) {
  return postAuth(server, 'sign-up', {
    email: buildEmail(),
    fullName: 'Ali Hassan',
    password: TEST_PASSWORD,
    ...fields,
  });
}

async function createInvite(role = 'driver') {
  const broker = await signUpBroker(server);
  const { code } = await broker.fetchBody('POST', '/invites', { role });
  return { broker, inviteCode: code };
}

test('an organisation name creates a broker with a 30-day trial in Ontario', async () => {
  const broker = await signUpBroker(server);

  expect(broker.user.role).toBe('broker');
  expect(await broker.pullRecords('organisation')).toMatchObject([
    { province: 'ON', hstRate: '0.13', subscriptionStatus: 'trial', trialEndsAt: '2027-02-07T15:00:00.000Z' },
  ]);
});

test('the province presets the tax rate and the time zone', async () => {
  const broker = await signUpBroker(server, { province: 'NS' });

  expect(await broker.pullRecords('organisation')).toMatchObject([{ hstRate: '0.14', timeZone: 'America/Halifax' }]);
});

test.each([
  [{ password: 'short' }, { password: 'PASSWORD_TOO_SHORT' }],
  [{ password: undefined }, { password: 'REQUIRED' }],
  [{ emailCode: '123456' }, { password: 'REQUIRED' }],
  [{ email: 'ali@' }, { email: 'EMAIL_INVALID' }],
  [{ fullName: 'Ali\0' }, { fullName: 'TEXT_INVALID' }],
  [{ organisationName: undefined }, { organisationName: 'REQUIRED' }],
  [{ inviteCode: 'ABCD2345' }, { organisationName: 'REQUIRED' }],
])('sign-up with %o gets the field errors %o', async (fields, fieldErrors) => {
  const response = await postSignUp({ organisationName: 'Hassan Haulage', ...fields });

  expect(response).toMatchObject({ statusCode: 422, body: { fieldErrors } });
});

test('an address in use is refused in any letter case', async () => {
  const { user } = await signUpBroker(server);

  const response = await postSignUp({ email: user.email.toUpperCase(), organisationName: 'Hassan Haulage' });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'EMAIL_IN_USE' } });
});

test.each(['driver', 'mechanic', 'broker'])('a %s invite gives that role in its organisation', async (role) => {
  const { broker, inviteCode } = await createInvite(role);

  const response = await postSignUp({ inviteCode });

  expect(response.body.user).toMatchObject({ role, orgId: broker.user.orgId });
});

test('a role in the request is ignored', async () => {
  const { inviteCode } = await createInvite();

  expect((await postSignUp({ inviteCode, role: 'broker' })).body.user.role).toBe('driver');
});

test('an invite code ignores case and spaces', async () => {
  const { inviteCode } = await createInvite();

  const response = await postSignUp({ inviteCode: ` ${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`.toLowerCase() });

  expect(response.statusCode).toBe(200);
});

test('an invite expires after 14 days', async () => {
  const { inviteCode } = await createInvite();
  server.clock.advanceTime(14 * DAY_MS);

  expect(await postSignUp({ inviteCode })).toMatchObject({ statusCode: 422, body: { code: 'INVITE_INVALID' } });
});

test('concurrent sign-ups with one invite create one member', async () => {
  const { broker, inviteCode } = await createInvite();

  expect(await countStatusCodes(6, () => postSignUp({ inviteCode }))).toEqual({ 200: 1, 422: 5 });
  expect(await broker.pullRecords('user')).toHaveLength(2);
});

test('a failed sign-up does not consume the invite', async () => {
  const { broker, inviteCode } = await createInvite();
  await postSignUp({ inviteCode, email: broker.user.email });

  expect((await postSignUp({ inviteCode })).statusCode).toBe(200);
});

test('the address of a deactivated driver can join another fleet', async () => {
  const { user } = await inviteMember(await signUpBroker(server), 'driver');
  await markUserInactive(server, user);
  const { broker, inviteCode } = await createInvite();

  const response = await postSignUp({ inviteCode, email: user.email });

  expect(response.body.user.orgId).toBe(broker.user.orgId);
});

test('an e-mail code replaces the password, and is consumed', async () => {
  const email = buildEmail();
  const { emailCode } = await requestMagicLink(server, email);

  const response = await postSignUp({ email, emailCode, password: undefined, organisationName: 'Hassan Haulage' });

  expect(response.statusCode).toBe(200);
  expect((await postAuth(server, 'sign-in', { email, emailCode })).body.code).toBe('EMAIL_CODE_INVALID');
});

test('the e-mail code of another address is refused', async () => {
  const { emailCode } = await requestMagicLink(server, buildEmail());

  const response = await postSignUp({ emailCode, password: undefined, organisationName: 'Hassan Haulage' });

  expect(response.body.fieldErrors).toEqual({ emailCode: 'EMAIL_CODE_INVALID' });
});

test('a failed sign-up does not consume the e-mail code', async () => {
  const { inviteCode } = await createInvite();
  const email = buildEmail();
  const { emailCode } = await requestMagicLink(server, email);
  await postSignUp({ email, emailCode, password: undefined, inviteCode: 'WRONG000' });

  expect((await postSignUp({ email, emailCode, password: undefined, inviteCode })).statusCode).toBe(200);
});
