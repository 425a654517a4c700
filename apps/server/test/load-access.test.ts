import { expect, test } from 'vitest';
import {
  buildLoadInput,
  createFleet,
  inviteMember,
  setRate,
  setSubscription,
  signUpBroker,
  submitLoad,
} from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

const DECISIONS = ['POST /loads/:id/approve', 'POST /loads/:id/reject', 'POST /loads/:id/reopen'];
const BROKER_WRITES = [...DECISIONS, 'POST /loads/approve', 'POST /loads', 'PUT /accessorial-prices'];
const BROKER_READS = ['GET /loads', 'GET /loads/:id/duplicates', 'GET /audit-entries', 'GET /accessorial-prices'];
const OWNER_READS = ['GET /loads/:id', 'GET /loads/:id/history'];

/** Calls `endpoint` on a new load of `fleet`, with a body that is valid for every write. */
async function fetchStatusCode(client, endpoint, fleet) {
  await setRate(fleet);
  const { id, version, driverId } = await submitLoad(fleet);
  const [method, path] = endpoint.replace(':id', id).split(' ');
  const body = { ...buildLoadInput(fleet), driverId, version, reason: 'Wrong station', loads: [{ id, version }] };
  return (await client.sendRequest(method, path, method === 'GET' ? undefined : body)).statusCode;
}

test.each([...BROKER_WRITES, ...BROKER_READS])('%s refuses a driver', async (endpoint) => {
  const fleet = await createFleet(server);

  expect(await fetchStatusCode(fleet.driver, endpoint, fleet)).toBe(403);
});

test.each([...BROKER_WRITES, ...BROKER_READS, ...OWNER_READS])('%s refuses a mechanic', async (endpoint) => {
  const fleet = await createFleet(server);

  expect(await fetchStatusCode(await inviteMember(fleet.broker, 'mechanic'), endpoint, fleet)).toBe(403);
});

test.each(OWNER_READS)('%s serves the driver of the load', async (endpoint) => {
  const fleet = await createFleet(server);

  expect(await fetchStatusCode(fleet.driver, endpoint, fleet)).toBe(200);
});

test.each(OWNER_READS)('%s hides the load from another driver', async (endpoint) => {
  const fleet = await createFleet(server);

  expect(await fetchStatusCode(await inviteMember(fleet.broker, 'driver'), endpoint, fleet)).toBe(404);
});

test.each([...DECISIONS, ...OWNER_READS, 'GET /loads/:id/duplicates'])(
  '%s hides the load from another organisation',
  async (endpoint) => {
    expect(await fetchStatusCode(await signUpBroker(server), endpoint, await createFleet(server))).toBe(404);
  },
);

test('approval in a read-only organisation gets 402', async () => {
  const fleet = await createFleet(server);
  const { id, version } = await submitLoad(fleet);
  await setSubscription(fleet, 'canceled');

  expect((await fleet.broker.sendRequest('POST', `/loads/${id}/approve`, { version })).statusCode).toBe(402);
});
