import { countMillisecondsBetween, MINUTE_MS, type Instant } from '@fuel-fleet/domain/calendar';
import type { MemberSyncStatus } from '@fuel-fleet/domain/members';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { findLastSyncedAt, upsertMemberSync } from './member-syncs.repository.ts';
import { getUser } from './users.repository.ts';

const SYNC_TIME_RESOLUTION_MS = 5 * MINUTE_MS;

/** Writes at most once per `SYNC_TIME_RESOLUTION_MS`, and without the organisation lock, so most pulls only read. */
export async function recordMemberSync(
  { database, clock }: Dependencies,
  { orgId, userId }: Caller,
  lastSyncedAt: Instant | undefined,
): Promise<void> {
  const now = clock.getNow();
  if (lastSyncedAt === undefined || countMillisecondsBetween(lastSyncedAt, now) >= SYNC_TIME_RESOLUTION_MS) {
    await database.runUnlockedTenantTransaction(orgId, (scope) => upsertMemberSync(scope, userId, now));
  }
}

export function getMemberSyncStatus(
  { database }: Dependencies,
  caller: Caller,
  userId: string,
): Promise<MemberSyncStatus> {
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const member = await getUser(scope, userId);
    return { lastSyncedAt: (await findLastSyncedAt(scope, member.id)) ?? null };
  });
}
