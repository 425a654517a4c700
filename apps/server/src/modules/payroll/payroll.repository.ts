import type { Money } from '@fuel-fleet/domain/money';
import type { PayrollQuery } from '@fuel-fleet/domain/payroll';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/database.ts';

export interface DriverLoadTotal {
  driverId: string;
  loadCount: number;
  loadTotal: Money;
}

export function listDriverLoadTotals(
  { transaction, orgId }: TenantScope,
  { weekStart, driverId }: PayrollQuery,
): Promise<DriverLoadTotal[]> {
  const query = transaction
    .selectFrom('loads')
    .select(['driverId', sql<number>`count(*)::integer`.as('loadCount'), sql<Money>`sum(pay_amount)`.as('loadTotal')])
    .where('orgId', '=', orgId)
    .where('payWeekStart', '=', weekStart)
    .where('status', '=', 'approved')
    .groupBy('driverId');
  return (driverId === undefined ? query : query.where('driverId', '=', driverId)).execute();
}
