export const SCHEDULE_BILLING_JOB = 'schedule_billing';
export const BILL_ORGANISATION_JOB = 'bill_organisation';
export const SEND_OVERDUE_NOTICE_JOB = 'send_overdue_notice';
export const SEND_BILLING_LINK_JOB = 'send_billing_link';
