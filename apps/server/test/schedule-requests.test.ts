import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFleet, inviteMember } from '../../../test/support/test-fleet.ts';
import {
  buildRequest,
  buildShiftInput,
  createShift,
  createTwoDriverFleet,
  sendRequestAction,
  submitRequest,
  submitSwap,
} from '../../../test/support/test-schedule.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

describe('a decision', () => {
  test('an approved day off removes only the shifts that start on its date', async () => {
    const fleet = await createFleet(server);
    const overnightShift = await createShift(fleet, { date: '2027-01-08', start: '17:00', end: '03:00' });
    await createShift(fleet);
    await createShift(fleet, { start: '17:00', end: '03:00' });

    const response = await sendRequestAction(fleet.broker, await submitRequest(fleet), 'approve');

    expect(response.body.status).toBe('approved');
    expect(await fleet.driver.pullRecords('shift')).toEqual([overnightShift]);
  });

  test('a denied day off keeps the shift', async () => {
    const fleet = await createFleet(server);
    const shift = await createShift(fleet);

    const response = await sendRequestAction(fleet.broker, await submitRequest(fleet), 'deny');

    expect(response.body.status).toBe('denied');
    expect(await fleet.driver.pullRecords('shift')).toEqual([shift]);
  });

  test('two concurrent approvals of a swap exchange the shifts once', async () => {
    const fleet = await createTwoDriverFleet(server);
    await createShift(fleet);
    await createShift(fleet, { driverId: fleet.colleague.user.id, start: '17:00', end: '03:00' });
    const swap = await submitSwap(fleet);

    await Promise.all([1, 2].map(() => sendRequestAction(fleet.broker, swap, 'approve')));

    expect(await fleet.driver.pullRecords('shift')).toMatchObject([{ start: '17:00' }]);
    expect(await fleet.colleague.pullRecords('shift')).toMatchObject([{ start: '05:00' }]);
  });

  test('a swap that hands over the only shift sends its first driver a tombstone', async () => {
    const fleet = await createTwoDriverFleet(server);
    const { id } = await createShift(fleet);
    const { cursor } = await fleet.driver.pullChanges();

    await sendRequestAction(fleet.broker, await submitSwap(fleet), 'approve');

    expect((await fleet.driver.pullChanges(cursor)).records).toContainEqual({ type: 'shift', id, deleted: true });
    expect(await fleet.colleague.pullRecords('shift')).toMatchObject([{ id }]);
  });

  test('a change stays pending when its shift edits are refused', async () => {
    const fleet = await createFleet(server);
    const request = await submitRequest(fleet, { kind: 'change' });
    const edits = [{ id: randomUUID(), shift: buildShiftInput(fleet, { truckId: randomUUID() }) }];

    const response = await sendRequestAction(fleet.broker, request, 'approve', { edits });

    expect(response.statusCode).toBe(422);
    expect(await fleet.driver.pullRecords('schedule_request')).toMatchObject([{ status: 'pending' }]);
  });

  test('an approval of a request that the driver has since edited is refused', async () => {
    const fleet = await createFleet(server);
    const request = await submitRequest(fleet);
    await fleet.driver.pushRecord({ ...request, date: '2027-01-10' });

    const response = await sendRequestAction(fleet.broker, request, 'approve', { version: request.version });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'SCHEDULE_REQUEST_CHANGED' } });
  });
});

describe('a push', () => {
  test('that is repeated after the approval is acknowledged and keeps the approval', async () => {
    const fleet = await createFleet(server);
    const request = buildRequest();
    await fleet.driver.pushRecord(request);
    await sendRequestAction(fleet.broker, request, 'approve');

    expect(await fleet.driver.pushRecord(request)).toMatchObject({ statusCode: 200, record: { status: 'approved' } });
  });

  test('that withdraws a pending request removes it for the broker', async () => {
    const fleet = await createFleet(server);

    await fleet.driver.pushRecord({ ...(await submitRequest(fleet)), deleted: true });

    expect(await fleet.broker.pullRecords('schedule_request')).toEqual([]);
  });

  test('that withdraws a decided request is refused', async () => {
    const fleet = await createFleet(server);
    const request = await submitRequest(fleet);
    await sendRequestAction(fleet.broker, request, 'approve');

    const result = await fleet.driver.pushRecord({ ...request, deleted: true });

    expect(result).toMatchObject({ statusCode: 409, code: 'SCHEDULE_REQUEST_DECIDED', record: { status: 'approved' } });
  });

  test('that arrives after its own withdrawal creates nothing', async () => {
    const fleet = await createFleet(server);
    const request = buildRequest();
    await fleet.driver.pushRecord({ ...request, deleted: true });

    await fleet.driver.pushRecord(request);

    expect(await fleet.broker.pullRecords('schedule_request')).toEqual([]);
  });

  test('of a swap is refused unless it names another driver of the fleet', async () => {
    const { driver, broker } = await createFleet(server);
    const otherFleet = await createFleet(server);

    for (const swapWithId of [null, driver.user.id, broker.user.id, otherFleet.driver.user.id]) {
      expect((await driver.pushRecord(buildRequest({ kind: 'swap', swapWithId }))).statusCode).toBe(422);
    }
  });

  test.each([{ status: 'approved' }, { driverId: randomUUID() }])(
    'that sets a server field is refused',
    async (fields) => {
      const { driver } = await createFleet(server);

      expect((await driver.pushRecord(buildRequest(fields))).statusCode).toBe(403);
    },
  );

  test("cannot set the colleague's answer", async () => {
    const fleet = await createTwoDriverFleet(server);

    const swap = await submitRequest(fleet, {
      kind: 'swap',
      swapWithId: fleet.colleague.user.id,
      swapAnswer: 'accepted',
    });

    expect(swap.swapAnswer).toBeNull();
  });
});

