import type { PushSettingsRecord, PushType } from '@fuel-fleet/domain/push';
import type { SystemScope, TenantScope } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

export function findSessionPushToken(
  { transaction, orgId }: TenantScope,
  sessionId: string,
): Promise<{ token: string; userId: string; isUserActive: boolean } | undefined> {
  return transaction
    .selectFrom('pushTokens')
    .innerJoin('users', 'users.id', 'pushTokens.userId')
    .select(['token', 'userId', 'users.active as isUserActive'])
    .where('pushTokens.orgId', '=', orgId)
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
}

/** Takes the token from the session that had it, in whichever organisation. */
export async function upsertPushToken({ transaction }: SystemScope, values: Tables['pushTokens']): Promise<void> {
  await transaction
    .insertInto('pushTokens')
    .values(values)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(values))
    .execute();
}

export async function deletePushToken(
  { transaction, orgId }: TenantScope,
  column: 'token' | 'sessionId',
  value: string,
): Promise<void> {
  await transaction.deleteFrom('pushTokens').where('orgId', '=', orgId).where(column, '=', value).execute();
}

export async function findPushSettings(
  { transaction, orgId }: TenantScope,
  userId: string,
): Promise<PushSettingsRecord | undefined> {
  const row = await transaction
    .selectFrom('pushSettings')
    .select(['id', 'disabledTypes'])
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .executeTakeFirst();
  return row && { type: 'push_settings', ...row };
}

export async function upsertPushSettings(
  { transaction, orgId }: TenantScope,
  userId: string,
  disabledTypes: PushType[],
): Promise<void> {
  await transaction
    .insertInto('pushSettings')
    .values({ orgId, id: userId, disabledTypes })
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet({ disabledTypes }))
    .execute();
}
