import type { CategoryTotal, Period } from '@fuel-fleet/domain/insights';
import type { Money } from '@fuel-fleet/domain/money';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

function selectExpenseSum(
  { transaction, orgId }: TenantScope,
  period: Period,
): SelectQueryBuilder<Tables, 'expenses', { amount: Money }> {
  return transaction
    .selectFrom('expenses')
    .select(sql<Money>`sum(amount)`.as('amount'))
    .where('orgId', '=', orgId)
    .where('date', '>=', period.firstWeekStart)
    .where('date', '<=', getWeekEnd(period.lastWeekStart));
}

/** Returns one row for each spelling of a category. */
export function sumExpensesByCategory(scope: TenantScope, period: Period): Promise<CategoryTotal[]> {
  return selectExpenseSum(scope, period).select('category').groupBy('category').orderBy('category').execute();
}

export async function sumExpensesByTruck(scope: TenantScope, period: Period): Promise<Map<string, Money>> {
  const rows = await selectExpenseSum(scope, period)
    .select('truckId')
    .where('truckId', 'is not', null)
    .groupBy('truckId')
    .orderBy('amount', 'desc')
    .$narrowType<{ truckId: NotNull }>()
    .execute();
  return new Map(rows.map((row) => [row.truckId, row.amount]));
}

/** Returns the name of each member, truck, company, terminal and station, by id. */
export async function fetchRecordNames({ transaction, orgId }: TenantScope): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; name: string }>`
    select id, full_name as name from users where org_id = ${orgId}
    union all select id, unit_number from trucks where org_id = ${orgId}
    union all select id, name from companies where org_id = ${orgId}
    union all select id, name from terminals where org_id = ${orgId}
    union all select id, concat_ws(', ', name, address, city) from stations where org_id = ${orgId}
  `.execute(transaction);
  return new Map(rows.map((row) => [row.id, row.name]));
}
