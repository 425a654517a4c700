import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Product } from '@fuel-fleet/domain/loads';
import { shiftDecimalPoint, type Decimal } from '@fuel-fleet/domain/money';
import type { PayBreakdown, WeeklyPay } from '@fuel-fleet/domain/pay';
import type { DriverPay, LoadPayLine } from '@fuel-fleet/domain/pay-statements';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import type { TaxKind } from '@fuel-fleet/domain/provinces';
import type { ExportedWeek } from './exported-week.ts';

const LOCALE = 'en-CA';
const MONEY_FORMAT = new Intl.NumberFormat(LOCALE, { style: 'currency', currency: 'CAD', maximumFractionDigits: 6 });
const NUMBER_FORMAT = new Intl.NumberFormat(LOCALE);
const DATE_FORMAT = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });

export const LABELS = {
  adjustments: 'Bonuses and deductions',
  amount: 'Amount',
  bolNumber: 'BOL number',
  bonus: 'Bonus',
  bonuses: 'Bonuses',
  date: 'Date',
  deduction: 'Deduction',
  deductions: 'Deductions',
  description: 'Description',
  driver: 'Driver',
  estimate: 'Estimate',
  estimateNotice: 'Estimate in Canadian dollars. No source deductions (income tax, CPP or EI) are calculated.',
  fleet: 'Fleet',
  lateLoad: 'Late load',
  lineType: 'Type',
  litres: 'Litres',
  load: 'Load',
  loads: 'Loads',
  netAdjustments: 'Adjustments',
  noLines: 'No approved loads, bonuses or deductions in this week.',
  paidBeforeTax: 'Paid before tax',
  paidOn: 'Paid on',
  payPeriod: 'Pay period',
  payWeek: 'Pay week',
  product: 'Product',
  routeAndPay: 'Route and calculation',
  statement: 'Statement',
  statements: 'Statements',
  statementTitle: 'Pay statement',
  station: 'Station',
  subtotal: 'Subtotal',
  summaryTitle: 'Payroll summary',
  tax: 'Tax',
  taxNumber: 'GST/HST number',
  terminal: 'Terminal',
  total: 'Total',
  truck: 'Truck',
  weekTotal: 'Week total',
};

export const TAX_NAMES: Record<TaxKind, string> = { hst: 'HST', gst: 'GST', gst_qst: 'GST + QST' };

export const PRODUCT_NAMES: Record<Product, string> = {
  regular: 'Regular',
  premium: 'Premium',
  diesel: 'Diesel',
  other: 'Other',
};

export function formatMoney(amount: Decimal): string {
  return MONEY_FORMAT.format(Number(amount)).replace('-', '−');
}

export function formatDate(date: LocalDate): string {
  return DATE_FORMAT.format(new Date(date));
}

export function formatPeriod(weekStart: LocalDate): string {
  return `${formatDate(weekStart)} – ${formatDate(getWeekEnd(weekStart))}`;
}

function formatLitres(litres: number): string {
  return `${NUMBER_FORMAT.format(litres)} L`;
}

/** "48,200 L × $0.0055 + $25.00 Toll" */
export function describeLoadPay(pay: PayBreakdown): string {
  const rate = formatMoney(pay.amount);
  const baseTerm = pay.basis === 'per_litre' ? `${formatLitres(pay.litres)} × ${rate}` : `Flat rate ${rate}`;
  const adjustmentTerms = pay.adjustments.map(
    ({ kind, amount, label }) => `${kind === 'deduction' ? '−' : '+'} ${formatMoney(amount)} ${label}`,
  );
  return [baseTerm, ...adjustmentTerms].join(' ');
}

export function describeRoute(load: LoadPayLine): string {
  return `${load.terminalName} to ${load.stationName}`;
}

export function describeCargo(load: LoadPayLine): string {
  return `${formatLitres(load.pay.litres)} ${PRODUCT_NAMES[load.product]}`;
}

export function describeLoadCount(loadCount: number): string {
  return loadCount === 1 ? '1 load' : `${loadCount} loads`;
}

export function describeTax(pay: DriverPay): string {
  const taxName = TAX_NAMES[pay.taxKind];
  if (!pay.hstRegistered) {
    return `${taxName} (not registered)`;
  }
  const calculation = `${taxName} ${shiftDecimalPoint(pay.hstRate, 2)}% on ${formatMoney(pay.subtotal)}`;
  return pay.isZeroRated ? `${calculation} (zero-rated)` : calculation;
}

export function describeWeekStatus({ isClosed, paidOn }: ExportedWeek): string {
  if (paidOn !== null) {
    return `Paid ${formatDate(paidOn)}`;
  }
  return isClosed ? 'Week closed' : 'Draft: the week is open and can change';
}

export function describeIssueDate(issuedOn: LocalDate): string {
  return `Issued ${formatDate(issuedOn)}`;
}

export function describeBill(weekStart: LocalDate, pay: WeeklyPay): string {
  const terms = [
    `loads ${formatMoney(pay.loadTotal)}`,
    `bonuses ${formatMoney(pay.bonusTotal)}`,
    `deductions ${formatMoney(pay.deductionTotal)}`,
  ];
  return `Week of ${formatDate(weekStart)}: ${terms.join(', ')}`;
}
