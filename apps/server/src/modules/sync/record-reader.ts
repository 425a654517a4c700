import type { RecordOfType, RecordType, SyncRecord, Tombstone } from '@fuel-fleet/domain/records';
import type { Role } from '@fuel-fleet/domain/users';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';

/** The read rule of one record type. It decides what a pull sends, and who may download the record's files. */
export interface RecordReader<Type extends RecordType> {
  roles: readonly Role[];
  /** Returns those of `ids` that exist and that `caller` may read, shaped for the caller's role. */
  listVisibleRecords(scope: TenantScope, ids: string[], caller: Caller): Promise<RecordOfType<Type>[]>;
}

export type RecordReaders<Types extends RecordType> = { [Type in Types]: RecordReader<Type> };

export function isBrokerOrOwner(caller: Caller, ownerId: string): boolean {
  return caller.role === 'broker' || caller.userId === ownerId;
}

/** The current state of a changed record, as one caller may see it. */
export interface RecordChange {
  sequence: number;
  record: SyncRecord | Tombstone;
}
