import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { nameSchema } from '@fuel-fleet/domain/fields';
import type { StationRecord, TerminalRecord } from '@fuel-fleet/domain/fleet';
import { isZeroAmount } from '@fuel-fleet/domain/money';
import { rateInputSchema, type RateAdjustment } from '@fuel-fleet/domain/rates';
import { z } from 'zod';
import { adjustmentsCellSchema, formatAdjustments, moneyCellSchema } from '../cells/adjustments-cell.ts';
import { buildMatchKey } from '../cells/cell-text.ts';
import { createDateCellSchema } from '../cells/date-cell.ts';
import { listPossibleUnits, listTitleUnits } from '../cells/rate-units.ts';
import type { ImportReport, KeyedRow } from '../import-report.ts';
import { findCellText, readCell, readOptionalCell, RowError, type ImportRow } from '../import-row.ts';
import type { NamedRecord, RecordIndex } from '../record-index.ts';
import type { ImportSource } from './importer.ts';
import { findPossibleCentAmounts, readRateAmount, type RateAmount } from './rate-amounts.ts';

const ADJUSTMENT_AMOUNT_SCHEMAS = {
  addon: moneyCellSchema,
  // A deduction is the same whether it is written 5.00, -5.00 or (5.00).
  deduction: z
    .string()
    .transform((text) => text.replace(/^[-−]|^\((.*)\)$/, '$1'))
    .pipe(moneyCellSchema),
};

export interface Sites {
  terminals: RecordIndex<TerminalRecord>;
  stations: RecordIndex<StationRecord>;
}

export interface RateRow extends KeyedRow, RateAmount {
  terminal: TerminalRecord;
  station: StationRecord;
  startDate: LocalDate;
  /** Undefined when the file has no column for them, which keeps the route's own. */
  adjustments: RateAdjustment[] | undefined;
}

function readSite<Site extends NamedRecord>(
  row: ImportRow,
  field: 'terminal' | 'station',
  index: RecordIndex<Site>,
  city: string | undefined,
  address?: string,
): Site {
  const matches = index.listMatches(readCell(row, field, nameSchema), city, address);
  const [site] = matches;
  if (site === undefined || matches.length > 1) {
    throw new RowError(row, field, site === undefined ? 'RECORD_NOT_FOUND' : 'RECORD_AMBIGUOUS');
  }
  return site;
}

/** False for a header such as "Surcharge (¢/L)" or "Surcharge %", whose amounts are not dollars per load. */
function isFlatAmountHeader(header: string): boolean {
  return !header.includes('%') && listPossibleUnits(header).includes('dollars_per_load');
}

/** An add-on or deduction column holds amounts, and its header is their label. */
function readAdjustments(row: ImportRow): RateAdjustment[] | undefined {
  const { cells } = row;
  if ((cells.adjustments ?? cells.addon ?? cells.deduction) === undefined) {
    return undefined;
  }
  const adjustments = readOptionalCell(row, 'adjustments', adjustmentsCellSchema) ?? [];
  for (const kind of ['addon', 'deduction'] as const) {
    const amount = readOptionalCell(row, kind, ADJUSTMENT_AMOUNT_SCHEMAS[kind]);
    if (amount !== undefined && !isZeroAmount(amount)) {
      const label = cells[kind]?.column ?? '';
      if (!isFlatAmountHeader(label)) {
        throw new RowError(row, kind, 'ADJUSTMENT_NOT_FLAT');
      }
      adjustments.push({ label, amount, kind });
    }
  }
  if (!rateInputSchema.shape.adjustments.safeParse(adjustments).success) {
    throw new RowError(row, 'adjustments', 'ADJUSTMENTS_INVALID');
  }
  return adjustments;
}

/** Returns one row per route and start date, earliest date first. */
export async function readRateRows(
  { rows, title, defaultUnit }: ImportSource,
  { terminals, stations }: Sites,
  today: LocalDate,
  report: ImportReport,
): Promise<RateRow[]> {
  const fallbackUnitLists = [defaultUnit === undefined ? [] : [defaultUnit], listTitleUnits(title)];
  const dateCellSchema = createDateCellSchema(rows.flatMap((row) => row.cells.effectiveFrom?.text ?? []));
  const rateRows = await report.mapRows(rows, (row): RateRow => {
    const terminal = readSite(row, 'terminal', terminals, findCellText(row, 'terminalCity'));
    const station = readSite(row, 'station', stations, findCellText(row, 'city'), findCellText(row, 'address'));
    const rateAmount = readRateAmount(row, terminal.name, fallbackUnitLists);
    const adjustments = readAdjustments(row);
    const startDate = readOptionalCell(row, 'effectiveFrom', dateCellSchema) ?? today;
    const recordKey = `${terminal.id}:${station.id}:${startDate}`;
    const valuesKey = `${rateAmount.basis}:${rateAmount.amount}:${buildMatchKey(formatAdjustments(adjustments ?? []))}`;
    return { row, terminal, station, startDate, adjustments, recordKey, valuesKey, ...rateAmount };
  });

  const possibleCentAmounts = findPossibleCentAmounts(rateRows);
  const unambiguousRows = await report.mapRows(rateRows, (rateRow) => {
    if (possibleCentAmounts.has(rateRow)) {
      throw new RowError(rateRow.row, 'amount', 'CURRENCY_AMBIGUOUS');
    }
    return rateRow;
  });
  const uniqueRows = await report.removeDuplicates(unambiguousRows);
  return uniqueRows.sort((first, second) => first.startDate.localeCompare(second.startDate));
}
