export type PayrollErrorCode = never;
