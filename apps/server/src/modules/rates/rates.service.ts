import { getLocalDate } from '@fuel-fleet/domain/calendar';
import type { RateInput, RateRecord } from '@fuel-fleet/domain/rates';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { insertAuditEntries } from '../audit/audit.repository.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { listRouteRates, upsertRate } from './rates.repository.ts';

export function setRate({ database, clock }: Dependencies, caller: Caller, input: RateInput): Promise<RateRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const now = clock.getNow();
    const { timeZone } = await getOrganisation(scope);
    const isFirstRate = (await listRouteRates(scope, input)).length === 0;
    const effectiveFrom = isFirstRate ? null : (input.effectiveFrom ?? getLocalDate(now, timeZone));

    const values = { ...input, effectiveFrom };
    const rate = await upsertRate(scope, values);
    await insertAuditEntries(scope, [
      { actorId: caller.userId, recordType: 'rate', recordId: rate.id, action: 'set', details: values, createdAt: now },
    ]);
    return rate;
  });
}
