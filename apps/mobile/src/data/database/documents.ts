import { normalizeBolNumber, type LoadRecord, type LoadStatus } from '@fuel-fleet/domain/loads';
import { buildRouteKey } from '@fuel-fleet/domain/rates';
import { buildRecordKey, type RecordType, type SyncRecord } from '@fuel-fleet/domain/records';
import type { CollectionName } from '@fuel-fleet/domain/sync';

// A document wraps the server's record, unchanged, with the fields by which it is looked up. A new record field
// therefore needs no schema migration.

export interface LoadDocument {
  key: string;
  status: LoadStatus;
  loadedAt: string;
  payWeekStart: string;
  bolNumber: string;
  record: LoadRecord;
}

export interface RecordDocument {
  key: string;
  type: RecordType;
  /** The value by which a type with many records is queried: a rate's route, or a date. Otherwise empty. */
  lookupKey: string;
  record: SyncRecord;
}

export function getCollectionName(type: RecordType): Exclude<CollectionName, 'messages'> {
  return type === 'load' ? 'loads' : 'records';
}

function getLookupKey(record: SyncRecord): string {
  if (record.type === 'rate') {
    return buildRouteKey(record);
  }
  const { date, weekStart, expiresAt } = record as { date?: string; weekStart?: string; expiresAt?: string };
  return date ?? weekStart ?? expiresAt ?? '';
}

export function toLoadDocument(record: LoadRecord): LoadDocument {
  const { status, loadedAt, payWeekStart } = record;
  return {
    key: buildRecordKey(record),
    status,
    loadedAt,
    payWeekStart,
    bolNumber: normalizeBolNumber(record.bolNumber),
    record,
  };
}

export function toDocument(record: SyncRecord): LoadDocument | RecordDocument {
  if (record.type === 'load') {
    return toLoadDocument(record);
  }
  return { key: buildRecordKey(record), type: record.type, lookupKey: getLookupKey(record), record };
}
