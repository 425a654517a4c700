import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createCsvStream } from '../src/csv/write-csv.ts';

const COLUMNS = [{ header: 'Value', getValue: (row) => row }];

test.each([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-1+1', `"'-1+1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  [' =1+1', `"' =1+1"`],
  ['=1+1\nx', `"'=1+1\nx"`],
  ['a;b', '"a;b"'],
  ['Côté, "Amélie"', '"Côté, ""Amélie"""'],
  ['-75.00', '-75.00'],
  [48_200.5, '48200.5'],
])('writes %j as %j, after a byte order mark', async (value, expected) => {
  const content = await buffer(createCsvStream(COLUMNS, [[value]]));

  expect(content.toString('utf8')).toBe(`\uFEFFValue\r\n${expected}\r\n`);
});

test('reads no further pages than its client consumes', async () => {
  let pageCount = 0;
  function* generatePages() {
    while (pageCount < 100) {
      pageCount += 1;
      yield ['x'.repeat(100_000)];
    }
  }
  const chunks = createCsvStream(COLUMNS, generatePages())[Symbol.asyncIterator]();

  await chunks.next();
  await chunks.next();
  await chunks.return();

  expect(pageCount).toBeLessThanOrEqual(3);
});
