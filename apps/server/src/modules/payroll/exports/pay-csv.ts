import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Money } from '@fuel-fleet/domain/money';
import { getSignedAmount, type WeeklyPay } from '@fuel-fleet/domain/pay';
import { formatStatementNumber, hasPayLines, isLateLoad, type LoadPayLine } from '@fuel-fleet/domain/pay-statements';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import type { DriverPayroll, ItemizedDriverPayroll } from '@fuel-fleet/domain/payroll';
import type { CsvColumn } from '../../../csv/write-csv.ts';
import type { ExportedWeek } from './exported-week.ts';
import { describeLoadPay, describeTax, LABELS, PRODUCT_NAMES } from './payroll.messages.ts';

export interface PayRow {
  weekStart: LocalDate;
  driver: DriverPayroll;
  lineType: string;
  /** Decides which date range has the row. It is always within the pay week, so adjacent ranges miss no late load. */
  postingDate: LocalDate;
  description: string;
  load?: LoadPayLine;
  amount?: Money;
  totals?: WeeklyPay;
}

/** Lines and totals are in separate columns, so the sum of any column counts each dollar once. */
export const PAY_COLUMNS: CsvColumn<PayRow>[] = [
  { header: LABELS.payWeek, getValue: (row) => row.weekStart },
  {
    header: LABELS.statement,
    getValue: ({ driver }) => driver.statement && formatStatementNumber(driver.statement.number),
  },
  { header: LABELS.driver, getValue: (row) => row.driver.fullName },
  { header: LABELS.lineType, getValue: (row) => row.lineType },
  { header: LABELS.date, getValue: (row) => row.load?.localDate ?? row.postingDate },
  { header: LABELS.bolNumber, getValue: (row) => row.load?.bolNumber },
  { header: LABELS.terminal, getValue: (row) => row.load?.terminalName },
  { header: LABELS.station, getValue: (row) => row.load?.stationName },
  { header: LABELS.truck, getValue: (row) => row.load?.unitNumber },
  { header: LABELS.product, getValue: (row) => row.load && PRODUCT_NAMES[row.load.product] },
  { header: LABELS.litres, getValue: (row) => row.load?.pay.litres },
  { header: LABELS.description, getValue: (row) => row.description },
  { header: LABELS.amount, getValue: (row) => row.amount },
  { header: LABELS.subtotal, getValue: (row) => row.totals?.subtotal },
  { header: LABELS.tax, getValue: (row) => row.totals?.hst },
  { header: LABELS.total, getValue: (row) => row.totals?.total },
  { header: LABELS.taxNumber, getValue: (row) => row.totals && row.driver.hstNumber },
  { header: LABELS.paidOn, getValue: (row) => row.driver.statement?.paidOn },
];

function listDriverRows(weekStart: LocalDate, driver: ItemizedDriverPayroll): PayRow[] {
  const weekFields = { weekStart, driver, postingDate: getWeekEnd(weekStart) };
  const loadRows = driver.loads.map((load) => ({
    ...weekFields,
    ...(isLateLoad(load, weekStart)
      ? { lineType: LABELS.lateLoad, postingDate: weekStart }
      : { lineType: LABELS.load, postingDate: load.localDate }),
    description: describeLoadPay(load.pay),
    load,
    amount: load.pay.payAmount,
  }));
  const adjustmentRows = driver.adjustments.map((adjustment) => ({
    ...weekFields,
    lineType: LABELS[adjustment.kind],
    description: adjustment.label,
    amount: getSignedAmount(adjustment),
  }));
  const totalRow = { ...weekFields, lineType: LABELS.weekTotal, description: describeTax(driver), totals: driver };
  return [...loadRows, ...adjustmentRows, totalRow];
}

export function listPayRows({ weekStart, drivers }: ExportedWeek): PayRow[] {
  return drivers.filter(hasPayLines).flatMap((driver) => listDriverRows(weekStart, driver));
}
