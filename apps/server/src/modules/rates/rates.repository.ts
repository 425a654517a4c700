import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { RateType, RateVersion } from '@fuel-fleet/domain/customer-prices';
import type { Route } from '@fuel-fleet/domain/rates';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

type RateTable = 'rates' | 'customerPrices';

export type NewRateVersion = Omit<RateVersion, 'type' | 'id' | 'orgId' | 'replacedOn'>;

/** The two tables have the same columns. They are separate because drivers receive only one of them. */
export function getRateTable(type: RateType): RateTable {
  return type === 'rate' ? 'rates' : 'customerPrices';
}

function selectRates(
  { transaction, orgId }: TenantScope,
  type: RateType,
): SelectQueryBuilder<Tables, RateTable, Selectable<Tables[RateTable]>> {
  return transaction.selectFrom(getRateTable(type)).selectAll().where('orgId', '=', orgId);
}

export async function listRates<Type extends RateType>(
  scope: TenantScope,
  type: Type,
  ids: string[],
): Promise<RateVersion<Type>[]> {
  const rows = await selectRates(scope, type).where(matchAny('id', ids)).execute();
  return rows.map((row) => ({ type, ...row }));
}

export async function listAllRates(scope: TenantScope, type: RateType): Promise<RateVersion[]> {
  const rows = await selectRates(scope, type).orderBy('stationId').orderBy('terminalId').execute();
  return rows.map((row) => ({ type, ...row }));
}

/** Lists every version between any terminal and any station of `routes`. */
export async function listRouteRates<Type extends RateType>(
  scope: TenantScope,
  type: Type,
  routes: Route[],
): Promise<RateVersion<Type>[]> {
  const stationIds = routes.map((route) => route.stationId);
  const terminalIds = routes.map((route) => route.terminalId);
  const rows = await selectRates(scope, type)
    .where(matchAny('stationId', stationIds))
    .where(matchAny('terminalId', terminalIds))
    .execute();
  return rows.map((row) => ({ type, ...row }));
}

/** `rates` must not be empty, and must not repeat a route and start date. */
export async function upsertRates(
  { transaction, orgId }: TenantScope,
  type: RateType,
  rates: NewRateVersion[],
): Promise<RateVersion[]> {
  const rows = await transaction
    .insertInto(getRateTable(type))
    .values(rates.map((rate) => ({ ...rate, orgId, adjustments: JSON.stringify(rate.adjustments) })))
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'stationId', 'terminalId', 'effectiveFrom']).doUpdateSet(({ ref }) => ({
        basis: ref('excluded.basis'),
        amount: ref('excluded.amount'),
        adjustments: sql`excluded.adjustments`,
        replacedOn: null,
      })),
    )
    .returningAll()
    .execute();
  return rows.map((row) => ({ type, ...row }));
}

export async function upsertRate<Type extends RateType>(
  scope: TenantScope,
  type: Type,
  rate: NewRateVersion,
): Promise<RateVersion<Type>> {
  const [savedRate] = await upsertRates(scope, type, [rate]);
  return savedRate as RateVersion<Type>;
}

/** Deletes the versions whose `column` has one of `values`, and returns them. */
export async function deleteRates(
  { transaction, orgId }: TenantScope,
  type: RateType,
  column: 'id' | 'terminalId' | 'stationId',
  values: string[],
): Promise<RateVersion[]> {
  const rows = await transaction
    .deleteFrom(getRateTable(type))
    .where('orgId', '=', orgId)
    .where(matchAny(column, values))
    .returningAll()
    .execute();
  return rows.map((row) => ({ type, ...row }));
}

export async function clearRateDate(
  { transaction, orgId }: TenantScope,
  rate: RateVersion,
  column: 'effectiveFrom' | 'replacedOn',
): Promise<void> {
  await transaction
    .updateTable(getRateTable(rate.type))
    .set(column, null)
    .where('orgId', '=', orgId)
    .where('id', '=', rate.id)
    .execute();
}

/** Sets `replacedOn` on each version whose successor took effect before `date`. */
export async function markReplacedRates(
  { transaction, orgId }: TenantScope,
  type: RateType,
  date: LocalDate,
): Promise<void> {
  const table = sql.table(getRateTable(type));
  await sql`
    update ${table} as version set replaced_on = successor_start
    from (
      select id, lead(effective_from) over (partition by station_id, terminal_id order by effective_from nulls first)
      from ${table} where org_id = ${orgId} and replaced_on is null
    ) as unmarked (id, successor_start)
    where version.org_id = ${orgId} and version.id = unmarked.id and successor_start < ${date}
  `.execute(transaction);
}

export async function findEarliestSubmittedDate(
  { transaction, orgId }: TenantScope,
  route: Route,
): Promise<LocalDate | undefined> {
  const row = await transaction
    .selectFrom('loads')
    .select('localDate')
    .where('orgId', '=', orgId)
    .where('stationId', '=', route.stationId)
    .where('terminalId', '=', route.terminalId)
    .where('status', '=', 'submitted')
    .where('isDeleted', '=', false)
    .orderBy('localDate')
    .limit(1)
    .executeTakeFirst();
  return row?.localDate;
}
