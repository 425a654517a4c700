export type AccountErrorCode = 'INVALID_CREDENTIALS' | 'EMAIL_IN_USE' | 'INVITE_INVALID';
