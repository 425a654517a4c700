import type { BulkRateChange } from '@fuel-fleet/domain/bulk-rate-change';
import { localDateSchema } from '@fuel-fleet/domain/fields';
import { isZeroAmount, shiftDecimalPoint } from '@fuel-fleet/domain/money';
import { parseNumberInput } from '@fuel-fleet/domain/number-input';
import { RATE_DECIMALS } from '@fuel-fleet/domain/rates';
import { z } from 'zod';

export const DIRECTIONS = ['raise', 'lower'] as const;
export const CHANGE_UNITS = ['percentage', 'per_load', 'per_litre'] as const;

/** A per-litre change is typed in cents, as the rate matrix shows those rates. */
const MAX_DECIMALS = { percentage: 2, per_load: 2, per_litre: RATE_DECIMALS - 2 };

/** An empty `terminalId` or `zoneId` selects all. */
export const bulkChangeFormSchema = z
  .object({
    terminalId: z.string(),
    zoneId: z.string(),
    direction: z.enum(DIRECTIONS),
    unit: z.enum(CHANGE_UNITS),
    value: z.string(),
    effectiveFrom: localDateSchema,
  })
  .transform(({ terminalId, zoneId, direction, unit, value: text, effectiveFrom }, context): BulkRateChange => {
    const { value, error } = parseNumberInput(text, MAX_DECIMALS[unit]);
    if (value === undefined || isZeroAmount(value)) {
      context.addIssue({ code: 'custom', message: error ?? 'CHANGE_ZERO', path: ['value'] });
      return z.NEVER;
    }
    const magnitude = unit === 'per_litre' ? shiftDecimalPoint(value, -2) : value;
    return {
      ...(unit === 'percentage' ? { method: 'percentage' } : { method: 'amount', basis: unit }),
      value: direction === 'lower' ? `-${magnitude}` : magnitude,
      terminalId: terminalId || undefined,
      zoneId: zoneId || undefined,
      effectiveFrom,
    };
  });
