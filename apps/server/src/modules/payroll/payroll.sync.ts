import type { PayrollSyncRecord } from '@fuel-fleet/domain/payroll';
import type { RecordReaders } from '../sync/record-reader.ts';

export const PAYROLL_READERS: RecordReaders<PayrollSyncRecord['type']> = {};
