export type PrivacyErrorCode = 'ACCOUNT_ERASED' | 'ORGANISATION_NAME_MISMATCH';
