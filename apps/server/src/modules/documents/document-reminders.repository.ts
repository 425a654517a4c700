import type { Instant } from '@fuel-fleet/domain/calendar';
import type { DocumentRequestRecord } from '@fuel-fleet/domain/documents';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

export type Reminder = Omit<Tables['documentReminders'], 'orgId'>;

/** Returns the document ids of those `reminders` that were not recorded before. */
export async function insertNewReminders(
  { transaction, orgId }: TenantScope,
  reminders: Reminder[],
): Promise<Set<string>> {
  if (reminders.length === 0) {
    return new Set();
  }
  const rows = await transaction
    .insertInto('documentReminders')
    .values(reminders.map((reminder) => ({ ...reminder, orgId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('documentId')
    .execute();
  return new Set(rows.map((row) => row.documentId));
}

export async function upsertDocumentRequests(
  { transaction, orgId }: TenantScope,
  driverIds: string[],
  requestedAt: Instant,
): Promise<void> {
  if (driverIds.length === 0) {
    return;
  }
  await transaction
    .insertInto('documentRequests')
    .values(driverIds.map((id) => ({ orgId, id, requestedAt })))
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet({ requestedAt }))
    .execute();
}

export async function listDocumentRequests(
  { transaction, orgId }: TenantScope,
  driverIds: string[],
): Promise<DocumentRequestRecord[]> {
  const rows = await transaction
    .selectFrom('documentRequests')
    .select(['id', 'orgId', 'requestedAt'])
    .where('orgId', '=', orgId)
    .where(matchAny('id', driverIds))
    .execute();
  return rows.map((row) => ({ type: 'document_request', ...row }));
}
