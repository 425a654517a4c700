import { isAlertInZones, type AlertRecord } from '@fuel-fleet/domain/alerts';
import type { ZoneRecord } from '@fuel-fleet/domain/fleet';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertFeed } from '../../data/queries/alerts.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { AlertList } from './AlertList.tsx';
import { useReadMarking } from './use-read-marking.ts';

/** The user's zones or, for a user who has none, the zones of `alerts`. */
function useFilterZones(alerts: AlertRecord[]): ZoneRecord[] {
  const formatter = useFormatter();
  const { currentUser, zones } = useReferenceData();
  const zoneIds = currentUser.zoneIds.length > 0 ? currentUser.zoneIds : alerts.flatMap((alert) => alert.zoneIds);
  return formatter.sortByName(zones.values(), (zone) => zone.name).filter((zone) => zoneIds.includes(zone.id));
}

export function AlertFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const feedAlerts = useAlertFeed();
  const filterZones = useFilterZones(feedAlerts ?? []);
  const [zoneId, setZoneId] = useState<string>();
  const alerts = useMemo(
    () => feedAlerts?.filter((alert) => zoneId === undefined || isAlertInZones(alert.zoneIds, [zoneId])),
    [feedAlerts, zoneId],
  );
  const unreadIds = useReadMarking(alerts);
  const isFeedEmpty = feedAlerts?.length === 0;
  const hasZoneFilter = !isFeedEmpty && (filterZones.length > 1 || zoneId !== undefined);

  return (
    <Screen
      header={<ScreenHeader title={t('alerts.title')} />}
      toolbar={
        hasZoneFilter && (
          <ChipRow>
            <Chip
              label={t('alerts.feed.allMyZones')}
              isSelected={zoneId === undefined}
              onPress={() => setZoneId(undefined)}
            />
            {filterZones.map(({ id, name }) => (
              <Chip key={id} label={name} isSelected={id === zoneId} onPress={() => setZoneId(id)} />
            ))}
          </ChipRow>
        )
      }
    >
      <AlertList
        alerts={alerts}
        unreadIds={unreadIds}
        offlineMessage={t('alerts.feed.offline')}
        empty={
          isFeedEmpty ? (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('alerts.feed.emptyTitle')}
              message={t('alerts.feed.emptyMessage')}
            />
          ) : (
            <NoResults onClear={() => setZoneId(undefined)} />
          )
        }
      />
    </Screen>
  );
}
