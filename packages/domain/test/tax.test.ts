import { expect, test } from 'vitest';
import { driverTaxSettingInputSchema, hstNumberSchema, taxPercentageInputSchema } from '../src/tax.ts';

test.each(['123456782RT0001', '12345 6782 rt 0001', '123456782-RT0001'])('normalizes the HST number %s', (text) => {
  expect(hstNumberSchema.parse(text)).toBe('123456782RT0001');
});

test.each([
  ['123456782', 'HST_NUMBER_FORMAT'],
  ['123456782RP0001', 'HST_NUMBER_FORMAT'],
  ['not a number', 'HST_NUMBER_FORMAT'],
  ['123456728RT0001', 'HST_NUMBER_CHECKSUM'],
])('refuses the HST number %s with %s', (text, code) => {
  expect(hstNumberSchema.safeParse(text).error.issues).toMatchObject([{ message: code }]);
});

test.each([
  ['13', '0.13'],
  ['5 %', '0.05'],
  ['14.975', '0.14975'],
  ['14,975', '0.14975'],
  ['0', '0'],
])('reads the percentage %s as the rate %s', (text, hstRate) => {
  expect(taxPercentageInputSchema.parse(text)).toBe(hstRate);
});

test.each([
  ['', 'REQUIRED'],
  ['100', 'TAX_RATE_INVALID'],
  ['13.0001', 'NUMBER_TOO_PRECISE'],
])('refuses the percentage %j with %s', (text, code) => {
  expect(taxPercentageInputSchema.safeParse(text).error.issues).toMatchObject([{ message: code }]);
});

test('drops the number and the zero-rating of an unregistered driver', () => {
  const input = { hstRegistered: false, hstNumber: 'invalid', isZeroRated: true };

  expect(driverTaxSettingInputSchema.parse(input)).toEqual({
    hstRegistered: false,
    hstNumber: null,
    isZeroRated: false,
  });
});
