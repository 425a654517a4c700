import { z } from 'zod';
import type { LocalDate } from './calendar.ts';
import { idSchema, localDateSchema } from './fields.ts';
import type { Money } from './money.ts';
import type { PayAdjustmentRecord, PayAdjustmentTerms } from './pay-adjustments.ts';
import type { DriverPay, PayLines, PayStatementRecord, StatementHeader } from './pay-statements.ts';
import { payWeekSchema, type PayWeekStatus } from './pay-weeks.ts';
import { calculateWeeklyPay, type WeeklyPay } from './pay.ts';
import type { TaxKind } from './provinces.ts';
import type { WeeklyTax } from './tax.ts';

export const payrollQuerySchema = payWeekSchema.extend({ driverId: idSchema.optional() });
export type PayrollQuery = z.infer<typeof payrollQuerySchema>;

export const weekExportQuerySchema = payrollQuerySchema.extend({
  format: z.enum(['pdf', 'csv', 'quickbooks'], 'REQUIRED'),
});
export type WeekExportQuery = z.infer<typeof weekExportQuerySchema>;

export const rangeExportQuerySchema = z
  .object({ from: localDateSchema, to: localDateSchema, driverId: idSchema.optional() })
  .refine((query) => query.from <= query.to, { path: ['to'], error: 'RANGE_END_TOO_EARLY' });
export type RangeExportQuery = z.infer<typeof rangeExportQuerySchema>;

export const yearQuerySchema = z.object({ year: z.coerce.number().int().min(2000).max(2199) });

export interface DriverPayroll extends DriverPay {
  /** Null in an open week, and for a driver without lines. */
  statement: StatementHeader | null;
}

export type ItemizedDriverPayroll = DriverPayroll & PayLines;

export interface Payroll {
  weekStart: LocalDate;
  status: PayWeekStatus;
  paidOn: LocalDate | null;
  taxKind: TaxKind;
  drivers: DriverPayroll[];
  totals: WeeklyPay;
  /** The submitted loads that approval would add to this week. */
  pendingLoadCount: number;
  /** The submitted loads of this and all earlier weeks, which closing this week defers. */
  cumulativePendingLoadCount: number;
  /** The first open week before this one that has lines. Closing this week closes it too. */
  earlierOpenWeekStart: LocalDate | null;
  /** The first closed week before this one whose statements are not marked paid. */
  earlierUnpaidWeekStart: LocalDate | null;
}

export type DriverPayrollReport = ItemizedDriverPayroll & Pick<Payroll, 'status' | 'pendingLoadCount'>;

export interface YearlyDriverTotal extends Pick<
  DriverPay,
  'driverId' | 'fullName' | 'hstNumber' | 'subtotal' | 'hst' | 'total'
> {
  statementCount: number;
}

export interface YearlyTotals {
  /** Sums the statements that were paid in the year. */
  drivers: YearlyDriverTotal[];
  /** The closed weeks that overlap the year and are not marked paid, oldest first. */
  unpaidWeekStarts: LocalDate[];
}

export type PayrollSyncRecord = PayAdjustmentRecord | PayStatementRecord;

export function calculateDriverWeek(
  approvedAmounts: readonly Money[],
  adjustments: readonly PayAdjustmentTerms[],
  tax: WeeklyTax,
): WeeklyPay {
  const listAmounts = (kind: PayAdjustmentTerms['kind']): Money[] =>
    adjustments.filter((adjustment) => adjustment.kind === kind).map((adjustment) => adjustment.amount);
  return calculateWeeklyPay({
    approvedAmounts,
    bonuses: listAmounts('bonus'),
    deductions: listAmounts('deduction'),
    ...tax,
  });
}
