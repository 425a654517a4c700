import { describe, expect, test } from 'vitest';
import { calculateLoadPay, calculateWeeklyPay, getPayWeekStart, sumWeeklyPay } from '../src/pay.ts';
import { LOAD_PAY_CASES, WEEKLY_PAY_CASES } from './pay-cases.ts';

describe('calculateLoadPay', () => {
  test.each(LOAD_PAY_CASES)('$name', ({ input, expected }) => {
    expect(calculateLoadPay(input, input.litres)).toMatchObject(expected);
  });

  test('derives a base amount that adds up to a negative pay amount', () => {
    const rate = {
      basis: 'per_litre',
      amount: '0.0125',
      adjustments: [{ label: 'Fee', amount: '25.00', kind: 'deduction' }],
    };

    expect(calculateLoadPay(rate, 1010)).toMatchObject({ baseAmount: '12.62', payAmount: '-12.38' });
  });
});

describe('calculateWeeklyPay', () => {
  test.each(WEEKLY_PAY_CASES)('$name', ({ input, expected }) => {
    expect(calculateWeeklyPay(input)).toMatchObject(expected);
  });
});

test('fleet totals add the rounded driver amounts', () => {
  const driverPay = calculateWeeklyPay({
    approvedAmounts: ['1000.50'],
    bonuses: [],
    deductions: [],
    hstRate: '0.13',
    hstRegistered: true,
  });

  expect(sumWeeklyPay([driverPay, driverPay]).hst).toBe('260.14');
});

describe('getPayWeekStart', () => {
  test('is the week of the load while that week is open', () => {
    expect(getPayWeekStart('2027-01-08', '2026-12-28')).toBe('2027-01-04');
  });

  test('is the first open week when the week of the load is closed', () => {
    expect(getPayWeekStart('2026-12-23', '2027-01-04')).toBe('2027-01-04');
  });
});
