import { describe, expect, test } from 'vitest';
import { listCopiedShifts } from '../src/schedule-copy.ts';
import { listScheduleWarnings } from '../src/schedule-warnings.ts';
import { applyShiftEdits, invertShiftEdits } from '../src/shifts.ts';

function buildShift(id, fields = {}) {
  return { id, driverId: 'marc', date: '2027-01-04', start: '05:00', end: '15:00', truckId: null, ...fields };
}

describe('warnings', () => {
  function listWarnings(shifts, context = {}) {
    const warnings = listScheduleWarnings(shifts, {
      shifts,
      dayOffKeys: new Set(),
      hasExpiredDocument: () => false,
      ...context,
    });
    return warnings.map((warning) => [warning.kind, warning.ownerId, warning.shifts.map((shift) => shift.id)]);
  }

  test("an overnight shift overlaps the next morning's shift", () => {
    const shifts = [buildShift('a', { start: '19:00', end: '07:00' }), buildShift('b', { date: '2027-01-05' })];

    expect(listWarnings(shifts)).toEqual([['driver_overlap', 'marc', ['a', 'b']]]);
  });

  test('a long shift overlaps each shift of its truck that it contains', () => {
    const shifts = [
      buildShift('a', { truckId: '214' }),
      buildShift('b', { truckId: '214', driverId: 'ali', start: '06:00', end: '07:00' }),
      buildShift('c', { truckId: '214', driverId: 'dana', start: '08:00', end: '09:00' }),
    ];

    expect(listWarnings(shifts)).toEqual([['truck_overlap', '214', ['a', 'b', 'c']]]);
  });

  test('a shift that starts when another ends has none', () => {
    expect(listWarnings([buildShift('a'), buildShift('b', { start: '15:00', end: '23:00' })])).toEqual([]);
  });

  test('simultaneous shifts without a truck have none', () => {
    expect(listWarnings([buildShift('a'), buildShift('b', { driverId: 'ali' })])).toEqual([]);
  });

  test('a shift on an approved day off has one', () => {
    expect(listWarnings([buildShift('a')], { dayOffKeys: new Set(['marc:2027-01-04']) })).toEqual([
      ['day_off', 'marc', ['a']],
    ]);
  });

  test('an expired document affects only the shifts after its expiry', () => {
    const shifts = [buildShift('a', { truckId: '214' }), buildShift('b', { truckId: '214', date: '2027-01-05' })];
    const hasExpiredDocument = (ownerId, date) => ownerId === '214' && date > '2027-01-04';

    expect(listWarnings(shifts, { hasExpiredDocument })).toEqual([['truck_document', '214', ['b']]]);
  });
});

describe('copying last week', () => {
  function copyShifts(shifts, context = {}) {
    return listCopiedShifts('2027-01-11', { shifts, dayOffKeys: new Set(), isActive: () => true, ...context });
  }

  test('repeats a shift seven days later', () => {
    expect(copyShifts([buildShift('a', { truckId: '214' })])).toEqual([
      { driverId: 'marc', date: '2027-01-11', start: '05:00', end: '15:00', truckId: '214' },
    ]);
  });

  test('skips a day that has a shift', () => {
    expect(copyShifts([buildShift('a'), buildShift('b', { date: '2027-01-11', start: '17:00' })])).toEqual([]);
  });

  test('skips an approved day off', () => {
    expect(copyShifts([buildShift('a')], { dayOffKeys: new Set(['marc:2027-01-11']) })).toEqual([]);
  });

  test('skips a deactivated driver', () => {
    expect(copyShifts([buildShift('a')], { isActive: () => false })).toEqual([]);
  });

  test('leaves out an archived truck', () => {
    expect(copyShifts([buildShift('a', { truckId: '214' })], { isActive: (id) => id !== '214' })).toMatchObject([
      { truckId: null },
    ]);
  });
});

test('inverted edits undo a creation, a change and a deletion', () => {
  const shifts = [buildShift('a'), buildShift('b')];
  const edits = [
    { id: 'a', shift: buildShift('a', { start: '06:00' }) },
    { id: 'b', shift: null },
    { id: 'c', shift: buildShift('c') },
  ];

  expect(applyShiftEdits(applyShiftEdits(shifts, edits), invertShiftEdits(shifts, edits))).toEqual(shifts);
});
