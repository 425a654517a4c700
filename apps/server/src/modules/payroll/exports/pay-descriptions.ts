import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import { negateMoney } from '@fuel-fleet/domain/money';
import type { PayBreakdown, WeeklyPay } from '@fuel-fleet/domain/pay';
import type { DriverPay, LoadPayLine } from '@fuel-fleet/domain/pay-statements';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import { COMMON_MESSAGES } from '../../../i18n/common.messages.ts';
import { FORMATTERS } from '../../../i18n/formatter.ts';
import { formatAccessorialLabel } from '../../approvals/approvals.messages.ts';
import type { ExportedWeek } from './exported-week.ts';
import { PAYROLL_MESSAGES } from './payroll.messages.ts';

export function formatPeriod(language: Language, weekStart: LocalDate): string {
  return FORMATTERS[language].formatDateRange(weekStart, getWeekEnd(weekStart));
}

/** "48,200 L × $0.0055 + $25.00 Toll" */
export function describeLoadPay(language: Language, pay: PayBreakdown): string {
  const { formatMoney, formatLitres } = FORMATTERS[language];
  const { formatFlatRate } = PAYROLL_MESSAGES[language];
  const rate = formatMoney(pay.amount);
  const baseTerm = pay.basis === 'per_litre' ? `${formatLitres(pay.litres)} × ${rate}` : formatFlatRate(rate);
  const adjustmentTerms = pay.adjustments.map(({ kind, amount, label, accessorial }) => {
    const name = accessorial ? formatAccessorialLabel(language, accessorial) : label;
    return `${kind === 'deduction' ? '−' : '+'} ${formatMoney(amount)} ${name}`;
  });
  return [baseTerm, ...adjustmentTerms].join(' ');
}

export function describeRoute(language: Language, load: LoadPayLine): string {
  return COMMON_MESSAGES[language].formatRouteName(load.terminalName, load.stationName);
}

export function describeCargo(language: Language, load: LoadPayLine): string {
  return `${FORMATTERS[language].formatLitres(load.pay.litres)} ${PAYROLL_MESSAGES[language].products[load.product]}`;
}

export function describeTax(language: Language, pay: DriverPay): string {
  const messages = PAYROLL_MESSAGES[language];
  const { formatMoney, formatPercentage } = FORMATTERS[language];
  const taxName = COMMON_MESSAGES[language].taxNames[pay.taxKind];
  if (!pay.hstRegistered) {
    return messages.formatUnregisteredTax(taxName);
  }
  const calculation = messages.formatTax(taxName, formatPercentage(pay.hstRate), formatMoney(pay.subtotal));
  return pay.isZeroRated ? messages.formatZeroRatedTax(calculation) : calculation;
}

export function describeWeekStatus(language: Language, { isClosed, paidOn }: ExportedWeek): string {
  const messages = PAYROLL_MESSAGES[language];
  if (paidOn !== null) {
    return messages.formatPaymentDate(FORMATTERS[language].formatDate(paidOn));
  }
  return isClosed ? messages.weekClosed : messages.weekOpen;
}

export function describeIssueDate(language: Language, issuedOn: LocalDate): string {
  return PAYROLL_MESSAGES[language].formatIssueDate(FORMATTERS[language].formatDate(issuedOn));
}

/** `pay` is negative, and a credit is entered with positive amounts. */
export function describeSupplierCredit(language: Language, pay: WeeklyPay): string {
  const { formatMoney } = FORMATTERS[language];
  return PAYROLL_MESSAGES[language].formatSupplierCredit(
    formatMoney(negateMoney(pay.total)),
    formatMoney(negateMoney(pay.subtotal)),
    formatMoney(negateMoney(pay.hst)),
  );
}

export function describeBill(language: Language, weekStart: LocalDate, pay: WeeklyPay): string {
  const { formatDate, formatMoney } = FORMATTERS[language];
  return PAYROLL_MESSAGES[language].formatBill(
    formatDate(weekStart),
    formatMoney(pay.loadTotal),
    formatMoney(pay.bonusTotal),
    formatMoney(pay.deductionTotal),
  );
}
