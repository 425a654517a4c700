import { expect, test } from 'vitest';
import { listWeekStarts } from '../src/pay-adjustments.ts';
import { getStatementYear } from '../src/pay-statements.ts';
import { findPaidOnError, getInitialPayrollWeekStart } from '../src/pay-weeks.ts';

test.each([
  ['2027-01-04', null, '2026-12-28'],
  ['2027-01-05', '2026-12-28', '2026-12-28'],
  ['2027-01-05', '2027-01-04', '2027-01-04'],
  ['2027-01-06', '2026-12-28', '2027-01-04'],
])('on %s, with %s as the first open week, Payroll opens on %s', (today, firstOpenWeekStart, expected) => {
  expect(getInitialPayrollWeekStart(today, firstOpenWeekStart)).toBe(expected);
});

test('a series across New Year includes the week that contains its end date', () => {
  expect(listWeekStarts('2026-12-21', '2027-01-06')).toEqual(['2026-12-21', '2026-12-28', '2027-01-04']);
});

test.each([
  ['2026-12-21', '2027-01-01', 2027],
  ['2026-12-21', null, 2026],
  ['2026-12-28', null, 2027],
])('a statement of week %s with paidOn=%s counts in %i', (weekStart, paidOn, expected) => {
  expect(getStatementYear({ weekStart, paidOn })).toBe(expected);
});

test.each([
  ['2026-12-28', '2026-12-27', 'PAID_ON_TOO_EARLY'],
  ['2026-12-28', '2027-02-07', undefined],
  ['2026-12-28', '2027-02-08', 'PAID_ON_TOO_LATE'],
  ['2025-12-29', '2027-01-08', 'PAID_ON_TOO_LATE'],
])('on 2027-01-08, week %s with paidOn=%s gives %s', (weekStart, paidOn, expected) => {
  expect(findPaidOnError(weekStart, paidOn, '2027-01-08')).toBe(expected);
});
