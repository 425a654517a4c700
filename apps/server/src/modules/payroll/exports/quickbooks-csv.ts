import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { formatStatementNumber, type DriverPay, type StatementHeader } from '@fuel-fleet/domain/pay-statements';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import { DateTime } from 'luxon';
import type { CsvColumn } from '../../../csv/write-csv.ts';
import type { ExportedWeek } from './exported-week.ts';
import { describeBill, TAX_NAMES } from './payroll.messages.ts';

type Bill = DriverPay & StatementHeader & { weekStart: LocalDate };

const EXPENSE_ACCOUNT_NAME = 'Subcontractors';

function formatBillDate(date: LocalDate): string {
  return DateTime.fromISO(date).toFormat('dd/MM/yyyy');
}

/** The import's last step maps each of these to one of the company's own tax codes. */
function getTaxCode(bill: Bill): string {
  if (!bill.hstRegistered) {
    return 'Out of Scope';
  }
  return bill.isZeroRated ? 'Zero-rated' : TAX_NAMES[bill.taxKind];
}

/** The headers are QuickBooks Online's field names. A bill has one line, so that its tax is rounded once. */
export const BILL_COLUMNS: CsvColumn<Bill>[] = [
  { header: 'Bill no.', getValue: (bill) => formatStatementNumber(bill.number) },
  { header: 'Supplier', getValue: (bill) => bill.fullName },
  { header: 'Bill Date', getValue: (bill) => formatBillDate(getWeekEnd(bill.weekStart)) },
  { header: 'Due Date', getValue: (bill) => formatBillDate(bill.issuedOn) },
  { header: 'Account', getValue: () => EXPENSE_ACCOUNT_NAME },
  { header: 'Line Description', getValue: (bill) => describeBill(bill.weekStart, bill) },
  { header: 'Line Amount', getValue: (bill) => bill.subtotal },
  { header: 'Line Tax Code', getValue: getTaxCode },
  { header: 'Line Tax Amount', getValue: (bill) => bill.hst },
];

export function listBills({ weekStart, drivers }: ExportedWeek): Bill[] {
  return drivers.flatMap(({ statement, ...pay }) => (statement === null ? [] : { ...pay, ...statement, weekStart }));
}
