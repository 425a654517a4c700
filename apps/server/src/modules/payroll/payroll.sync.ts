import type { PayrollSyncRecord } from '@fuel-fleet/domain/payroll';
import { isBrokerOrOwner, type RecordReaders } from '../sync/record-reader.ts';
import { listAdjustments } from './adjustments.repository.ts';
import { listStatements } from './statements.repository.ts';

export const PAYROLL_READERS: RecordReaders<PayrollSyncRecord['type']> = {
  pay_adjustment: {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      const adjustments = await listAdjustments(scope, ids);
      return adjustments.filter((adjustment) => isBrokerOrOwner(caller, adjustment.driverId));
    },
  },
  pay_statement: {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      const statements = await listStatements(scope, ids);
      return statements.filter((statement) => isBrokerOrOwner(caller, statement.driverId));
    },
  },
};
