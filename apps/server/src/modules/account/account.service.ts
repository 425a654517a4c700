import type { AccountStatus } from '@fuel-fleet/domain/privacy';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { fetchAccountStatus, insertConsent } from './account.repository.ts';

export function getAccountStatus({ database }: Dependencies, { orgId, userId }: Caller): Promise<AccountStatus> {
  return database.runTenantQuery(orgId, (scope) => fetchAccountStatus(scope, userId));
}

export function recordConsent(
  { database, clock }: Dependencies,
  { orgId, userId }: Caller,
  noticeVersion: number,
): Promise<AccountStatus> {
  return database.runUnlockedTenantTransaction(orgId, async (scope) => {
    await insertConsent(scope, userId, { noticeVersion, acceptedAt: clock.getNow() });
    return fetchAccountStatus(scope, userId);
  });
}
