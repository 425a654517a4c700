import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';
import type { Cursor } from '../sync/cursor.ts';
import type { RecordChange, RecordReaders } from '../sync/record-reader.ts';
import type { RecordWriter } from '../sync/record-writer.ts';
import { listChangedLoads } from './load-feed.repository.ts';
import { applyLoadEdits } from './load-push.service.ts';
import { isLoadVisible, listVisibleLoadRecords, toLoadRecord } from './load-records.ts';
import { listStoredLoads } from './loads.repository.ts';

export const LOAD_READERS: RecordReaders<'load'> = {
  load: {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      return listVisibleLoadRecords(await listStoredLoads(scope, ids), caller);
    },
  },
};

export const LOAD_WRITERS: Record<'load', RecordWriter> = {
  load: { roles: ['driver'], applyEdits: applyLoadEdits },
};

export async function readLoadChanges(
  scope: TenantScope,
  caller: Caller,
  cursor: Cursor,
  limit: number,
): Promise<RecordChange[]> {
  const loads = await listChangedLoads(scope, caller, cursor, limit);
  return loads.map((load) => ({
    sequence: Number(load.syncSequence),
    record: isLoadVisible(load, caller) ? toLoadRecord(load) : { type: 'load', id: load.id, deleted: true },
  }));
}
