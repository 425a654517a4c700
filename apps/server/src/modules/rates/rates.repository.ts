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
