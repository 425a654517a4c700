import type { Instant } from '@fuel-fleet/domain/calendar';
import type { SystemScope, TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

export async function insertSocketLease(
  { transaction, orgId }: TenantScope,
  userId: string,
  expiresAt: Instant,
): Promise<string> {
  const { id } = await transaction
    .insertInto('socketLeases')
    .values({ orgId, userId, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deleteSocketLease({ transaction, orgId }: TenantScope, id: string): Promise<void> {
  await transaction.deleteFrom('socketLeases').where('orgId', '=', orgId).where('id', '=', id).execute();
}

export async function listConnectedUserIds(
  { transaction, orgId }: TenantScope,
  userIds: string[],
  now: Instant,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('socketLeases')
    .select('userId')
    .where('orgId', '=', orgId)
    .where(matchAny('userId', userIds))
    .where('expiresAt', '>', now)
    .execute();
  return rows.map((row) => row.userId);
}

export async function extendSocketLeases(
  { transaction }: SystemScope,
  ids: string[],
  expiresAt: Instant,
): Promise<void> {
  await transaction.updateTable('socketLeases').set({ expiresAt }).where(matchAny('id', ids)).execute();
}

export async function deleteExpiredSocketLeases({ transaction }: SystemScope, expiredBefore: Instant): Promise<void> {
  await transaction.deleteFrom('socketLeases').where('expiresAt', '<', expiredBefore).execute();
}
