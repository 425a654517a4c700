import type { DriverDay } from '@fuel-fleet/domain/shifts';
import { filterBySearch } from '@fuel-fleet/domain/text-search';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { WeekPicker } from '../../components/WeekPicker.tsx';
import { useFirstScheduleWeekStart, usePendingRequests } from '../../data/queries/pending-requests.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { BuilderActions } from './builder/BuilderActions.tsx';
import { BuilderTools, resolveTool, type BuilderTool } from './builder/BuilderTools.tsx';
import { ScheduleGrid } from './builder/ScheduleGrid.tsx';
import { useActiveDrivers } from './builder/use-active-drivers.ts';
import { useShiftTemplates } from './builder/use-shift-templates.ts';
import { useWeekBuilder } from './builder/use-week-builder.ts';
import { WeekWarnings } from './builder/Warnings.tsx';

function BuilderHeader({
  isSearching,
  onToggleSearch,
}: {
  isSearching: boolean;
  onToggleSearch: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pendingCount = usePendingRequests()?.length ?? 0;
  return (
    <ScreenHeader
      title={t('schedule.builder.title')}
      action={
        <>
          <IconButton
            icon={isSearching ? SearchX : Search}
            label={t(isSearching ? 'schedule.builder.hideSearch' : 'common.search')}
            onPress={onToggleSearch}
          />
          <IconButton
            icon={Inbox}
            label={t('schedule.inbox.open', { count: pendingCount })}
            badgeCount={pendingCount}
            onPress={() => navigation.navigate('RequestInbox')}
          />
        </>
      }
    />
  );
}

function NoDriversScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={t('schedule.builder.title')} />}>
      <ScrollContent>
        <StatusBanner />
        <EmptyState icon={Users} title={t('schedule.builder.emptyTitle')} message={t('schedule.builder.emptyMessage')}>
          <Button
            label={t('schedule.builder.inviteDriver')}
            onPress={() => navigation.navigate('Invite', { role: 'driver' })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

export function ScheduleBuilderScreen(): ReactNode {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const firstWeekStart = useFirstScheduleWeekStart();
  const drivers = useActiveDrivers();
  const templates = useShiftTemplates() ?? [];
  const builder = useWeekBuilder();
  const [selectedTool, setSelectedTool] = useState<BuilderTool>();
  // Undefined hides the search field.
  const [query, setQuery] = useState<string>();
  if (drivers.length === 0) {
    return <NoDriversScreen />;
  }

  const { weekStart, schedule, failedEditCount } = builder;
  const tool = resolveTool(selectedTool, templates);
  const matchingDrivers = query ? filterBySearch(drivers, query, (driver) => driver.fullName) : drivers;
  const editDay = (day: DriverDay): void => void builder.openEditor(day);
  // These sit below the grid where there is room, so that their appearance moves no cell between two taps.
  const notices = (
    <>
      {failedEditCount > 0 && (
        <Banner
          tone="danger"
          icon={CloudAlert}
          title={t('schedule.builder.unsent', { count: failedEditCount })}
          actionLabel={t('common.retry')}
          onPress={() => void builder.saveEdits()}
        />
      )}
      <WeekWarnings warnings={schedule?.warnings ?? []} onEditDay={editDay} />
    </>
  );

  return (
    <Screen
      header={
        <BuilderHeader
          isSearching={query !== undefined}
          onToggleSearch={() => setQuery(query === undefined ? '' : undefined)}
        />
      }
      toolbar={
        <>
          {query === undefined ? (
            <WeekPicker weekStart={weekStart} firstWeekStart={firstWeekStart} onChange={builder.selectWeek} />
          ) : (
            <SearchField placeholder={t('schedule.builder.search')} value={query} onChangeText={setQuery} autoFocus />
          )}
          <BuilderTools
            templates={templates}
            tool={tool}
            onSelectTool={setSelectedTool}
            onCopyLastWeek={builder.copyLastWeek}
          />
        </>
      }
      footer={
        <>
          {!isCompactLayout && notices}
          <BuilderActions builder={builder} />
        </>
      }
    >
      {schedule !== undefined && matchingDrivers.length > 0 ? (
        <ScheduleGrid
          weekStart={weekStart}
          schedule={schedule}
          drivers={matchingDrivers}
          header={
            <>
              <StatusBanner offlineMessage={t('schedule.builder.offline')} />
              {isCompactLayout && notices}
            </>
          }
          onPressDay={(day) => (tool === 'editor' ? editDay(day) : builder.applyTemplate(day, tool))}
          onEditDay={editDay}
        />
      ) : (
        <ScrollContent>
          {schedule === undefined ? <ListSkeleton rowCount={7} /> : <NoResults onClear={() => setQuery(undefined)} />}
        </ScrollContent>
      )}
    </Screen>
  );
}
