import { isDeepStrictEqual } from 'node:util';
import {
  isTerminalTarget,
  listImportFields,
  listUnmappedFields,
  type ImportKind,
  type ImportMapping,
} from '@fuel-fleet/domain/imports';
import { cleanCellText, isBlankMarker } from '../cells/cell-text.ts';
import { removeUnitText } from '../cells/rate-units.ts';
import type { ImportReport } from '../import-report.ts';
import { RowError, type ImportRow } from '../import-row.ts';
import { visitItems } from '../visit-items.ts';
import { matchHeaders } from './headers.ts';
import type { MappedTable } from './map-table.ts';
import { assertRowCount, type TableRow } from './table.ts';

/** Lists the reasons for which no row can be read. */
function listMappingErrors(kind: ImportKind, { layout, headers }: MappedTable, mapping: ImportMapping): RowError[] {
  const headerRow = { rowNumber: layout.headerRowNumber, cells: {} };
  const detectedColumns = mapping.targets === undefined ? [...matchHeaders(kind, headers)] : [];
  const ambiguousFields = detectedColumns.flatMap(([field, indexes]) => (indexes.length > 1 ? field : []));
  const missingFields = listUnmappedFields(
    kind,
    layout.columns.map((column) => column.target),
  ).filter((field) => !mapping.constants?.[field] && !ambiguousFields.includes(field));
  return [
    ...ambiguousFields.map((field) => new RowError(headerRow, field, 'COLUMN_AMBIGUOUS')),
    ...missingFields.map((field) => new RowError(headerRow, field, 'COLUMN_MISSING')),
  ];
}

/** In a grid, a column of numbers under an unknown header is probably a terminal whose rates would go missing. */
function listUnknownTerminalErrors({ layout }: MappedTable): RowError[] {
  const isAmount = (text: string): boolean => /^[\d., ]+$/.test(removeUnitText(text));
  return layout.columns
    .filter(({ target, sampleValues }) => target === null && sampleValues.some(isAmount))
    .map(({ name }) => {
      const headerRow = { rowNumber: layout.headerRowNumber, cells: { terminal: { text: name, column: name } } };
      return new RowError(headerRow, 'terminal', 'RECORD_NOT_FOUND');
    });
}

function createRowMapper(
  kind: ImportKind,
  { layout: { columns }, dataRows }: MappedTable,
  { constants = {} }: ImportMapping,
): (row: TableRow) => ImportRow {
  const sources = listImportFields(kind).map((field) => ({
    field,
    index: columns.findIndex((column) => column.target === field),
    constant: cleanCellText(constants[field] ?? ''),
  }));
  const minCellCount = dataRows.reduce((count, row) => Math.min(count, row.cells.length), Infinity);

  return function mapRow({ rowNumber, cells: texts }) {
    const row: ImportRow = { rowNumber, texts, cells: {} };
    // An unquoted "0,045" in a comma-separated file becomes two cells, and would be read as 0.
    if (texts.slice(columns.length).some(Boolean) || texts.length > Math.max(columns.length, minCellCount)) {
      throw new RowError(row, null, 'EXTRA_CELLS');
    }
    for (const { field, index, constant } of sources) {
      const column = columns[index];
      if (column !== undefined) {
        row.cells[field] = { text: texts[index] ?? '', column: column.name };
      } else if (constant !== '') {
        row.cells[field] = { text: constant, column: null };
      }
    }
    return row;
  };
}

/** Turns each filled cell of a station × terminal grid into a row of its own. */
async function expandGridRows(rows: ImportRow[], { layout }: MappedTable): Promise<ImportRow[]> {
  const terminalColumns = layout.columns.flatMap(({ name, target }, index) =>
    isTerminalTarget(target) ? { index, column: name, terminalId: target } : [],
  );
  const rateRows: ImportRow[] = [];
  await visitItems(rows, (row) => {
    for (const { index, column, terminalId } of terminalColumns) {
      const text = row.texts[index] ?? '';
      if (!isBlankMarker(text)) {
        const cells = { ...row.cells, terminal: { text: terminalId, column }, amount: { text, column } };
        rateRows.push({ ...row, cells });
      }
    }
    assertRowCount(rateRows.length);
  });
  return rateRows;
}

/** Lists one row per record to import, and reports the rows and columns that cannot be read. */
export async function listImportRows(
  kind: ImportKind,
  table: MappedTable,
  mapping: ImportMapping,
  report: ImportReport,
): Promise<ImportRow[]> {
  const mappingErrors = listMappingErrors(kind, table, mapping);
  if (mappingErrors.length > 0) {
    report.addErrors(mappingErrors);
    return [];
  }
  // A printed report repeats its header on each page.
  const dataRows = table.dataRows.filter((row) => !isDeepStrictEqual(row.cells, table.headers));
  const rows = await report.mapRows(dataRows, createRowMapper(kind, table, mapping));
  if (!table.layout.columns.some((column) => isTerminalTarget(column.target))) {
    return rows;
  }
  if (mapping.targets === undefined) {
    report.addErrors(listUnknownTerminalErrors(table));
  }
  return expandGridRows(rows, table);
}
