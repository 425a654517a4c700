import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { listPeriodWeeks, type Breakdown, type IncomeGroup, type Period } from '@fuel-fleet/domain/insights';
import { sql, type RawBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import { INCOME_TOTAL_COLUMNS, LOAD_SUM_COLUMNS } from './income.repository.ts';
import { getMonthStart, listMonthWeeks, listWholeMonths } from './summary-months.ts';

// A summary holds the sums of every group over the pay weeks that start in one month. It is either exact or absent:
// a decision that changes a month's income deletes its summary, and weeks without one are read from the loads.

export type IncomeGroupRow = IncomeGroup & { breakdown: Breakdown | 'totals' };

const SUMMARY_COLUMNS = sql`breakdown, key, load_count, priced_load_count, litres, driver_pay, billed_amount, unpriced_pay`;

/** Holds the hash table of 25,000 routes, which PostgreSQL's default of 4 MB would move to disk. */
const AGGREGATION_MEMORY = '32MB';

/** Reads the loads once. A company gets a row for each of its routes, and the totals one for each week. */
function selectGroupSums(orgId: string, weekStarts: LocalDate[]): RawBuilder<unknown> {
  return sql`
    select ${SUMMARY_COLUMNS}
    from (
      select pay_week_start, driver_id, truck_id, terminal_id, station_id, company_id, ${LOAD_SUM_COLUMNS}
      from loads
      where org_id = ${orgId} and status = 'approved' and pay_week_start = any(${weekStarts})
      group by grouping sets (pay_week_start, driver_id, truck_id, (terminal_id, station_id, company_id))
    ) as sums, lateral (values
      ('totals', case when pay_week_start is not null then '' end),
      ('weeks', to_char(pay_week_start, 'YYYY-MM-DD')),
      ('drivers', driver_id::text),
      ('trucks', truck_id::text),
      ('routes', terminal_id || ':' || station_id),
      ('companies', company_id::text)
    ) as group_keys (breakdown, key)
    where key is not null
  `;
}

/** Adds up the rows of each group. `groupSums` and the result both have `SUMMARY_COLUMNS`. */
function mergeGroupSums(groupSums: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select
      breakdown,
      key,
      sum(load_count)::integer as load_count,
      sum(priced_load_count)::integer as priced_load_count,
      sum(litres) as litres,
      sum(driver_pay) as driver_pay,
      sum(billed_amount) as billed_amount,
      sum(unpriced_pay) as unpriced_pay
    from (${groupSums}) as group_sums
    group by breakdown, key
  `;
}

/** Returns those of `monthStarts` that have a summary. */
export async function listSummarizedMonths(
  { transaction, orgId }: TenantScope,
  monthStarts: LocalDate[],
): Promise<LocalDate[]> {
  const rows = await transaction
    .selectFrom('incomeSummaries')
    .select('monthStart')
    .where('orgId', '=', orgId)
    .where(matchAny('monthStart', monthStarts, 'date'))
    .where('breakdown', '=', 'totals')
    .execute();
  return rows.map((row) => row.monthStart);
}

export async function listIncomeGroups(scope: TenantScope, period: Period): Promise<IncomeGroupRow[]> {
  const { transaction, orgId } = scope;
  const summarizedMonths = await listSummarizedMonths(scope, listWholeMonths(period));
  const remainingWeeks = listPeriodWeeks(period).filter((week) => !summarizedMonths.includes(getMonthStart(week)));
  const sums = mergeGroupSums(sql`
    select ${SUMMARY_COLUMNS} from income_summaries where org_id = ${orgId} and month_start = any(${summarizedMonths})
    union all ${selectGroupSums(orgId, remainingWeeks)}
  `);
  await sql`select set_config('work_mem', ${AGGREGATION_MEMORY}, true)`.execute(transaction);
  const { rows } = await sql<IncomeGroupRow>`
    select breakdown, key, ${INCOME_TOTAL_COLUMNS} from (${sums}) as sums order by income desc, key
  `.execute(transaction);
  return rows;
}

/** Needs the organisation's lock, so that no decision commits between reading the loads and storing their sums. */
export async function insertIncomeSummary({ transaction, orgId }: TenantScope, monthStart: LocalDate): Promise<void> {
  const sums = mergeGroupSums(selectGroupSums(orgId, listMonthWeeks(monthStart)));
  await sql`
    insert into income_summaries (org_id, month_start, ${SUMMARY_COLUMNS})
    select ${orgId}, ${monthStart}, ${SUMMARY_COLUMNS} from (${sums}) as sums
    on conflict do nothing
  `.execute(transaction);
}

export async function deleteIncomeSummaries(
  { transaction, orgId }: TenantScope,
  weekStarts: LocalDate[],
): Promise<void> {
  await transaction
    .deleteFrom('incomeSummaries')
    .where('orgId', '=', orgId)
    .where(matchAny('monthStart', weekStarts.map(getMonthStart), 'date'))
    .execute();
}
