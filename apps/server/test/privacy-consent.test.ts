import { expect, test } from 'vitest';
import { signUpBroker, TEST_NOW } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

test('sign-up records the version and time of consent', async () => {
  const broker = await signUpBroker(server, { privacyNoticeVersion: 1 });

  expect(await broker.fetchBody('GET', '/account')).toEqual({
    hasPassword: true,
    consent: { noticeVersion: 1, acceptedAt: TEST_NOW },
  });
});

test('sign-up without a notice version records no consent', async () => {
  const broker = await signUpBroker(server);

  expect((await broker.fetchBody('GET', '/account')).consent).toBeNull();
});

test.each([
  ['the same version keeps the first time', 1, TEST_NOW],
  ['a newer version becomes the current one', 2, '2027-01-08T15:05:00.000Z'],
])('a later consent to %s', async (_title, privacyNoticeVersion, expectedTime) => {
  const broker = await signUpBroker(server, { privacyNoticeVersion: 1 });
  server.clock.setNow('2027-01-08T15:05:00.000Z');

  const { consent } = await broker.fetchBody('POST', '/account/consent', { privacyNoticeVersion });

  expect(consent).toEqual({ noticeVersion: privacyNoticeVersion, acceptedAt: expectedTime });
});
