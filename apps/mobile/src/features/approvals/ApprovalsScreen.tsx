import { listReviewFlags } from '@fuel-fleet/domain/approvals';
import { matchesLoadCriteria } from '@fuel-fleet/domain/load-search';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadSearchResults } from '../../components/LoadSearchResults.tsx';
import { useIsReadOnly } from '../../data/queries/current-time.ts';
import { useLoads, type LoadView } from '../../data/queries/loads.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';
import { ApprovalFilterChips, type ApprovalFilter } from './ApprovalFilterChips.tsx';
import { BulkApprovalFooter } from './BulkApprovalControls.tsx';
import { PendingLoadList } from './PendingLoadList.tsx';
import { useBulkApproval } from './use-bulk-approval.ts';

function isLoadFlagged(load: LoadView): boolean {
  return listReviewFlags(load, load.pay).length > 0;
}

function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton icon={Plus} label={t('approvals.entry.title')} onPress={() => navigation.navigate('EnterLoad')} />
      <IconButton icon={Search} label={t('approvals.search.title')} onPress={() => navigation.navigate('LoadSearch')} />
    </>
  );
}

function EmptyList({ filter, onClear }: { filter: ApprovalFilter; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  const { status, ...otherFilters } = filter;
  if (Object.values(otherFilters).some(Boolean)) {
    return <NoResults onClear={onClear} />;
  }
  if (status === 'submitted') {
    return (
      <EmptyState
        icon={CircleCheckBig}
        tone="success"
        title={t('approvals.emptyTitle')}
        message={t('approvals.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={ClipboardCheck}
      title={t(`approvals.noneTitle.${status}`)}
      message={t(`approvals.noneMessage.${status}`)}
    />
  );
}

export function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const title = t(useIsNarrowLayout() ? 'approvals.shortTitle' : 'approvals.title');
  const [filter, setFilter] = useState<ApprovalFilter>({ status: 'submitted' });
  const { isFlaggedOnly, ...criteria } = filter;
  const showsPendingLoads = filter.status === 'submitted';

  const pendingLoads = useLoads({ status: 'submitted' });
  // The load that has waited longest comes first.
  const matchingLoads = (pendingLoads ?? []).filter((load) => matchesLoadCriteria(load, criteria)).reverse();
  const flaggedLoads = matchingLoads.filter(isLoadFlagged);
  const readyLoads = isFlaggedOnly ? [] : matchingLoads.filter((load) => !isLoadFlagged(load));
  const bulkApproval = useBulkApproval(readyLoads);

  const queueIds = [...flaggedLoads, ...readyLoads].map((load) => load.id);
  const [firstLoadId] = queueIds;
  const openReview = (loadId: string): void => navigation.navigate('LoadReview', { loadId, queueIds });
  const emptyList = <EmptyList filter={filter} onClear={() => setFilter({ status: filter.status })} />;

  return (
    <Screen
      header={<ScreenHeader title={title} action={<HeaderActions />} />}
      toolbar={<ApprovalFilterChips filter={filter} pendingCount={pendingLoads?.length ?? 0} onChange={setFilter} />}
      footer={
        firstLoadId &&
        !isReadOnly && <BulkApprovalFooter bulkApproval={bulkApproval} onStartReview={() => openReview(firstLoadId)} />
      }
    >
      {showsPendingLoads ? (
        <PendingLoadList
          flaggedLoads={flaggedLoads}
          readyLoads={readyLoads}
          bulkApproval={bulkApproval}
          empty={pendingLoads === undefined ? <ListSkeleton /> : emptyList}
          onOpenLoad={openReview}
        />
      ) : (
        <LoadSearchResults criteria={criteria} empty={emptyList} />
      )}
    </Screen>
  );
}
