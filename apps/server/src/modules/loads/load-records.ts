import { getFileId } from '@fuel-fleet/domain/files';
import { pickLoadInput, type LoadRecord } from '@fuel-fleet/domain/loads';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';
import { findMissingFileIds } from '../files/file-references.service.ts';
import { isBrokerOrOwner } from '../sync/record-reader.ts';
import type { StoredLoad } from './loads.repository.ts';

/** Lists each field, so that a new column never reaches a driver by accident. */
function toLoadRecord(load: StoredLoad, allMissingFileIds: Set<string>): LoadRecord {
  const missingFileIds = load.photoPaths.map(getFileId).filter((fileId) => allMissingFileIds.has(fileId));
  const reviewFlags = [...load.entryFlags];
  if (load.isDuplicateBol) {
    reviewFlags.unshift('duplicate_bol');
  }
  if (missingFileIds.length > 0) {
    reviewFlags.push('photos_uploading');
  }
  if (load.status === 'submitted' && load.accessorials.length > 0) {
    reviewFlags.push('unpriced_accessorials');
  }
  return {
    type: 'load',
    id: load.id,
    orgId: load.orgId,
    driverId: load.driverId,
    ...pickLoadInput(load),
    localDate: load.localDate,
    payWeekStart: load.payWeekStart,
    status: load.status,
    rejectReason: load.rejectReason,
    payAmount: load.payAmount,
    payBreakdown: load.payBreakdown,
    accessorialAmounts: load.accessorialAmounts,
    reviewFlags,
    missingFileIds,
    version: load.version,
    updatedAt: load.updatedAt,
  };
}

export async function buildLoadRecords(scope: TenantScope, loads: StoredLoad[]): Promise<LoadRecord[]> {
  const missingFileIds = await findMissingFileIds(
    scope,
    loads.flatMap((load) => load.photoPaths),
  );
  return loads.map((load) => toLoadRecord(load, missingFileIds));
}

export function buildVisibleLoadRecords(
  scope: TenantScope,
  loads: StoredLoad[],
  caller: Caller,
): Promise<LoadRecord[]> {
  const visibleLoads = loads.filter((load) => !load.isDeleted && isBrokerOrOwner(caller, load.driverId));
  return buildLoadRecords(scope, visibleLoads);
}

export async function buildLoadRecord(scope: TenantScope, load: StoredLoad): Promise<LoadRecord> {
  return toLoadRecord(load, await findMissingFileIds(scope, load.photoPaths));
}
