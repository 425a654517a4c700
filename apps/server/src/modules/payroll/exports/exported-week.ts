import type { ItemizedDriverPayroll, Payroll } from '@fuel-fleet/domain/payroll';

export interface ExportedWeek extends Pick<Payroll, 'weekStart' | 'paidOn' | 'taxKind'> {
  organisationName: string;
  isClosed: boolean;
  drivers: ItemizedDriverPayroll[];
}
