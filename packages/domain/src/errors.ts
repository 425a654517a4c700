import type { AccountErrorCode } from './error-codes/accounts.ts';
import type { ApprovalErrorCode } from './error-codes/approvals.ts';
import type { CoreErrorCode } from './error-codes/core.ts';
import type { FleetErrorCode } from './error-codes/fleet.ts';

export type ErrorCode = CoreErrorCode | AccountErrorCode | ApprovalErrorCode | FleetErrorCode;

/** Maps a dotted field path to a validation code. */
export type FieldErrors = Record<string, string>;

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  fieldErrors?: FieldErrors;
}
