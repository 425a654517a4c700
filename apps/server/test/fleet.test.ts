import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildLoad, createFleet, inviteMember, setRate, submitLoad } from '../../../test/support/test-fleet.ts';
import { listAuditEntries } from './support/audit-entries.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

const ONE_HOUR_AGO = '2027-01-08T14:00:00.000Z';
const RESOURCES = [
  { type: 'zone', path: '/zones', edit: { name: 'Peel' } },
  { type: 'company', path: '/companies', edit: { contactEmail: null } },
  { type: 'truck', path: '/trucks', edit: { plate: 'PB 10001' } },
  { type: 'terminal', path: '/terminals', edit: { city: 'Oakville' } },
  { type: 'station', path: '/stations', edit: { address: '7000 Dixie Road' } },
];
const LOAD_RESOURCES = RESOURCES.filter(({ type }) => ['truck', 'terminal', 'station'].includes(type));

async function listWriteStatusCodes(client, path, record) {
  const responses = [
    await client.sendRequest('PUT', `${path}/${record.id}`, record),
    await client.sendRequest('POST', `${path}/${record.id}/archive`),
    await client.sendRequest('POST', `${path}/${record.id}/restore`),
    await client.sendRequest('DELETE', `${path}/${record.id}`),
  ];
  return responses.map((response) => response.statusCode);
}

describe.each(RESOURCES)('a $type', ({ type, path, edit }) => {
  test('reaches a driver after an edit', async () => {
    const fleet = await createFleet(server);
    const { cursor } = await fleet.driver.pullChanges();

    const record = await fleet.broker.fetchBody('PUT', `${path}/${fleet[type].id}`, { ...fleet[type], ...edit });

    expect(record).toEqual({ ...fleet[type], ...edit });
    expect((await fleet.driver.pullChanges(cursor)).records).toMatchObject([{ type, id: record.id }]);
  });

  test('is created once, with the last values, by two requests with the same newId', async () => {
    const fleet = await createFleet(server);
    const body = { ...fleet[type], newId: randomUUID() };
    await fleet.broker.fetchBody('POST', path, body);

    const record = await fleet.broker.fetchBody('POST', path, { ...body, ...edit });

    expect(record).toMatchObject({ id: body.newId, ...edit });
    expect(await fleet.broker.pullRecords(type)).toHaveLength(2);
  });

  test('is unchanged when another organisation sends its id as newId', async () => {
    const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);

    await otherFleet.broker.fetchBody('POST', path, { ...otherFleet[type], ...edit, newId: fleet[type].id });

    expect(await fleet.broker.pullRecords(type)).toEqual([fleet[type]]);
  });

  test('can be archived while in use', async () => {
    const fleet = await createFleet(server);
    await submitLoad(fleet);

    await fleet.broker.fetchBody('POST', `${path}/${fleet[type].id}/archive`);

    expect(await fleet.driver.pullRecords(type)).toMatchObject([{ active: false }]);
  });

  test('can be restored', async () => {
    const fleet = await createFleet(server);
    await fleet.broker.fetchBody('POST', `${path}/${fleet[type].id}/archive`);

    expect(await fleet.broker.fetchBody('POST', `${path}/${fleet[type].id}/restore`)).toEqual(fleet[type]);
  });

  test('cannot be deleted while in use', async () => {
    const fleet = await createFleet(server);
    await submitLoad(fleet);

    const response = await fleet.broker.sendRequest('DELETE', `${path}/${fleet[type].id}`);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'RECORD_IN_USE' } });
  });

  test('arrives as a tombstone after its deletion', async () => {
    const fleet = await createFleet(server);
    const { id } = await fleet.broker.fetchBody('POST', path, fleet[type]);
    const { cursor } = await fleet.driver.pullChanges();

    await fleet.broker.fetchBody('DELETE', `${path}/${id}`);

    expect((await fleet.driver.pullChanges(cursor)).records).toEqual([{ type, id, deleted: true }]);
  });

  test('cannot be changed by another organisation', async () => {
    const fleet = await createFleet(server);
    const otherFleet = await createFleet(server);

    expect(await listWriteStatusCodes(otherFleet.broker, path, fleet[type])).toEqual([404, 404, 404, 404]);
  });

  test.each(['driver', 'mechanic'])('cannot be changed by a %s', async (role) => {
    const fleet = await createFleet(server);
    const member = await inviteMember(fleet.broker, role);

    expect(await listWriteStatusCodes(member, path, fleet[type])).toEqual([403, 403, 403, 403]);
  });
});

