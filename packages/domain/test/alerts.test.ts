import { expect, test } from 'vitest';
import { isAlertActive, isAlertInZones, listAlertRecipients } from '../src/alerts.ts';

const EXPIRES_AT = '2027-01-08T19:00:00.000Z';

test.each([
  ['2027-01-08T18:59:59.999Z', true],
  ['2027-01-08T19:00:00.000Z', false],
])('at %s, an alert that expires at 19:00 has isActive=%s', (now, expected) => {
  expect(isAlertActive({ expiresAt: EXPIRES_AT, isEndedEarly: false }, now)).toBe(expected);
});

test('an alert that was ended early is inactive on a clock that lags', () => {
  expect(isAlertActive({ expiresAt: EXPIRES_AT, isEndedEarly: true }, '2027-01-08T18:59:00.000Z')).toBe(false);
});

test.each([
  [['a'], ['a', 'b'], true],
  [['a', 'b'], ['b'], true],
  [['a'], ['b'], false],
  [['a'], [], true],
  [[], ['b'], true],
])('alert zones %j and member zones %j give %s', (alertZoneIds, memberZoneIds, expected) => {
  expect(isAlertInZones(alertZoneIds, memberZoneIds)).toBe(expected);
});

test('the recipients exclude the sender and deactivated members', () => {
  const members = [
    { id: 'sender', active: true, zoneIds: [] },
    { id: 'deactivated', active: false, zoneIds: [] },
    { id: 'driver', active: true, zoneIds: [] },
  ];

  expect(listAlertRecipients(members, ['a'], 'sender')).toMatchObject([{ id: 'driver' }]);
});
