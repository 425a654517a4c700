import type { LocalDate } from './calendar.ts';
import type { Product } from './loads.ts';
import { isZeroAmount } from './money.ts';
import type { PayAdjustmentRecord } from './pay-adjustments.ts';
import { getWeekEnd } from './pay-weeks.ts';
import type { PayBreakdown, WeeklyPay } from './pay.ts';
import type { WeeklyTax } from './tax.ts';

/** One driver's totals for one week. */
export interface DriverPay extends WeeklyPay, WeeklyTax {
  driverId: string;
  fullName: string;
  loadCount: number;
}

export interface LoadPayLine {
  id: string;
  localDate: LocalDate;
  bolNumber: string;
  terminalName: string;
  stationName: string;
  unitNumber: string;
  product: Product;
  pay: PayBreakdown;
}

export interface PayLines {
  /** Oldest first. */
  loads: LoadPayLine[];
  adjustments: PayAdjustmentRecord[];
}

export interface StatementHeader {
  id: string;
  /** Consecutive within the organisation. A voided statement keeps its number. */
  number: number;
  organisationName: string;
  issuedOn: LocalDate;
  paidOn: LocalDate | null;
}

/** Omits the lines, which a phone already has as loads and adjustments. A voided statement syncs as a tombstone. */
export interface PayStatementRecord extends DriverPay, StatementHeader {
  type: 'pay_statement';
  orgId: string;
  weekStart: LocalDate;
}

/** A driver gets a statement for each closed week in which they have a line, even if the lines add up to zero. */
export function hasPayLines(pay: DriverPay): boolean {
  return pay.loadCount > 0 || !isZeroAmount(pay.bonusTotal) || !isZeroAmount(pay.deductionTotal);
}

export function isLateLoad(load: { localDate: LocalDate }, payWeekStart: LocalDate): boolean {
  return load.localDate < payWeekStart;
}

export function formatStatementNumber(statementNumber: number): string {
  return `PS-${String(statementNumber).padStart(5, '0')}`;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** The year of payment, as on a T4A slip. Until it is paid, a statement counts in the year in which its week ends. */
export function getStatementYear(statement: Pick<PayStatementRecord, 'weekStart' | 'paidOn'>): number {
  return getYear(statement.paidOn ?? getWeekEnd(statement.weekStart));
}
