import { describe, expect, test } from 'vitest';
import {
  approveLoad,
  createFleet,
  inviteMember,
  rejectLoad,
  reopenLoad,
  setRate,
  submitLoad,
} from '../../../test/support/test-fleet.ts';
import { deliverPushes, registerPushToken } from '../../../test/support/test-pushes.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const LAST_WEEK = { loadedAt: '2026-12-30T15:00:00Z' };

async function createRatedFleet(rateFields) {
  const fleet = await createFleet(server);
  await setRate(fleet, rateFields);
  return fleet;
}

function sendDecision(client, load, decision, fields = {}) {
  return client.sendRequest('POST', `/loads/${load.id}/${decision}`, { version: load.version, ...fields });
}

function closeLastWeek(fleet) {
  return fleet.broker.fetchBody('POST', '/payroll/weeks/2026-12-28/close');
}

async function listHistoryActions(fleet, load) {
  const { entries } = await fleet.broker.fetchBody('GET', `/loads/${load.id}/history`);
  return entries.map((entry) => entry.action);
}

describe('approval', () => {
  test('stores the pay and the pay week', async () => {
    const adjustments = [{ kind: 'addon', label: 'Toll', amount: '10.00' }];
    const fleet = await createRatedFleet({ basis: 'per_litre', amount: '0.05', adjustments });

    const load = await approveLoad(fleet, await submitLoad(fleet));

    expect(load).toMatchObject({ status: 'approved', payAmount: '1510.00', payWeekStart: '2027-01-04' });
  });

  test('uses the rate in effect on the date of the load', async () => {
    const fleet = await createRatedFleet();
    await setRate(fleet, { amount: '300.00' });

    expect((await approveLoad(fleet, await submitLoad(fleet, LAST_WEEK))).payAmount).toBe('250.00');
  });

  test('is not repriced by a later rate', async () => {
    const fleet = await createRatedFleet();
    await approveLoad(fleet, await submitLoad(fleet));

    await setRate(fleet, { amount: '300.00' });

    expect(await fleet.driver.pullRecords('load')).toMatchObject([{ payAmount: '250.00' }]);
  });

  test('pays a load of a closed week in the first open week', async () => {
    const fleet = await createRatedFleet();
    await closeLastWeek(fleet);

    const load = await approveLoad(fleet, await submitLoad(fleet, LAST_WEEK));

    expect(load).toMatchObject({ localDate: '2026-12-30', payWeekStart: '2027-01-04' });
  });

  test('without a rate gets RATE_NOT_FOUND', async () => {
    const fleet = await createFleet(server);

    const response = await sendDecision(fleet.broker, await submitLoad(fleet), 'approve');

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'RATE_NOT_FOUND' } });
  });

  test.each([{ version: 2 }, { expectedPayAmount: '249.99' }])(
    'with mismatched %j gets LOAD_CHANGED',
    async (fields) => {
      const fleet = await createRatedFleet();

      const response = await sendDecision(fleet.broker, await submitLoad(fleet), 'approve', fields);

      expect(response).toMatchObject({ statusCode: 409, body: { code: 'LOAD_CHANGED' } });
    },
  );

  test('by two brokers at once has one result', async () => {
    const fleet = await createRatedFleet();
    const brokers = [fleet.broker, await inviteMember(fleet.broker, 'broker')];
    const load = await submitLoad(fleet);

    const responses = await Promise.all(brokers.map((broker) => sendDecision(broker, load, 'approve')));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
    expect(await listHistoryActions(fleet, load)).toEqual(['created', 'approved']);
  });
});

