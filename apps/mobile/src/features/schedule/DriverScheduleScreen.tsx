import { addDays, addWeeks, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import { sortShifts } from '@fuel-fleet/domain/shifts';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { TabHeader } from '../../components/TabHeader.tsx';
import { WeekPicker } from '../../components/WeekPicker.tsx';
import { useToday } from '../../data/queries/current-time.ts';
import { useDatedRecords } from '../../data/queries/dated-records.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation, type TabRoutes } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { FloatingButton } from '../../ui/FloatingButton.tsx';
import { GroupedList, type ListGroup } from '../../ui/GroupedList.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { RequestRow } from './requests/RequestRow.tsx';
import { useRequestViews, type RequestView } from './requests/request-views.ts';
import { DriverShiftList } from './shifts/DriverShiftList.tsx';
import { WeekStrip } from './shifts/WeekStrip.tsx';

const PAST_REQUEST_WEEK_COUNT = 4;

/** Pending requests come first, earliest date first. Decided ones follow, latest date first. */
function useRequestGroups(firstDate: LocalDate): ListGroup<RequestView>[] | undefined {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const requests = useRequestViews(firstDate);
  if (requests === undefined) {
    return undefined;
  }
  const items = [
    ...requests.filter((request) => request.status === 'pending'),
    ...requests.filter((request) => request.status !== 'pending').reverse(),
  ];
  return [
    {
      key: 'incoming',
      title: t('schedule.driver.incomingSwaps'),
      items: items.filter((item) => item.driverId !== userId),
    },
    { key: 'own', title: t('schedule.driver.myRequests'), items: items.filter((item) => item.driverId === userId) },
  ];
}

function NoRequests(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionHeader title={t('schedule.driver.myRequests')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Inbox} tone="neutral" />}
          title={t('schedule.driver.noRequestsTitle')}
          subtitle={t('schedule.driver.noRequestsMessage')}
        />
      </ListCard>
    </Column>
  );
}

export function DriverScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncEngine } = useAccount();
  // The week is a route parameter, so that a push can open it.
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Schedule'>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Schedule'>>();
  const currentWeekStart = getWeekStart(useToday());
  const weekStart = params?.weekStart ?? currentWeekStart;
  const shifts = useDatedRecords('shift', weekStart, addDays(weekStart, 6));
  const earlierWeekStart = weekStart < currentWeekStart ? weekStart : currentWeekStart;
  const requestGroups = useRequestGroups(addWeeks(earlierWeekStart, -PAST_REQUEST_WEEK_COUNT));

  return (
    <Screen
      header={<TabHeader title={t('tabs.Schedule')} />}
      floatingButton={
        <FloatingButton
          label={t('schedule.request.title')}
          onPress={() => navigation.navigate('NewScheduleRequest', {})}
        />
      }
      toolbar={
        <WeekPicker
          weekStart={weekStart}
          caption={shifts && t('schedule.shiftCount', { count: shifts.length })}
          onChange={(selectedWeekStart) => tabNavigation.setParams({ weekStart: selectedWeekStart })}
        />
      }
    >
      <GroupedList
        groups={requestGroups ?? []}
        getItemKey={(request) => request.id}
        renderItem={(request) => <RequestRow request={request} />}
        header={
          <>
            <StatusBanner />
            {shifts === undefined ? (
              <ListSkeleton heroHeight={130} rowCount={2} />
            ) : (
              <>
                <WeekStrip weekStart={weekStart} shifts={sortShifts(shifts)} />
                <DriverShiftList weekStart={weekStart} weekShifts={sortShifts(shifts)} />
              </>
            )}
          </>
        }
        empty={requestGroups && <NoRequests />}
        onRefresh={() => syncEngine.synchronize()}
      />
    </Screen>
  );
}
