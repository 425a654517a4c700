import type { SignedInDevice } from '@fuel-fleet/domain/auth';
import type { Instant } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Caller } from '../../http/caller.ts';

/** The caller's valid sessions: the current one, then the most recently used. */
export async function listCallerSessions(
  { transaction, orgId }: TenantScope,
  caller: Caller,
  now: Instant,
): Promise<SignedInDevice[]> {
  return transaction
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
    .select((builder) => builder('id', '=', caller.sessionId).$castTo<boolean>().as('isCurrent'))
    .where('orgId', '=', orgId)
    .where('userId', '=', caller.userId)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', now)
    .orderBy('isCurrent', 'desc')
    .orderBy('lastUsedAt', 'desc')
    .execute();
}

/** After the commit, publish a `sessions_ended` event so that the sessions' sockets close. */
export async function revokeSessions({ transaction, orgId }: TenantScope, ids: string[], now: Instant): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ revokedAt: now })
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
}
