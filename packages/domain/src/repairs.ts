export type RepairSyncRecord = never;
