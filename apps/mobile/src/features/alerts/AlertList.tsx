import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ALERT_APPEARANCES } from '../../components/alert-appearance.ts';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useAlertTiming } from '../../components/use-alert-timing.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { GroupedList } from '../../ui/GroupedList.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { AlertFooter } from './AlertFooter.tsx';

const MAX_CARD_ZONES = 2;

function AlertCard({ alert, isUnread }: { alert: AlertRecord; isUnread: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompactLayout = useIsCompactLayout();
  const { isActive, ageText, expiryText } = useAlertTiming(alert);
  const { icon, tone } = ALERT_APPEARANCES[alert.alertType];
  const typeIcon = <IconTile icon={icon} tone={isActive ? tone : 'neutral'} />;
  return (
    <Touchable onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })} style={styles.card}>
      {isCompactLayout && typeIcon}
      <Row gap="md" align="flex-start">
        {!isCompactLayout && typeIcon}
        <Column isFlexible>
          <Text weight="semibold">{alert.title}</Text>
          <Row gap="xs" justify="space-between" canWrap>
            <Text variant="secondary" color="textSecondary" style={styles.detail}>
              {joinDetails(t(`alerts.type.${alert.alertType}`), ageText)}
            </Text>
            {isUnread && (
              <Badge tone="primary" label={t(alert.editedAt === null ? 'alerts.unreadNew' : 'alerts.unreadUpdated')} />
            )}
          </Row>
        </Column>
      </Row>
      <Text numberOfLines={4} color={isActive ? 'text' : 'textSecondary'}>
        {alert.body}
      </Text>
      <AlertFooter alert={alert} expiryText={expiryText} maxZoneCount={MAX_CARD_ZONES} />
    </Touchable>
  );
}

interface AlertListProps {
  /** Undefined while reading. */
  alerts: AlertRecord[] | undefined;
  unreadIds?: ReadonlySet<string>;
  offlineMessage: string;
  empty: ReactNode;
}

export function AlertList({ alerts, unreadIds, offlineMessage, empty }: AlertListProps): ReactNode {
  const { syncEngine } = useAccount();
  return (
    <GroupedList
      groups={(alerts ?? []).map((alert) => ({ key: alert.id, items: [alert] }))}
      getItemKey={(alert) => alert.id}
      renderItem={(alert) => <AlertCard alert={alert} isUnread={unreadIds?.has(alert.id) ?? false} />}
      header={<StatusBanner offlineMessage={offlineMessage} />}
      empty={alerts === undefined ? <ListSkeleton rowCount={3} /> : empty}
      onRefresh={() => syncEngine.synchronize()}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  detail: { flexShrink: 1 },
});
