import { groupItems } from '@fuel-fleet/domain/collections';
import { matchesLoadCriteria, type LoadCriteria } from '@fuel-fleet/domain/load-search';
import type { LoadRecord } from '@fuel-fleet/domain/loads';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../data/api/api-error.ts';
import { usePagedReport, type PagedReport } from '../data/api/use-paged-report.ts';
import { useLoads, useLoadViews, type LoadView } from '../data/queries/loads.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Banner } from '../ui/Banner.tsx';
import { GroupedList } from '../ui/GroupedList.tsx';
import { ListSkeleton } from '../ui/Skeleton.tsx';
import { LoadAmount, LoadRow } from './LoadRow.tsx';
import { LoadStatusBadge } from './LoadStatusBadge.tsx';
import { FirstPageState, NextPageState } from './PagedReportStates.tsx';
import { StatusBanner } from './StatusBanner.tsx';
import { useBrokerLoadDetails } from './use-broker-load-details.ts';

/** About a week of a large fleet's loads. */
const OFFLINE_LOAD_COUNT = 1000;

function ResultRow({ load }: { load: LoadView }): ReactNode {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const details = useBrokerLoadDetails(load, formatter.formatTime(load.loadedAt));
  return (
    <LoadRow
      load={load}
      details={details}
      amount={<LoadAmount load={load} />}
      badge={<LoadStatusBadge status={load.status} />}
      onPress={() => navigation.navigate('LoadReview', { loadId: load.id })}
    />
  );
}

interface ResultListProps {
  loads: LoadView[];
  report: PagedReport<LoadRecord>;
  header: ReactNode;
  empty: ReactNode;
}

function ResultList({ loads, report, header, empty }: ResultListProps): ReactNode {
  const formatter = useFormatter();
  const loadsByDate = groupItems(loads, (load) => load.localDate);
  return (
    <GroupedList
      groups={[...loadsByDate].map(([date, items]) => ({ key: date, title: formatter.formatRelativeDay(date), items }))}
      getItemKey={(load) => load.id}
      renderItem={(load) => <ResultRow load={load} />}
      header={header}
      footer={<NextPageState report={report} />}
      empty={empty}
      onRefresh={report.refetchPages}
      onEndReached={report.fetchNextPage}
    />
  );
}

interface LoadSearchResultsProps {
  criteria: LoadCriteria;
  /** Shown when nothing matches. */
  empty: ReactNode;
}

function OfflineResults({
  criteria,
  empty,
  report,
}: LoadSearchResultsProps & Pick<ResultListProps, 'report'>): ReactNode {
  const { t } = useTranslation();
  const loads = useLoads({ status: criteria.status, limit: OFFLINE_LOAD_COUNT });
  return (
    <ResultList
      loads={loads?.filter((load) => matchesLoadCriteria(load, criteria)) ?? []}
      report={report}
      header={
        <Banner
          icon={CloudOff}
          title={t('status.offline')}
          message={t('approvals.search.offline')}
          actionLabel={t('common.retry')}
          onPress={report.retryRequest}
        />
      }
      empty={loads === undefined ? <ListSkeleton /> : empty}
    />
  );
}

/** A broker's list of the loads that match, from all history. Offline, it searches the newest loads on the phone. */
export function LoadSearchResults({ criteria, empty }: LoadSearchResultsProps): ReactNode {
  const report = usePagedReport<LoadRecord>('/loads', criteria);
  const loads = useLoadViews(report.items) ?? [];
  if (report.items === undefined && getErrorCode(report.error) === 'NETWORK_UNAVAILABLE') {
    return <OfflineResults criteria={criteria} empty={empty} report={report} />;
  }
  return (
    <ResultList
      loads={loads}
      report={report}
      header={<StatusBanner />}
      empty={<FirstPageState report={report}>{empty}</FirstPageState>}
    />
  );
}
