import { z } from 'zod';
import type { LocalDate } from './calendar.ts';
import { createTextSchema, idSchema, localDateSchema, moneySchema } from './fields.ts';
import type { Decimal } from './money.ts';

export const RATE_DECIMALS = 6;
export const MAX_RATE_ADJUSTMENTS = 20;

export const rateBasisSchema = z.enum(['per_load', 'per_litre']);
export type RateBasis = z.infer<typeof rateBasisSchema>;

export const rateAmountSchema = z.string('REQUIRED').regex(/^\d{1,6}(\.\d{1,6})?$/, 'AMOUNT_INVALID');

export const rateAdjustmentSchema = z.object({
  label: createTextSchema(60),
  amount: moneySchema,
  kind: z.enum(['addon', 'deduction']),
});
export type RateAdjustment = z.infer<typeof rateAdjustmentSchema>;

export const rateInputSchema = z.object({
  terminalId: idSchema,
  stationId: idSchema,
  basis: rateBasisSchema,
  amount: rateAmountSchema,
  adjustments: z.array(rateAdjustmentSchema).max(MAX_RATE_ADJUSTMENTS, 'TOO_MANY').default([]),
  /** Defaults to today. Ignored for a route's first rate, which has no start date. */
  effectiveFrom: localDateSchema.nullish(),
  /** Corrects a mistyped rate: starts at the route's earliest submitted load, and replaces the versions since. */
  includesEarlierLoads: z.boolean().optional(),
});
export type RateInput = z.infer<typeof rateInputSchema>;

export interface Route {
  terminalId: string;
  stationId: string;
}

export interface RateTerms {
  basis: RateBasis;
  amount: Decimal;
  adjustments: RateAdjustment[];
}

export interface RateRecord extends Route, RateTerms {
  type: 'rate';
  id: string;
  orgId: string;
  effectiveFrom: LocalDate | null;
  /** Set by a daily job once a later version has taken effect. It limits reads, and never decides a load's rate. */
  replacedOn: LocalDate | null;
}

export function buildRouteKey(route: Route): string {
  return `${route.terminalId}:${route.stationId}`;
}

export function parseRouteKey(routeKey: string): Route {
  const [terminalId = '', stationId = ''] = routeKey.split(':');
  return { terminalId, stationId };
}
