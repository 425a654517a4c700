import type { RecordReference, RecordType } from '@fuel-fleet/domain/records';
import { sql } from 'kysely';
import type { TenantScope } from '../../../database/database.ts';
import { matchAny } from '../../../database/expressions.ts';

/** Includes records that have since been deleted, or that the user may no longer read. */
export function listPersonalRecordReferences(
  { transaction, orgId }: TenantScope,
  userId: string,
): Promise<RecordReference[]> {
  return transaction
    .selectFrom('syncChanges')
    .select(['recordType as type', 'recordId as id'])
    .where('orgId', '=', orgId)
    .where('channel', 'in', [`user::${userId}`, `driver::${userId}`])
    .unionAll(
      transaction
        .selectFrom('loads')
        .select([sql.lit<RecordType>('load').as('type'), 'id'])
        .where('orgId', '=', orgId)
        .where('driverId', '=', userId),
    )
    .execute();
}

export function listRecordFileReferences(
  { transaction, orgId }: TenantScope,
  recordIds: string[],
): Promise<(RecordReference & { fileId: string })[]> {
  return transaction
    .selectFrom('fileReferences')
    .select(['recordType as type', 'recordId as id', 'fileId'])
    .where('orgId', '=', orgId)
    .where(matchAny('recordId', recordIds))
    .execute();
}

export function listSignIns({ transaction, orgId }: TenantScope, userId: string): Promise<object[]> {
  return transaction
    .selectFrom('sessions')
    .select(['deviceName', 'createdAt', 'lastUsedAt', 'revokedAt'])
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

export function listConsents({ transaction, orgId }: TenantScope, userId: string): Promise<object[]> {
  return transaction
    .selectFrom('privacyConsents')
    .select(['noticeVersion', 'acceptedAt'])
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .orderBy('noticeVersion')
    .execute();
}

/** Omits `details`, which can hold a billed amount or another member's pay. */
export function listActions({ transaction, orgId }: TenantScope, userId: string): Promise<object[]> {
  return transaction
    .selectFrom('auditEntries')
    .select(['createdAt', 'action', 'recordType', 'recordId'])
    .where('orgId', '=', orgId)
    .where('actorId', '=', userId)
    .orderBy('id')
    .execute();
}
