import type { LocalDate } from './calendar.ts';
import { findEffectiveVersion } from './effective-dates.ts';
import type { Money } from './money.ts';
import { calculateLoadPay } from './pay.ts';
import type { RateRecord } from './rates.ts';

/** What the fleet charges for a route. It has the terms and versions of a driver rate. Only brokers receive it. */
export interface CustomerPriceRecord extends Omit<RateRecord, 'type'> {
  type: 'customer_price';
}

export type CustomerPriceSyncRecord = CustomerPriceRecord;

export const RATE_TYPES = ['rate', 'customer_price'] as const;
export type RateType = (typeof RATE_TYPES)[number];

/** One version of a route's driver rate or customer price. */
export type RateVersion<Type extends RateType = RateType> = Omit<RateRecord, 'type'> & { type: Type };

export const RATE_PATHS: Record<RateType, string> = { rate: '/rates', customer_price: '/customer-prices' };

/** `routePrices` holds every version of the route's price. Returns null when none is effective on the load's date. */
export function calculateBilledAmount(
  routePrices: readonly CustomerPriceRecord[],
  load: { localDate: LocalDate; litres: number },
): Money | null {
  const price = findEffectiveVersion(routePrices, load.localDate);
  return price === undefined ? null : calculateLoadPay(price, load.litres).payAmount;
}
