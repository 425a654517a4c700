import type { ImportKind } from '@fuel-fleet/domain/imports';
import { HttpError } from '../../../http/errors.ts';

export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;
/** The header is one of this many first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 20;

export interface TableRequest {
  kind: ImportKind;
  bytes: Uint8Array;
  sheetName?: string;
}

export interface TableRow {
  /** As a spreadsheet shows it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

/** The rows of a CSV file or of one sheet, without the empty ones. */
export interface Table {
  sheetNames: string[];
  sheetName?: string;
  rows: TableRow[];
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new HttpError(413, 'IMPORT_TOO_MANY_ROWS', `The file has more than ${MAX_ROW_COUNT} rows or grid amounts`);
  }
}
