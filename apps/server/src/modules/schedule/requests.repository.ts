import type { Selectable } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

export type StoredRequest = Selectable<Tables['scheduleRequests']>;

/** Includes withdrawn requests. */
export function listStoredRequests({ transaction, orgId }: TenantScope, ids: string[]): Promise<StoredRequest[]> {
  return transaction
    .selectFrom('scheduleRequests')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
}

export async function upsertRequest(
  { transaction, orgId }: TenantScope,
  request: Omit<StoredRequest, 'orgId'>,
): Promise<void> {
  await transaction
    .insertInto('scheduleRequests')
    .values({ ...request, orgId })
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(request))
    .execute();
}

/** Denies the pending requests that `driverId` made or is named in, and returns them. */
export function denyPendingRequests({ transaction, orgId }: TenantScope, driverId: string): Promise<StoredRequest[]> {
  return transaction
    .updateTable('scheduleRequests')
    .set({ status: 'denied' })
    .where('orgId', '=', orgId)
    .where('status', '=', 'pending')
    .where('isWithdrawn', '=', false)
    .where((builder) => builder.or({ driverId, swapWithId: driverId }))
    .returningAll()
    .execute();
}
