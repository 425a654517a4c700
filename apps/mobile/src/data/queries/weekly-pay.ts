import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { calculateWeeklyPay, type WeeklyPay } from '@fuel-fleet/domain/pay';
import { getWeeklyTax, type WeeklyTax } from '@fuel-fleet/domain/tax';
import { useAccount } from '../session/session-context.ts';
import { useLoads, type LoadView } from './loads.ts';
import { useRecords } from './records.ts';

export interface DriverWeek {
  approvedLoads: LoadView[];
  pendingLoads: LoadView[];
  tax: WeeklyTax;
  pay: WeeklyPay;
}

/** The signed-in driver's pay, computed on the phone by the same rules as the server's payroll. */
export function useWeeklyPay(weekStart: LocalDate): DriverWeek | undefined {
  const { userId } = useAccount();
  const loads = useLoads({ payWeekStart: weekStart });
  const taxRates = useRecords('tax_rate');
  const driverTaxSettings = useRecords('driver_tax_setting');
  if (loads === undefined || taxRates === undefined || driverTaxSettings === undefined) {
    return undefined;
  }

  const approvedLoads = loads.filter((load) => load.status === 'approved');
  const approvedAmounts = approvedLoads.flatMap((load) => load.payAmount ?? []);
  const tax = getWeeklyTax({ taxRates, driverTaxSettings }, userId, weekStart);
  return {
    approvedLoads,
    pendingLoads: loads.filter((load) => load.status === 'submitted'),
    tax,
    pay: calculateWeeklyPay({ approvedAmounts, bonuses: [], deductions: [], ...tax }),
  };
}
