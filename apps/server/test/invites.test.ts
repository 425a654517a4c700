import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFleet, inviteMember, signUpBroker, signUpUser } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function createInvite(broker, fields = {}) {
  return broker.fetchBody('POST', '/invites', { role: 'driver', label: 'Ali', ...fields });
}

test('an invite has an unambiguous code and lasts 14 days', async () => {
  expect(await createInvite(await signUpBroker(server))).toMatchObject({
    code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/),
    label: 'Ali',
    expiresAt: '2027-01-22T15:00:00.000Z',
  });
});

test('a request that is repeated with its newId returns the same invite', async () => {
  const broker = await signUpBroker(server);
  const newId = randomUUID();
  const invite = await createInvite(broker, { newId });

  expect(await createInvite(broker, { newId })).toEqual(invite);
});

test('a request that is repeated with another role replaces the invite and its code', async () => {
  const broker = await signUpBroker(server);
  const newId = randomUUID();
  const { code } = await createInvite(broker, { newId });

  await createInvite(broker, { newId, role: 'broker' });

  expect(await broker.pullRecords('invite')).toMatchObject([{ role: 'broker', code: expect.not.stringMatching(code) }]);
});

test('the id of an invite of another organisation, sent as newId, leaves that invite unchanged', async () => {
  const broker = await signUpBroker(server);
  const invite = await createInvite(broker);

  await createInvite(await signUpBroker(server), { newId: invite.id, role: 'broker' });

  expect(await broker.pullRecords('invite')).toEqual([invite]);
});

test('a revoked invite cannot be used', async () => {
  const broker = await signUpBroker(server);
  const invite = await createInvite(broker);

  await broker.fetchBody('DELETE', `/invites/${invite.id}`);

  await expect(signUpUser(server, { fullName: 'Ali Hassan', inviteCode: invite.code })).rejects.toThrow(
    'INVITE_INVALID',
  );
});

test('a deactivated broker cannot rejoin with a broker invite', async () => {
  const broker = await signUpBroker(server);
  const formerBroker = await inviteMember(broker, 'broker');
  const invite = await formerBroker.fetchBody('POST', '/invites', { role: 'broker' });

  await broker.fetchBody('POST', `/users/${formerBroker.user.id}/deactivate`);

  await expect(signUpUser(server, { fullName: 'Ali Hassan', inviteCode: invite.code })).rejects.toThrow(
    'INVITE_INVALID',
  );
});

test('a driver invite outlasts the deactivation of a broker', async () => {
  const broker = await signUpBroker(server);
  const formerBroker = await inviteMember(broker, 'broker');
  const invite = await createInvite(broker);

  await broker.fetchBody('POST', `/users/${formerBroker.user.id}/deactivate`);

  expect(await broker.pullRecords('invite')).toContainEqual(invite);
});

test('a used invite cannot be revoked', async () => {
  const { broker } = await createFleet(server);
  const [invite] = await broker.pullRecords('invite');

  expect(await broker.sendRequest('DELETE', `/invites/${invite.id}`)).toMatchObject({
    statusCode: 409,
    body: { code: 'INVITE_USED' },
  });
});

test('a driver cannot revoke an invite', async () => {
  const { broker, driver } = await createFleet(server);
  const invite = await createInvite(broker);

  expect((await driver.sendRequest('DELETE', `/invites/${invite.id}`)).statusCode).toBe(403);
});

test('another organisation cannot revoke an invite', async () => {
  const invite = await createInvite(await signUpBroker(server));
  const otherBroker = await signUpBroker(server);

  expect((await otherBroker.sendRequest('DELETE', `/invites/${invite.id}`)).statusCode).toBe(404);
});
