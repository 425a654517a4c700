import type { Instant } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../database/database.ts';

/** A revoked session stays until it expires, so that a deactivated user's phone can still learn why it is refused. */
export async function deleteExpiredSessions({ transaction, orgId }: TenantScope, now: Instant): Promise<void> {
  await transaction.deleteFrom('sessions').where('orgId', '=', orgId).where('expiresAt', '<=', now).execute();
}

export async function deleteExpiredInvites({ transaction, orgId }: TenantScope, now: Instant): Promise<void> {
  await transaction
    .deleteFrom('invites')
    .where('orgId', '=', orgId)
    .where('usedBy', 'is', null)
    .where('expiresAt', '<=', now)
    .execute();
}
