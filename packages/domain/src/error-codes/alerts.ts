export type AlertErrorCode = 'ALERT_ENDED';
