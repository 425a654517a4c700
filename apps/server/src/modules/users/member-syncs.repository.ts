import type { Instant } from '@fuel-fleet/domain/calendar';
import { DEFAULT_LANGUAGE, type Language } from '@fuel-fleet/domain/language';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

export interface MemberSync {
  syncedAt: Instant;
  language: Language;
}

export function findMemberSync({ transaction, orgId }: TenantScope, userId: string): Promise<MemberSync | undefined> {
  return transaction
    .selectFrom('memberSyncs')
    .select(['syncedAt', 'language'])
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Keyed by user id. Omits a member who has never synced. */
export async function fetchMemberLanguages(
  { transaction, orgId }: TenantScope,
  userIds: string[],
): Promise<Map<string, Language>> {
  const rows = await transaction
    .selectFrom('memberSyncs')
    .select(['userId', 'language'])
    .where('orgId', '=', orgId)
    .where(matchAny('userId', userIds))
    .execute();
  return new Map(rows.map((row) => [row.userId, row.language]));
}

/** Returns the language of the active broker with `preferredEmail`, or else of the one who synced last. */
export async function getBrokerLanguage(
  { transaction, orgId }: TenantScope,
  preferredEmail?: string,
): Promise<Language> {
  const brokers = await transaction
    .selectFrom('memberSyncs')
    .innerJoin('users', 'users.id', 'memberSyncs.userId')
    .select(['email', 'language'])
    .where('memberSyncs.orgId', '=', orgId)
    .where('role', '=', 'broker')
    .where('active', '=', true)
    .orderBy('syncedAt', 'desc')
    .execute();
  const broker = brokers.find(({ email }) => email === preferredEmail) ?? brokers[0];
  return broker?.language ?? DEFAULT_LANGUAGE;
}

/** An undefined `language` keeps the stored one. */
export async function upsertMemberSync(
  { transaction, orgId }: TenantScope,
  userId: string,
  syncedAt: Instant,
  language?: Language,
): Promise<void> {
  await transaction
    .insertInto('memberSyncs')
    .values({ orgId, userId, syncedAt, language })
    .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet({ syncedAt, language }))
    .execute();
}
