import type { RecordReaders } from '../sync/record-reader.ts';
import type { RecordWriter } from '../sync/record-writer.ts';
import { applyLoadEdits } from './load-push.service.ts';
import { buildVisibleLoadRecords } from './load-records.ts';
import { listStoredLoads } from './loads.repository.ts';

export const LOAD_READERS: RecordReaders<'load'> = {
  load: {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      return buildVisibleLoadRecords(scope, await listStoredLoads(scope, ids), caller);
    },
  },
};

export const LOAD_WRITERS: Record<'load', RecordWriter> = {
  load: { roles: ['driver'], applyEdits: applyLoadEdits },
};
