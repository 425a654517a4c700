import { normalizeBolNumber, type DuplicateBolQuery } from '@fuel-fleet/domain/loads';
import { sql, type Selectable } from 'kysely';
import { buildBulkInsert } from '../../database/bulk-insert.ts';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

type LoadRow = Selectable<Tables['loads']>;

export type StoredLoad = Omit<
  LoadRow,
  'litres' | 'normalizedBolNumber' | 'reversedBolNumber' | 'companyId' | 'syncSequence'
> & {
  litres: number;
};

const UNSYNCED_LOAD_COLUMNS = ['billedAmount', 'editSeriesId', 'editNumber', 'editedAt'] as const;

/** The part of a stored load from which its sync record is built. */
export type SyncedLoad = Omit<StoredLoad, (typeof UNSYNCED_LOAD_COLUMNS)[number]>;

export const SYNCED_LOAD_COLUMNS = [
  'orgId',
  'id',
  'driverId',
  'truckId',
  'terminalId',
  'stationId',
  'bolNumber',
  'product',
  sql<number>`litres::float8`.as('litres'),
  'productLines',
  'loadedAt',
  'localDate',
  'payWeekStart',
  'notes',
  'photoPaths',
  'missingFileIds',
  'accessorials',
  'accessorialAmounts',
  'status',
  'rejectReason',
  'payAmount',
  'payBreakdown',
  'entryFlags',
  'isDuplicateBol',
  'version',
  'updatedAt',
  'isDeleted',
] as const;

export const STORED_LOAD_COLUMNS = [...SYNCED_LOAD_COLUMNS, ...UNSYNCED_LOAD_COLUMNS] as const;

/** Includes deleted loads. */
export function listStoredLoads({ transaction, orgId }: TenantScope, ids: string[]): Promise<StoredLoad[]> {
  return transaction
    .selectFrom('loads')
    .select(STORED_LOAD_COLUMNS)
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
}

/** Cheaper than `upsertLoads`, which looks each id up first and also fires the update triggers. */
export async function insertLoads(scope: TenantScope, loads: StoredLoad[]): Promise<void> {
  if (loads.length > 0) {
    await buildBulkInsert(scope, 'loads', loads).execute();
  }
}

export async function upsertLoads(scope: TenantScope, loads: StoredLoad[]): Promise<void> {
  const [firstLoad] = loads;
  if (firstLoad === undefined) {
    return;
  }
  const replacedColumns = Object.fromEntries(
    Object.keys(firstLoad).map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  await buildBulkInsert(scope, 'loads', loads)
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(replacedColumns))
    .execute();
}

export async function markLoadPhotoUploaded(
  { transaction, orgId }: TenantScope,
  loadId: string,
  fileId: string,
): Promise<void> {
  await transaction
    .updateTable('loads')
    .set({ missingFileIds: sql`array_remove(missing_file_ids, ${fileId})` })
    .where('orgId', '=', orgId)
    .where('id', '=', loadId)
    .execute();
}

/** Recomputes `is_duplicate_bol` on every load that has one of `bolNumbers`. Returns the ids whose flag it inverted. */
export async function refreshDuplicateFlags(
  { transaction, orgId }: TenantScope,
  bolNumbers: string[],
): Promise<Set<string>> {
  const hasBolNumber = matchAny('normalizedBolNumber', bolNumbers.map(normalizeBolNumber), 'text');
  const { rows } = await sql<{ id: string }>`
    select id from (
      select id, is_duplicate_bol, count(*) over (partition by normalized_bol_number) > 1 as is_duplicate
      from loads
      where org_id = ${orgId} and ${hasBolNumber} and not is_deleted
    ) as matches
    where is_duplicate_bol <> is_duplicate
  `.execute(transaction);
  const outdatedIds = rows.map((row) => row.id);
  if (outdatedIds.length > 0) {
    await transaction
      .updateTable('loads')
      .set({ isDuplicateBol: sql`not is_duplicate_bol` })
      .where('orgId', '=', orgId)
      .where(matchAny('id', outdatedIds))
      .execute();
  }
  return new Set(outdatedIds);
}

export async function hasLoadWithBolNumber(
  { transaction, orgId }: TenantScope,
  query: DuplicateBolQuery,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('loads')
    .select('id')
    .where('orgId', '=', orgId)
    .where('normalizedBolNumber', '=', normalizeBolNumber(query.bolNumber))
    .where('isDeleted', '=', false)
    .where('id', 'is distinct from', query.excludedLoadId ?? null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
