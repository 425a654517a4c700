import { expect, test } from 'vitest';
import { findDefaultAmount, NO_ACCESSORIAL_PRICES } from '../src/accessorials.ts';

const PRICES = { waitTimeHourlyAmount: '62.50', freeWaitMinutes: 30, splitDropAmount: '35.00' };

test.each([
  [10, '0.00'],
  [30, '0.00'],
  [31, '1.04'],
  [33, '3.13'],
  [90, '62.50'],
])('a wait of %i minutes at $62.50 an hour after 30 free minutes defaults to %s', (minutes, expectedAmount) => {
  expect(findDefaultAmount({ kind: 'wait_time', minutes }, PRICES)).toBe(expectedAmount);
});

test('a split drop defaults to its flat price', () => {
  expect(findDefaultAmount({ kind: 'split_drop' }, PRICES)).toBe('35.00');
});

test('a claim of kind other has no default', () => {
  expect(findDefaultAmount({ kind: 'other', description: 'Pump-off' }, PRICES)).toBeUndefined();
});

test.each([{ kind: 'wait_time', minutes: 90 }, { kind: 'split_drop' }])(
  '%j has no default without prices',
  (accessorial) => {
    expect(findDefaultAmount(accessorial, NO_ACCESSORIAL_PRICES)).toBeUndefined();
  },
);
