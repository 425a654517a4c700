export type PayrollTables = object;
