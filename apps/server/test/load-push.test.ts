import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  approveLoad,
  buildLoad,
  createFleet,
  inviteMember,
  rejectLoad,
  setRate,
  submitLoad,
  TEST_NOW,
} from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

describe('a new load', () => {
  test('is dated in the time zone of the organisation', async () => {
    const fleet = await createFleet(server);

    const load = await submitLoad(fleet, { loadedAt: '2027-01-04T04:30:00Z' });

    expect(load).toMatchObject({
      status: 'submitted',
      localDate: '2027-01-03',
      payWeekStart: '2026-12-28',
      version: 1,
    });
  });

  test('is stored once when it is pushed twice', async () => {
    const fleet = await createFleet(server);
    const load = buildLoad(fleet);

    await fleet.driver.pushRecord(load);
    await fleet.driver.pushRecord(load);

    expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id: load.id, version: 1 }]);
  });

  test('takes its product from the largest product line', async () => {
    const fleet = await createFleet(server);
    const productLines = [
      { product: 'diesel', litres: 10_000.1 },
      { product: 'regular', litres: 20_000.2 },
    ];

    const load = await submitLoad(fleet, { productLines, litres: 30_000.3 });

    expect(load).toMatchObject({ product: 'regular', litres: 30_000.3, productLines });
  });

  test.each([
    [{ bolNumber: 'a b' }, 'VALIDATION_FAILED'],
    [{ litres: 0 }, 'VALIDATION_FAILED'],
    [{ litres: 100.123 }, 'VALIDATION_FAILED'],
    [{ productLines: [{ product: 'diesel', litres: 1 }] }, 'VALIDATION_FAILED'],
    [{ notes: 'a\0b' }, 'VALIDATION_FAILED'],
    [{ notes: '\ud83d' }, 'VALIDATION_FAILED'],
    [{ id: 'b1' }, 'VALIDATION_FAILED'],
    [{ updatedAt: 'yesterday' }, 'VALIDATION_FAILED'],
    [{ photoPaths: ['../secret'] }, 'VALIDATION_FAILED'],
    [{ litres: 58_000.01 }, 'CAPACITY_EXCEEDED'],
    [{ loadedAt: '2027-01-08T16:00:01Z' }, 'LOADED_AT_IN_FUTURE'],
    [{ stationId: '00000000-0000-4000-8000-000000000000' }, 'REFERENCE_NOT_FOUND'],
  ])('with %j gets 422 %s', async (fields, code) => {
    const fleet = await createFleet(server);

    expect(await fleet.driver.pushRecord(buildLoad(fleet, fields))).toMatchObject({ statusCode: 422, code });
  });

  test('that is refused does not block the rest of its batch', async () => {
    const fleet = await createFleet(server);
    const records = [
      buildLoad(fleet),
      buildLoad(fleet, { payAmount: '1.00' }),
      { id: 'x', type: 'load' },
      buildLoad(fleet),
    ];

    const { results } = await fleet.driver.fetchBody('POST', '/sync/push', { records });

    expect(results.map((result) => result.statusCode)).toEqual([200, 403, 422, 200]);
  });
});

describe('an edit', () => {
  test('based on the current version applies whatever its time', async () => {
    const fleet = await createFleet(server);
    const load = await submitLoad(fleet);

    const { record } = await fleet.driver.pushRecord({ ...load, notes: 'Edited', updatedAt: '2027-01-01T00:00:00Z' });

    expect(record).toMatchObject({ notes: 'Edited', version: 2 });
  });

  test('older than the stored edit loses', async () => {
    const fleet = await createFleet(server);
    const { id } = await submitLoad(fleet, { notes: 'Later' });

    const { record } = await fleet.driver.pushRecord(
      buildLoad(fleet, { id, notes: 'Earlier', updatedAt: '2027-01-08T14:00:00Z' }),
    );

    expect(record.notes).toBe('Later');
  });

  test('made later on a phone that is a day slow wins', async () => {
    const fleet = await createFleet(server);
    const { id } = await submitLoad(fleet, { notes: 'Earlier', updatedAt: '2027-01-08T14:00:00Z' });
    const edit = buildLoad(fleet, { id, notes: 'Later', updatedAt: '2027-01-07T14:30:00Z' });

    const { record } = await fleet.driver.pushRecord(edit, { sentAt: '2027-01-07T15:00:00Z' });

    expect(record.notes).toBe('Later');
  });

  test('made earlier on a phone that is a day fast loses', async () => {
    const fleet = await createFleet(server);
    const { id } = await submitLoad(fleet, { notes: 'Later', updatedAt: '2027-01-08T14:30:00Z' });
    const edit = buildLoad(fleet, { id, notes: 'Earlier', updatedAt: '2027-01-09T14:00:00Z' });

    const { record } = await fleet.driver.pushRecord(edit, { sentAt: '2027-01-09T15:00:00Z' });

    expect(record.notes).toBe('Later');
  });

  test('that arrives after a later edit of its series is ignored', async () => {
    const fleet = await createFleet(server);
    const load = buildLoad(fleet, { editSeriesId: randomUUID() });
    await fleet.driver.pushRecord({ ...load, editNumber: 2, notes: 'Second', updatedAt: '2027-01-08T14:00:00Z' });

    const { record } = await fleet.driver.pushRecord({ ...load, editNumber: 1, notes: 'First', updatedAt: TEST_NOW });

    expect(record.notes).toBe('Second');
  });

  test.each([{ notes: 'Too late' }, { deleted: true }])(
    '%j after approval gets 409 and the server copy',
    async (fields) => {
      const fleet = await createFleet(server);
      await setRate(fleet);
      const load = await submitLoad(fleet);
      const approvedLoad = await approveLoad(fleet, load);

      const result = await fleet.driver.pushRecord({ ...load, ...fields, version: approvedLoad.version });

      expect(result).toMatchObject({ statusCode: 409, code: 'LOAD_APPROVED', record: approvedLoad });
    },
  );

  test('of a rejected load resubmits it', async () => {
    const fleet = await createFleet(server);
    const load = await submitLoad(fleet);
    const { version } = await rejectLoad(fleet, load);

    const { record } = await fleet.driver.pushRecord({ ...load, version });

    expect(record).toMatchObject({ status: 'submitted', rejectReason: null });
  });
});

