import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { buildPeriod, type Insights, type Period } from '@fuel-fleet/domain/insights';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportBanner, ReportGate } from '../../components/ReportGate.tsx';
import { WeekPicker } from '../../components/WeekPicker.tsx';
import { useReport } from '../../data/api/use-report.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { BreakdownCard } from './BreakdownCard.tsx';
import { CsvExportButton } from './CsvExportButton.tsx';
import { ExpenseCard } from './ExpenseCard.tsx';
import { IncomeCard } from './IncomeCard.tsx';
import { NoApprovedLoads } from './NoApprovedLoads.tsx';
import { TotalsCard } from './TotalsCard.tsx';
import { UnpricedLoadsBanner } from './UnpricedLoadsBanner.tsx';

const DEFAULT_WEEK_COUNT = 8;
const PERIOD_LENGTHS = [
  { name: 'week', weekCount: 1 },
  { name: 'eightWeeks', weekCount: DEFAULT_WEEK_COUNT },
  { name: 'quarter', weekCount: 13 },
  { name: 'year', weekCount: 52 },
] as const;

function InsightCards(props: { insights: Insights; period: Period }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { totals, expenseCategories } = props.insights;
  if (totals.loadCount === 0 && expenseCategories.length === 0) {
    return <NoApprovedLoads />;
  }
  const unpricedFilter = { ...props.period, hasCustomerPrice: false };
  return (
    <>
      <IncomeCard {...props} />
      <UnpricedLoadsBanner
        count={totals.unpricedLoadCount}
        onPress={() => navigation.navigate('IncomeLoads', { title: t('insights.noPrice'), filter: unpricedFilter })}
      />
      <TotalsCard {...props} />
      <BreakdownCard {...props} breakdown="drivers" />
      <ExpenseCard {...props} />
      <BreakdownCard {...props} breakdown="trucks" />
      {totals.margin !== null && <BreakdownCard {...props} breakdown="companies" />}
      {totals.margin !== null && <BreakdownCard {...props} breakdown="routes" />}
      {totals.unpricedLoadCount > 0 && (
        <Banner
          tone="primary"
          icon={Tags}
          title={t('insights.noMarginTitle')}
          message={t('insights.noMarginMessage')}
          onPress={() => navigation.navigate('Rates', { type: 'customer_price' })}
        />
      )}
      <Text variant="secondary" color="textSecondary" align="center">
        {t('insights.footnote')}
      </Text>
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const currentWeekStart = getWeekStart(useToday());
  const [weekCount, setWeekCount] = useState<number>(DEFAULT_WEEK_COUNT);
  const [lastWeekStart, setLastWeekStart] = useState(currentWeekStart);
  const period = buildPeriod(lastWeekStart, weekCount);
  const query = useReport<Insights>('/insights', { ...period });
  const title = t('insights.title');
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          action={<CsvExportButton path="/insights/export" filter={period} title={title} />}
        />
      }
      toolbar={
        <>
          <ChipRow>
            {PERIOD_LENGTHS.map((option) => (
              <Chip
                key={option.name}
                label={t(`insights.period.${option.name}`)}
                isSelected={option.weekCount === weekCount}
                onPress={() => setWeekCount(option.weekCount)}
              />
            ))}
          </ChipRow>
          <WeekPicker
            weekStart={lastWeekStart}
            weekCount={weekCount}
            lastWeekStart={currentWeekStart}
            onChange={setLastWeekStart}
          />
        </>
      }
    >
      <ReportGate
        query={query}
        renderReport={(report) => (
          <ScrollContent key={`${lastWeekStart}:${weekCount}`} onRefresh={query.refetch}>
            <ReportBanner report={report} />
            <InsightCards insights={report.result} period={period} />
          </ScrollContent>
        )}
      />
    </Screen>
  );
}
