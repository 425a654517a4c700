import { expect, test } from 'vitest';
import { createFleet, signUpBroker, submitLoad } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

/** Monday, 12:30 a.m. in Toronto, and still Sunday in Regina. */
const START_OF_WEEK = '2027-01-04T05:30:00Z';

test('an edit reaches drivers and leaves the tax rate', async () => {
  const { broker, driver } = await createFleet(server);

  await broker.fetchBody('PATCH', '/organisation', { name: 'Sandhu West', province: 'AB' });

  expect(await driver.pullRecords('organisation')).toMatchObject([
    { name: 'Sandhu West', province: 'AB', timeZone: 'America/Toronto', hstRate: '0.13' },
  ]);
});

test('a new time zone dates later loads only', async () => {
  const fleet = await createFleet(server);
  await submitLoad(fleet, { loadedAt: START_OF_WEEK });

  await fleet.broker.fetchBody('PATCH', '/organisation', { timeZone: 'America/Regina' });
  await submitLoad(fleet, { loadedAt: START_OF_WEEK });

  expect(await fleet.broker.pullRecords('load')).toMatchObject([
    { localDate: '2027-01-04' },
    { localDate: '2027-01-03' },
  ]);
});

test('an edit cannot change the subscription or the closed weeks', async () => {
  const broker = await signUpBroker(server);

  const organisation = await broker.fetchBody('PATCH', '/organisation', {
    subscriptionStatus: 'active',
    firstOpenWeekStart: '2027-01-04',
  });

  expect(organisation).toMatchObject({ subscriptionStatus: 'trial', firstOpenWeekStart: null });
});

test.each([{ name: ' ' }, { province: 'XX' }, { timeZone: 'Mars/Olympus' }])('refuses %j', async (update) => {
  const broker = await signUpBroker(server);

  expect((await broker.sendRequest('PATCH', '/organisation', update)).statusCode).toBe(422);
});

test('a driver cannot edit the organisation', async () => {
  const { driver } = await createFleet(server);

  expect((await driver.sendRequest('PATCH', '/organisation', { name: 'Tremblay' })).statusCode).toBe(403);
});
