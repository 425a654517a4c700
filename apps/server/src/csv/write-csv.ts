import { Readable } from 'node:stream';
import Papa from 'papaparse';

export type CsvValue = string | number | null | undefined;

export interface CsvColumn<Row> {
  header: string;
  getValue: (row: Row) => CsvValue;
}

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

/** Text that a spreadsheet would evaluate. It gets a leading apostrophe; a negative decimal stays a number. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function formatLines(lines: CsvValue[][]): string {
  return (
    Papa.unparse(lines, { escapeFormulae: FORMULA_PATTERN, newline: LINE_BREAK, quotes: hasSemicolonOrTab }) +
    LINE_BREAK
  );
}

/** Excel splits on semicolons in a French locale. */
function hasSemicolonOrTab(value: CsvValue): boolean {
  return typeof value === 'string' && /[;\t]/.test(value);
}

type Pages<Row> = Iterable<readonly Row[]> | AsyncIterable<readonly Row[]>;

async function* generateChunks<Row>(columns: readonly CsvColumn<Row>[], pages: Pages<Row>): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatLines([columns.map((column) => column.header)]);
  for await (const rows of pages) {
    if (rows.length > 0) {
      yield formatLines(rows.map((row) => columns.map((column) => column.getValue(row))));
    }
  }
}

/** Reads the next of `pages` only when the client has consumed the last. Pass `[rows]` for rows that are in memory. */
export function createCsvStream<Row>(columns: readonly CsvColumn<Row>[], pages: Pages<Row>): Readable {
  return Readable.from(generateChunks(columns, pages), { objectMode: false });
}
