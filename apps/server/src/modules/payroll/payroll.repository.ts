import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Money } from '@fuel-fleet/domain/money';
import type { LoadPayLine } from '@fuel-fleet/domain/pay-statements';
import type { PayrollQuery } from '@fuel-fleet/domain/payroll';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';

export interface DriverLoadTotal {
  driverId: string;
  loadCount: number;
  loadTotal: Money;
}

export interface WeeklyLoadCount {
  weekStart: LocalDate;
  loadCount: number;
}

const LOAD_COUNT = sql<number>`count(*)::integer`.as('loadCount');

/** Subqueries, because for an organisation without statistics the planner can turn joins into a cross product. */
const NAME_COLUMNS = [
  sql<string>`(select name from terminals where org_id = loads.org_id and id = terminal_id)`.as('terminalName'),
  sql<string>`(select name from stations where org_id = loads.org_id and id = station_id)`.as('stationName'),
  sql<string>`(select unit_number from trucks where org_id = loads.org_id and id = truck_id)`.as('unitNumber'),
];

/** Matches every driver when `driverId` is undefined. */
export function matchDriver(driverId: string | undefined): RawBuilder<boolean> {
  return driverId === undefined ? sql<boolean>`true` : sql<boolean>`driver_id = ${driverId}`;
}

function matchApprovedLoads(orgId: string, { weekStart, driverId }: PayrollQuery): RawBuilder<boolean> {
  return sql<boolean>`
    org_id = ${orgId} and pay_week_start = ${weekStart} and status = 'approved' and ${matchDriver(driverId)}
  `;
}

export function listDriverLoadTotals(
  { transaction, orgId }: TenantScope,
  query: PayrollQuery,
): Promise<DriverLoadTotal[]> {
  return transaction
    .selectFrom('loads')
    .select(['driverId', LOAD_COUNT, sql<Money>`sum(pay_amount)`.as('loadTotal')])
    .where(matchApprovedLoads(orgId, query))
    .groupBy('driverId')
    .execute();
}

export function listLoadPayLines(
  { transaction, orgId }: TenantScope,
  query: PayrollQuery,
): Promise<(LoadPayLine & { driverId: string })[]> {
  return transaction
    .selectFrom('loads')
    .select(['id', 'driverId', 'localDate', 'bolNumber', 'product', 'payBreakdown as pay'])
    .select(NAME_COLUMNS)
    .where(matchApprovedLoads(orgId, query))
    .orderBy('loadedAt')
    .orderBy('id')
    .$narrowType<{ pay: NotNull }>()
    .execute();
}

/** Counts the submitted loads of each week up to and including `weekStart`. */
export function listPendingLoadCounts(
  { transaction, orgId }: TenantScope,
  { weekStart, driverId }: PayrollQuery,
): Promise<WeeklyLoadCount[]> {
  return transaction
    .selectFrom('loads')
    .select(['payWeekStart as weekStart', LOAD_COUNT])
    .where('orgId', '=', orgId)
    .where('status', '=', 'submitted')
    .where('isDeleted', '=', false)
    .where('payWeekStart', '<=', weekStart)
    .where(matchDriver(driverId))
    .groupBy('payWeekStart')
    .execute();
}

/** Finds the first week with an approved load or an adjustment. A null `firstWeekStart` sets no lower bound. */
export async function findFirstWeekWithLines(
  { transaction, orgId }: TenantScope,
  firstWeekStart: LocalDate | null,
  lastWeekStart: LocalDate,
): Promise<LocalDate | undefined> {
  const isInRange = sql`between ${firstWeekStart ?? '-infinity'} and ${lastWeekStart}`;
  const { rows } = await sql<{ weekStart: LocalDate | null }>`
    select least(
      (select min(pay_week_start) from loads where org_id = ${orgId} and status = 'approved' and pay_week_start ${isInRange}),
      (select min(week_start) from pay_adjustments where org_id = ${orgId} and week_start ${isInRange})
    ) as week_start
  `.execute(transaction);
  return rows[0]?.weekStart ?? undefined;
}

export async function updateFirstOpenWeekStart(
  { transaction, orgId }: TenantScope,
  firstOpenWeekStart: LocalDate,
): Promise<void> {
  await transaction.updateTable('organisations').set({ firstOpenWeekStart }).where('id', '=', orgId).execute();
}
