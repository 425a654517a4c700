import { addWeeks, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import type {
  Breakdown,
  IncomeFilter,
  IncomeGroup,
  IncomeLoadQuery,
  Period,
  WeeklyIncome,
} from '@fuel-fleet/domain/insights';
import { ZERO_MONEY, type Money } from '@fuel-fleet/domain/money';
import { buildPage, type Page } from '@fuel-fleet/domain/paging';
import { sql, type RawBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { selectPageRows } from '../../database/paging.ts';
import { STORED_LOAD_COLUMNS, type StoredLoad } from '../loads/loads.repository.ts';

// The aggregates read only columns of the index `loads_income`. An approved load's `updated_at` is its approval time.

export type IncomeGroupRow = IncomeGroup & { breakdown: Breakdown | 'totals' };

const EXACT_FILTER_FIELDS = ['driverId', 'truckId', 'terminalId', 'stationId'] as const;
const INCOME = sql<Money>`sum(coalesce(billed_amount, pay_amount))`.as('income');

function matchIncomeLoads(orgId: string, filter: IncomeFilter): RawBuilder<boolean> {
  const { firstWeekStart, lastWeekStart, companyId, hasCustomerPrice } = filter;
  const conditions = [
    sql`org_id = ${orgId} and status = 'approved' and pay_week_start between ${firstWeekStart} and ${lastWeekStart}`,
  ];
  for (const field of EXACT_FILTER_FIELDS) {
    if (filter[field] !== undefined) {
      conditions.push(sql`${sql.ref(field)} = ${filter[field]}`);
    }
  }
  if (companyId !== undefined) {
    conditions.push(
      sql`station_id = any(array(select id from stations where org_id = ${orgId} and company_id = ${companyId}))`,
    );
  }
  if (hasCustomerPrice !== undefined) {
    conditions.push(sql`(billed_amount is not null) = ${hasCustomerPrice}`);
  }
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}

/** Reads the loads once. Companies are then added up from the routes, and the totals from the weeks. */
export async function listIncomeGroups(
  { transaction, orgId }: TenantScope,
  filter: IncomeFilter,
): Promise<IncomeGroupRow[]> {
  const { rows } = await sql<IncomeGroupRow>`
    with subtotals as (
      select
        pay_week_start, driver_id, truck_id, terminal_id, station_id,
        count(*) as load_count,
        count(billed_amount) as priced_load_count,
        sum(litres) as litres,
        sum(billed_amount) as billed_amount,
        coalesce(sum(pay_amount) filter (where billed_amount is not null), 0) as priced_pay,
        coalesce(sum(pay_amount) filter (where billed_amount is null), 0) as unpriced_pay
      from loads
      where ${matchIncomeLoads(orgId, filter)}
      group by grouping sets (pay_week_start, driver_id, truck_id, (terminal_id, station_id))
    )
    select
      breakdown,
      key,
      sum(load_count)::integer as load_count,
      sum(load_count - priced_load_count)::integer as unpriced_load_count,
      sum(litres)::double precision as litres,
      sum(coalesce(billed_amount, 0) + unpriced_pay) as income,
      sum(priced_pay + unpriced_pay) as driver_pay,
      sum(billed_amount) as billed_amount,
      sum(billed_amount - priced_pay) as margin
    from subtotals, lateral (values
      ('totals', case when pay_week_start is not null then '' end),
      ('weeks', to_char(pay_week_start, 'YYYY-MM-DD')),
      ('drivers', driver_id::text),
      ('trucks', truck_id::text),
      ('routes', terminal_id || ':' || station_id),
      ('companies', (select company_id::text from stations where org_id = ${orgId} and id = station_id))
    ) as group_keys (breakdown, key)
    where key is not null
    group by breakdown, key
    order by income desc, key
  `.execute(transaction);
  return rows;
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
