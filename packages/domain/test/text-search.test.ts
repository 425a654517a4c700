import { expect, test } from 'vitest';
import { filterBySearch } from '../src/text-search.ts';

const STATION_NAMES = ['Trois-Rivières Ouest', 'Dixie & Derry'];

test('ignores case and accents', () => {
  expect(filterBySearch(STATION_NAMES, 'RIVIERES', String)).toEqual(['Trois-Rivières Ouest']);
});

test('matches words in any order', () => {
  expect(filterBySearch(STATION_NAMES, 'derry dix', String)).toEqual(['Dixie & Derry']);
});
