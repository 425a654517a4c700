import { describe, expect, onTestFinished, test } from 'vitest';
import { sendRequest } from '../../../test/support/test-client.ts';
import { createFleet, inviteMember, signUpBroker } from '../../../test/support/test-fleet.ts';
import { createRepairFleet } from '../../../test/support/test-repairs.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

test.each([false, true])('GET /config reports mechanics_enabled=%s', async (isEnabled) => {
  const { settings } = server.dependencies;
  settings.mechanicsEnabled = isEnabled;
  onTestFinished(() => void (settings.mechanicsEnabled = false));

  expect((await sendRequest(server, 'GET', '/config')).body).toMatchObject({ mechanics_enabled: isEnabled });
});

test('a request with only a truck and a description is open and unassigned', async () => {
  const { broker, truck } = await createFleet(server);

  await broker.fetchBody('POST', '/repair-requests', { truckId: truck.id, description: 'Cracked mirror' });

  expect(await broker.pullRecords('repair_request')).toMatchObject([
    { description: 'Cracked mirror', status: 'open', mechanicId: null, invoiceAmount: null, completedAt: null },
  ]);
});

test('a creation that is repeated with its newId leaves one request, with the last values', async () => {
  const { broker, truck } = await createFleet(server);
  const body = { newId: crypto.randomUUID(), truckId: truck.id, description: 'Cracked mirror' };
  await broker.fetchBody('POST', '/repair-requests', body);

  await broker.fetchBody('POST', '/repair-requests', { ...body, description: 'Cracked left mirror' });

  expect(await broker.pullRecords('repair_request')).toMatchObject([{ description: 'Cracked left mirror' }]);
});

test('the assigned mechanic receives the request with the unit number and plate', async () => {
  const { mechanic } = await createRepairFleet(server);

  expect(await mechanic.pullRecords('repair_request')).toMatchObject([{ unitNumber: '214', plate: 'PA 41207' }]);
});

test('renumbering the truck sends the request to its mechanic again', async () => {
  const { broker, mechanic, truck } = await createRepairFleet(server);
  const { cursor } = await mechanic.pullChanges();

  await broker.fetchBody('PUT', `/trucks/${truck.id}`, { ...truck, unitNumber: '301' });

  expect((await mechanic.pullChanges(cursor)).records).toMatchObject([{ type: 'repair_request', unitNumber: '301' }]);
});

test('a request that is taken from a mechanic reaches them as a tombstone', async () => {
  const { broker, mechanic, input, request, requestPath } = await createRepairFleet(server);
  const { cursor } = await mechanic.pullChanges();

  await broker.fetchBody('PUT', requestPath, { ...input, mechanicId: null });

  expect((await mechanic.pullChanges(cursor)).records).toEqual([
    { type: 'repair_request', id: request.id, deleted: true },
  ]);
});

test('an edit keeps a mechanic who has since been deactivated', async () => {
  const { broker, mechanic, input, requestPath } = await createRepairFleet(server);
  await broker.fetchBody('POST', `/users/${mechanic.user.id}/deactivate`);

  const request = await broker.fetchBody('PUT', requestPath, { ...input, description: 'Two leaks' });

  expect(request).toMatchObject({ description: 'Two leaks', mechanicId: mechanic.user.id });
});

test('a deleted request is no longer pulled', async () => {
  const { broker, requestPath } = await createRepairFleet(server);

  await broker.fetchBody('DELETE', requestPath);

  expect(await broker.pullRecords('repair_request')).toEqual([]);
});

test('a truck with a repair request cannot be deleted', async () => {
  const { broker, truck } = await createRepairFleet(server);

  expect((await broker.sendRequest('DELETE', `/trucks/${truck.id}`)).body.code).toBe('RECORD_IN_USE');
});

describe('status', () => {
  test('repeating done corrects the invoice amount and keeps the completion time', async () => {
    const { broker, requestPath } = await createRepairFleet(server);
    await broker.fetchBody('POST', `${requestPath}/status`, { status: 'done' });
    server.clock.advanceTime(60_000);

    const request = await broker.fetchBody('POST', `${requestPath}/status`, {
      status: 'done',
      invoiceAmount: '1240.5',
    });

    expect(request).toMatchObject({
      status: 'done',
      invoiceAmount: '1240.50',
      completedAt: '2027-01-08T15:00:00.000Z',
    });
  });

  test('reopening clears the invoice amount and the completion time', async () => {
    const { broker, requestPath } = await createRepairFleet(server);
    await broker.fetchBody('POST', `${requestPath}/status`, { status: 'done', invoiceAmount: '9999999.99' });

    const request = await broker.fetchBody('POST', `${requestPath}/status`, { status: 'open' });

    expect(request).toMatchObject({ status: 'open', invoiceAmount: null, completedAt: null });
  });

  test.each([
    { status: 'finished' },
    { status: 'accepted', invoiceAmount: '10.00' },
    { status: 'done', invoiceAmount: '-1.00' },
    { status: 'done', invoiceAmount: '10000000' },
  ])('%j gets 422', async (change) => {
    const { broker, requestPath } = await createRepairFleet(server);

    expect((await broker.sendRequest('POST', `${requestPath}/status`, change)).statusCode).toBe(422);
  });
});

describe('references', () => {
  test('a driver cannot be the mechanic', async () => {
    const { broker, driver, input } = await createRepairFleet(server);

    const response = await broker.sendRequest('POST', '/repair-requests', { ...input, mechanicId: driver.user.id });

    expect(response.body.fieldErrors).toEqual({ mechanicId: 'REPAIR_MECHANIC_UNAVAILABLE' });
  });

  test.each([
    ['truckId', 'REPAIR_TRUCK_UNAVAILABLE'],
    ['mechanicId', 'REPAIR_MECHANIC_UNAVAILABLE'],
  ])('the %s of another organisation gets %s', async (field, code) => {
    const { broker, input } = await createRepairFleet(server);
    const otherFleet = await createRepairFleet(server);

    const response = await broker.sendRequest('POST', '/repair-requests', {
      ...input,
      [field]: otherFleet.input[field],
    });

    expect(response.body.fieldErrors).toEqual({ [field]: code });
  });
});

describe('access', () => {
  test('a driver, another mechanic and another organisation receive no request', async () => {
    const { broker, driver } = await createRepairFleet(server);
    const clients = [driver, await inviteMember(broker, 'mechanic'), await signUpBroker(server)];

    const results = await Promise.all(clients.map((client) => client.pullRecords('repair_request')));

    expect(results).toEqual([[], [], []]);
  });

  test.each([
    ['a driver', (fleet) => fleet.driver, [403, 403, 403, 403]],
    ['the assigned mechanic', (fleet) => fleet.mechanic, [403, 403, 403, 403]],
    ['another organisation', () => signUpBroker(server), [422, 404, 404, 404]],
  ])('%s cannot create, edit, complete or delete a request', async (_name, getClient, expectedStatusCodes) => {
    const fleet = await createRepairFleet(server);
    const client = await getClient(fleet);

    const responses = [
      await client.sendRequest('POST', '/repair-requests', fleet.input),
      await client.sendRequest('PUT', fleet.requestPath, { ...fleet.input, description: 'Changed' }),
      await client.sendRequest('POST', `${fleet.requestPath}/status`, { status: 'done' }),
      await client.sendRequest('DELETE', fleet.requestPath),
    ];

    expect(responses.map((response) => response.statusCode)).toEqual(expectedStatusCodes);
    expect(await fleet.broker.pullRecords('repair_request')).toEqual([fleet.request]);
  });
});
