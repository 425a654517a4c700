import type { YearlyDriverTotal } from '@fuel-fleet/domain/payroll';
import type { CsvColumn } from '../../../csv/write-csv.ts';
import { LABELS } from './payroll.messages.ts';

export const YEARLY_TOTAL_COLUMNS: CsvColumn<YearlyDriverTotal>[] = [
  { header: LABELS.driver, getValue: (driver) => driver.fullName },
  { header: LABELS.taxNumber, getValue: (driver) => driver.hstNumber },
  { header: LABELS.statements, getValue: (driver) => driver.statementCount },
  { header: LABELS.paidBeforeTax, getValue: (driver) => driver.subtotal },
  { header: LABELS.tax, getValue: (driver) => driver.hst },
  { header: LABELS.total, getValue: (driver) => driver.total },
];
