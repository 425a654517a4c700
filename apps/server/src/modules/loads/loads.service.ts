import type { LoadSearchQuery } from '@fuel-fleet/domain/load-search';
import type { DuplicateBolQuery, LoadRecord } from '@fuel-fleet/domain/loads';
import type { Page } from '@fuel-fleet/domain/paging';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { NotFoundError } from '../../http/errors.ts';
import { isBrokerOrOwner } from '../sync/record-reader.ts';
import { toLoadRecord } from './load-records.ts';
import { listStoredDuplicates, searchStoredLoads } from './load-search.repository.ts';
import { hasLoadWithBolNumber, listStoredLoads, type StoredLoad } from './loads.repository.ts';

/** A load that the caller may not read gets the same answer as one that does not exist. */
export async function getVisibleLoad(
  scope: TenantScope,
  caller: Caller,
  loadId: string,
  { includesDeleted = false } = {},
): Promise<StoredLoad> {
  const [load] = await listStoredLoads(scope, [loadId]);
  if (load === undefined || (load.isDeleted && !includesDeleted) || !isBrokerOrOwner(caller, load.driverId)) {
    throw new NotFoundError(`No load with id=${loadId}`);
  }
  return load;
}

export function getLoad({ database }: Dependencies, caller: Caller, loadId: string): Promise<LoadRecord> {
  return database.runTenantQuery(caller.orgId, async (scope) =>
    toLoadRecord(await getVisibleLoad(scope, caller, loadId)),
  );
}

export function searchLoads(
  { database }: Dependencies,
  caller: Caller,
  query: LoadSearchQuery,
): Promise<Page<LoadRecord>> {
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const { items, nextCursor } = await searchStoredLoads(scope, query);
    return { items: items.map(toLoadRecord), nextCursor };
  });
}

export function listDuplicateLoads(
  { database }: Dependencies,
  caller: Caller,
  loadId: string,
): Promise<{ loads: LoadRecord[] }> {
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const duplicates = await listStoredDuplicates(scope, await getVisibleLoad(scope, caller, loadId));
    return { loads: duplicates.map(toLoadRecord) };
  });
}

/** Answers yes or no only, so that a driver learns nothing else about a colleague's load. */
export async function checkDuplicateBol(
  { database }: Dependencies,
  caller: Caller,
  query: DuplicateBolQuery,
): Promise<{ isDuplicate: boolean }> {
  return { isDuplicate: await database.runTenantQuery(caller.orgId, (scope) => hasLoadWithBolNumber(scope, query)) };
}
