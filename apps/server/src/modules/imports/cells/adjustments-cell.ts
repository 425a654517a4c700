import { moneySchema } from '@fuel-fleet/domain/fields';
import { createNumberInputSchema } from '@fuel-fleet/domain/number-input';
import { MAX_RATE_ADJUSTMENTS, rateAdjustmentSchema, type RateAdjustment } from '@fuel-fleet/domain/rates';
import { z } from 'zod';

/** Captures a label, a sign and an amount. */
const ADJUSTMENT_PATTERN = /(.{1,70}?):? ?([+\-−]) ?(\$?[\d.,]+ ?\$?)(?:; ?|$)/gy;

export const moneyCellSchema = createNumberInputSchema(2).pipe(moneySchema);

/** "Toll +48.50; Card fee -2.00" */
export function formatAdjustments(adjustments: RateAdjustment[]): string {
  return adjustments.map(({ label, kind, amount }) => `${label} ${kind === 'addon' ? '+' : '-'}${amount}`).join('; ');
}

/** Reads the output of `formatAdjustments`. */
export const adjustmentsCellSchema = z
  .string()
  .refine((text) => text.replace(ADJUSTMENT_PATTERN, '') === '', 'ADJUSTMENTS_INVALID')
  .transform((text) =>
    [...text.matchAll(ADJUSTMENT_PATTERN)].map(([, label = '', sign, amount = '']): RateAdjustment => ({
      label,
      amount,
      kind: sign === '+' ? 'addon' : 'deduction',
    })),
  )
  .pipe(z.array(rateAdjustmentSchema.extend({ amount: moneyCellSchema })).max(MAX_RATE_ADJUSTMENTS, 'TOO_MANY'));
