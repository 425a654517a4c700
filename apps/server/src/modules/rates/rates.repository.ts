import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { RateRecord, Route } from '@fuel-fleet/domain/rates';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

export async function listRates({ transaction, orgId }: TenantScope, ids: string[]): Promise<RateRecord[]> {
  const rows = await transaction
    .selectFrom('rates')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
  return rows.map((row) => ({ type: 'rate', ...row }));
}

/** Lists every version of one route's rate. */
export async function listRouteRates({ transaction, orgId }: TenantScope, route: Route): Promise<RateRecord[]> {
  const rows = await transaction
    .selectFrom('rates')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('stationId', '=', route.stationId)
    .where('terminalId', '=', route.terminalId)
    .execute();
  return rows.map((row) => ({ type: 'rate', ...row }));
}

export async function upsertRate(
  { transaction, orgId }: TenantScope,
  rate: Omit<RateRecord, 'type' | 'id' | 'orgId'>,
): Promise<RateRecord> {
  const values = { ...rate, orgId, adjustments: JSON.stringify(rate.adjustments) };
  const row = await transaction
    .insertInto('rates')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'stationId', 'terminalId', 'effectiveFrom']).doUpdateSet(values),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return { type: 'rate', ...row };
}

/** Deletes the rates whose `column` has one of `values`, and returns them. */
export async function deleteRates(
  { transaction, orgId }: TenantScope,
  column: 'id' | 'terminalId' | 'stationId',
  values: string[],
): Promise<RateRecord[]> {
  const rows = await transaction
    .deleteFrom('rates')
    .where('orgId', '=', orgId)
    .where(matchAny(column, values))
    .returningAll()
    .execute();
  return rows.map((row) => ({ type: 'rate', ...row }));
}

export async function clearRateStartDate({ transaction, orgId }: TenantScope, id: string): Promise<void> {
  await transaction
    .updateTable('rates')
    .set({ effectiveFrom: null })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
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
