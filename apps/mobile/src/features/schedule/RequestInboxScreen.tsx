import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useFirstScheduleWeekStart } from '../../data/queries/pending-requests.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { GroupedList, type ListGroup } from '../../ui/GroupedList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { DecisionButtons } from './requests/DecisionButtons.tsx';
import { OpenScheduleButton } from './requests/OpenScheduleButton.tsx';
import { useRequestViews, type RequestView } from './requests/request-views.ts';
import { RequestRow } from './requests/RequestRow.tsx';
import { RequestSummary } from './requests/RequestSummary.tsx';

const FILTERS = ['pending', 'decided'] as const;
type Filter = (typeof FILTERS)[number];

function groupRequests(requests: RequestView[], filter: Filter): ListGroup<RequestView>[] {
  if (filter === 'decided') {
    return [{ key: filter, items: requests.filter((request) => request.status !== 'pending').reverse() }];
  }
  return requests
    .filter((request) => request.status === 'pending')
    .map((request) => ({ key: request.id, items: [request] }));
}

function renderRequest(request: RequestView): ReactNode {
  if (request.status !== 'pending') {
    return <RequestRow request={request} />;
  }
  // The key keeps a recycled row from inheriting another request's progress.
  return (
    <Card key={request.id}>
      <RequestSummary request={request} />
      <DecisionButtons request={request} isInCard />
    </Card>
  );
}

export function RequestInboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const [filter, setFilter] = useState<Filter>('pending');
  const requests = useRequestViews(useFirstScheduleWeekStart());
  return (
    <Screen
      header={<ScreenHeader title={t('schedule.inbox.title')} />}
      toolbar={
        <SegmentedControl
          label={t('schedule.inbox.title')}
          options={FILTERS.map((value) => ({ value, label: t(`schedule.inbox.filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <GroupedList
        key={filter}
        groups={groupRequests(requests ?? [], filter)}
        getItemKey={(request) => request.id}
        renderItem={renderRequest}
        header={<StatusBanner offlineMessage={t('schedule.request.offline')} />}
        empty={
          requests === undefined ? (
            <ListSkeleton />
          ) : (
            <EmptyState
              icon={Inbox}
              title={t(`schedule.inbox.emptyTitle.${filter}`)}
              message={t('schedule.inbox.emptyMessage')}
            >
              <OpenScheduleButton />
            </EmptyState>
          )
        }
        onRefresh={() => syncEngine.synchronize()}
      />
    </Screen>
  );
}
