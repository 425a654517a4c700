import type { AuditEntry, AuditQuery } from '@fuel-fleet/domain/audit';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { buildPage, type Page } from '@fuel-fleet/domain/paging';
import type { SelectQueryBuilder } from 'kysely';
import { buildBulkInsert } from '../../database/bulk-insert.ts';
import type { TenantScope } from '../../database/database.ts';
import { selectPageRows } from '../../database/paging.ts';
import type { Tables } from '../../database/tables.ts';

export interface NewAuditEntry {
  actorId: string;
  recordType: string;
  recordId: string;
  action: string;
  /** The values that the change set. */
  details: object;
  createdAt: Instant;
}

export async function insertAuditEntries(scope: TenantScope, entries: NewAuditEntry[]): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const rows = entries.map((entry) => ({ orgId: scope.orgId, ...entry }));
  await buildBulkInsert(scope, 'auditEntries', rows).execute();
}

function selectAuditEntries({
  transaction,
  orgId,
}: TenantScope): SelectQueryBuilder<Tables, 'auditEntries', AuditEntry> {
  return transaction
    .selectFrom('auditEntries')
    .select(['id', 'actorId', 'recordType', 'recordId', 'action', 'details', 'createdAt'])
    .select(({ selectFrom }) => [
      selectFrom('users')
        .select('fullName')
        .where('users.orgId', '=', orgId)
        .whereRef('users.id', '=', 'actorId')
        .as('actorName'),
      selectFrom('loads')
        .select('bolNumber')
        .where('recordType', '=', 'load')
        .where('loads.orgId', '=', orgId)
        .whereRef('loads.id', '=', 'recordId')
        .as('bolNumber'),
    ])
    .where('orgId', '=', orgId);
}

export async function getAuditPage(
  scope: TenantScope,
  { recordType, ...paging }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const allEntries = selectAuditEntries(scope);
  const query = recordType === undefined ? allEntries : allEntries.where('recordType', '=', recordType);
  const rows = await selectPageRows(query, { time: 'createdAt', id: 'id' }, paging).execute();
  return buildPage(rows, paging.limit, (entry) => entry.createdAt);
}

export function listLoadAuditEntries(scope: TenantScope, loadId: string): Promise<AuditEntry[]> {
  return selectAuditEntries(scope)
    .where('recordType', '=', 'load')
    .where('recordId', '=', loadId)
    .orderBy('id')
    .execute();
}
