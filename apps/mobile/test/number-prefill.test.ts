import { parseNumberInput } from '@fuel-fleet/domain/number-input';
import { taxPercentageInputSchema } from '@fuel-fleet/domain/tax';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Formatter } from '../src/i18n/formatter.ts';
import { i18n } from '../src/i18n/i18n.ts';

fc.configureGlobal({ seed: 1, numRuns: 2000 });

function createFormatter(locale) {
  return new Formatter(i18n.getFixedT(locale), locale, 'America/Toronto', '2027-01-08');
}

test.each([
  ['en-CA', '1510.00', '1510.00'],
  ['en-CA', '1.125', '1.125'],
  ['fr-CA', '1510.00', '1510,00'],
  ['fr-CA', '0.045', '0,045'],
  ['fr-CA', '1.125', '1,1250'],
  ['fr-CA', 30_000.5, '30000,5'],
  ['fr-CA', null, ''],
])('%s prefills %j as "%s"', (locale, value, expectedText) => {
  expect(createFormatter(locale).formatNumberInput(value)).toBe(expectedText);
});

test('fr-CA prefills the tax rate of Québec as "14,975"', () => {
  expect(createFormatter('fr-CA').formatPercentageInput('0.14975')).toBe('14,975');
});

describe.each(['en-CA', 'fr-CA'])('in %s', (locale) => {
  const formatter = createFormatter(locale);

  test.each([
    [2, /^(0|[1-9]\d{0,8})(\.\d?[1-9])?$/],
    [6, /^(0|[1-9]\d{0,5})(\.\d{0,5}[1-9])?$/],
  ])('every prefilled value of up to %i decimals parses back to itself', async (maxDecimals, valuePattern) => {
    await fc.assert(
      fc.property(fc.stringMatching(valuePattern), (value) => {
        expect(parseNumberInput(formatter.formatNumberInput(value), maxDecimals)).toEqual({ value });
      }),
    );
  });

  test('every prefilled tax rate parses back to itself', async () => {
    await fc.assert(
      fc.property(fc.stringMatching(/^0(\.\d{0,4}[1-9])?$/), (hstRate) => {
        expect(taxPercentageInputSchema.parse(formatter.formatPercentageInput(hstRate))).toBe(hstRate);
      }),
    );
  });
});
