import type { AuditEntry, AuditQuery, LoadAction, LoadHistoryEntry } from '@fuel-fleet/domain/audit';
import { pickLoadInput, type LoadInput } from '@fuel-fleet/domain/loads';
import type { Page } from '@fuel-fleet/domain/paging';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { getVisibleLoad } from '../loads/loads.service.ts';
import { getAuditPage, listLoadAuditEntries } from './audit.repository.ts';

/** Lists each field, so that a new audit detail never reaches a driver by accident. */
function toHistoryEntry({ id, actorName, createdAt, action, details }: AuditEntry): LoadHistoryEntry {
  const { reason, payAmount, payWeekStart }: Partial<LoadHistoryEntry> = details;
  const input = 'productLines' in details ? pickLoadInput(details as LoadInput) : undefined;
  return { id, actorName, createdAt, action: action as LoadAction, input, reason, payAmount, payWeekStart };
}

export function getAuditLog({ database }: Dependencies, caller: Caller, query: AuditQuery): Promise<Page<AuditEntry>> {
  return database.runTenantQuery(caller.orgId, (scope) => getAuditPage(scope, query));
}

/** Oldest first. A deleted load keeps its history. */
export function getLoadHistory(
  { database }: Dependencies,
  caller: Caller,
  loadId: string,
): Promise<{ entries: LoadHistoryEntry[] }> {
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const load = await getVisibleLoad(scope, caller, loadId, { includesDeleted: true });
    return { entries: (await listLoadAuditEntries(scope, load.id)).map(toHistoryEntry) };
  });
}
