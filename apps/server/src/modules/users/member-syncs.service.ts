import { countMillisecondsBetween, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import type { MemberSyncStatus } from '@fuel-fleet/domain/members';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { findMemberSync, upsertMemberSync, type MemberSync } from './member-syncs.repository.ts';
import { getUser } from './users.repository.ts';

const SYNC_TIME_RESOLUTION_MS = 5 * MINUTE_MS;

/**
 * Writes when `language` changes, and otherwise at most once per `SYNC_TIME_RESOLUTION_MS`, so most pulls only read.
 * Takes no organisation lock.
 */
export async function recordMemberSync(
  { database, clock }: Dependencies,
  { orgId, userId }: Caller,
  lastSync: MemberSync | undefined,
  language: Language | undefined,
): Promise<void> {
  const now = clock.getNow();
  const isStale = lastSync === undefined || countMillisecondsBetween(lastSync.syncedAt, now) >= SYNC_TIME_RESOLUTION_MS;
  const hasLanguageChanged = language !== undefined && language !== lastSync?.language;
  if (isStale || hasLanguageChanged) {
    await database.runUnlockedTenantTransaction(orgId, (scope) => upsertMemberSync(scope, userId, now, language));
  }
}

export function getMemberSyncStatus(
  { database }: Dependencies,
  caller: Caller,
  userId: string,
): Promise<MemberSyncStatus> {
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const member = await getUser(scope, userId);
    return { lastSyncedAt: (await findMemberSync(scope, member.id))?.syncedAt ?? null };
  });
}
