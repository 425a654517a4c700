import type { RateType, RateVersion } from '@fuel-fleet/domain/customer-prices';
import { buildRouteKey, type Route } from '@fuel-fleet/domain/rates';
import { useRecords } from '../../data/queries/records.ts';

export type RouteRates = Record<RateType, RateVersion[]>;

export const OPPOSITE_RATE_TYPES: Record<RateType, RateType> = { rate: 'customer_price', customer_price: 'rate' };

/** Every version of a route's driver rate and customer price. Returns undefined while reading. */
export function useRouteRates(route: Route): RouteRates | undefined {
  const rates = useRecords('rate', buildRouteKey(route));
  const prices = useRecords('customer_price', buildRouteKey(route));
  return rates && prices && { rate: rates, customer_price: prices };
}
