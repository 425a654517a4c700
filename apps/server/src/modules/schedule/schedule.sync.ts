import type { ScheduleSyncRecord } from '@fuel-fleet/domain/schedule';
import { isBrokerOrOwner, type RecordReaders } from '../sync/record-reader.ts';
import { createRecordWriter, type RecordWriter } from '../sync/record-writer.ts';
import { applyRequestEdit } from './request-push.service.ts';
import { isRequestVisible, toRequestRecord } from './request-records.ts';
import { listStoredRequests } from './requests.repository.ts';
import { listShifts, listShiftTemplates } from './shifts.repository.ts';

export const SCHEDULE_READERS: RecordReaders<ScheduleSyncRecord['type']> = {
  shift: {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      const shifts = await listShifts(scope, ids);
      return shifts.filter((shift) => isBrokerOrOwner(caller, shift.driverId));
    },
  },
  shift_template: { roles: ['broker'], listVisibleRecords: listShiftTemplates },
  schedule_request: {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      const requests = await listStoredRequests(scope, ids);
      return requests
        .filter((request) => isRequestVisible(request, caller))
        .map((request) => toRequestRecord(request, caller));
    },
  },
};

export const SCHEDULE_WRITERS: Record<'schedule_request', RecordWriter> = {
  schedule_request: createRecordWriter(['driver'], applyRequestEdit),
};
