import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFleet, inviteMember, setSubscription, TEST_NOW } from '../../../test/support/test-fleet.ts';
import { buildShiftInput, createShift, createTwoDriverFleet, submitSwap } from '../../../test/support/test-schedule.ts';
import { deleteFutureSchedule } from '../src/modules/schedule/driver-deactivation.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function sendEdits(client, edits) {
  return client.sendRequest('POST', '/shifts/batch', { edits });
}

test('a new shift reaches its driver', async () => {
  const fleet = await createFleet(server);

  const shift = await createShift(fleet, { start: '17:00', end: '03:00' });

  expect(shift).toMatchObject({ date: '2027-01-09', start: '17:00', end: '03:00', truckId: null });
  expect(await fleet.driver.pullRecords('shift')).toEqual([shift]);
});

test('a retry with the same newId creates one shift', async () => {
  const fleet = await createFleet(server);
  const newId = randomUUID();

  await createShift(fleet, { newId });
  await createShift(fleet, { newId });

  expect(await fleet.driver.pullRecords('shift')).toMatchObject([{ id: newId }]);
});

test.each([
  [{ end: '05:00' }, { end: 'SHIFT_END_EQUALS_START' }],
  [{ end: '05:00:30' }, { end: 'SHIFT_END_EQUALS_START' }],
  [{ start: '24:00' }, { start: 'TIME_INVALID' }],
  [{ date: '2027-02-30' }, { date: 'DATE_INVALID' }],
])('a shift with %j is refused with %j', async (fields, fieldErrors) => {
  const fleet = await createFleet(server);

  const response = await fleet.broker.sendRequest('POST', '/shifts', buildShiftInput(fleet, fields));

  expect(response).toMatchObject({ statusCode: 422, body: { fieldErrors } });
});

describe('a batch', () => {
  test('creates one shift when it is sent twice', async () => {
    const fleet = await createFleet(server);
    const edits = [{ id: randomUUID(), shift: buildShiftInput(fleet) }];

    await sendEdits(fleet.broker, edits);
    await sendEdits(fleet.broker, edits);

    expect(await fleet.broker.pullRecords('shift')).toHaveLength(1);
  });

  test('stores the last edit of a repeated id', async () => {
    const fleet = await createFleet(server);
    const { id } = await createShift(fleet);

    await sendEdits(fleet.broker, [
      { id, shift: null },
      { id, shift: buildShiftInput(fleet, { start: '06:00' }) },
      { id, shift: buildShiftInput(fleet, { start: '07:00' }) },
    ]);

    expect(await fleet.broker.pullRecords('shift')).toMatchObject([{ id, start: '07:00' }]);
  });

  test('changes nothing when one of its shifts is not for a driver', async () => {
    const fleet = await createFleet(server);
    const shift = await createShift(fleet);

    const response = await sendEdits(fleet.broker, [
      { id: shift.id, shift: null },
      { id: randomUUID(), shift: buildShiftInput(fleet, { driverId: fleet.broker.user.id }) },
    ]);

    expect(response.body.code).toBe('SCHEDULE_DRIVER_INACTIVE');
    expect(await fleet.broker.pullRecords('shift')).toEqual([shift]);
  });

  test('answers 402 in a read-only organisation', async () => {
    const fleet = await createFleet(server);
    await setSubscription(fleet, 'canceled');

    expect((await sendEdits(fleet.broker, [])).statusCode).toBe(402);
  });
});

test("a broker's first pull skips shifts older than 13 weeks", async () => {
  const fleet = await createFleet(server);
  await createShift(fleet, { date: '2026-10-01' });
  const recentShift = await createShift(fleet, { date: '2026-10-12' });

  expect(await fleet.broker.pullRecords('shift')).toEqual([recentShift]);
});

test('saving templates replaces the previous ones and stores repeated hours once', async () => {
  const { broker } = await createFleet(server);
  const template = { start: '06:00', end: '18:00' };
  await broker.fetchBody('PUT', '/shift-templates', { templates: [{ start: '04:00', end: '12:00' }] });

  await broker.fetchBody('PUT', '/shift-templates', { templates: [template, template] });

  expect(await broker.pullRecords('shift_template')).toMatchObject([template]);
});

describe('isolation', () => {
  test('no shift or template reaches a colleague, a mechanic or another organisation', async () => {
    const fleet = await createTwoDriverFleet(server);
    const clients = [fleet.colleague, await inviteMember(fleet.broker, 'mechanic'), (await createFleet(server)).broker];
    await createShift(fleet);
    await fleet.broker.fetchBody('PUT', '/shift-templates', { templates: [{ start: '04:00', end: '12:00' }] });

    for (const client of clients) {
      const { records } = await client.pullChanges();
      expect(records.filter((record) => record.type.startsWith('shift'))).toEqual([]);
    }
  });

  test.each([
    ['POST', '/shifts'],
    ['POST', '/shifts/batch'],
    ['PUT', '/shift-templates'],
    ['POST', '/schedule/email'],
  ])('a driver cannot call %s %s', async (method, path) => {
    const { driver } = await createFleet(server);

    expect((await driver.sendRequest(method, path, {})).statusCode).toBe(403);
  });

  test('another organisation cannot delete a shift by its id', async () => {
    const fleet = await createFleet(server);
    const shift = await createShift(fleet);

    await sendEdits((await createFleet(server)).broker, [{ id: shift.id, shift: null }]);

    expect(await fleet.broker.pullRecords('shift')).toEqual([shift]);
  });

  test("a shift cannot name another organisation's driver or truck", async () => {
    const fleet = await createFleet(server);
    const otherFleet = await createFleet(server);

    for (const fields of [{ driverId: otherFleet.driver.user.id }, { truckId: otherFleet.truck.id }]) {
      const response = await fleet.broker.sendRequest('POST', '/shifts', buildShiftInput(fleet, fields));
      expect(response.statusCode).toBe(422);
    }
  });
});

describe('deactivating a driver', () => {
  function deleteSchedule(fleet, driver) {
    const caller = { orgId: fleet.orgId, userId: fleet.broker.user.id, role: 'broker' };
    return server.dependencies.database.runTenantTransaction(fleet.orgId, (scope) =>
      deleteFutureSchedule(scope, caller, driver.user.id, TEST_NOW),
    );
  }

  test('deletes only their shifts that have not started', async () => {
    const fleet = await createTwoDriverFleet(server);
    const startedShift = await createShift(fleet, { date: '2027-01-08' });
    const colleagueShift = await createShift(fleet, { driverId: fleet.colleague.user.id });
    await createShift(fleet, { date: '2027-01-08', start: '17:00', end: '03:00' });
    await createShift(fleet, { date: '2027-03-01' });

    await deleteSchedule(fleet, fleet.driver);

    expect(await fleet.broker.pullRecords('shift')).toEqual([startedShift, colleagueShift]);
  });

  test('denies a pending swap that names them', async () => {
    const fleet = await createTwoDriverFleet(server);
    await submitSwap(fleet);

    await deleteSchedule(fleet, fleet.colleague);

    expect(await fleet.driver.pullRecords('schedule_request')).toMatchObject([{ status: 'denied' }]);
  });
});
