export type InsightErrorCode = 'EXPENSE_FROM_REPAIR';
