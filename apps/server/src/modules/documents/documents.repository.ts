import type { DocumentOwner } from '@fuel-fleet/domain/documents';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

export type StoredDocument = Selectable<Tables['complianceDocs']>;

export interface StoredOwner extends DocumentOwner {
  /** A driver's full name or a truck's unit number. */
  name: string;
  active: boolean;
}

const OWNER_COLUMNS = { driver: 'userId', truck: 'truckId' } as const;

function selectDocuments({
  transaction,
  orgId,
}: TenantScope): SelectQueryBuilder<Tables, 'complianceDocs', StoredDocument> {
  return transaction.selectFrom('complianceDocs').selectAll().where('orgId', '=', orgId);
}

/** Includes deleted documents. */
export function listStoredDocuments(scope: TenantScope, ids: string[]): Promise<StoredDocument[]> {
  return selectDocuments(scope).where(matchAny('id', ids)).execute();
}

/** Includes replaced documents. Lists the whole organisation when `owner` is omitted. */
export function listOwnerDocuments(scope: TenantScope, owner?: DocumentOwner): Promise<StoredDocument[]> {
  const query = selectDocuments(scope).where('isDeleted', '=', false);
  return (owner === undefined ? query : query.where(OWNER_COLUMNS[owner.kind], '=', owner.id)).execute();
}

export function listCurrentStoredDocuments(scope: TenantScope): Promise<StoredDocument[]> {
  return selectDocuments(scope).where('isCurrent', '=', true).execute();
}

export async function insertDocuments({ transaction }: TenantScope, documents: StoredDocument[]): Promise<void> {
  await transaction.insertInto('complianceDocs').values(documents).execute();
}

export async function updateDocument(
  { transaction, orgId }: TenantScope,
  id: string,
  values: Partial<StoredDocument>,
): Promise<void> {
  await transaction.updateTable('complianceDocs').set(values).where('orgId', '=', orgId).where('id', '=', id).execute();
}

/** Writes only the rows whose flag changes, so that phones do not pull the rest again. */
export async function setCurrentDocumentIds(
  { transaction, orgId }: TenantScope,
  owner: DocumentOwner,
  ids: string[],
): Promise<void> {
  await transaction
    .updateTable('complianceDocs')
    .set({ isCurrent: matchAny('id', ids) })
    .where('orgId', '=', orgId)
    .where(OWNER_COLUMNS[owner.kind], '=', owner.id)
    .where('isCurrent', '<>', (builder) => builder.parens(matchAny('id', ids)))
    .execute();
}

/** Lists drivers, then trucks, each by name. Includes deactivated and archived ones. */
export async function listDocumentOwners({ transaction, orgId }: TenantScope): Promise<StoredOwner[]> {
  const { rows } = await sql<StoredOwner>`
    select 'driver' as kind, id, full_name as name, active from users where org_id = ${orgId} and role = 'driver'
    union all
    select 'truck', id, unit_number, active from trucks where org_id = ${orgId}
    order by kind, name, id
  `.execute(transaction);
  return rows;
}
