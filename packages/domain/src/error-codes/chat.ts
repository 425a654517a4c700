export type ChatErrorCode = 'RECIPIENT_DEACTIVATED';
