import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';

export type PayrollRoutes = {
  Statement: { statementId: string };
  Statements: undefined;
  DriverPayroll: { weekStart: LocalDate; driverId: string };
  NewAdjustment: { weekStart: LocalDate; driverId?: string };
  /** Takes the record, because a broker's phone does not store old weeks. */
  EditAdjustment: { adjustment: PayAdjustmentRecord };
  ReopenWeek: { weekStart: LocalDate };
  MarkWeekPaid: { weekStart: LocalDate; paidOn?: LocalDate };
  PayrollExport: { weekStart: LocalDate; driverId?: string };
  RangeExport: { driverId?: string };
  YearlyTotals: undefined;
};
