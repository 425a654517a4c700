export type ScheduleSyncRecord = never;
