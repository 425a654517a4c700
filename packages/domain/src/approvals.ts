import { z } from 'zod';
import { createTextSchema, signedMoneySchema } from './fields.ts';
import type { LoadRecord, ReviewFlag } from './loads.ts';
import { isNegativeAmount } from './money.ts';
import type { PayBreakdown } from './pay.ts';

export const approveLoadSchema = z.object({ version: z.int32(), expectedPayAmount: signedMoneySchema.optional() });
export type ApproveLoadInput = z.infer<typeof approveLoadSchema>;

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
