import type { Insights } from '@fuel-fleet/domain/insights';
import { filterBySearch } from '@fuel-fleet/domain/text-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportBanner, ReportGate } from '../../components/ReportGate.tsx';
import { useReport } from '../../data/api/use-report.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { NoResults } from '../../ui/EmptyState.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { GroupRow } from './GroupRow.tsx';
import { NoApprovedLoads } from './NoApprovedLoads.tsx';
import { rankGroups, RANKINGS, type RankedGroup } from './rankings.ts';
import { useGroupName } from './use-group-name.ts';

export function BreakdownScreen({ route }: RouteProps<'InsightBreakdown'>): ReactNode {
  const { period, breakdown } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getGroupName = useGroupName(breakdown);
  const query = useReport<Insights>('/insights', { ...period });
  const [ranking, setRanking] = useState(RANKINGS[breakdown][0]);
  const [searchText, setSearchText] = useState('');

  function listGroups(insights: Insights): RankedGroup[] {
    const groups = breakdown === 'weeks' ? [...insights.weeks].reverse() : rankGroups(insights[breakdown], ranking);
    return filterBySearch(groups, searchText, (group) => getGroupName(group.key));
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`insights.breakdown.${breakdown}`)} />}
      toolbar={
        <>
          <SearchField placeholder={t('common.search')} value={searchText} onChangeText={setSearchText} />
          {ranking !== undefined && (
            <ChipRow>
              {RANKINGS[breakdown].map((option) => (
                <Chip
                  key={option}
                  label={t(`insights.ranking.${option}`)}
                  isSelected={option === ranking}
                  onPress={() => setRanking(option)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
    >
      <ReportGate
        query={query}
        renderReport={(report) => (
          <GroupedList
            groups={[{ key: breakdown, title: formatter.formatPeriod(period), items: listGroups(report.result) }]}
            getItemKey={(group) => group.key}
            renderItem={(group) => <GroupRow period={period} breakdown={breakdown} group={group} />}
            header={<ReportBanner report={report} />}
            empty={searchText === '' ? <NoApprovedLoads /> : <NoResults onClear={() => setSearchText('')} />}
            onRefresh={query.refetch}
          />
        )}
      />
    </Screen>
  );
}
