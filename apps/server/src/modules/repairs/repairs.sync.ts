import type { RepairSyncRecord } from '@fuel-fleet/domain/repairs';
import type { RecordReaders } from '../sync/record-reader.ts';

export const REPAIR_READERS: RecordReaders<RepairSyncRecord['type']> = {};
