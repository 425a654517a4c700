import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumberInput } from '../src/number-input.ts';

test.each([
  ['30000', '30000'],
  ['30,000', '30000'],
  ['30 000', '30000'],
  ['30\u202f000', '30000'],
  ['30000,5', '30000.5'],
  ['30,000.25', '30000.25'],
  ['30.000,25', '30000.25'],
  [' 30000. ', '30000'],
])('reads the volume %j as %s', (input, value) => {
  expect(parseNumberInput(input, 2)).toEqual({ value });
});

test.each(['0.045', '0,045', '$0.045', '0,045 $', '.045'])('reads the rate %j as 0.045', (input) => {
  expect(parseNumberInput(input, 6)).toEqual({ value: '0.045' });
});

test.each([
  ['30.000', 2, 'NUMBER_AMBIGUOUS'],
  ['1,250', 6, 'NUMBER_AMBIGUOUS'],
  ['0,045', 2, 'NUMBER_TOO_PRECISE'],
  ['3 0000', 2, 'NUMBER_INVALID'],
  ['-5', 2, 'NUMBER_INVALID'],
  ['1e3', 2, 'NUMBER_INVALID'],
  [' ', 2, 'REQUIRED'],
])('refuses %j in a field of %i decimals with %s', (input, maxDecimals, error) => {
  expect(parseNumberInput(input, maxDecimals)).toEqual({ error });
});

test.each(['en-CA', 'fr-CA'])('reads back every amount formatted for %s', async (locale) => {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });

  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999_999 }), (cents) => {
      expect(parseNumberInput(numberFormat.format(cents / 100), 2)).toEqual({ value: String(cents / 100) });
    }),
    { seed: 1, numRuns: 2000 },
  );
});
