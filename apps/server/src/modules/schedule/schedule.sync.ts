import type { ScheduleSyncRecord } from '@fuel-fleet/domain/schedule';
import type { RecordReaders } from '../sync/record-reader.ts';

export const SCHEDULE_READERS: RecordReaders<ScheduleSyncRecord['type']> = {};

export const SCHEDULE_WRITERS = {};
