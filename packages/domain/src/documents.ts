export type DocumentSyncRecord = never;
