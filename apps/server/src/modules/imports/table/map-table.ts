import type { TerminalRecord } from '@fuel-fleet/domain/fleet';
import {
  isRateImportKind,
  isTerminalTarget,
  type ColumnTarget,
  type ImportKind,
  type ImportLayout,
  type ImportMapping,
} from '@fuel-fleet/domain/imports';
import { groupItems, listUniqueValues } from '@fuel-fleet/domain/collections';
import { preferActiveRecords } from '../record-index.ts';
import { findBestItem } from './find-best-item.ts';
import { matchHeaders, normalizeAmountHeader } from './headers.ts';
import { assertRowCount, HEADER_SEARCH_ROW_COUNT, type Table, type TableRow } from './table.ts';

const SAMPLE_ROW_COUNT = 500;
const SAMPLE_VALUE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 80;

export interface MappedTable {
  layout: ImportLayout;
  /** The text above the header. */
  title: string;
  headers: string[];
  dataRows: TableRow[];
}

/** 0 gives "A" and 26 gives "AA". */
function formatColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : formatColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

function joinCells({ cells }: TableRow): string {
  return cells.filter((cell) => cell !== '').join(', ');
}

function detectTargets(
  kind: ImportKind,
  headers: string[],
  terminalsByHeader: Map<string, TerminalRecord[]>,
): ColumnTarget[] {
  const fieldColumns = matchHeaders(kind, headers);
  const fieldTargets = headers.map(
    (_, index) => [...fieldColumns].find(([, indexes]) => indexes.length === 1 && indexes[0] === index)?.[0] ?? null,
  );
  if (!isRateImportKind(kind) || (fieldColumns.has('terminal') && fieldColumns.has('amount'))) {
    return fieldTargets;
  }
  const keys = headers.map(normalizeAmountHeader);
  const gridTargets = keys.map((key, index) => {
    const [terminal, ...namesakes] = preferActiveRecords(terminalsByHeader.get(key) ?? []);
    const isUnique = key !== '' && namesakes.length === 0 && keys.indexOf(key) === keys.lastIndexOf(key);
    if (terminal !== undefined && isUnique) {
      return terminal.id;
    }
    const field = fieldTargets[index] ?? null;
    return field === 'terminal' || field === 'amount' ? null : field;
  });
  return gridTargets.some(isTerminalTarget) ? gridTargets : fieldTargets;
}

/** A grid's stations are in its first column, whose header is often empty or "Station / Terminal". */
function addGridStationTarget(targets: ColumnTarget[], samples: string[][]): ColumnTarget[] {
  const firstIndex = samples.findIndex((values) => values.length > 0);
  const lacksStation = targets.some(isTerminalTarget) && !targets.includes('station');
  return lacksStation && targets[firstIndex] === null ? targets.with(firstIndex, 'station') : targets;
}

function listSampleValues(dataRows: TableRow[], columnIndex: number): string[] {
  const values = dataRows.slice(0, SAMPLE_ROW_COUNT).flatMap((row) => row.cells[columnIndex] || []);
  return listUniqueValues(values)
    .slice(0, SAMPLE_VALUE_COUNT)
    .map((value) => value.slice(0, MAX_SAMPLE_LENGTH));
}

/** Finds the header row and each column's target, unless `mapping` gives them. */
export function mapTable(
  kind: ImportKind,
  { rows, sheetName, sheetNames }: Table,
  mapping: ImportMapping,
  terminals: TerminalRecord[],
): MappedTable {
  const terminalsByHeader = groupItems(terminals, (terminal) => normalizeAmountHeader(terminal.name));
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const detectedHeader =
    findBestItem(leadingRows, (row) => detectTargets(kind, row.cells, terminalsByHeader).filter(Boolean).length) ??
    findBestItem(leadingRows, (row) => row.cells.filter(Boolean).length);
  const headerRowNumber = mapping.headerRowNumber ?? detectedHeader?.rowNumber ?? 0;
  const headers = rows.find((row) => row.rowNumber === headerRowNumber)?.cells ?? [];
  const dataRows = rows.filter((row) => row.rowNumber > headerRowNumber);
  assertRowCount(dataRows.length);

  const columnCount = headers.length || (dataRows[0]?.cells.length ?? 0);
  const samples = Array.from({ length: columnCount }, (_, index) => listSampleValues(dataRows, index));
  const targets = mapping.targets ?? addGridStationTarget(detectTargets(kind, headers, terminalsByHeader), samples);
  const titleRows = leadingRows.filter((row) => row.rowNumber < headerRowNumber);
  return {
    title: titleRows.map(joinCells).join('\n'),
    headers,
    dataRows,
    layout: {
      sheetNames,
      sheetName,
      headerRowNumber,
      leadingRows: leadingRows.map((row) => ({
        rowNumber: row.rowNumber,
        text: joinCells(row).slice(0, MAX_SAMPLE_LENGTH),
      })),
      columns: samples.map((sampleValues, index) => ({
        name: headers[index] || formatColumnLetters(index),
        sampleValues,
        target: targets[index] ?? null,
      })),
    },
  };
}
