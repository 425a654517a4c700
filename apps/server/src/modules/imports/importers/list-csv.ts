import type { Readable } from 'node:stream';
import { splitIntoBatches } from '@fuel-fleet/domain/collections';
import { createCsvStream } from '../../../csv/write-csv.ts';

const ROWS_PER_CHUNK = 1000;
const COLLATOR = new Intl.Collator('en-CA', { numeric: true });

/** Writes one column per entry of `headers`, with the rows sorted by those columns from left to right. */
export function createListCsv<Key extends string>(
  headers: Partial<Record<Key, string>>,
  rows: Partial<Record<Key, string>>[],
): Readable {
  const columns = (Object.entries(headers) as [Key, string][]).map(([key, header]) => ({
    header,
    getValue: (row: Partial<Record<Key, string>>) => row[key],
  }));
  const sortedRows = rows
    .map((row) => ({ row, sortKey: columns.map((column) => column.getValue(row)).join('\t') }))
    .sort((first, second) => COLLATOR.compare(first.sortKey, second.sortKey))
    .map(({ row }) => row);
  return createCsvStream(columns, splitIntoBatches(sortedRows, ROWS_PER_CHUNK));
}
