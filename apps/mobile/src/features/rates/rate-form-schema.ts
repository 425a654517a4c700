import { localDateSchema } from '@fuel-fleet/domain/fields';
import { createNumberInputSchema, moneyInputSchema } from '@fuel-fleet/domain/number-input';
import { RATE_DECIMALS, rateAdjustmentSchema, rateAmountSchema, rateBasisSchema } from '@fuel-fleet/domain/rates';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const typedRateAmountSchema = createNumberInputSchema(RATE_DECIMALS).pipe(rateAmountSchema);

export const typedAdjustmentSchema = rateAdjustmentSchema.extend({
  amount: moneyInputSchema,
});

export const rateFormSchema = z.object({
  basis: rateBasisSchema,
  amount: typedRateAmountSchema,
  adjustments: z.array(typedAdjustmentSchema),
  effectiveFrom: localDateSchema,
  includesEarlierLoads: z.boolean(),
});

export type RateFormHandle = UseFormReturn<z.input<typeof rateFormSchema>, unknown, z.output<typeof rateFormSchema>>;
