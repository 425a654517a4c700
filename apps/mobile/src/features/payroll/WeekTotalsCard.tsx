import { isZeroAmount, negateMoney } from '@fuel-fleet/domain/money';
import { getSignedAmount, type WeeklyPay } from '@fuel-fleet/domain/pay';
import type { PayAdjustmentRecord } from '@fuel-fleet/domain/pay-adjustments';
import type { WeeklyTax } from '@fuel-fleet/domain/tax';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Card, Divider } from '../../ui/Card.tsx';

interface WeekTotalsCardProps {
  pay: WeeklyPay;
  tax: WeeklyTax;
  loadCount: number;
  /** `AdjustmentLines` or `AdjustmentTotals`. */
  children: ReactNode;
}

export function AdjustmentLines({ adjustments }: { adjustments: PayAdjustmentRecord[] }): ReactNode {
  return useFormatter()
    .sortByName(adjustments, ({ kind, label }) => `${kind} ${label}`)
    .map((adjustment) => (
      <AmountRow key={adjustment.id} kind="adjustment" label={adjustment.label} amount={getSignedAmount(adjustment)} />
    ));
}

export function AdjustmentTotals({ pay }: { pay: WeeklyPay }): ReactNode {
  const { t } = useTranslation();
  const totals = [
    { label: t('payroll.week.bonuses'), amount: pay.bonusTotal },
    { label: t('payroll.week.deductions'), amount: negateMoney(pay.deductionTotal) },
  ];
  return totals
    .filter(({ amount }) => !isZeroAmount(amount))
    .map((total) => <AmountRow key={total.label} kind="adjustment" {...total} />);
}

/** The arithmetic of one driver's week. */
export function WeekTotalsCard({ pay, tax, loadCount, children }: WeekTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const taxLabel = t(tax.isZeroRated ? 'payroll.week.zeroRatedTaxLine' : 'payroll.week.taxLine', {
    tax: t(`common.taxKind.${tax.taxKind}`),
    rate: formatter.formatPercentage(tax.hstRate),
    subtotal: formatter.formatMoney(pay.subtotal),
  });
  return (
    <Card>
      <AmountRow label={t('payroll.week.approvedLoads', { count: loadCount })} amount={pay.loadTotal} />
      {children}
      {tax.hstRegistered && <AmountRow label={taxLabel} amount={pay.hst} />}
      <Divider />
      <AmountRow kind="total" label={t('payroll.total')} amount={pay.total} />
    </Card>
  );
}
