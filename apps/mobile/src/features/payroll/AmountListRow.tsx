import type { Money } from '@fuel-fleet/domain/money';
import type { ReactNode } from 'react';
import { AmountText, type AmountKind } from '../../components/AmountRow.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';

/** A longer amount leaves too little width for a name beside it. */
const MAX_INLINE_AMOUNT_LENGTH = '999999.99'.length;

interface AmountListRowProps extends Omit<ListRowProps, 'value' | 'trailing'> {
  amount: Money;
  kind?: AmountKind;
}

export function AmountListRow({ amount, kind = 'total', ...rowProps }: AmountListRowProps): ReactNode {
  const isStacked = useIsNarrowLayout() || amount.length > MAX_INLINE_AMOUNT_LENGTH;
  return <ListRow {...rowProps} isStacked={isStacked} trailing={<AmountText amount={amount} kind={kind} />} />;
}
