import type { FleetRecord } from './fleet.ts';
import type { InviteRecord } from './invites.ts';
import type { LoadRecord } from './loads.ts';
import type { OrganisationRecord } from './organisation.ts';
import type { RateRecord } from './rates.ts';
import type { DriverTaxSettingRecord, TaxRateRecord } from './tax.ts';
import type { BrokerContactRecord, ColleagueRecord, UserRecord } from './users.ts';
import type { PayrollSyncRecord } from './payroll.ts';
import type { DocumentSyncRecord } from './documents.ts';
import type { AlertSyncRecord } from './alerts.ts';
import type { ScheduleSyncRecord } from './schedule.ts';
import type { ChatSyncRecord } from './chat.ts';
import type { RepairSyncRecord } from './repairs.ts';
import type { ExpenseSyncRecord } from './expenses.ts';
import type { CustomerPriceSyncRecord } from './customer-prices.ts';

/** Every record that `GET /sync/changes` can send. */
export type SyncRecord =
  | OrganisationRecord
  | UserRecord
  | ColleagueRecord
  | BrokerContactRecord
  | InviteRecord
  | FleetRecord
  | RateRecord
  | TaxRateRecord
  | DriverTaxSettingRecord
  | LoadRecord
  | PayrollSyncRecord
  | DocumentSyncRecord
  | AlertSyncRecord
  | ScheduleSyncRecord
  | ChatSyncRecord
  | RepairSyncRecord
  | ExpenseSyncRecord
  | CustomerPriceSyncRecord;

export type RecordType = SyncRecord['type'];
export type RecordOfType<Type extends RecordType> = Extract<SyncRecord, { type: Type }>;

export interface RecordReference {
  type: RecordType;
  id: string;
}

/** Stands for a record that is deleted or no longer visible to the caller. */
export interface Tombstone extends RecordReference {
  deleted: true;
}

export function isTombstone(record: SyncRecord | Tombstone): record is Tombstone {
  return 'deleted' in record;
}

/** Ids are unique within a type only: a `user` and its `colleague` record share one. */
export function buildRecordKey(reference: { type: string; id: string }): string {
  return `${reference.type}:${reference.id}`;
}
