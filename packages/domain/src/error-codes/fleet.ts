export type FleetErrorCode = 'RECORD_IN_USE';
