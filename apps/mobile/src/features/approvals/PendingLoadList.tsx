import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useIsReadOnly, useToday } from '../../data/queries/current-time.ts';
import { useHasExpiredDocument } from '../../data/queries/expired-documents.ts';
import type { LoadView } from '../../data/queries/loads.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { TextButton } from '../../ui/Button.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { useStableHandler } from '../../ui/use-stable-handler.ts';
import { BulkRefusalBanner } from './BulkApprovalControls.tsx';
import { PendingLoadRow } from './PendingLoadRow.tsx';
import type { BulkApproval } from './use-bulk-approval.ts';

interface PendingLoadListProps {
  flaggedLoads: LoadView[];
  readyLoads: LoadView[];
  bulkApproval: BulkApproval;
  empty: ReactNode;
  onOpenLoad: (loadId: string) => void;
}

export function PendingLoadList(props: PendingLoadListProps): ReactNode {
  const { flaggedLoads, readyLoads, bulkApproval, empty, onOpenLoad } = props;
  const { selectedIds, selectLoads } = bulkApproval;
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const hasExpiredDocument = useHasExpiredDocument();
  const openLoad = useStableHandler(onOpenLoad);
  const toggleLoad = useStableHandler((loadId: string) =>
    selectLoads(selectedIds.includes(loadId) ? selectedIds.filter((id) => id !== loadId) : [...selectedIds, loadId]),
  );
  const hasSelection = selectedIds.length > 0;
  const selectionButton = !isReadOnly && (
    <TextButton
      isCompact
      label={t(hasSelection ? 'approvals.clearSelection' : 'approvals.selectAll')}
      onPress={() => selectLoads(hasSelection ? [] : readyLoads.map((load) => load.id))}
    />
  );

  function renderLoad(load: LoadView): ReactNode {
    return (
      <PendingLoadRow
        load={load}
        showsDate={load.localDate !== today}
        hasExpiredDocument={[load.driverId, load.truckId].some((id) => hasExpiredDocument(id, load.localDate))}
        isSelected={selectedIds.includes(load.id)}
        isReadOnly={isReadOnly}
        onToggle={toggleLoad}
        onPress={openLoad}
      />
    );
  }

  return (
    <GroupedList
      groups={[
        {
          key: 'flagged',
          title: t('approvals.checkFirst'),
          detail: t('loads.count', { count: flaggedLoads.length }),
          items: flaggedLoads,
        },
        { key: 'ready', title: t('approvals.ready'), action: selectionButton, items: readyLoads },
      ]}
      getItemKey={(load) => load.id}
      renderItem={renderLoad}
      header={
        <>
          <StatusBanner offlineMessage={t('approvals.offline')} />
          <BulkRefusalBanner bulkApproval={bulkApproval} />
        </>
      }
      empty={empty}
      onRefresh={() => syncEngine.synchronize()}
    />
  );
}
