import { expect, test } from 'vitest';
import { createFleet, inviteMember, setSubscription, signUpBroker } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

test.each(['driver', 'mechanic', 'broker'])('the profile change of a %s reaches the broker', async (role) => {
  const broker = await signUpBroker(server);
  const member = await inviteMember(broker, role);

  await member.fetchBody('PATCH', '/account', { fullName: ' Ali Côté ', phone: '905 555 0142' });

  expect(await broker.pullRecords('user')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: broker.user.id, fullName: 'Priya Sandhu', phone: null }),
      expect.objectContaining({ id: member.user.id, fullName: 'Ali Côté', phone: '905 555 0142' }),
    ]),
  );
});

test('omitted fields keep their values', async () => {
  const { driver, zone } = await createFleet(server);
  await driver.fetchBody('PATCH', '/account', { phone: '905 555 0142', zoneIds: [zone.id] });

  await driver.fetchBody('PATCH', '/account', {});

  expect(await driver.pullRecords('user')).toMatchObject([
    { fullName: 'Marc Tremblay', phone: '905 555 0142', zoneIds: [zone.id] },
  ]);
});

test('a blank phone number removes it', async () => {
  const broker = await signUpBroker(server);
  await broker.fetchBody('PATCH', '/account', { phone: '905 555 0142' });

  await broker.fetchBody('PATCH', '/account', { phone: ' ' });

  expect(await broker.pullRecords('user')).toMatchObject([{ phone: null }]);
});

test('a repeated zone is stored once', async () => {
  const { driver, zone } = await createFleet(server);

  expect((await driver.fetchBody('PATCH', '/account', { zoneIds: [zone.id, zone.id] })).zoneIds).toEqual([zone.id]);
});

test('a zone of another organisation is refused', async () => {
  const broker = await signUpBroker(server);
  const { zone } = await createFleet(server);

  expect(await broker.sendRequest('PATCH', '/account', { zoneIds: [zone.id] })).toMatchObject({
    statusCode: 422,
    body: { fieldErrors: { zoneIds: 'REFERENCE_NOT_FOUND' } },
  });
});

test.each([
  { role: 'broker' },
  { active: false },
  { hstRegistered: true },
  { email: 'other@test.example' },
  { id: '00000000-0000-4000-8000-000000000000' },
  { fullName: ' ' },
  { phone: 'none' },
  { zoneIds: ['west'] },
])('the change %o is refused', async (changes) => {
  const driver = await inviteMember(await signUpBroker(server), 'driver');

  expect((await driver.sendRequest('PATCH', '/account', changes)).statusCode).toBe(422);
  expect(await driver.pullRecords('user')).toEqual([driver.user]);
});

test('a read-only organisation answers 402', async () => {
  const fleet = await createFleet(server);
  await setSubscription(fleet, 'canceled');

  expect((await fleet.driver.sendRequest('PATCH', '/account', { fullName: 'Marc' })).statusCode).toBe(402);
});
