export type AlertSyncRecord = never;
