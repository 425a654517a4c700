import type { AccountStatus, PrivacyConsent } from '@fuel-fleet/domain/privacy';
import type { TenantScope } from '../../database/database.ts';

/** A repeated consent keeps its first time. */
export async function insertConsent(
  { transaction, orgId }: TenantScope,
  userId: string,
  consent: PrivacyConsent,
): Promise<void> {
  await transaction
    .insertInto('privacyConsents')
    .values({ orgId, userId, ...consent })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function fetchAccountStatus({ transaction, orgId }: TenantScope, userId: string): Promise<AccountStatus> {
  const { passwordHash, noticeVersion, acceptedAt } = await transaction
    .selectFrom('users')
    .leftJoin('privacyConsents', 'privacyConsents.userId', 'users.id')
    .select(['passwordHash', 'noticeVersion', 'acceptedAt'])
    .where('users.orgId', '=', orgId)
    .where('users.id', '=', userId)
    .orderBy('noticeVersion', 'desc')
    .executeTakeFirstOrThrow();
  return {
    hasPassword: passwordHash !== null,
    consent: noticeVersion === null || acceptedAt === null ? null : { noticeVersion, acceptedAt },
  };
}