describe('rejection', () => {
  test('reaches the driver with its reason', async () => {
    const fleet = await createFleet(server);

    await rejectLoad(fleet, await submitLoad(fleet), 'Wrong station');

    expect(await fleet.driver.pullRecords('load')).toMatchObject([
      { status: 'rejected', rejectReason: 'Wrong station' },
    ]);
  });

  test('sends the driver a push', async () => {
    const fleet = await createFleet(server);
    const token = await registerPushToken(fleet.driver);

    const { id } = await rejectLoad(fleet, await submitLoad(fleet));

    expect(await deliverPushes(server, token)).toMatchObject([{ payload: { type: 'load', id } }]);
  });

  test('with a blank reason gets a field error', async () => {
    const fleet = await createFleet(server);

    const response = await sendDecision(fleet.broker, await submitLoad(fleet), 'reject', { reason: ' ' });

    expect(response).toMatchObject({ statusCode: 422, body: { fieldErrors: { reason: 'REQUIRED' } } });
  });

  test('of an approved load gets LOAD_CHANGED', async () => {
    const fleet = await createRatedFleet();
    const load = await approveLoad(fleet, await submitLoad(fleet));

    expect((await sendDecision(fleet.broker, load, 'reject', { reason: 'Late' })).body.code).toBe('LOAD_CHANGED');
  });
});

describe('reopening', () => {
  test('withdraws the pay and flags the load', async () => {
    const fleet = await createRatedFleet();

    const load = await reopenLoad(fleet, await approveLoad(fleet, await submitLoad(fleet)));

    expect(load).toMatchObject({ status: 'submitted', payAmount: null, payBreakdown: null, reviewFlags: ['reopened'] });
  });

  test('lets the next approval use a corrected rate', async () => {
    const fleet = await createRatedFleet();
    const load = await reopenLoad(fleet, await approveLoad(fleet, await submitLoad(fleet)));
    await setRate(fleet, { amount: '275.00' });

    expect(await approveLoad(fleet, load)).toMatchObject({ payAmount: '275.00', reviewFlags: [] });
  });

  test('in a closed week gets WEEK_CLOSED', async () => {
    const fleet = await createRatedFleet();
    const load = await approveLoad(fleet, await submitLoad(fleet, LAST_WEEK));
    await closeLastWeek(fleet);

    const response = await sendDecision(fleet.broker, load, 'reopen', { reason: 'Wrong rate' });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'WEEK_CLOSED' } });
  });

  test('is allowed for a late load that is paid in an open week', async () => {
    const fleet = await createRatedFleet();
    await closeLastWeek(fleet);
    const load = await approveLoad(fleet, await submitLoad(fleet, LAST_WEEK));

    expect((await reopenLoad(fleet, load)).status).toBe('submitted');
  });
});

describe('an offline edit', () => {
  const EDIT = { notes: 'Typed offline', updatedAt: '2027-01-08T15:01:00Z' };

  test('that predates a rejection is kept, flagged and recorded after it', async () => {
    const fleet = await createFleet(server);
    const load = await submitLoad(fleet);
    await rejectLoad(fleet, load);

    const { record } = await fleet.driver.pushRecord({ ...load, ...EDIT });

    expect(record).toMatchObject({ notes: 'Typed offline', reviewFlags: ['stale_edit'] });
    expect(await listHistoryActions(fleet, load)).toEqual(['created', 'rejected', 'stale_edit']);
  });

  test('that follows a stale edit keeps its flag', async () => {
    const fleet = await createFleet(server);
    const load = await submitLoad(fleet);
    await rejectLoad(fleet, load);
    const staleResult = await fleet.driver.pushRecord({ ...load, ...EDIT });

    const { record } = await fleet.driver.pushRecord({ ...staleResult.record, notes: 'Again' });

    expect(record).toMatchObject({ notes: 'Again', reviewFlags: ['stale_edit'] });
  });

  test('that answers a rejection is not flagged', async () => {
    const fleet = await createFleet(server);
    const load = await submitLoad(fleet);
    const { version } = await rejectLoad(fleet, load);

    expect((await fleet.driver.pushRecord({ ...load, ...EDIT, version })).record.reviewFlags).toEqual([]);
  });

  test('that predates a reopening keeps its flag and its history', async () => {
    const fleet = await createRatedFleet();
    const load = await submitLoad(fleet);
    await reopenLoad(fleet, await approveLoad(fleet, load));

    const { record } = await fleet.driver.pushRecord({ ...load, ...EDIT });

    expect(record.reviewFlags).toEqual(['reopened']);
    expect(await listHistoryActions(fleet, load)).toEqual(['created', 'approved', 'reopened', 'edited']);
  });
});
