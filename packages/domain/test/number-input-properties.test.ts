import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumberInput } from '../src/number-input.ts';

fc.configureGlobal({ seed: 1, numRuns: 2000 });

/** Each style is a group separator and a decimal separator. */
const NUMBER_STYLES = [
  ['', '.'],
  ['', ','],
  [',', '.'],
  ['.', ','],
  [' ', ','],
  ['\u00a0', ','],
  ['\u202f', '.'],
];

const maxDecimalsArbitrary = fc.constantFrom(0, 2, 5, 6);
const numberLikeTextArbitrary = fc.string({ unit: fc.constantFrom(...'0012359., $') });
const typedNumberArbitrary = fc
  .tuple(fc.stringMatching(/^(0|[1-9]\d{0,19})$/), fc.stringMatching(/^\d{0,7}$/), fc.constantFrom(...NUMBER_STYLES))
  .map(([integer, fraction, [groupSeparator, decimalSeparator]]) => {
    const significantFraction = fraction.replace(/0+$/, '');
    return {
      text: integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator) + (fraction && decimalSeparator + fraction),
      value: integer + (significantFraction && `.${significantFraction}`),
      decimalCount: significantFraction.length,
    };
  });

test('a number in any style is read exactly or refused, and never misread', async () => {
  // "30,000" typed for thirty is, by the product's rule, thirty thousand.
  const isReadAsThousands = ({ text }, maxDecimals) => maxDecimals < 3 && /^[1-9]\d{0,2},\d{3}$/.test(text);
  // "1.250" typed for 1250 is, by the product's rule, one and a quarter.
  const isReadAsDecimals = ({ text }, maxDecimals) => maxDecimals >= 3 && /^[1-9]\d{0,2}\.\d{3}$/.test(text);

  await fc.assert(
    fc.property(typedNumberArbitrary, maxDecimalsArbitrary, (number, maxDecimals) => {
      fc.pre(!isReadAsThousands(number, maxDecimals) && !isReadAsDecimals(number, maxDecimals));

      expect([number.value, undefined]).toContain(parseNumberInput(number.text, maxDecimals).value);
    }),
  );
});

test('a number with more than three decimals is never rounded to cents', async () => {
  await fc.assert(
    fc.property(
      typedNumberArbitrary.filter(({ decimalCount }) => decimalCount > 3),
      ({ text }) => {
        expect(parseNumberInput(text, 2)).toEqual({ error: 'NUMBER_TOO_PRECISE' });
      },
    ),
  );
});

test('a dollar sign and surrounding spaces do not change the result', async () => {
  await fc.assert(
    fc.property(
      typedNumberArbitrary,
      fc.constantFrom(['$', ''], [' $ ', ' '], ['', ' $']),
      ({ text }, [prefix, suffix]) => {
        expect(parseNumberInput(prefix + text + suffix, 6)).toEqual(parseNumberInput(text, 6));
      },
    ),
  );
});

test('any text gives either an error code or a canonical decimal within the precision', async () => {
  await fc.assert(
    fc.property(fc.oneof(numberLikeTextArbitrary, fc.string({ unit: 'binary' })), (text) => {
      const { value, error } = parseNumberInput(text, 2);

      expect(value ?? error).toMatch(/^((0|[1-9]\d*)(\.\d?[1-9])?|REQUIRED|NUMBER_(INVALID|AMBIGUOUS|TOO_PRECISE))$/);
    }),
  );
});
