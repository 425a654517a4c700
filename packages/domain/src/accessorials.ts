import Big from 'big.js';
import { z } from 'zod';
import { createTextSchema, moneySchema } from './fields.ts';
import { roundToCents, type Money } from './money.ts';
import type { RateAdjustment, RateTerms } from './rates.ts';

export const MAX_ACCESSORIALS = 8;
const MINUTES_PER_HOUR = 60;
const MAX_WAIT_MINUTES = 24 * MINUTES_PER_HOUR;

const minutesSchema = z.int('MINUTES_INVALID').min(0, 'MINUTES_INVALID').max(MAX_WAIT_MINUTES, 'MINUTES_INVALID');

export const waitTimeSchema = z.object({
  kind: z.literal('wait_time'),
  minutes: minutesSchema.positive('MINUTES_NOT_POSITIVE'),
});
export const splitDropSchema = z.object({ kind: z.literal('split_drop') });
export const otherAccessorialSchema = z.object({ kind: z.literal('other'), description: createTextSchema(60) });

/** Extra work that a driver claims on a load. It has no amount until the broker prices it at approval. */
export const accessorialSchema = z.discriminatedUnion('kind', [
  waitTimeSchema,
  splitDropSchema,
  otherAccessorialSchema,
]);
export type Accessorial = z.infer<typeof accessorialSchema>;

/** One entry for each of a load's accessorials, in their order. Null declines the claim. */
export const accessorialAmountsSchema = z.array(moneySchema.nullable()).max(MAX_ACCESSORIALS, 'TOO_MANY');
export type AccessorialAmounts = z.infer<typeof accessorialAmountsSchema>;

/** The organisation's default prices. A null amount has no default. */
export const accessorialPricesSchema = z.object({
  waitTimeHourlyAmount: moneySchema.nullable().default(null),
  freeWaitMinutes: minutesSchema.default(0),
  splitDropAmount: moneySchema.nullable().default(null),
});
export type AccessorialPrices = z.infer<typeof accessorialPricesSchema>;

export const NO_ACCESSORIAL_PRICES: AccessorialPrices = accessorialPricesSchema.parse({});

/** Wait time is paid by the minute, after the free minutes. */
export function findDefaultAmount(accessorial: Accessorial, prices: AccessorialPrices): Money | undefined {
  if (accessorial.kind === 'split_drop') {
    return prices.splitDropAmount ?? undefined;
  }
  if (accessorial.kind === 'wait_time' && prices.waitTimeHourlyAmount !== null) {
    const paidMinutes = Math.max(accessorial.minutes - prices.freeWaitMinutes, 0);
    return roundToCents(Big(prices.waitTimeHourlyAmount).times(paidMinutes).div(MINUTES_PER_HOUR));
  }
  return undefined;
}

export interface LoadPayAdjustment extends RateAdjustment {
  /** The claim that this add-on pays. Readers name it from this field, in their language, instead of from `label`. */
  accessorial?: Accessorial;
}

export interface LoadPayTerms extends RateTerms {
  adjustments: LoadPayAdjustment[];
}

/** Appends an add-on to `terms` for each priced accessorial. `amounts` is in the order of `accessorials`. */
export function addAccessorialAddOns(
  terms: RateTerms,
  accessorials: Accessorial[],
  amounts: AccessorialAmounts,
  formatLabel: (accessorial: Accessorial) => string,
): LoadPayTerms {
  const addOns = accessorials.flatMap((accessorial, index): LoadPayAdjustment[] => {
    const amount = amounts[index] ?? null;
    return amount === null ? [] : [{ kind: 'addon', label: formatLabel(accessorial), amount, accessorial }];
  });
  return { ...terms, adjustments: [...terms.adjustments, ...addOns] };
}
