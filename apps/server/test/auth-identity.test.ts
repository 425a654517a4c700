import { expect, test } from 'vitest';
import { requestMagicLink } from '../../../test/support/magic-links.ts';
import { signUpBroker, TEST_PASSWORD } from '../../../test/support/test-fleet.ts';
import { confirmIdentity } from '../src/modules/auth/identity.service.ts';
import { countStatusCodes, postAuth } from './support/auth-requests.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function confirmUser(user, proof) {
  return confirmIdentity(server.dependencies, { orgId: user.orgId, userId: user.id }, proof, '127.0.0.1');
}

test('the password confirms the identity', async () => {
  const { user } = await signUpBroker(server);

  await expect(confirmUser(user, { password: TEST_PASSWORD })).resolves.toBeUndefined();
});

test.each([{ password: 'wrong' }, {}])('the proof %o gets a field error', async (proof) => {
  const { user } = await signUpBroker(server);

  await expect(confirmUser(user, proof)).rejects.toMatchObject({
    statusCode: 422,
    fieldErrors: { password: 'PASSWORD_INCORRECT' },
  });
});

test('an e-mail code confirms the identity once', async () => {
  const { user } = await signUpBroker(server);
  const { emailCode } = await requestMagicLink(server, user.email);

  await confirmUser(user, { emailCode });

  await expect(confirmUser(user, { emailCode })).rejects.toMatchObject({ code: 'EMAIL_CODE_INVALID' });
});

test('the e-mail code of another user is refused', async () => {
  const { user } = await signUpBroker(server);
  const { emailCode } = await requestMagicLink(server, (await signUpBroker(server)).user.email);

  await expect(confirmUser(user, { emailCode })).rejects.toMatchObject({ code: 'EMAIL_CODE_INVALID' });
});

test('confirmation shares the password limit of sign-in', async () => {
  const { user } = await signUpBroker(server);
  await countStatusCodes(10, () => postAuth(server, 'sign-in', { email: user.email, password: 'wrong' }));

  await expect(confirmUser(user, { password: TEST_PASSWORD })).rejects.toMatchObject({ statusCode: 429 });
});
