import type { Instant } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../database/database.ts';

export interface NewAuditEntry {
  actorId: string;
  recordType: string;
  recordId: string;
  action: string;
  /** The values that the change set. */
  details: object;
  createdAt: Instant;
}

export async function insertAuditEntries({ transaction, orgId }: TenantScope, entries: NewAuditEntry[]): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  await transaction
    .insertInto('auditEntries')
    .values(entries.map((entry) => ({ ...entry, orgId, details: JSON.stringify(entry.details) })))
    .execute();
}
