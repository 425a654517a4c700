import { getSignedAmount, type PayBreakdown } from '@fuel-fleet/domain/pay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n/formatter-context.ts';
import { Card, Divider } from '../ui/Card.tsx';
import { AmountRow } from './AmountRow.tsx';
import { getAdjustmentLabel } from './accessorial-label.ts';

/** The arithmetic of one load's pay. */
export function PayBreakdownCard({ pay, totalLabel }: { pay: PayBreakdown; totalLabel: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const baseLabel =
    pay.basis === 'per_litre'
      ? t('loads.litresTimesRate', {
          litres: formatter.formatLitres(pay.litres),
          rate: formatter.formatMoney(pay.amount),
        })
      : t('loads.flatRate');
  return (
    <Card>
      <AmountRow label={baseLabel} amount={pay.baseAmount} />
      {pay.adjustments.map((adjustment, index) => (
        <AmountRow
          key={index}
          kind="adjustment"
          label={getAdjustmentLabel(t, adjustment)}
          amount={getSignedAmount(adjustment)}
        />
      ))}
      <Divider />
      <AmountRow kind="total" label={totalLabel} amount={pay.payAmount} />
    </Card>
  );
}
