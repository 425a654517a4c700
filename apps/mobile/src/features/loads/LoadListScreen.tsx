import { groupItems } from '@fuel-fleet/domain/collections';
import { sumLitres } from '@fuel-fleet/domain/money';
import { useIsFocused } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBanner } from '../../components/AlertBanner.tsx';
import { LoadAmount, LoadRow } from '../../components/LoadRow.tsx';
import { LoadStatusBadge } from '../../components/LoadStatusBadge.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { SyncBadge } from '../../components/SyncBadge.tsx';
import { TabHeader } from '../../components/TabHeader.tsx';
import { useLoads, type LoadView } from '../../data/queries/loads.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { FloatingButton } from '../../ui/FloatingButton.tsx';
import { GroupedList, type ListGroup } from '../../ui/GroupedList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { DraftBanner } from './DraftBanner.tsx';
import { WeekSummaryCard } from './WeekSummaryCard.tsx';

const PAGE_SIZE = 50;

const DriverLoadRow = memo(function DriverLoadRow({ load }: { load: LoadView }): ReactNode {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { terminals } = useReferenceData();
  return (
    <LoadRow
      load={load}
      details={joinDetails(terminals.get(load.terminalId)?.name, load.bolNumber, formatter.formatTime(load.loadedAt))}
      amount={<LoadAmount load={load} />}
      badge={<LoadStatusBadge status={load.status} />}
      note={<SyncBadge syncState={load.syncState} />}
      onPress={() => navigation.navigate('LoadDetail', { loadId: load.id })}
    />
  );
});

function useDayGroups(loads: LoadView[], hasMore: boolean): ListGroup<LoadView>[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const partialDate = hasMore ? loads.at(-1)?.localDate : undefined;
  return [...groupItems(loads, (load) => load.localDate)].map(([date, items]) => {
    const countedLoads = items.filter((load) => load.status !== 'rejected');
    const totals = joinDetails(
      t('loads.count', { count: countedLoads.length }),
      formatter.formatLitres(sumLitres(countedLoads)),
    );
    return {
      key: date,
      title: formatter.formatRelativeDay(date),
      detail: date === partialDate ? undefined : totals,
      items,
    };
  });
}

function LoadListHeader(): ReactNode {
  // `DraftBanner` reads the draft when it mounts, which is on each return from the form.
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <DraftBanner />}
      <StatusBanner />
      <AlertBanner />
      <WeekSummaryCard />
    </>
  );
}

export function LoadListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncEngine } = useAccount();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const loads = useLoads({ limit });
  const hasMore = loads?.length === limit;
  const groups = useDayGroups(loads ?? [], hasMore);

  return (
    <Screen
      header={<TabHeader title={t('tabs.Loads')} />}
      floatingButton={<FloatingButton label={t('loads.newLoad')} onPress={() => navigation.navigate('NewLoad')} />}
    >
      <GroupedList
        groups={groups}
        getItemKey={(load) => load.id}
        renderItem={(load) => <DriverLoadRow load={load} />}
        header={<LoadListHeader />}
        empty={
          loads === undefined ? (
            <ListSkeleton />
          ) : (
            <EmptyState icon={Truck} title={t('loads.emptyTitle')} message={t('loads.emptyMessage')} />
          )
        }
        onRefresh={() => syncEngine.synchronize()}
        onEndReached={hasMore ? () => setLimit(limit + PAGE_SIZE) : undefined}
      />
    </Screen>
  );
}
