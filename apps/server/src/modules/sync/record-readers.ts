import { groupItems } from '@fuel-fleet/domain/collections';
import { buildRecordKey, type RecordReference, type RecordType, type SyncRecord } from '@fuel-fleet/domain/records';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';
import { FLEET_READERS } from '../fleet/fleet.sync.ts';
import { LOAD_READERS } from '../loads/loads.sync.ts';
import { USER_READERS } from '../users/users.sync.ts';
import type { RecordReaders } from './record-reader.ts';
import { PAYROLL_READERS } from '../payroll/payroll.sync.ts';
import { DOCUMENT_READERS } from '../documents/documents.sync.ts';
import { ALERT_READERS } from '../alerts/alerts.sync.ts';
import { SCHEDULE_READERS } from '../schedule/schedule.sync.ts';
import { CHAT_READERS } from '../chat/chat.sync.ts';
import { REPAIR_READERS } from '../repairs/repairs.sync.ts';
import { EXPENSE_READERS } from '../expenses/expenses.sync.ts';
import { CUSTOMER_PRICE_READERS } from '../customer-prices/customer-prices.sync.ts';

const RECORD_READERS: RecordReaders<RecordType> = {
  ...USER_READERS,
  ...FLEET_READERS,
  ...LOAD_READERS,
  ...CUSTOMER_PRICE_READERS,
  ...EXPENSE_READERS,
  ...REPAIR_READERS,
  ...CHAT_READERS,
  ...SCHEDULE_READERS,
  ...ALERT_READERS,
  ...DOCUMENT_READERS,
  ...PAYROLL_READERS,
};

export async function listVisibleRecords(
  scope: TenantScope,
  caller: Caller,
  type: RecordType,
  ids: string[],
): Promise<SyncRecord[]> {
  const reader = RECORD_READERS[type];
  return reader.roles.includes(caller.role) ? reader.listVisibleRecords(scope, ids, caller) : [];
}

/** Returns the referenced records that `caller` may read, by `buildRecordKey`. */
export async function readVisibleRecords(
  scope: TenantScope,
  caller: Caller,
  references: RecordReference[],
): Promise<Map<string, SyncRecord>> {
  const recordsByKey = new Map<string, SyncRecord>();
  for (const [type, referencesOfType] of groupItems(references, (reference) => reference.type)) {
    const ids = referencesOfType.map((reference) => reference.id);
    for (const record of await listVisibleRecords(scope, caller, type, ids)) {
      recordsByKey.set(buildRecordKey(record), record);
    }
  }
  return recordsByKey;
}
