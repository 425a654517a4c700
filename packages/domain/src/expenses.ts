export type ExpenseSyncRecord = never;
