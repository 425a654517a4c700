import { isBrokerOrOwner, type RecordReaders } from '../sync/record-reader.ts';
import type { RecordWriter } from '../sync/record-writer.ts';
import { applyLoadEdits } from './load-push.service.ts';
import { buildLoadRecords } from './load-records.ts';
import { listStoredLoads } from './loads.repository.ts';

export const LOAD_READERS: RecordReaders<'load'> = {
  load: {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      const loads = await listStoredLoads(scope, ids);
      const visibleLoads = loads.filter((load) => !load.isDeleted && isBrokerOrOwner(caller, load.driverId));
      return buildLoadRecords(scope, visibleLoads);
    },
  },
};

export const LOAD_WRITERS: Record<'load', RecordWriter> = {
  load: { roles: ['driver'], applyEdits: applyLoadEdits },
};