describe('a retried push', () => {
  test('succeeds after the load was approved', async () => {
    const fleet = await createFleet(server);
    await setRate(fleet);
    const load = buildLoad(fleet);
    await approveLoad(fleet, await submitLoad(fleet, load));

    expect(await fleet.driver.pushRecord(load)).toMatchObject({ statusCode: 200, record: { status: 'approved' } });
  });

  test('does not resubmit a rejected load', async () => {
    const fleet = await createFleet(server);
    const load = buildLoad(fleet);
    await rejectLoad(fleet, await submitLoad(fleet, load));

    expect((await fleet.driver.pushRecord(load)).record.status).toBe('rejected');
  });

  test('does not recreate a deleted load', async () => {
    const fleet = await createFleet(server);
    const load = buildLoad(fleet);
    await fleet.driver.pushRecord(load);
    await fleet.driver.pushRecord({ ...load, deleted: true, version: 1 });

    await fleet.driver.pushRecord(load);

    expect(await fleet.broker.pullRecords('load')).toEqual([]);
  });
});

describe('clock skew', () => {
  test('corrects and flags a future time from a phone that is a day fast', async () => {
    const fleet = await createFleet(server);
    const load = buildLoad(fleet, { loadedAt: '2027-01-09T14:00:00Z', updatedAt: '2027-01-09T14:00:00Z' });

    const { record } = await fleet.driver.pushRecord(load, { sentAt: '2027-01-09T15:00:00Z' });

    expect(record).toMatchObject({ loadedAt: '2027-01-08T14:00:00.000Z', reviewFlags: ['clock_skew'] });
  });

  test('is not flagged when the phone had corrected for it', async () => {
    const fleet = await createFleet(server);
    const load = buildLoad(fleet, { updatedAt: '2027-01-09T14:00:00Z', clockOffsetMs: -86_400_000 });

    const { record } = await fleet.driver.pushRecord(load, { sentAt: '2027-01-09T15:00:00Z' });

    expect(record.reviewFlags).toEqual([]);
  });
});

describe('a duplicate BOL number', () => {
  test('flags both loads, ignoring case', async () => {
    const fleet = await createFleet(server);
    await submitLoad(fleet, { bolNumber: 'bl-100' });
    await submitLoad(fleet, { bolNumber: 'BL-100' }, await inviteMember(fleet.broker, 'driver'));

    const loads = await fleet.broker.pullRecords('load');

    expect(loads.map((load) => load.reviewFlags)).toEqual([['duplicate_bol'], ['duplicate_bol']]);
  });

  test('keeps leading zeros significant', async () => {
    const fleet = await createFleet(server);
    await submitLoad(fleet, { bolNumber: '00123' });

    expect((await submitLoad(fleet, { bolNumber: '123' })).reviewFlags).toEqual([]);
  });

  test('stops being flagged when the other load is deleted', async () => {
    const fleet = await createFleet(server);
    await submitLoad(fleet, { bolNumber: 'BL-100' });
    const duplicate = await submitLoad(fleet, { bolNumber: 'BL-100' });

    await fleet.driver.pushRecord({ ...duplicate, deleted: true });

    expect(await fleet.broker.pullRecords('load')).toMatchObject([{ reviewFlags: [] }]);
  });

  test('of a colleague is reported as a yes and nothing more', async () => {
    const fleet = await createFleet(server);
    await submitLoad(fleet, { bolNumber: 'BL-100' }, await inviteMember(fleet.broker, 'driver'));

    expect(await fleet.driver.fetchBody('GET', '/loads/duplicate-bol?bolNumber=bl-100')).toEqual({ isDuplicate: true });
  });

  test('in another organisation is not reported', async () => {
    const fleet = await createFleet(server);
    await submitLoad(await createFleet(server), { bolNumber: 'BL-100' });

    expect(await fleet.driver.fetchBody('GET', '/loads/duplicate-bol?bolNumber=BL-100')).toEqual({
      isDuplicate: false,
    });
  });
});
