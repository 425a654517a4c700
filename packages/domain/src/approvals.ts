import { z } from 'zod';
import { accessorialAmountsSchema } from './accessorials.ts';
import type { LocalDate } from './calendar.ts';
import type { ErrorCode } from './errors.ts';
import { createTextSchema, idSchema, signedMoneySchema } from './fields.ts';
import type { LoadRecord, ReviewFlag } from './loads.ts';
import { isNegativeAmount, type Money } from './money.ts';
import type { PayBreakdown } from './pay.ts';

export const MAX_BULK_APPROVALS = 500;

/** The version and the pay that the broker saw. */
const reviewedStateSchema = z.object({ version: z.int32(), expectedPayAmount: signedMoneySchema.optional() });

export const approveLoadSchema = reviewedStateSchema.extend({
  accessorialAmounts: accessorialAmountsSchema.default([]),
});
export type ApproveLoadInput = z.infer<typeof approveLoadSchema>;

export const bulkApprovalSchema = z.object({
  loads: z.array(reviewedStateSchema.extend({ id: idSchema })).max(MAX_BULK_APPROVALS, 'TOO_MANY'),
});
export type BulkApprovalInput = z.infer<typeof bulkApprovalSchema>;

/** An approved load has `payAmount` and `payWeekStart`; one that was left out has `code` and `message`. */
export interface BulkApprovalResult {
  id: string;
  statusCode: number;
  payAmount?: Money | null;
  payWeekStart?: LocalDate;
  code?: ErrorCode;
  message?: string;
}

export interface BulkApprovalResponse {
  /** In the order of the request's `loads`. */
  results: BulkApprovalResult[];
}

/** The body of a rejection or a reopening. */
export const reasonedDecisionSchema = z.object({ version: z.int32(), reason: createTextSchema(500) });
export type ReasonedDecision = z.infer<typeof reasonedDecisionSchema>;

/** `estimatedPay` is undefined when the load's route has no rate. */
export function listReviewFlags(
  load: Pick<LoadRecord, 'reviewFlags'>,
  estimatedPay: PayBreakdown | undefined,
): ReviewFlag[] {
  if (estimatedPay === undefined) {
    return ['no_rate', ...load.reviewFlags];
  }
  return isNegativeAmount(estimatedPay.payAmount) ? ['negative_pay', ...load.reviewFlags] : load.reviewFlags;
}
