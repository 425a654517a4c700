import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import type { Money } from '@fuel-fleet/domain/money';
import { getSignedAmount, type WeeklyPay } from '@fuel-fleet/domain/pay';
import { formatStatementNumber, hasPayLines, isLateLoad, type LoadPayLine } from '@fuel-fleet/domain/pay-statements';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import type { DriverPayroll, ItemizedDriverPayroll } from '@fuel-fleet/domain/payroll';
import type { CsvColumn } from '../../../csv/write-csv.ts';
import type { ExportedWeek } from './exported-week.ts';
import { describeLoadPay, describeTax } from './pay-descriptions.ts';
import { PAYROLL_MESSAGES } from './payroll.messages.ts';

export interface PayRow {
  weekStart: LocalDate;
  driver: DriverPayroll;
  lineType: string;
  /** Decides which date range has the row. It is always within the pay week, so adjacent ranges miss no late load. */
  postingDate: LocalDate;
  description: string;
  load?: LoadPayLine;
  productName?: string;
  amount?: Money;
  totals?: WeeklyPay;
}

/** Lines and totals are in separate columns, so the sum of any column counts each dollar once. */
export const PAY_COLUMNS: CsvColumn<PayRow>[] = [
  { header: 'Pay week', getValue: (row) => row.weekStart },
  {
    header: 'Statement',
    getValue: ({ driver }) => driver.statement && formatStatementNumber(driver.statement.number),
  },
  { header: 'Driver', getValue: (row) => row.driver.fullName },
  { header: 'Type', getValue: (row) => row.lineType },
  { header: 'Date', getValue: (row) => row.load?.localDate ?? row.postingDate },
  { header: 'BOL number', getValue: (row) => row.load?.bolNumber },
  { header: 'Terminal', getValue: (row) => row.load?.terminalName },
  { header: 'Station', getValue: (row) => row.load?.stationName },
  { header: 'Truck', getValue: (row) => row.load?.unitNumber },
  { header: 'Product', getValue: (row) => row.productName },
  { header: 'Litres', getValue: (row) => row.load?.pay.litres },
  { header: 'Description', getValue: (row) => row.description },
  { header: 'Amount', getValue: (row) => row.amount },
  { header: 'Subtotal', getValue: (row) => row.totals?.subtotal },
  { header: 'Tax', getValue: (row) => row.totals?.hst },
  { header: 'Total', getValue: (row) => row.totals?.total },
  { header: 'GST/HST number', getValue: (row) => row.totals && row.driver.hstNumber },
  { header: 'Paid on', getValue: (row) => row.driver.statement?.paidOn },
];

function listDriverRows(language: Language, weekStart: LocalDate, driver: ItemizedDriverPayroll): PayRow[] {
  const messages = PAYROLL_MESSAGES[language];
  const weekFields = { weekStart, driver, postingDate: getWeekEnd(weekStart) };
  const loadRows = driver.loads.map((load) => ({
    ...weekFields,
    ...(isLateLoad(load, weekStart)
      ? { lineType: messages.lateLoad, postingDate: weekStart }
      : { lineType: messages.load, postingDate: load.localDate }),
    description: describeLoadPay(language, load.pay),
    load,
    productName: messages.products[load.product],
    amount: load.pay.payAmount,
  }));
  const adjustmentRows = driver.adjustments.map((adjustment) => ({
    ...weekFields,
    lineType: messages[adjustment.kind],
    description: adjustment.label,
    amount: getSignedAmount(adjustment),
  }));
  const totalRow = {
    ...weekFields,
    lineType: messages.weekTotal,
    description: describeTax(language, driver),
    totals: driver,
  };
  return [...loadRows, ...adjustmentRows, totalRow];
}

export function listPayRows(language: Language, { weekStart, drivers }: ExportedWeek): PayRow[] {
  return drivers.filter(hasPayLines).flatMap((driver) => listDriverRows(language, weekStart, driver));
}
