import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { groupItems } from '@fuel-fleet/domain/collections';
import { buildCategoryKey, type ExpenseRecord } from '@fuel-fleet/domain/expenses';
import { buildPeriod, countPeriodWeeks } from '@fuel-fleet/domain/insights';
import { sumMoney } from '@fuel-fleet/domain/money';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFilterChip } from '../../components/LoadFilterChips.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useFleetTruckOptions } from '../../components/use-fleet-truck-options.ts';
import { WeekPicker } from '../../components/WeekPicker.tsx';
import { useToday } from '../../data/queries/current-time.ts';
import { useDatedRecords } from '../../data/queries/dated-records.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { capitalizeFirstLetter } from '../../i18n/formatter.ts';
import type { ExpenseFilter } from '../../routes/insights.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { ChipRow } from '../../ui/Chip.tsx';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { FloatingButton } from '../../ui/FloatingButton.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { listCategoryOptions } from './expense-categories.ts';
import { ExpenseRow } from './ExpenseRow.tsx';

const DEFAULT_WEEK_COUNT = 52;

function matchesFilter(expense: ExpenseRecord, { categoryKey, truckId }: ExpenseFilter): boolean {
  return (
    (categoryKey === undefined || buildCategoryKey(expense.category) === categoryKey) &&
    (truckId === undefined || expense.truckId === truckId)
  );
}

interface FilterChipsProps {
  usedCategories: string[];
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
}

function FilterChips({ usedCategories, filter, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const truckOptions = useFleetTruckOptions();
  const categoryOptions = listCategoryOptions(t, usedCategories);
  return (
    <ChipRow>
      <RecordFilterChip
        title={t('insights.expenses.category')}
        allLabel={t('insights.expenses.allCategories')}
        options={categoryOptions.map((option) => ({ ...option, value: buildCategoryKey(option.value) }))}
        selectedId={filter.categoryKey}
        onChange={(categoryKey) => onChange({ ...filter, categoryKey })}
      />
      <RecordFilterChip
        title={t('insights.expenses.truck')}
        allLabel={t('insights.expenses.allTrucks')}
        options={truckOptions}
        selectedId={filter.truckId}
        onChange={(truckId) => onChange({ ...filter, truckId })}
      />
    </ChipRow>
  );
}

function ExpenseList({ expenses, empty }: { expenses: ExpenseRecord[]; empty: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { syncEngine } = useAccount();
  const formatTotal = (items: ExpenseRecord[]): string =>
    formatter.formatMoney(sumMoney(items.map((expense) => expense.amount)));
  const groups = [...groupItems(expenses, (expense) => expense.date.slice(0, 7))].map(([month, items]) => ({
    key: month,
    title: capitalizeFirstLetter(formatter.formatPattern(month, t('insights.expenses.monthPattern'))),
    detail: formatTotal(items),
    items,
  }));
  return (
    <GroupedList
      groups={groups}
      getItemKey={(expense) => expense.id}
      renderItem={(expense) => <ExpenseRow expense={expense} />}
      header={
        <>
          <StatusBanner />
          {expenses.length > 0 && (
            <HeroCard>
              <HeroFigure
                size="display"
                label={t('insights.expenses.count', { count: expenses.length })}
                value={formatTotal(expenses)}
              />
            </HeroCard>
          )}
        </>
      }
      empty={empty}
      onRefresh={() => syncEngine.synchronize()}
    />
  );
}

export function ExpensesScreen({ route: { params } }: RouteProps<'Expenses'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentWeekStart = getWeekStart(useToday());
  const [period, setPeriod] = useState(params?.period ?? buildPeriod(currentWeekStart, DEFAULT_WEEK_COUNT));
  const [filter, setFilter] = useState<ExpenseFilter>(params ?? {});
  const expenses = useDatedRecords('expense', period.firstWeekStart, getWeekEnd(period.lastWeekStart));
  const weekCount = countPeriodWeeks(period);

  function renderEmpty(): ReactNode {
    if (expenses === undefined) {
      return <ListSkeleton heroHeight={98} />;
    }
    if (expenses.length > 0) {
      return <NoResults onClear={() => setFilter({})} />;
    }
    return (
      <EmptyState
        icon={Receipt}
        title={t('insights.expenses.emptyTitle')}
        message={t('insights.expenses.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('insights.expenses.title')} />}
      toolbar={
        <>
          <FilterChips
            usedCategories={expenses?.map((expense) => expense.category) ?? []}
            filter={filter}
            onChange={setFilter}
          />
          <WeekPicker
            weekStart={period.lastWeekStart}
            weekCount={weekCount}
            lastWeekStart={currentWeekStart}
            onChange={(lastWeekStart) => setPeriod(buildPeriod(lastWeekStart, weekCount))}
          />
        </>
      }
      floatingButton={
        <FloatingButton label={t('insights.expenses.add')} onPress={() => navigation.navigate('ExpenseForm')} />
      }
    >
      <ExpenseList
        expenses={expenses?.filter((expense) => matchesFilter(expense, filter)).reverse() ?? []}
        empty={renderEmpty()}
      />
    </Screen>
  );
}
