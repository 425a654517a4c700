export type AlertErrorCode = never;
