import { NO_ACCESSORIAL_PRICES, type AccessorialPrices } from '@fuel-fleet/domain/accessorials';
import type { TenantScope } from '../../database/database.ts';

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
