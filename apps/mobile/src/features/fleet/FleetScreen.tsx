import { groupItems } from '@fuel-fleet/domain/collections';
import { filterBySearch } from '@fuel-fleet/domain/text-search';
import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { TabHeader } from '../../components/TabHeader.tsx';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation, type TabRoutes } from '../../routes/routes.ts';
import { NoResults } from '../../ui/EmptyState.tsx';
import { GroupedList, type ListGroup } from '../../ui/GroupedList.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { FleetItemRow } from './FleetItemRow.tsx';
import { EmptySegment, FloatingAddButton, SpreadsheetActions } from './SegmentActions.tsx';
import { SegmentGrid } from './SegmentGrid.tsx';
import { isRole, SEGMENT_IMPORT_KINDS, SEGMENTS, type Segment } from './segments.ts';
import { useFleetItems, usePendingInviteItems, type FleetItem } from './use-fleet-items.ts';

function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton
        icon={Grid3x3}
        background="surface"
        label={t('fleet.rates.title')}
        onPress={() => navigation.navigate('Rates')}
      />
      <IconButton
        icon={Percent}
        background="surface"
        label={t('fleet.tax.title')}
        onPress={() => navigation.navigate('TaxSettings')}
      />
    </>
  );
}

function useStatusGroups(segment: Segment, items: FleetItem[]): ListGroup<FleetItem>[] {
  const { t } = useTranslation();
  const itemsByStatus = groupItems(items, (item) => item.status);
  return [
    { key: 'invited', title: t('fleet.invite.pending'), items: itemsByStatus.get('invited') ?? [] },
    {
      key: 'active',
      title: itemsByStatus.has('invited') ? t('fleet.group.active') : undefined,
      items: itemsByStatus.get('active') ?? [],
    },
    {
      key: 'inactive',
      title: t(isRole(segment) ? 'fleet.group.deactivated' : 'fleet.group.archived'),
      items: itemsByStatus.get('inactive') ?? [],
    },
  ];
}

export function FleetScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const tabNavigation = useNavigation<NavigationProp<TabRoutes, 'Fleet'>>();
  const selectedSegment = useRoute<RouteProp<TabRoutes, 'Fleet'>>().params?.segment ?? 'driver';
  const [query, setQuery] = useState('');
  const fleetItems = useFleetItems();
  const inviteItems = usePendingInviteItems();

  const matches = filterBySearch(
    [...fleetItems, ...(inviteItems ?? [])],
    query,
    (item) => `${item.title} ${item.subtitle}`,
  );
  const matchesBySegment = groupItems(matches, (item) => item.segment);
  const statusGroups = useStatusGroups(selectedSegment, matchesBySegment.get(selectedSegment) ?? []);
  const otherSegmentGroups = SEGMENTS.filter((segment) => segment !== selectedSegment).map((segment) => ({
    key: segment,
    title: t(`fleet.segment.${segment}.title`),
    items: matchesBySegment.get(segment) ?? [],
  }));
  const isSearching = query.trim() !== '';
  const groups = isSearching ? [...statusGroups, ...otherSegmentGroups] : statusGroups;
  const hasItems = inviteItems !== undefined && groups.some((group) => group.items.length > 0);
  // In the compact layout, the grid would push the matches of a search behind the keyboard.
  const showsSegments = !(useIsCompactLayout() && isSearching);
  const importKind = SEGMENT_IMPORT_KINDS[selectedSegment];

  /** A search counts every match. Otherwise invites and inactive records are left out. */
  function countItems(segment: Segment): number {
    return (matchesBySegment.get(segment) ?? []).filter((item) => isSearching || item.status === 'active').length;
  }

  function renderEmptyState(): ReactNode {
    if (inviteItems === undefined) {
      return <ListSkeleton />;
    }
    if (isSearching) {
      return <NoResults onClear={() => setQuery('')} />;
    }
    return <EmptySegment segment={selectedSegment} />;
  }

  return (
    <Screen
      header={<TabHeader title={t('tabs.Fleet')} action={<HeaderActions />} />}
      toolbar={<SearchField placeholder={t('fleet.search')} value={query} onChangeText={setQuery} />}
      floatingButton={hasItems && <FloatingAddButton segment={selectedSegment} />}
    >
      <GroupedList
        groups={inviteItems === undefined ? [] : groups}
        getItemKey={(item) => item.record.id}
        renderItem={(item) => <FleetItemRow item={item} />}
        header={
          <>
            <StatusBanner />
            {showsSegments && (
              <SegmentGrid
                selectedSegment={selectedSegment}
                getCount={countItems}
                onSelect={(segment) => tabNavigation.setParams({ segment })}
              />
            )}
            {hasItems && !isSearching && importKind && <SpreadsheetActions kind={importKind} />}
          </>
        }
        empty={renderEmptyState()}
        onRefresh={() => syncEngine.synchronize()}
      />
    </Screen>
  );
}
