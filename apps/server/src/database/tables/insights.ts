import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Breakdown } from '@fuel-fleet/domain/insights';
import type { Decimal, Money } from '@fuel-fleet/domain/money';
import type { Generated } from 'kysely';
import type { FleetTables } from './fleet.ts';

export interface InsightTables {
  customerPrices: FleetTables['rates'];
  expenses: {
    orgId: string;
    id: Generated<string>;
    truckId: string | null;
    category: string;
    amount: Money;
    date: LocalDate;
    notes: string | null;
    receiptPath: string | null;
    repairRequestId: string | null;
  };
  incomeSummaries: {
    orgId: string;
    monthStart: LocalDate;
    breakdown: Breakdown | 'totals';
    key: string;
    loadCount: number;
    pricedLoadCount: number;
    litres: Decimal;
    driverPay: Money;
    billedAmount: Money | null;
    unpricedPay: Money | null;
  };
}
