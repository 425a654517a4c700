import { expect, test } from 'vitest';
import { en } from '../src/i18n/en/index.ts';
import { fr } from '../src/i18n/fr/index.ts';
import { i18n } from '../src/i18n/i18n.ts';

function listEntries(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalogue) {
  return Object.fromEntries(listEntries(catalogue).map(([key, text]) => [key, text.match(/{{.*?}}|<.*?>/g)?.sort()]));
}

/** Ignores the format options inside placeholders. */
function listFrenchKeysMatching(pattern) {
  return listEntries(fr).flatMap(([key, text]) => (pattern.test(text.replace(/, number.*?}}/g, '}}')) ? key : []));
}

test('each French text has the placeholders and tags of its English text', () => {
  expect(getPlaceholdersByKey(fr)).toStrictEqual(getPlaceholdersByKey(en));
});

test('French punctuation has a no-break space or no space', () => {
  expect(listFrenchKeysMatching(/ [:;?!%$»]|« |[\p{L}}]:\s|[“”]/u)).toEqual([]);
});

test('no French sentence ends in a date, whose abbreviated month has its own period', () => {
  expect(listFrenchKeysMatching(/{{(date|week)}}\./)).toEqual([]);
});

test.each([
  [0, '0\u00a0voyage'],
  [1, '1\u00a0voyage'],
  [2, '2\u00a0voyages'],
  [1_000_000, '1\u00a0000\u00a0000\u00a0voyages'],
])('a count of %i reads "%s"', (count, expectedText) => {
  expect(i18n.t('insights.loadCount', { lng: 'fr-CA', count })).toBe(expectedText);
});
