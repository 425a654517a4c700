export type InsightErrorCode = never;
