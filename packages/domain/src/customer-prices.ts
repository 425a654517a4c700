export type CustomerPriceSyncRecord = never;
