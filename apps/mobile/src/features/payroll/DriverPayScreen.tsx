import { getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import { sumWeeklyPay } from '@fuel-fleet/domain/pay';
import { getYear } from '@fuel-fleet/domain/pay-statements';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountRow.tsx';
import { TabHeader } from '../../components/TabHeader.tsx';
import { WeekPicker } from '../../components/WeekPicker.tsx';
import { useToday } from '../../data/queries/current-time.ts';
import { useYearStatements } from '../../data/queries/pay-statements.ts';
import { useWeeklyPay } from '../../data/queries/weekly-pay.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';
import { DriverWeekView } from './DriverWeekView.tsx';

function YearToDateCard({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const statements = useYearStatements(year);
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={ReceiptText} />}
        title={t('payroll.statements.yearToDate')}
        subtitle={t('payroll.statements.yearToDateDetail')}
        trailing={statements && <AmountText kind="total" amount={sumWeeklyPay(statements).total} />}
        isStacked={isNarrowLayout}
        onPress={() => navigation.navigate('Statements')}
      />
    </ListCard>
  );
}

export function DriverPayScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // Until the driver picks a week, the screen follows the current one.
  const [selectedWeekStart, setSelectedWeekStart] = useState<LocalDate>();
  const weekStart = selectedWeekStart ?? getWeekStart(today);
  const week = useWeeklyPay(weekStart);
  const caption = week && week.status !== 'open' ? t(`payroll.status.${week.status}`) : undefined;
  return (
    <Screen
      header={<TabHeader title={t('tabs.Pay')} />}
      toolbar={<WeekPicker weekStart={weekStart} onChange={setSelectedWeekStart} caption={caption} />}
    >
      <DriverWeekView weekStart={weekStart} week={week}>
        <YearToDateCard year={getYear(today)} />
      </DriverWeekView>
    </Screen>
  );
}
