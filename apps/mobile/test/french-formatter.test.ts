import { parseNumberInput } from '@fuel-fleet/domain/number-input';
import { expect, test } from 'vitest';
import { Formatter } from '../src/i18n/formatter.ts';
import { i18n } from '../src/i18n/i18n.ts';

const formatter = new Formatter(i18n.getFixedT('fr-CA'), 'fr-CA', 'America/Toronto', '2027-01-08');

test.each([
  ['formatMoney', '1510.00', '1 510,00 $'],
  ['formatMoney', '-75.00', '−75,00 $'],
  ['formatMoney', '0.0055', '0,0055 $'],
  ['formatSignedMoney', '150.00', '+150,00 $'],
  ['formatWholeDollars', '84310.40', '84 310 $'],
  ['formatCompactNumber', 86_400, '86,4 k'],
  ['formatLitres', 48_200.5, '48 200,5 L'],
  ['formatPercentage', '0.14975', '14,975 %'],
  ['formatTime', '2027-01-08T14:41:00Z', '9 h 41'],
  ['formatTime', '2027-01-08T22:05:00Z', '17 h 05'],
  ['formatTime', '2027-01-08T05:00:00Z', '0 h 00'],
  ['formatDate', '2027-03-01', '1er mars'],
  ['formatDate', '2027-01-21', '21 janv.'],
  ['formatDate', '2026-12-01', '1er déc. 2026'],
  ['formatWeekdayAndDate', '2027-01-11', 'lundi 11 janv.'],
  ['formatRelativeDay', '2027-01-11', 'Lundi 11 janv.'],
  ['formatDateTime', '2027-01-08T11:42:00Z', 'Aujourd’hui, 6 h 42'],
  ['formatWeek', '2027-02-01', '1er au 7 févr.'],
  ['formatWeek', '2026-12-28', '28 déc. au 3 janv.'],
  ['formatWeek', '2026-10-26', '26 oct. au 1er nov. 2026'],
  ['formatPeriod', { firstWeekStart: '2026-11-16', lastWeekStart: '2027-01-04' }, '16 nov. 2026 au 10 janv. 2027'],
  ['formatList', ['A', 'B', 'C'], 'A, B et C'],
])('%s(%j) is "%s"', (methodName, value, expectedText) => {
  expect(formatter[methodName](value).replaceAll('\u00a0', ' ')).toBe(expectedText);
});

test.each([
  ['1510.25', 2],
  ['0.0055', 6],
  ['0.045', 6],
])('the French text of the amount %s parses to the same amount', (amount, maxDecimals) => {
  expect(parseNumberInput(formatter.formatMoney(amount), maxDecimals)).toEqual({ value: amount });
});
