import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import { isNegativeAmount, ZERO_MONEY } from '@fuel-fleet/domain/money';
import { formatStatementNumber, type DriverPay, type StatementHeader } from '@fuel-fleet/domain/pay-statements';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import { DateTime } from 'luxon';
import type { CsvColumn } from '../../../csv/write-csv.ts';
import { COMMON_MESSAGES } from '../../../i18n/common.messages.ts';
import type { ExportedWeek } from './exported-week.ts';
import { describeBill, describeSupplierCredit } from './pay-descriptions.ts';

type Bill = DriverPay & StatementHeader & { weekStart: LocalDate; description: string };

const EXPENSE_ACCOUNT_NAME = 'Subcontractors';

function formatBillDate(date: LocalDate): string {
  return DateTime.fromISO(date).toFormat('dd/MM/yyyy');
}

/** The import's last step maps each of these to one of the company's own tax codes, so they are never translated. */
function getTaxCode(bill: Bill): string {
  if (!bill.hstRegistered) {
    return 'Out of Scope';
  }
  return bill.isZeroRated ? 'Zero-rated' : COMMON_MESSAGES.en.taxNames[bill.taxKind];
}

/** The headers are QuickBooks Online's field names. A bill has one line, so that its tax is rounded once. */
export const BILL_COLUMNS: CsvColumn<Bill>[] = [
  { header: 'Bill no.', getValue: (bill) => formatStatementNumber(bill.number) },
  { header: 'Supplier', getValue: (bill) => bill.fullName },
  { header: 'Bill Date', getValue: (bill) => formatBillDate(getWeekEnd(bill.weekStart)) },
  { header: 'Due Date', getValue: (bill) => formatBillDate(bill.issuedOn) },
  { header: 'Account', getValue: () => EXPENSE_ACCOUNT_NAME },
  { header: 'Line Description', getValue: (bill) => bill.description },
  { header: 'Line Amount', getValue: (bill) => bill.subtotal },
  { header: 'Line Tax Code', getValue: getTaxCode },
  { header: 'Line Tax Amount', getValue: (bill) => bill.hst },
];

/** QuickBooks refuses a negative bill, so a negative statement gets a bill of zero that names the credit to enter. */
function buildBill(language: Language, statement: Omit<Bill, 'description'>): Bill {
  const description = describeBill(language, statement.weekStart, statement);
  if (isNegativeAmount(statement.total)) {
    const instruction = describeSupplierCredit(language, statement);
    return { ...statement, subtotal: ZERO_MONEY, hst: ZERO_MONEY, description: `${instruction} ${description}` };
  }
  return { ...statement, description };
}

export function listBills(language: Language, { weekStart, drivers }: ExportedWeek): Bill[] {
  return drivers.flatMap(({ statement, ...pay }) =>
    statement === null ? [] : buildBill(language, { ...pay, ...statement, weekStart }),
  );
}
