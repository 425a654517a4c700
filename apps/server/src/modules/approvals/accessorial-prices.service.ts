import type { AccessorialPrices } from '@fuel-fleet/domain/accessorials';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { insertAuditEntries } from '../audit/audit.repository.ts';
import { getStoredAccessorialPrices, upsertAccessorialPrices } from './approvals.repository.ts';

export function getAccessorialPrices({ database }: Dependencies, caller: Caller): Promise<AccessorialPrices> {
  return database.runTenantQuery(caller.orgId, getStoredAccessorialPrices);
}

export function setAccessorialPrices(
  { database, clock }: Dependencies,
  caller: Caller,
  prices: AccessorialPrices,
): Promise<AccessorialPrices> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    await upsertAccessorialPrices(scope, prices);
    await insertAuditEntries(scope, [
      {
        actorId: caller.userId,
        recordType: 'accessorial_prices',
        recordId: caller.orgId,
        action: 'set',
        details: prices,
        createdAt: clock.getNow(),
      },
    ]);
    return prices;
  });
}
