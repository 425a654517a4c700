export type ChatSyncRecord = never;
