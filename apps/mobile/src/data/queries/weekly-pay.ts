import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { getPayWeekStart, type WeeklyPay } from '@fuel-fleet/domain/pay';
import type { PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';
import type { PayStatementRecord } from '@fuel-fleet/domain/pay-statements';
import { getPayWeekStatus, type PayWeekStatus } from '@fuel-fleet/domain/pay-weeks';
import { calculateDriverWeek } from '@fuel-fleet/domain/payroll';
import { getWeeklyTax, type WeeklyTax } from '@fuel-fleet/domain/tax';
import { useAccount } from '../session/session-context.ts';
import { useLoads, type LoadView } from './loads.ts';
import { useRecords } from './records.ts';
import { useReferenceData } from './reference-data.ts';

export interface DriverWeek {
  approvedLoads: LoadView[];
  /** The submitted loads that approval would add to this week, including those of closed weeks. */
  pendingLoads: LoadView[];
  adjustments: PayAdjustmentRecord[];
  tax: WeeklyTax;
  pay: WeeklyPay;
  status: PayWeekStatus;
  statement: PayStatementRecord | undefined;
}

/** The signed-in driver's pay: their statement's figures, or else those that the server's rules give on the phone. */
export function useWeeklyPay(weekStart: LocalDate): DriverWeek | undefined {
  const { userId } = useAccount();
  const { firstOpenWeekStart } = useReferenceData().organisation;
  const weekLoads = useLoads({ payWeekStart: weekStart });
  const submittedLoads = useLoads({ status: 'submitted' });
  const adjustments = useRecords('pay_adjustment', weekStart);
  const statements = useRecords('pay_statement', weekStart);
  const taxRates = useRecords('tax_rate');
  const driverTaxSettings = useRecords('driver_tax_setting');
  if (!weekLoads || !submittedLoads || !adjustments || !statements || !taxRates || !driverTaxSettings) {
    return undefined;
  }

  const [statement] = statements;
  const approvedLoads = weekLoads.filter((load) => load.status === 'approved');
  const approvedAmounts = approvedLoads.flatMap((load) => load.payAmount ?? []);
  const tax = statement ?? getWeeklyTax({ taxRates, driverTaxSettings }, userId, weekStart);
  return {
    approvedLoads,
    pendingLoads: submittedLoads.filter((load) => getPayWeekStart(load.localDate, firstOpenWeekStart) === weekStart),
    adjustments,
    tax,
    pay: statement ?? calculateDriverWeek(approvedAmounts, adjustments, tax),
    status: getPayWeekStatus(weekStart, firstOpenWeekStart, statement?.paidOn ?? null),
    statement,
  };
}
