import type { PayBreakdown } from '@fuel-fleet/domain/pay';
import type { LoadPayLine } from '@fuel-fleet/domain/pay-statements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadAmount } from '../../components/LoadRow.tsx';
import { getAdjustmentLabel } from '../../components/accessorial-label.ts';
import type { LoadView } from '../../data/queries/loads.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { ListRow } from '../../ui/ListRow.tsx';

export type ListedLoad = Pick<LoadPayLine, 'id' | 'localDate' | 'bolNumber' | 'stationName'> &
  Pick<LoadView, 'status' | 'pay'>;

export function LoadPayRow({ load, onPress }: { load: ListedLoad; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatCalculation(pay: PayBreakdown): string {
    const rate = formatter.formatMoney(pay.amount);
    const baseTerm =
      pay.basis === 'per_litre'
        ? t('loads.litresTimesRate', { litres: formatter.formatLitres(pay.litres), rate })
        : t('payroll.week.flatRate', { rate });
    const adjustmentTerms = pay.adjustments.map((adjustment) =>
      t(adjustment.kind === 'deduction' ? 'payroll.week.deductionTerm' : 'payroll.week.addOnTerm', {
        label: getAdjustmentLabel(t, adjustment),
        amount: formatter.formatMoney(adjustment.amount),
      }),
    );
    return [baseTerm, ...adjustmentTerms].join(' ');
  }

  return (
    <ListRow
      title={load.stationName}
      subtitle={load.pay ? `${formatCalculation(load.pay)}\n${load.bolNumber}` : load.bolNumber}
      trailing={<LoadAmount load={load} />}
      onPress={onPress}
    />
  );
}
