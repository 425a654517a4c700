export type PrivacyTables = object;
