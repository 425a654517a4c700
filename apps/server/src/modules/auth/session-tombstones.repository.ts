import type { Instant } from '@fuel-fleet/domain/calendar';
import type { SystemScope, TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

/** Needs a system transaction. Call it before the users' sessions are deleted. */
export async function insertSessionTombstones({ transaction, orgId }: TenantScope, userIds: string[]): Promise<void> {
  const columns = ['refreshTokenHash', 'expiresAt'] as const;
  const sessions = transaction
    .selectFrom('sessions')
    .select(columns)
    .where('orgId', '=', orgId)
    .where(matchAny('userId', userIds));
  await transaction.insertInto('sessionTombstones').columns(columns).expression(sessions).execute();
}

export async function hasSessionTombstone({ transaction }: SystemScope, refreshTokenHash: string): Promise<boolean> {
  const tombstone = await transaction
    .selectFrom('sessionTombstones')
    .select('expiresAt')
    .where('refreshTokenHash', '=', refreshTokenHash)
    .executeTakeFirst();
  return tombstone !== undefined;
}

export async function deleteExpiredSessionTombstones({ transaction }: SystemScope, now: Instant): Promise<void> {
  await transaction.deleteFrom('sessionTombstones').where('expiresAt', '<=', now).execute();
}
