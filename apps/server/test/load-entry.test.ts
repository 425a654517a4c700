import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildLoadInput, createFleet, submitLoad } from '../../../test/support/test-fleet.ts';
import { buildJpeg } from './support/test-images.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function enterLoad(fleet, fields = {}) {
  return fleet.broker.sendRequest('POST', '/loads', {
    driverId: fleet.driver.user.id,
    ...buildLoadInput(fleet, fields),
  });
}

test('an entered load reaches its driver as submitted', async () => {
  const fleet = await createFleet(server);

  await enterLoad(fleet, { bolNumber: 'BL-100' });

  expect(await fleet.driver.pullRecords('load')).toMatchObject([
    { bolNumber: 'BL-100', status: 'submitted', reviewFlags: [] },
  ]);
});

test('the history names the broker who entered the load', async () => {
  const fleet = await createFleet(server);
  const { body: load } = await enterLoad(fleet);

  const { entries } = await fleet.driver.fetchBody('GET', `/loads/${load.id}/history`);

  expect(entries).toMatchObject([{ action: 'entered', actorName: 'Priya Sandhu' }]);
});

test('the driver can open a photo that the broker attached', async () => {
  const fleet = await createFleet(server);
  const { path } = await fleet.broker.fetchBody('PUT', `/files/${randomUUID()}`, await buildJpeg());

  await enterLoad(fleet, { photoPaths: [path] });

  expect((await fleet.driver.sendRequest('GET', `/${path}`)).statusCode).toBe(200);
});

test('a retried entry returns the same load', async () => {
  const fleet = await createFleet(server);
  const fields = { id: randomUUID(), bolNumber: 'BL-100' };
  await enterLoad(fleet, fields);

  expect((await enterLoad(fleet, fields)).body).toMatchObject({ id: fields.id, version: 1, reviewFlags: [] });
});

test('an entry cannot overwrite an existing load', async () => {
  const fleet = await createFleet(server);
  const { id } = await submitLoad(fleet);

  expect(await enterLoad(fleet, { id })).toMatchObject({ statusCode: 409, body: { code: 'LOAD_ALREADY_ENTERED' } });
});

test('an entry of a BOL number that the driver logged is flagged', async () => {
  const fleet = await createFleet(server);
  await submitLoad(fleet, { bolNumber: 'BL-100' });

  expect((await enterLoad(fleet, { bolNumber: 'bl-100' })).body.reviewFlags).toEqual(['duplicate_bol']);
});

test.each([
  [{ litres: 58_001 }, { litres: 'CAPACITY_EXCEEDED' }],
  [{ loadedAt: '2027-01-09T00:00:00Z' }, { loadedAt: 'LOADED_AT_IN_FUTURE' }],
  [{ bolNumber: 'x' }, { bolNumber: 'BOL_FORMAT' }],
  [{ driverId: '' }, { driverId: 'REQUIRED' }],
])('an entry with %j gets the field error %j', async (fields, fieldErrors) => {
  expect(await enterLoad(await createFleet(server), fields)).toMatchObject({ statusCode: 422, body: { fieldErrors } });
});

test('an entry for a driver of another organisation is refused', async () => {
  const [fleet, otherFleet] = [await createFleet(server), await createFleet(server)];

  expect((await enterLoad(fleet, { driverId: otherFleet.driver.user.id })).body.code).toBe('REFERENCE_NOT_FOUND');
});

test('an entry for a member who is not a driver is refused', async () => {
  const fleet = await createFleet(server);

  expect((await enterLoad(fleet, { driverId: fleet.broker.user.id })).body.code).toBe('REFERENCE_NOT_FOUND');
});

test('a load can be entered for a deactivated driver', async () => {
  const fleet = await createFleet(server);
  await fleet.broker.fetchBody('POST', `/users/${fleet.driver.user.id}/deactivate`);

  expect((await enterLoad(fleet)).statusCode).toBe(200);
});
