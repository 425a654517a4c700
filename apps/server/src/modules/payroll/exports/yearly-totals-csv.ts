import type { YearlyDriverTotal } from '@fuel-fleet/domain/payroll';
import type { CsvColumn } from '../../../csv/write-csv.ts';

export const YEARLY_TOTAL_COLUMNS: CsvColumn<YearlyDriverTotal>[] = [
  { header: 'Driver', getValue: (driver) => driver.fullName },
  { header: 'GST/HST number', getValue: (driver) => driver.hstNumber },
  { header: 'Statements', getValue: (driver) => driver.statementCount },
  { header: 'Paid before tax', getValue: (driver) => driver.subtotal },
  { header: 'Tax', getValue: (driver) => driver.hst },
  { header: 'Total', getValue: (driver) => driver.total },
];
