import { expect, test } from 'vitest';
import { addWeeks, getLocalDate, getWeekStart } from '../src/calendar.ts';

test.each([
  ['2027-03-15T03:59:59.999Z', 'America/Toronto', '2027-03-08'],
  ['2027-03-15T04:00:00.000Z', 'America/Toronto', '2027-03-15'],
  ['2026-11-01T06:30:00.000Z', 'America/Toronto', '2026-10-26'],
  ['2026-11-02T04:59:59.999Z', 'America/Toronto', '2026-10-26'],
  ['2026-11-02T05:00:00.000Z', 'America/Toronto', '2026-11-02'],
  ['2027-01-01T05:00:00.000Z', 'America/Toronto', '2026-12-28'],
  ['2024-01-01T04:30:00.000Z', 'America/Toronto', '2023-12-25'],
  ['2027-01-04T03:29:59.999Z', 'America/St_Johns', '2026-12-28'],
  ['2027-01-04T03:30:00.000Z', 'America/St_Johns', '2027-01-04'],
  ['2027-03-15T02:30:00.000Z', 'America/St_Johns', '2027-03-15'],
  ['2026-07-06T05:59:59.999Z', 'America/Regina', '2026-06-29'],
  ['2027-01-04T06:00:00.000Z', 'America/Regina', '2027-01-04'],
])('%s in %s is in the week of %s', (instant, timeZone, expectedWeekStart) => {
  expect(getWeekStart(getLocalDate(instant, timeZone))).toBe(expectedWeekStart);
});

test('successive weeks cross New Year', () => {
  expect([0, 1, 2].map((weekCount) => addWeeks('2026-12-21', weekCount))).toEqual([
    '2026-12-21',
    '2026-12-28',
    '2027-01-04',
  ]);
});

test('accepts the alias America/Montreal', () => {
  expect(getLocalDate('2027-01-04T04:59:59.999Z', 'America/Montreal')).toBe('2027-01-03');
});
