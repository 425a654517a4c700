import type { LoadRecord } from '@fuel-fleet/domain/loads';
import type { Caller } from '../../http/caller.ts';
import { isBrokerOrOwner } from '../sync/record-reader.ts';
import type { SyncedLoad } from './loads.repository.ts';

/**
 * Lists each field, so that a new column never reaches a driver by accident. The fields that repeat between loads are
 * adjacent, which compresses better.
 */
export function toLoadRecord(load: SyncedLoad): LoadRecord {
  const reviewFlags = [...load.entryFlags];
  if (load.isDuplicateBol) {
    reviewFlags.unshift('duplicate_bol');
  }
  if (load.missingFileIds.length > 0) {
    reviewFlags.push('photos_uploading');
  }
  if (load.status === 'submitted' && load.accessorials.length > 0) {
    reviewFlags.push('unpriced_accessorials');
  }
  return {
    type: 'load',
    orgId: load.orgId,
    driverId: load.driverId,
    truckId: load.truckId,
    status: load.status,
    rejectReason: load.rejectReason,
    notes: load.notes,
    accessorials: load.accessorials,
    accessorialAmounts: load.accessorialAmounts,
    reviewFlags,
    version: load.version,
    payWeekStart: load.payWeekStart,
    localDate: load.localDate,
    loadedAt: load.loadedAt,
    updatedAt: load.updatedAt,
    id: load.id,
    terminalId: load.terminalId,
    stationId: load.stationId,
    bolNumber: load.bolNumber,
    litres: load.litres,
    product: load.product,
    productLines: load.productLines,
    photoPaths: load.photoPaths,
    missingFileIds: load.missingFileIds,
    payAmount: load.payAmount,
    payBreakdown: load.payBreakdown,
  };
}

export function isLoadVisible(load: SyncedLoad, caller: Caller): boolean {
  return !load.isDeleted && isBrokerOrOwner(caller, load.driverId);
}

export function listVisibleLoadRecords(loads: SyncedLoad[], caller: Caller): LoadRecord[] {
  return loads.filter((load) => isLoadVisible(load, caller)).map(toLoadRecord);
}
