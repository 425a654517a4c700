import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';

interface AlertFooterProps {
  alert: AlertRecord;
  expiryText: string;
  maxZoneCount?: number;
}

/** An alert's zones and expiry. Mechanics receive no zone records, so they see no zone names. */
export function AlertFooter({ alert, expiryText, maxZoneCount = Infinity }: AlertFooterProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { zones } = useReferenceData();
  const alertZones = formatter.sortByName(
    alert.zoneIds.flatMap((zoneId) => zones.get(zoneId) ?? []),
    (zone) => zone.name,
  );
  const hiddenZoneCount = alertZones.length - maxZoneCount;
  const isForWholeFleet = alert.zoneIds.length === 0;
  return (
    <Row justify="space-between" canWrap>
      {isForWholeFleet && <Badge icon={Users} label={t('alerts.wholeFleet')} />}
      {alertZones.length > 0 && (
        <Row gap="xs" canWrap style={styles.shrinkable}>
          {alertZones.slice(0, maxZoneCount).map((zone) => (
            <Badge key={zone.id} icon={MapPin} label={zone.name} />
          ))}
          {hiddenZoneCount > 0 && <Badge label={t('alerts.moreZones', { count: hiddenZoneCount })} />}
        </Row>
      )}
      <Row gap="xs" style={styles.shrinkable}>
        <Icon icon={Clock} size={16} />
        <Text variant="secondary" color="textSecondary" style={styles.shrinkable}>
          {expiryText}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
