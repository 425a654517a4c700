export type ApprovalErrorCode = 'RATE_NOT_FOUND' | 'LOAD_CHANGED';
