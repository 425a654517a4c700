import type { AlertSyncRecord } from '@fuel-fleet/domain/alerts';
import type { RecordReaders } from '../sync/record-reader.ts';

export const ALERT_READERS: RecordReaders<AlertSyncRecord['type']> = {};
