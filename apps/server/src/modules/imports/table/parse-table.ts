import { isUtf8 } from 'node:buffer';
import type { ImportKind } from '@fuel-fleet/domain/imports';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { HttpError, UnprocessableError } from '../../../http/errors.ts';
import { cleanCellText } from '../cells/cell-text.ts';
import { findBestItem } from './find-best-item.ts';
import { matchHeaders, SHEET_NAME_PATTERNS } from './headers.ts';
import { isZipArchive, parseWorkbook, type Sheet } from './parse-workbook.ts';
import {
  assertRowCount,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  type Table,
  type TableRequest,
  type TableRow,
} from './table.ts';

const DELIMITERS = ['\t', ';', '|', ','];
/** Longer than any field allows, so a truncated value is still refused. */
const MAX_CELL_LENGTH = 2000;

function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function cleanCells(cells: string[]): string[] {
  return cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cleanCellText(cell).slice(0, MAX_CELL_LENGTH));
}

function countRecognizedHeaders(kind: ImportKind, rows: string[][]): number {
  const leadingRows = rows.filter(hasText).slice(0, HEADER_SEARCH_ROW_COUNT);
  return Math.max(0, ...leadingRows.map((cells) => matchHeaders(kind, cleanCells(cells)).size));
}

/** Titles and decimal commas mislead Papa Parse's own choice, so it decides only when no header is recognized. */
function findDelimiter(kind: ImportKind, text: string): string | undefined {
  return findBestItem(DELIMITERS, (delimiter) =>
    countRecognizedHeaders(kind, Papa.parse<string[]>(text, { delimiter, preview: 100 }).data),
  );
}

/** chardet's statistics take short French texts for other 8-bit encodings, so it only recognizes UTF-8 and UTF-16. */
function detectEncoding(bytes: Buffer): iconv.Encoding {
  const detectedEncoding = chardet.detect(bytes);
  if (detectedEncoding?.startsWith('UTF')) {
    return detectedEncoding as iconv.Encoding;
  }
  return isUtf8(bytes) ? 'utf-8' : 'windows-1252';
}

function parseCsv(kind: ImportKind, bytes: Buffer): Sheet {
  const text = iconv.decode(bytes, detectEncoding(bytes)).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new Error('The content is binary');
  }
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: findDelimiter(kind, text) });
  // Such a field takes in the rows after it, which would go missing without notice.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError !== undefined) {
    throw new UnprocessableError('IMPORT_QUOTE_UNCLOSED', `Row ${(quoteError.row ?? 0) + 1}: ${quoteError.message}`);
  }
  return { rows: data };
}

function selectSheet(sheets: Sheet[], { kind, sheetName }: TableRequest): Sheet | undefined {
  if (sheetName !== undefined) {
    return sheets.find((sheet) => sheet.name === sheetName);
  }
  const namedSheets = sheets.filter((sheet) => SHEET_NAME_PATTERNS[kind].test(sheet.name ?? ''));
  const candidates = namedSheets.length > 0 ? namedSheets : sheets;
  return findBestItem(candidates, (sheet) => countRecognizedHeaders(kind, sheet.rows)) ?? candidates[0];
}

function listTableRows(sheet: Sheet): TableRow[] {
  const rows = sheet.rows.flatMap((cells, index) => (hasText(cells) ? { rowNumber: index + 1, cells } : []));
  assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
  if (rows.some((row) => hasText(row.cells.slice(MAX_COLUMN_COUNT)))) {
    throw new HttpError(413, 'IMPORT_TOO_MANY_COLUMNS', `The file has more than ${MAX_COLUMN_COUNT} columns`);
  }
  return rows.map((row) => ({ ...row, cells: cleanCells(row.cells) })).filter((row) => hasText(row.cells));
}

export async function parseTable(request: TableRequest): Promise<Table> {
  const bytes = Buffer.from(request.bytes);
  const allSheets = isZipArchive(bytes) ? await parseWorkbook(bytes) : [parseCsv(request.kind, bytes)];
  const sheets = allSheets.filter((sheet) => sheet.rows.some(hasText));
  const sheet = selectSheet(sheets, request);
  if (sheet === undefined) {
    throw new UnprocessableError('IMPORT_FILE_EMPTY', 'The file or the requested sheet has no rows');
  }
  return { sheetNames: sheets.flatMap(({ name }) => name ?? []), sheetName: sheet.name, rows: listTableRows(sheet) };
}
