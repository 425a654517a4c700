import type { AlertSyncRecord } from '@fuel-fleet/domain/alerts';
import { PUSH_SETTINGS_READER } from '../push/push.sync.ts';
import type { RecordReaders } from '../sync/record-reader.ts';
import { listAlerts } from './alerts.repository.ts';

export const ALERT_READERS: RecordReaders<AlertSyncRecord['type']> = {
  // Every member receives every alert. The phone filters by zone, so a change of zones needs no new pull.
  alert: { roles: ['broker', 'driver', 'mechanic'], listVisibleRecords: listAlerts },
  push_settings: PUSH_SETTINGS_READER,
};
