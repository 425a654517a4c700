import * as fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { adjustmentsCellSchema, formatAdjustments } from '../src/modules/imports/cells/adjustments-cell.ts';
import { createDateCellSchema } from '../src/modules/imports/cells/date-cell.ts';
import { readRateAmount } from '../src/modules/imports/importers/rate-amounts.ts';
import { parseTable } from '../src/modules/imports/table/parse-table.ts';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const NAME_WORDS = [
  'Esso',
  'Dixie',
  '&',
  'Derry',
  "O'Neil",
  '"North"',
  'A,B',
  'C;D',
  'E|F',
  '401',
  'Lévis',
  'Île',
  'Trois-Rivières',
  'Côte',
  'à',
  'Cœur',
  'François',
];

const nameArbitrary = fc
  .array(fc.constantFrom(...NAME_WORDS), { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));
const moneyArbitrary = fc.stringMatching(/^[1-9]\d{0,3}\.\d{2}$/);
const dateArbitrary = fc.date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });

function formatCsv(rows, delimiter, lineEnding) {
  const formatCell = (cell) =>
    cell.includes('"') || cell.includes(delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map((cells) => cells.map(formatCell).join(delimiter) + lineEnding).join('');
}

function readAmountCell(text) {
  return readRateAmount({ rowNumber: 2, cells: { amount: { column: 'Rate', text } } }, 'Oakville', []);
}

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', true],
  ['windows-1252', false],
])(
  'a CSV file in %s with addBOM=%s gives back its cells, with any delimiter and line ending',
  async (encoding, addBOM) => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(nameArbitrary, nameArbitrary), { minLength: 1 }),
        fc.constantFrom(',', ';', '\t', '|'),
        fc.constantFrom('\n', '\r\n', '\r'),
        async (dataRows, delimiter, lineEnding) => {
          const rows = [['Name', 'City'], ...dataRows];
          const bytes = iconv.encode(formatCsv(rows, delimiter, lineEnding), encoding, { addBOM });

          const table = await parseTable({ kind: 'stations', bytes });

          expect(table.rows.map((row) => row.cells)).toEqual(rows);
        },
      ),
    );
  },
);

test('a per-litre rate has the same amount in dollars and in cents, in English and in French', async () => {
  await fc.assert(
    fc.property(fc.nat(9), fc.stringMatching(/^\d{0,3}[1-9]$/), (cents, fraction) => {
      const amount = `0.0${cents}${fraction}`;
      const texts = [
        `$${amount}/L`,
        `0,0${cents}${fraction} $ par litre`,
        `${cents}.${fraction} cpl`,
        `${cents},${fraction} ¢/L`,
      ];

      for (const text of texts) {
        expect(readAmountCell(text)).toEqual({ basis: 'per_litre', amount, isCurrencyAssumed: false });
      }
    }),
  );
});

test('formatted adjustments are read back unchanged', async () => {
  const adjustmentArbitrary = fc.record({
    label: nameArbitrary,
    kind: fc.constantFrom('addon', 'deduction'),
    amount: moneyArbitrary,
  });

  await fc.assert(
    fc.property(fc.array(adjustmentArbitrary), (adjustments) => {
      expect(adjustmentsCellSchema.parse(formatAdjustments(adjustments))).toEqual(adjustments);
    }),
  );
});

test.each(['en-CA', 'fr-CA'])('every date formatted for %s is read back', async (locale) => {
  await fc.assert(
    fc.property(dateArbitrary, fc.constantFrom('short', 'medium', 'long'), (date, dateStyle) => {
      const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });

      expect(createDateCellSchema([]).parse(text)).toBe(date.toISOString().slice(0, 10));
    }),
  );
});

test.each(['en-GB', 'en-US'])(
  'a numeric date in the order of %s is read correctly or refused as ambiguous',
  async (locale) => {
    await fc.assert(
      fc.property(dateArbitrary, (date) => {
        const { data, error } = createDateCellSchema([]).safeParse(
          date.toLocaleDateString(locale, { timeZone: 'UTC' }),
        );

        expect([date.toISOString().slice(0, 10), 'DATE_AMBIGUOUS']).toContain(data ?? error.issues[0].message);
      }),
    );
  },
);
