import Big from 'big.js';
import { z } from 'zod';
import { addWeeks, countDaysBetween, type LocalDate } from './calendar.ts';
import { idSchema, weekStartSchema } from './fields.ts';
import type { LoadRecord } from './loads.ts';
import { subtractMoney, ZERO_MONEY, type Decimal, type Money } from './money.ts';
import { createCursorSchema, pageLimitSchema } from './paging.ts';
import { parseRouteKey } from './rates.ts';

export const MAX_PERIOD_WEEK_COUNT = 106;

/** An inclusive range of pay weeks. */
export interface Period {
  firstWeekStart: LocalDate;
  lastWeekStart: LocalDate;
}

export function buildPeriod(lastWeekStart: LocalDate, weekCount: number): Period {
  return { firstWeekStart: addWeeks(lastWeekStart, 1 - weekCount), lastWeekStart };
}

export function countPeriodWeeks({ firstWeekStart, lastWeekStart }: Period): number {
  return countDaysBetween(firstWeekStart, lastWeekStart) / 7 + 1;
}

export function listPeriodWeeks(period: Period): LocalDate[] {
  return Array.from({ length: countPeriodWeeks(period) }, (_, index) => addWeeks(period.firstWeekStart, index));
}

export const periodSchema = z
  .object({ firstWeekStart: weekStartSchema, lastWeekStart: weekStartSchema })
  .refine((period) => countPeriodWeeks(period) >= 1 && countPeriodWeeks(period) <= MAX_PERIOD_WEEK_COUNT, {
    path: ['lastWeekStart'],
    error: 'INVALID',
  });

/** Selects the approved loads behind a figure. */
export const incomeFilterSchema = periodSchema.safeExtend({
  driverId: idSchema.optional(),
  truckId: idSchema.optional(),
  companyId: idSchema.optional(),
  terminalId: idSchema.optional(),
  stationId: idSchema.optional(),
  hasCustomerPrice: z.stringbool().optional(),
});
export type IncomeFilter = z.infer<typeof incomeFilterSchema>;

export const incomeLoadQuerySchema = incomeFilterSchema.safeExtend({
  cursor: createCursorSchema(idSchema).optional(),
  limit: pageLimitSchema,
});
export type IncomeLoadQuery = z.infer<typeof incomeLoadQuerySchema>;

/** An approved load as brokers receive it from `GET /insights/loads`. */
export interface IncomeLoad extends LoadRecord {
  payAmount: Money;
  billedAmount: Money | null;
}

export interface IncomeTotals {
  loadCount: number;
  /** The loads without a billed amount, which `income` counts at their pay. */
  unpricedLoadCount: number;
  litres: number;
  income: Money;
  driverPay: Money;
  /** `billedAmount` and `margin` cover the loads with a customer price, and are null when there are none. */
  billedAmount: Money | null;
  margin: Money | null;
}

export const NO_INCOME: IncomeTotals = {
  loadCount: 0,
  unpricedLoadCount: 0,
  litres: 0,
  income: ZERO_MONEY,
  driverPay: ZERO_MONEY,
  billedAmount: null,
  margin: null,
};

export const BREAKDOWNS = ['weeks', 'drivers', 'trucks', 'companies', 'routes'] as const;
export type Breakdown = (typeof BREAKDOWNS)[number];

export interface IncomeGroup extends IncomeTotals {
  /** A week's start date, a record's id or a route key, according to the breakdown. */
  key: string;
  /** Set on trucks only. */
  expenseTotal?: Money;
}

export interface CategoryTotal {
  category: string;
  amount: Money;
}

/** `weeks` holds every week of the period in order. The other lists start with their largest amount. */
export interface Insights extends Period, Record<Breakdown, IncomeGroup[]> {
  totals: IncomeTotals;
  /**
   * The income of the preceding period of equal length, at the same point if this period is still running. Null when
   * the fleet's history does not reach back to its first week.
   */
  previousIncome: Money | null;
  expenseTotal: Money;
  expenseCategories: CategoryTotal[];
}

export interface WeeklyIncome {
  weekStart: LocalDate;
  income: Money;
}

export interface DashboardIncome {
  /** The current pay week. */
  totals: IncomeTotals;
  /** What each recent week had earned by this time of that week. The last is the current week. */
  trend: WeeklyIncome[];
}

export function buildGroupFilter(
  { firstWeekStart, lastWeekStart }: Period,
  breakdown: Breakdown,
  key: string,
): IncomeFilter {
  const conditions: Record<Breakdown, Partial<IncomeFilter>> = {
    weeks: { firstWeekStart: key, lastWeekStart: key },
    drivers: { driverId: key },
    trucks: { truckId: key },
    companies: { companyId: key },
    routes: parseRouteKey(key),
  };
  return { firstWeekStart, lastWeekStart, ...conditions[breakdown] };
}

/** Returns `part / whole` to a tenth of a percent, or undefined unless `whole` is positive. */
export function calculateRatio(part: Money, whole: Money): Decimal | undefined {
  return Big(whole).gt(0) ? Big(part).div(whole).round(3, Big.roundHalfUp).toFixed() : undefined;
}

export function calculateGrowth(income: Money, previousIncome: Money): Decimal | undefined {
  return calculateRatio(subtractMoney(income, previousIncome), previousIncome);
}
