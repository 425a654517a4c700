export type FleetErrorCode = 'RECORD_IN_USE' | 'LAST_BROKER' | 'INVITE_USED' | 'MEMBER_EMAIL_TAKEN';
