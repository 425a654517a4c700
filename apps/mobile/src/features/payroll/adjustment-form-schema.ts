import { moneyInputSchema } from '@fuel-fleet/domain/number-input';
import { findRepeatUntilError, payAdjustmentInputSchema } from '@fuel-fleet/domain/pay-adjustments';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const amountInputSchema = moneyInputSchema.pipe(payAdjustmentInputSchema.shape.amount);

export const adjustmentFormSchema = payAdjustmentInputSchema
  .pick({ driverId: true, weekStart: true, kind: true, label: true })
  .extend({ amount: amountInputSchema, isRecurring: z.boolean(), repeatUntil: z.string() })
  .transform(({ isRecurring, repeatUntil, ...values }, context) => {
    if (!isRecurring) {
      return { ...values, repeatUntil: null };
    }
    const errorCode = repeatUntil === '' ? 'REQUIRED' : findRepeatUntilError(values.weekStart, repeatUntil);
    if (errorCode !== undefined) {
      context.addIssue({ code: 'custom', path: ['repeatUntil'], message: errorCode });
    }
    return { ...values, repeatUntil };
  });

export type AdjustmentValues = z.output<typeof adjustmentFormSchema>;
export type AdjustmentForm = UseFormReturn<z.input<typeof adjustmentFormSchema>, unknown, AdjustmentValues>;
