import type { AccountErrorCode } from './error-codes/accounts.ts';
import type { ApprovalErrorCode } from './error-codes/approvals.ts';
import type { CoreErrorCode } from './error-codes/core.ts';
import type { FleetErrorCode } from './error-codes/fleet.ts';
import type { PayrollErrorCode } from './error-codes/payroll.ts';
import type { DocumentErrorCode } from './error-codes/documents.ts';
import type { AlertErrorCode } from './error-codes/alerts.ts';
import type { ScheduleErrorCode } from './error-codes/schedule.ts';
import type { ChatErrorCode } from './error-codes/chat.ts';
import type { InsightErrorCode } from './error-codes/insights.ts';
import type { ImportErrorCode } from './error-codes/imports.ts';
import type { BillingErrorCode } from './error-codes/billing.ts';
import type { PrivacyErrorCode } from './error-codes/privacy.ts';

export type ErrorCode =
  | CoreErrorCode
  | AccountErrorCode
  | ApprovalErrorCode
  | FleetErrorCode
  | PayrollErrorCode
  | DocumentErrorCode
  | AlertErrorCode
  | ScheduleErrorCode
  | ChatErrorCode
  | InsightErrorCode
  | ImportErrorCode
  | BillingErrorCode
  | PrivacyErrorCode;

/** Maps a dotted field path to a validation code. */
export type FieldErrors = Record<string, string>;

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  fieldErrors?: FieldErrors;
}
