import type { RepairSyncRecord } from '@fuel-fleet/domain/repairs';
import type { RecordReaders } from '../sync/record-reader.ts';
import { listRepairRequests } from './repairs.repository.ts';

export const REPAIR_READERS: RecordReaders<RepairSyncRecord['type']> = {
  repair_request: {
    roles: ['broker', 'mechanic'],
    async listVisibleRecords(scope, ids, caller) {
      const requests = await listRepairRequests(scope, ids);
      return requests.filter((request) => caller.role === 'broker' || request.mechanicId === caller.userId);
    },
  },
};
