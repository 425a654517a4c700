import Big from 'big.js';
import { z } from 'zod';
import { idSchema, localDateSchema } from './fields.ts';
import type { Decimal } from './money.ts';
import { RATE_DECIMALS, rateBasisSchema, type RateBasis, type Route } from './rates.ts';

export const rateChangeMethodSchema = z.enum(['percentage', 'amount']);
export type RateChangeMethod = z.infer<typeof rateChangeMethodSchema>;

export const bulkRateChangeSchema = z
  .object({
    method: rateChangeMethodSchema,
    /** "2.5" is 2.5% or $2.50. A negative value lowers the rates. */
    value: z.string('REQUIRED').regex(/^-?\d{1,6}(\.\d{1,6})?$/, 'AMOUNT_INVALID'),
    basis: rateBasisSchema.optional(),
    terminalId: idSchema.optional(),
    /** The zone of the route's station. */
    zoneId: idSchema.optional(),
    effectiveFrom: localDateSchema,
  })
  // No amount suits both a per-load and a per-litre rate.
  .refine((change) => change.method === 'percentage' || change.basis !== undefined, {
    path: ['basis'],
    error: 'REQUIRED',
  });
export type BulkRateChange = z.infer<typeof bulkRateChangeSchema>;

export const confirmedBulkRateChangeSchema = bulkRateChangeSchema.safeExtend({ previewHash: z.string('REQUIRED') });
export type ConfirmedBulkRateChange = z.infer<typeof confirmedBulkRateChangeSchema>;

export interface RouteRateChange extends Route {
  basis: RateBasis;
  previousAmount: Decimal;
  amount: Decimal;
}

export interface BulkRateChangePreview {
  changedCount: number;
  /** The number of changed routes that have a later version, which stays as it is. */
  laterVersionCount: number;
  /** Truncated when very many routes change. */
  changes: RouteRateChange[];
  /** Identifies every previous and new amount. */
  previewHash: string;
}

/** A percentage's result is rounded half away from zero: to cents per load, and to 6 decimals per litre. */
export function calculateChangedAmount(
  rate: { basis: RateBasis; amount: Decimal },
  { method, value }: Pick<BulkRateChange, 'method' | 'value'>,
): Decimal {
  if (method === 'amount') {
    return Big(rate.amount).plus(value).toFixed();
  }
  const decimalCount = rate.basis === 'per_load' ? 2 : RATE_DECIMALS;
  return Big(value).plus(100).times(rate.amount).div(100).round(decimalCount, Big.roundHalfUp).toFixed();
}
