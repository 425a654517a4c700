import type { Instant } from '@fuel-fleet/domain/calendar';
import type { RecordReference, RecordType } from '@fuel-fleet/domain/records';
import { sql, type Selectable } from 'kysely';
import { buildBulkInsert } from '../../database/bulk-insert.ts';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

export type StoredFile = Selectable<Tables['files']>;

export async function listFiles({ transaction, orgId }: TenantScope, ids: string[]): Promise<StoredFile[]> {
  if (ids.length === 0) {
    return [];
  }
  return transaction.selectFrom('files').selectAll().where('orgId', '=', orgId).where(matchAny('id', ids)).execute();
}

export async function listMissingFileIds({ transaction, orgId }: TenantScope, ids: string[]): Promise<string[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await transaction
    .selectFrom('files')
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .where('uploadedAt', 'is', null)
    .execute();
  return rows.map((row) => row.id);
}

/** Returns the ids that had no owner. An id that has one, in any organisation, keeps it. */
export async function insertFileClaims(
  { transaction, orgId }: TenantScope,
  ownerId: string,
  ids: string[],
  now: Instant,
): Promise<string[]> {
  if (ids.length === 0) {
    return [];
  }
  const { rows } = await sql<{ id: string }>`
    insert into files (id, org_id, owner_id, claimed_at)
    select unnest(${ids}::uuid[]), ${orgId}, ${ownerId}, ${now}
    on conflict (id) do nothing
    returning id
  `.execute(transaction);
  return rows.map((row) => row.id);
}

/** Restarts the retention period of each file, and returns the files. */
export async function renewFileClaims({ transaction, orgId }: TenantScope, ids: string[]): Promise<StoredFile[]> {
  if (ids.length === 0) {
    return [];
  }
  const isNamed = sql`org_id = ${orgId} and ${matchAny('id', ids)}`;
  const { rows } = await sql<StoredFile>`
    with renewed_files as (update files set unreferenced_at = null where ${isNamed} and unreferenced_at is not null)
    select * from files where ${isNamed}
  `.execute(transaction);
  return rows;
}

export async function markFileUploaded(
  { transaction, orgId }: TenantScope,
  id: string,
  values: Pick<StoredFile, 'uploadedAt' | 'contentHash' | 'contentType'>,
): Promise<void> {
  await transaction.updateTable('files').set(values).where('orgId', '=', orgId).where('id', '=', id).execute();
}

export function listFileReferences({ transaction, orgId }: TenantScope, fileId: string): Promise<RecordReference[]> {
  return transaction
    .selectFrom('fileReferences')
    .select(['recordType as type', 'recordId as id'])
    .where('orgId', '=', orgId)
    .where('fileId', '=', fileId)
    .execute();
}

export async function deleteFileReferences(
  { transaction, orgId }: TenantScope,
  recordType: RecordType,
  recordIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('fileReferences')
    .where('orgId', '=', orgId)
    .where('recordType', '=', recordType)
    .where(matchAny('recordId', recordIds))
    .execute();
}

export async function insertFileReferences(
  scope: TenantScope,
  references: { recordType: RecordType; recordId: string; fileId: string }[],
): Promise<void> {
  if (references.length === 0) {
    return;
  }
  const rows = references.map((reference) => ({ orgId: scope.orgId, ...reference }));
  await buildBulkInsert(scope, 'fileReferences', rows).execute();
}
