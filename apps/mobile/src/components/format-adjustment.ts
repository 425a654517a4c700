import { getSignedAmount } from '@fuel-fleet/domain/pay';
import type { PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';
import type { RateAdjustment } from '@fuel-fleet/domain/rates';
import type { Formatter } from '../i18n/formatter.ts';

/** Without it, a line can break between a sign and "$", and a deduction then reads as a positive amount. */
const WORD_JOINER = '\u2060';

/** "Toll +$25.00" or "Insurance −$185.00" */
export function formatAdjustment(
  formatter: Formatter,
  adjustment: RateAdjustment | Pick<PayAdjustmentRecord, 'kind' | 'label' | 'amount'>,
): string {
  const amountText = formatter.formatSignedMoney(getSignedAmount(adjustment));
  return `${adjustment.label} ${amountText.replace(/^[+−]/, (sign) => sign + WORD_JOINER)}`;
}
