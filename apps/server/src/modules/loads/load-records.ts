import type { LoadRecord } from '@fuel-fleet/domain/loads';
import type { Caller } from '../../http/caller.ts';
import { isBrokerOrOwner } from '../sync/record-reader.ts';
import type { SyncedLoad } from './loads.repository.ts';

/** Lists each field, so that a new column never reaches a driver by accident. */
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
    id: load.id,
    orgId: load.orgId,
    driverId: load.driverId,
    truckId: load.truckId,
    terminalId: load.terminalId,
    stationId: load.stationId,
    bolNumber: load.bolNumber,
    litres: load.litres,
    product: load.product,
    productLines: load.productLines,
    loadedAt: load.loadedAt,
    notes: load.notes,
    photoPaths: load.photoPaths,
    accessorials: load.accessorials,
    localDate: load.localDate,
    payWeekStart: load.payWeekStart,
    status: load.status,
    rejectReason: load.rejectReason,
    payAmount: load.payAmount,
    payBreakdown: load.payBreakdown,
    accessorialAmounts: load.accessorialAmounts,
    reviewFlags,
    missingFileIds: load.missingFileIds,
    version: load.version,
    updatedAt: load.updatedAt,
  };
}

export function isLoadVisible(load: SyncedLoad, caller: Caller): boolean {
  return !load.isDeleted && isBrokerOrOwner(caller, load.driverId);
}

export function listVisibleLoadRecords(loads: SyncedLoad[], caller: Caller): LoadRecord[] {
  return loads.filter((load) => isLoadVisible(load, caller)).map(toLoadRecord);
}
