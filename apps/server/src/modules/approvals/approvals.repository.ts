import { NO_ACCESSORIAL_PRICES, type AccessorialPrices } from '@fuel-fleet/domain/accessorials';
import type { RateRecord, Route } from '@fuel-fleet/domain/rates';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

/** Lists every rate version between the terminals and the stations of `routes`. */
export async function listCandidateRates({ transaction, orgId }: TenantScope, routes: Route[]): Promise<RateRecord[]> {
  const stationIds = routes.map((route) => route.stationId);
  const terminalIds = routes.map((route) => route.terminalId);
  const rows = await transaction
    .selectFrom('rates')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('stationId', stationIds))
    .where(matchAny('terminalId', terminalIds))
    .execute();
  return rows.map((row) => ({ type: 'rate', ...row }));
}

export async function getStoredAccessorialPrices({ transaction, orgId }: TenantScope): Promise<AccessorialPrices> {
  const prices = await transaction
    .selectFrom('accessorialPrices')
    .select(['waitTimeHourlyAmount', 'freeWaitMinutes', 'splitDropAmount'])
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return prices ?? NO_ACCESSORIAL_PRICES;
}

export async function upsertAccessorialPrices(
  { transaction, orgId }: TenantScope,
  prices: AccessorialPrices,
): Promise<void> {
  await transaction
    .insertInto('accessorialPrices')
    .values({ ...prices, orgId })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(prices))
    .execute();
}
