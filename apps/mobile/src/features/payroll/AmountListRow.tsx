import type { Money } from '@fuel-fleet/domain/money';
import type { ReactNode } from 'react';
import { AmountText, type AmountKind } from '../../components/AmountRow.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';

interface AmountListRowProps extends Omit<ListRowProps, 'value' | 'trailing'> {
  amount: Money;
  kind?: AmountKind;
}

export function AmountListRow({ amount, kind = 'total', ...rowProps }: AmountListRowProps): ReactNode {
  return <ListRow {...rowProps} trailing={<AmountText amount={amount} kind={kind} />} />;
}
