import type { Insights, Period } from '@fuel-fleet/domain/insights';
import { negateMoney, subtractMoney, type Money } from '@fuel-fleet/domain/money';
import Banknote from 'lucide-react-native/icons/banknote';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountRow.tsx';
import { useAppNavigation } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';

function TermRow({ amount, ...rowProps }: ListRowProps & { amount: Money }): ReactNode {
  return <ListRow {...rowProps} hasChevron={false} trailing={<AmountText amount={amount} />} />;
}

/** Without customer prices, income equals driver pay, so the remainder would mean nothing and is left out. */
export function TotalsCard({ insights, period }: { insights: Insights; period: Period }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { income, driverPay, margin } = insights.totals;
  const openLoads = (): void => navigation.navigate('IncomeLoads', { title: t('insights.loads'), filter: period });
  return (
    <ListCard>
      <TermRow icon={Banknote} title={t('insights.income')} amount={income} onPress={openLoads} />
      <TermRow icon={Users} title={t('insights.driverPay')} amount={negateMoney(driverPay)} onPress={openLoads} />
      <TermRow
        icon={Receipt}
        title={t('insights.expenses.title')}
        amount={negateMoney(insights.expenseTotal)}
        onPress={() => navigation.navigate('Expenses', { period })}
      />
      {margin !== null && (
        <ListRow
          title={t('insights.netIncome')}
          trailing={<AmountText kind="total" amount={subtractMoney(margin, insights.expenseTotal)} />}
        />
      )}
    </ListCard>
  );
}
