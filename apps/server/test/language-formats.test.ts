import { expect, test } from 'vitest';
import { findAcceptedLanguage } from '../src/http/request-language.ts';
import { FORMATTERS } from '../src/i18n/formatter.ts';
import { replaceNoBreakSpaces } from './support/french.ts';

test.each([
  ['fr-CA', 'fr'],
  ['FR', 'fr'],
  ['fr-FR,fr;q=0.9,en;q=0.8', 'fr'],
  ['en-CA, fr-CA', 'en'],
  ['en;q=0.2, fr; q=0.7', 'fr'],
  ['pa-IN,fr;q=0.5', 'fr'],
  ['fr;q=0', undefined],
  ['fr;q=high', undefined],
  ['frr', undefined],
  ['*', undefined],
  [undefined, undefined],
])('Accept-Language %j selects %s', (header, expected) => {
  expect(findAcceptedLanguage({ headers: { 'accept-language': header } })).toBe(expected);
});

test.each([
  ['formatMoney', '1234.56', '$1,234.56', '1 234,56 $'],
  ['formatMoney', '-75.00', '−$75.00', '−75,00 $'],
  ['formatMoney', '0.011525', '$0.011525', '0,011525 $'],
  ['formatPercentage', '0.14975', '14.975%', '14,975 %'],
  ['formatPercentage', '0.07', '7%', '7 %'],
  ['formatLitres', 45_000, '45,000 L', '45 000 L'],
  ['formatDate', '2027-03-01', 'Mar 1, 2027', '1er mars 2027'],
  ['formatDate', '2027-02-21', 'Feb 21, 2027', '21 févr. 2027'],
  ['formatTime', '13:05', '1:05 p.m.', '13 h 05'],
  ['formatTime', '01:00', '1:00 a.m.', '1 h 00'],
])('%s writes %j as %j and %j', (method, value, english, french) => {
  const texts = [FORMATTERS.en[method](value), FORMATTERS.fr[method](value)];

  expect(texts.map(replaceNoBreakSpaces)).toEqual([english, french]);
});
