import type { MessageRecord } from '@fuel-fleet/domain/chat';
import { getDocumentOwner } from '@fuel-fleet/domain/documents';
import { normalizeBolNumber, type LoadRecord, type LoadStatus } from '@fuel-fleet/domain/loads';
import { buildRouteKey } from '@fuel-fleet/domain/rates';
import { buildRecordKey, type RecordType, type SyncRecord } from '@fuel-fleet/domain/records';
import type { RepairStatus } from '@fuel-fleet/domain/repairs';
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

export interface MessageDocument {
  key: string;
  conversationId: string;
  /** `sequence` padded with zeros, so that it sorts as a string. */
  sequenceKey: string;
  record: MessageRecord;
}

export interface RecordDocument {
  key: string;
  /** The record's type, or its entry in `REPLACED_RECORD_TYPES`. */
  type: string;
  /** The value by which a type with many records is queried or sorted, such as a route or a date. Otherwise empty. */
  lookupKey: string;
  record: SyncRecord;
}

const SEQUENCE_KEY_LENGTH = 16;
const DEDICATED_COLLECTIONS: Partial<Record<RecordType, CollectionName>> = { load: 'loads', message: 'messages' };
const REPAIR_STATUS_PRIORITIES: Record<RepairStatus, number> = { open: 2, accepted: 1, done: 0 };

/** A record that a later one has replaced is indexed under its own type, so that a query can skip that history. */
export const REPLACED_RECORD_TYPES: Partial<Record<RecordType, string>> = {
  compliance_doc: 'replaced_compliance_doc',
  customer_price: 'replaced_customer_price',
  rate: 'replaced_rate',
};

export function getCollectionName(type: RecordType): CollectionName {
  return DEDICATED_COLLECTIONS[type] ?? 'records';
}

function getIndexedType(record: SyncRecord): string {
  const { isReplaced, replacedOn } = record as { isReplaced?: boolean; replacedOn?: string | null };
  return isReplaced || replacedOn ? (REPLACED_RECORD_TYPES[record.type] ?? record.type) : record.type;
}

function getLookupKey(record: SyncRecord): string {
  if (record.type === 'rate' || record.type === 'customer_price') {
    return buildRouteKey(record);
  }
  if (record.type === 'compliance_doc') {
    return getDocumentOwner(record).id;
  }
  if (record.type === 'repair_request') {
    return `${REPAIR_STATUS_PRIORITIES[record.status]}:${record.completedAt ?? record.createdAt}`;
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

export function toMessageDocument(record: MessageRecord): MessageDocument {
  const sequenceKey = String(record.sequence).padStart(SEQUENCE_KEY_LENGTH, '0');
  return { key: buildRecordKey(record), conversationId: record.conversationId, sequenceKey, record };
}

export function toDocument(record: SyncRecord): LoadDocument | MessageDocument | RecordDocument {
  if (record.type === 'load') {
    return toLoadDocument(record);
  }
  if (record.type === 'message') {
    return toMessageDocument(record);
  }
  return { key: buildRecordKey(record), type: getIndexedType(record), lookupKey: getLookupKey(record), record };
}
