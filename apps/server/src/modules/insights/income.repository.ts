import { addWeeks, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { IncomeFilter, IncomeLoadQuery, IncomeTotals, Period, WeeklyIncome } from '@fuel-fleet/domain/insights';
import { ZERO_MONEY, type Money } from '@fuel-fleet/domain/money';
import { buildPage, type Page } from '@fuel-fleet/domain/paging';
import { sql, type RawBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { selectPageRows } from '../../database/paging.ts';
import { STORED_LOAD_COLUMNS, type StoredLoad } from '../loads/loads.repository.ts';

// The aggregates read only columns of the index `loads_income`. An approved load's `updated_at` is its approval time.

/** Aggregates loads into sums that can be added up again. */
export const LOAD_SUM_COLUMNS = sql`
  count(*)::integer as load_count,
  count(billed_amount)::integer as priced_load_count,
  sum(litres) as litres,
  sum(pay_amount) as driver_pay,
  sum(billed_amount) as billed_amount,
  sum(pay_amount) filter (where billed_amount is null) as unpriced_pay
`;

/** Selects `IncomeTotals` from a row of `LOAD_SUM_COLUMNS`. */
export const INCOME_TOTAL_COLUMNS = sql`
  load_count,
  load_count - priced_load_count as unpriced_load_count,
  litres::double precision,
  coalesce(billed_amount, 0) + coalesce(unpriced_pay, 0) as income,
  driver_pay,
  billed_amount,
  billed_amount - (driver_pay - coalesce(unpriced_pay, 0)) as margin
`;

const EXACT_FILTER_FIELDS = ['driverId', 'truckId', 'companyId', 'terminalId', 'stationId'] as const;
const INCOME = sql<Money>`sum(coalesce(billed_amount, pay_amount))`.as('income');

function matchIncomeLoads(orgId: string, filter: IncomeFilter): RawBuilder<boolean> {
  const { firstWeekStart, lastWeekStart, hasCustomerPrice } = filter;
  const conditions = [
    sql`org_id = ${orgId} and status = 'approved' and pay_week_start between ${firstWeekStart} and ${lastWeekStart}`,
  ];
  for (const field of EXACT_FILTER_FIELDS) {
    if (filter[field] !== undefined) {
      conditions.push(sql`${sql.ref(field)} = ${filter[field]}`);
    }
  }
  if (hasCustomerPrice !== undefined) {
    conditions.push(sql`(billed_amount is not null) = ${hasCustomerPrice}`);
  }
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}

/** Returns undefined when no load matches `filter`. */
export async function findIncomeTotals(
  { transaction, orgId }: TenantScope,
  filter: IncomeFilter,
): Promise<IncomeTotals | undefined> {
  const { rows } = await sql<IncomeTotals>`
    select ${INCOME_TOTAL_COLUMNS}
    from (select ${LOAD_SUM_COLUMNS} from loads where ${matchIncomeLoads(orgId, filter)}) as sums
    where load_count > 0
  `.execute(transaction);
  return rows[0];
}

export async function findFirstIncomeWeekStart({ transaction, orgId }: TenantScope): Promise<LocalDate | undefined> {
  const row = await transaction
    .selectFrom('loads')
    .select('payWeekStart')
    .where('orgId', '=', orgId)
    .where('status', '=', 'approved')
    .orderBy('payWeekStart')
    .limit(1)
    .executeTakeFirst();
  return row?.payWeekStart;
}

/** With `approvedBy`, leaves out the loads that were approved later. */
export async function sumIncome(
  { transaction, orgId }: TenantScope,
  period: Period,
  approvedBy: Instant | undefined,
): Promise<Money> {
  const row = await transaction
    .selectFrom('loads')
    .select(INCOME)
    .where(matchIncomeLoads(orgId, period))
    .where('updatedAt', '<=', approvedBy ?? 'infinity')
    .executeTakeFirst();
  return row?.income ?? ZERO_MONEY;
}

/** `now` is in the period's last week. Each earlier week counts the loads approved by the same time of that week. */
export function listIncomeToDate(
  { transaction, orgId }: TenantScope,
  period: Period,
  now: Instant,
): Promise<WeeklyIncome[]> {
  const weekAge = sql`make_interval(days => ${period.lastWeekStart}::date - pay_week_start)`;
  return transaction
    .selectFrom('loads')
    .select(['payWeekStart as weekStart', INCOME])
    .where(matchIncomeLoads(orgId, period))
    .where(sql<boolean>`updated_at + ${weekAge} <= ${now}`)
    .groupBy('payWeekStart')
    .execute();
}

export async function getIncomeLoadPage(
  { transaction, orgId }: TenantScope,
  query: IncomeLoadQuery,
): Promise<Page<StoredLoad>> {
  const matchingLoads = transaction
    .selectFrom('loads')
    .select(STORED_LOAD_COLUMNS)
    .where(matchIncomeLoads(orgId, query))
    // No load is paid before its own week, so this bound only limits the index scan.
    .where('loadedAt', '<', addWeeks(query.lastWeekStart, 2));
  const rows = await selectPageRows(matchingLoads, { time: 'loadedAt', id: 'id' }, query).execute();
  return buildPage(rows, query.limit, (load) => load.loadedAt);
}
