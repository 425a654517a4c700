import { rateUnitSchema, type RateUnit } from '@fuel-fleet/domain/imports';
import { shiftDecimalPoint, type Decimal } from '@fuel-fleet/domain/money';
import { createNumberInputSchema } from '@fuel-fleet/domain/number-input';
import { RATE_DECIMALS, rateAmountSchema, type RateBasis } from '@fuel-fleet/domain/rates';
import { z } from 'zod';
import { buildMatchKey } from '../cells/cell-text.ts';
import { expandExponent } from '../cells/number-cell.ts';
import { listPossibleUnits, removeUnitText } from '../cells/rate-units.ts';
import { findCellText, readCell, RowError, type ImportRow } from '../import-row.ts';

/** On 40,000 L this is $100 as cents and $10,000 as dollars. Below it, only dollars give a believable load. */
const MIN_PLAUSIBLE_CENTS_PER_LITRE = 0.25;

const dollarsCellSchema = z
  .string()
  .transform(removeUnitText)
  .transform(expandExponent)
  .pipe(createNumberInputSchema(RATE_DECIMALS))
  .pipe(rateAmountSchema);

const centsCellSchema = z
  .string()
  // No litre costs thousands of cents, so the comma of "4,125" marks decimals.
  .transform((text) => removeUnitText(text).replace(',', '.'))
  .transform(expandExponent)
  .pipe(createNumberInputSchema(RATE_DECIMALS - 2))
  .transform((cents) => shiftDecimalPoint(cents, -2))
  .pipe(rateAmountSchema);

export interface RateAmount {
  basis: RateBasis;
  amount: Decimal;
  /** True for a per-litre amount that is marked as neither dollars nor cents. It was read as dollars. */
  isCurrencyAssumed: boolean;
}

/** In a grid the amount's header is the terminal's name, which must not count as a unit ("Flat Rock"). */
function getAmountHeader({ cells: { amount, terminal } }: ImportRow, terminalName: string): string {
  const header = amount?.column ?? '';
  return header === terminal?.column ? buildMatchKey(header).replace(buildMatchKey(terminalName), '') : header;
}

/** Lists the units that agree with the amount's cell, its header and the basis cell. */
function listStatedUnits(row: ImportRow, terminalName: string): RateUnit[] {
  const basisText = findCellText(row, 'basis') ?? '';
  if (!/^(rate|taux|tarif)?$/.test(removeUnitText(basisText))) {
    throw new RowError(row, 'basis', 'BASIS_INVALID');
  }
  const texts = [row.cells.amount?.text ?? '', getAmountHeader(row, terminalName), basisText];
  const unitLists = texts.map(listPossibleUnits);
  return rateUnitSchema.options.filter((unit) => unitLists.every((units) => units.includes(unit)));
}

function narrowUnits(units: RateUnit[], preferredUnits: RateUnit[]): RateUnit[] {
  const commonUnits = units.filter((unit) => preferredUnits.includes(unit));
  return commonUnits.length > 0 ? commonUnits : units;
}

/** Each of `fallbackUnitLists`, in order, narrows what the row leaves open. None overrides the row. */
export function readRateAmount(row: ImportRow, terminalName: string, fallbackUnitLists: RateUnit[][]): RateAmount {
  const units = fallbackUnitLists.reduce(narrowUnits, listStatedUnits(row, terminalName));
  const isCents = units.length === 1 && units.includes('cents_per_litre');
  const isPerLoad = units.includes('dollars_per_load');
  const amount = readCell(row, 'amount', isCents ? centsCellSchema : dollarsCellSchema);
  if (units.length === 0) {
    throw new RowError(row, 'amount', 'UNIT_CONFLICT');
  }
  if (isPerLoad && units.length > 1) {
    throw new RowError(row, 'amount', 'UNIT_MISSING');
  }
  return { basis: isPerLoad ? 'per_load' : 'per_litre', amount, isCurrencyAssumed: units.length > 1 };
}

/** Returns the amounts read as dollars that may be cents. When most of a file's may be, so may the rest. */
export function findPossibleCentAmounts(amounts: RateAmount[]): Set<RateAmount> {
  const assumedAmounts = amounts.filter((amount) => amount.isCurrencyAssumed);
  const largeAmounts = assumedAmounts.filter(({ amount }) => Number(amount) >= MIN_PLAUSIBLE_CENTS_PER_LITRE);
  return new Set(largeAmounts.length * 2 > assumedAmounts.length ? assumedAmounts : largeAmounts);
}
