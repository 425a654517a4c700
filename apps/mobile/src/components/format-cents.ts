import { shiftDecimalPoint, type Decimal } from '@fuel-fleet/domain/money';
import type { TFunction } from 'i18next';

/** "0.006" dollars gives "0.60¢", the way that per-litre rates are quoted. */
export function formatCents(t: TFunction, dollars: Decimal): string {
  return t('fleet.rates.cents', { value: Number(shiftDecimalPoint(dollars, 2)) });
}
