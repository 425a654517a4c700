import type { Instant } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../database/database.ts';

export async function findLastSyncedAt(
  { transaction, orgId }: TenantScope,
  userId: string,
): Promise<Instant | undefined> {
  const row = await transaction
    .selectFrom('memberSyncs')
    .select('syncedAt')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.syncedAt;
}

export async function upsertMemberSync(
  { transaction, orgId }: TenantScope,
  userId: string,
  syncedAt: Instant,
): Promise<void> {
  await transaction
    .insertInto('memberSyncs')
    .values({ orgId, userId, syncedAt })
    .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet({ syncedAt }))
    .execute();
}
