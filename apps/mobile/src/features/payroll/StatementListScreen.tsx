import { sumWeeklyPay } from '@fuel-fleet/domain/pay';
import { getYear, type PayStatementRecord } from '@fuel-fleet/domain/pay-statements';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useToday } from '../../data/queries/current-time.ts';
import { useYearStatements } from '../../data/queries/pay-statements.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { AmountListRow } from './AmountListRow.tsx';
import { PaySkeleton } from './PaySkeleton.tsx';
import { TotalsHero } from './TotalsHero.tsx';
import { usePaymentText } from './use-payment-text.ts';
import { YearPicker } from './YearPicker.tsx';

function YearHero({ year, statements }: { year: number; statements: PayStatementRecord[] }): ReactNode {
  const { t } = useTranslation();
  const isCurrentYear = year === getYear(useToday());
  const totals = sumWeeklyPay(statements);
  const paidTotals = sumWeeklyPay(statements.filter((statement) => statement.paidOn !== null));
  return (
    <TotalsHero
      label={isCurrentYear ? t('payroll.statements.yearToDate') : t('payroll.statements.yearTotal', { year })}
      total={totals.total}
      parts={[
        { label: t('payroll.beforeTax'), amount: totals.subtotal },
        { label: t('payroll.tax'), amount: totals.hst },
        { label: t('payroll.statements.paidTotal'), amount: paidTotals.total },
      ]}
    />
  );
}

function StatementList({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatPayment = usePaymentText();
  const navigation = useAppNavigation();
  const { syncEngine } = useAccount();
  const statements = useYearStatements(year);
  if (statements === undefined) {
    return <PaySkeleton />;
  }
  return (
    <GroupedList
      groups={[{ key: 'statements', items: statements }]}
      getItemKey={(statement) => statement.id}
      renderItem={(statement) => (
        <AmountListRow
          title={formatter.formatWeek(statement.weekStart)}
          subtitle={formatPayment(statement.paidOn)}
          amount={statement.total}
          onPress={() => navigation.navigate('Statement', { statementId: statement.id })}
        />
      )}
      header={
        <>
          <StatusBanner />
          <YearHero year={year} statements={statements} />
        </>
      }
      empty={
        <EmptyState
          icon={ReceiptText}
          title={t('payroll.statements.emptyTitle', { year })}
          message={t('payroll.statements.emptyMessage')}
        />
      }
      footer={
        <Text variant="secondary" color="textSecondary" align="center">
          {t('payroll.statements.note')}
        </Text>
      }
      onRefresh={() => syncEngine.synchronize()}
    />
  );
}

export function StatementListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [year, setYear] = useState(getYear(useToday()));
  const exportButton = (
    <IconButton icon={Share} label={t('payroll.export.title')} onPress={() => navigation.navigate('RangeExport', {})} />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('payroll.statements.title')} action={exportButton} />}
      toolbar={<YearPicker year={year} onChange={setYear} />}
    >
      <StatementList year={year} />
    </Screen>
  );
}
