import { expect, test, vi } from 'vitest';
import { Formatter } from '../src/i18n/formatter.ts';
import { i18n } from '../src/i18n/i18n.ts';

// Hermes on iOS labels the numeric parts of a date correctly, but not its names.
const { formatToParts } = Intl.DateTimeFormat.prototype;
vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (date) {
  return formatToParts.call(this, date).map((part) => (/\d/.test(part.value) ? part : { ...part, type: 'literal' }));
});

test.each([
  ['2027-01-08T11:42:00Z', 'h:mm a', '6:42 a.m.'],
  ['2027-01-08T17:00:00Z', 'h:mm a', '12:00 p.m.'],
  ['2027-01-08T11:42:00Z', "h' am'", '6 am'],
  ['2027-02-01T03:00:00Z', 'cccc, LLL d', 'Sunday, Jan 31'],
  ['2027-01-08', 'ccc ccccc LLLL', 'Fri F January'],
])('formats %s with "%s" although formatToParts finds no names', (isoText, pattern, expectedText) => {
  const formatter = new Formatter(i18n.t, 'en-CA', 'America/Toronto', '2027-01-08');

  expect(formatter.formatPattern(isoText, pattern)).toBe(expectedText);
});