test('deleting a zone removes it from the members who had it', async () => {
  const { broker, driver, zone } = await createFleet(server);
  const deletedZone = await broker.fetchBody('POST', '/zones', { name: 'Niagara' });
  await broker.fetchBody('PATCH', `/users/${driver.user.id}`, { zoneIds: [deletedZone.id, zone.id] });

  await broker.fetchBody('DELETE', `/zones/${deletedZone.id}`);

  expect(await driver.pullRecords('user')).toMatchObject([{ zoneIds: [zone.id] }]);
});

test('the only zone of an active member cannot be deleted', async () => {
  const { broker, driver } = await createFleet(server);
  const zone = await broker.fetchBody('POST', '/zones', { name: 'Niagara' });
  await broker.fetchBody('PATCH', `/users/${driver.user.id}`, { zoneIds: [zone.id] });

  const response = await broker.sendRequest('DELETE', `/zones/${zone.id}`);

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'RECORD_IN_USE' } });
});

test('the only zone of a deactivated member can be deleted', async () => {
  const { broker, driver } = await createFleet(server);
  const zone = await broker.fetchBody('POST', '/zones', { name: 'Niagara' });
  await broker.fetchBody('PATCH', `/users/${driver.user.id}`, { zoneIds: [zone.id] });
  await broker.fetchBody('POST', `/users/${driver.user.id}/deactivate`);

  const response = await broker.sendRequest('DELETE', `/zones/${zone.id}`);

  expect(response.statusCode).toBe(204);
});

test('deleting a station deletes its rates with an audit entry', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);

  await fleet.broker.fetchBody('DELETE', `/stations/${fleet.station.id}`);

  expect(await fleet.driver.pullRecords('rate')).toEqual([]);
  expect(await listAuditEntries(fleet, 'rate')).toMatchObject([{ action: 'set' }, { action: 'deleted' }]);
});

test('a refused deletion keeps the rates of the station', async () => {
  const fleet = await createFleet(server);
  const rate = await setRate(fleet);
  await submitLoad(fleet);

  await fleet.broker.sendRequest('DELETE', `/stations/${fleet.station.id}`);

  expect(await fleet.driver.pullRecords('rate')).toEqual([rate]);
});

describe.each(LOAD_RESOURCES)('a load entered offline before its $type', ({ type, path, edit }) => {
  test('was archived is accepted and flagged', async () => {
    const fleet = await createFleet(server);
    await fleet.broker.fetchBody('POST', `${path}/${fleet[type].id}/archive`);

    expect((await submitLoad(fleet, { updatedAt: ONE_HOUR_AGO })).reviewFlags).toEqual(['archived_reference']);
  });

  test('was changed is accepted and flagged', async () => {
    const fleet = await createFleet(server);
    await fleet.broker.fetchBody('PUT', `${path}/${fleet[type].id}`, { ...fleet[type], ...edit });

    expect((await submitLoad(fleet, { updatedAt: ONE_HOUR_AGO })).reviewFlags).toEqual(['changed_reference']);
  });

  test('was saved unchanged is not flagged', async () => {
    const fleet = await createFleet(server);
    await fleet.broker.fetchBody('PUT', `${path}/${fleet[type].id}`, fleet[type]);

    expect((await submitLoad(fleet, { updatedAt: ONE_HOUR_AGO })).reviewFlags).toEqual([]);
  });

  test('was deleted is refused with the field to correct', async () => {
    const fleet = await createFleet(server);
    await fleet.broker.fetchBody('DELETE', `${path}/${fleet[type].id}`);

    const result = await fleet.driver.pushRecord(buildLoad(fleet, { updatedAt: ONE_HOUR_AGO }));

    expect(result).toMatchObject({ statusCode: 422, fieldErrors: { [`${type}Id`]: 'REFERENCE_NOT_FOUND' } });
  });
});

test('a load that fitted its truck before the capacity was lowered is accepted and flagged', async () => {
  const fleet = await createFleet(server);
  await fleet.broker.fetchBody('PUT', `/trucks/${fleet.truck.id}`, { ...fleet.truck, capacityLitres: 40_000 });

  expect((await submitLoad(fleet, { litres: 58_000 })).reviewFlags).toEqual(['changed_reference']);
});

test('an edit cannot move a terminal to the zone of another organisation', async () => {
  const { broker, terminal } = await createFleet(server);
  const otherFleet = await createFleet(server);

  const response = await broker.sendRequest('PUT', `/terminals/${terminal.id}`, {
    ...terminal,
    zoneId: otherFleet.zone.id,
  });

  expect(response).toMatchObject({ statusCode: 422, body: { code: 'REFERENCE_NOT_FOUND' } });
});
