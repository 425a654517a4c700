import type { ImportField, ImportRowError } from '@fuel-fleet/domain/imports';
import type { z } from 'zod';
import { isBlankMarker } from './cells/cell-text.ts';

const MAX_QUOTED_VALUE_LENGTH = 80;

interface ImportCell {
  text: string;
  /** Null for a constant. */
  column: string | null;
}

export interface ImportRow {
  rowNumber: number;
  /** Every cell of the row, by column index. */
  texts: string[];
  /** Has an entry for each field with a column or a constant. */
  cells: Partial<Record<ImportField, ImportCell>>;
}

/** Refuses one row. The other rows are still imported. */
export class RowError extends Error {
  readonly details: ImportRowError;

  constructor(row: Omit<ImportRow, 'texts'>, field: ImportField | null, code: string, otherRowNumber?: number) {
    const cell = field === null ? undefined : row.cells[field];
    const column = cell?.column ?? null;
    const value = cell?.text.slice(0, MAX_QUOTED_VALUE_LENGTH) ?? '';
    const location = field === null ? '' : `, column "${column ?? field}", value "${value}"`;
    super(`Row ${row.rowNumber}${location}: ${code}`);
    this.details = { rowNumber: row.rowNumber, column, field, value, code, message: this.message, otherRowNumber };
  }
}

export function readCell<Value>(row: ImportRow, field: ImportField, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(row.cells[field]?.text ?? '');
  if (!result.success) {
    throw new RowError(row, field, result.error.issues[0]?.message ?? 'INVALID');
  }
  return result.data;
}

/** Returns undefined when the field has no column or its cell is blank. */
export function findCellText(row: ImportRow, field: ImportField): string | undefined {
  const text = row.cells[field]?.text ?? '';
  return isBlankMarker(text) ? undefined : text;
}

export function readOptionalCell<Value>(
  row: ImportRow,
  field: ImportField,
  schema: z.ZodType<Value>,
): Value | undefined {
  return findCellText(row, field) === undefined ? undefined : readCell(row, field, schema);
}