describe('the colleague named in a swap', () => {
  test('receives no reason in a pull, an answer or a refused push', async () => {
    const fleet = await createTwoDriverFleet(server);
    const swap = await submitSwap(fleet);

    const records = [
      ...(await fleet.colleague.pullRecords('schedule_request')),
      (await sendRequestAction(fleet.colleague, swap, 'answer', { swapAnswer: 'accepted' })).body,
      (await fleet.colleague.pushRecord(buildRequest({ id: swap.id }))).record,
    ];

    expect(records.map((record) => record.id)).toEqual([swap.id, swap.id, swap.id]);
    expect(JSON.stringify(records)).not.toMatch(/reason|Dentist/);
  });

  test('gives an answer that the broker sees', async () => {
    const fleet = await createTwoDriverFleet(server);

    await sendRequestAction(fleet.colleague, await submitSwap(fleet), 'answer', { swapAnswer: 'declined' });

    expect(await fleet.broker.pullRecords('schedule_request')).toMatchObject([
      { status: 'pending', swapAnswer: 'declined' },
    ]);
  });

  test('is asked again when the date changes', async () => {
    const fleet = await createTwoDriverFleet(server);
    const swap = await submitSwap(fleet);
    await sendRequestAction(fleet.colleague, swap, 'answer', { swapAnswer: 'accepted' });

    const { record } = await fleet.driver.pushRecord({ ...swap, date: '2027-01-10' });

    expect(record).toMatchObject({ date: '2027-01-10', swapAnswer: null });
  });

  test('cannot withdraw it', async () => {
    const fleet = await createTwoDriverFleet(server);
    const { id } = await submitSwap(fleet);

    expect((await fleet.colleague.pushRecord(buildRequest({ id, deleted: true }))).statusCode).toBe(403);
  });
});

describe('isolation', () => {
  test('no request reaches a third driver, a mechanic or another organisation', async () => {
    const fleet = await createTwoDriverFleet(server);
    const members = [await inviteMember(fleet.broker, 'driver'), await inviteMember(fleet.broker, 'mechanic')];
    await submitSwap(fleet);

    for (const client of [...members, (await createFleet(server)).broker]) {
      expect(await client.pullRecords('schedule_request')).toEqual([]);
    }
  });

  test.each(['approve', 'deny', 'answer'])('a driver cannot %s their own swap', async (action) => {
    const fleet = await createTwoDriverFleet(server);

    const response = await sendRequestAction(fleet.driver, await submitSwap(fleet), action, { swapAnswer: 'accepted' });

    expect(response.statusCode).toBe(403);
  });

  test('a third driver cannot answer a swap', async () => {
    const fleet = await createTwoDriverFleet(server);
    const thirdDriver = await inviteMember(fleet.broker, 'driver');

    const response = await sendRequestAction(thirdDriver, await submitSwap(fleet), 'answer', {
      swapAnswer: 'accepted',
    });

    expect(response.statusCode).toBe(404);
  });

  test.each(['approve', 'deny'])('another organisation cannot %s a request', async (action) => {
    const request = await submitRequest(await createFleet(server));

    expect((await sendRequestAction((await createFleet(server)).broker, request, action)).statusCode).toBe(404);
  });
});

test('a delayed edit does not outlast the edit that undid it', async () => {
  const { driver } = await createFleet(server);
  const request = buildRequest({ reason: 'Dentist', editSeriesId: randomUUID() });
  await driver.pushRecord({ ...request, editNumber: 1 });
  await driver.pushRecord({ ...request, editNumber: 3 });

  const { record } = await driver.pushRecord({ ...request, editNumber: 2, reason: 'Wedding' });

  expect(record.reason).toBe('Dentist');
});
