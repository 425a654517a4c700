import { z } from 'zod';
import type { LocalDate } from './calendar.ts';
import { idSchema, weekStartSchema } from './fields.ts';
import type { WeeklyPay } from './pay.ts';
import type { TaxKind } from './provinces.ts';
import type { WeeklyTax } from './tax.ts';

export const payrollQuerySchema = z.object({ weekStart: weekStartSchema, driverId: idSchema.optional() });
export type PayrollQuery = z.infer<typeof payrollQuerySchema>;

export interface DriverPayroll extends WeeklyPay, WeeklyTax {
  driverId: string;
  fullName: string;
  loadCount: number;
}

export interface Payroll {
  weekStart: LocalDate;
  taxKind: TaxKind;
  drivers: DriverPayroll[];
  totals: WeeklyPay;
}

export type PayrollSyncRecord = never;
