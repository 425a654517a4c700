import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALERT_APPEARANCES } from '../../components/alert-appearance.ts';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useAlertTiming } from '../../components/use-alert-timing.ts';
import { useRecord } from '../../data/queries/records.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card, Divider, ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { ActiveAlertsButton } from './ActiveAlertsButton.tsx';
import { AlertActions } from './AlertActions.tsx';
import { AlertFooter } from './AlertFooter.tsx';
import { AlertGate } from './AlertGate.tsx';
import { AlertReach } from './AlertReach.tsx';
import { useReadMarking } from './use-read-marking.ts';

function AlertContentCard({ alert }: { alert: AlertRecord }): ReactNode {
  const { t } = useTranslation();
  const { isActive, ageText, expiryText } = useAlertTiming(alert);
  const { icon, tone: activeTone } = ALERT_APPEARANCES[alert.alertType];
  const tone = isActive ? activeTone : 'neutral';
  return (
    <Card gap="lg">
      <Row justify="space-between" align="flex-start">
        <IconTile icon={icon} tone={tone} size={56} />
        <Badge tone={tone} label={t(isActive ? 'alerts.detail.active' : 'alerts.detail.ended')} />
      </Row>
      <Column gap="xs">
        <Text variant="figure" role="heading">
          {alert.title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(t(`alerts.type.${alert.alertType}`), ageText)}
        </Text>
      </Column>
      <Text selectable>{alert.body}</Text>
      <Divider />
      <AlertFooter alert={alert} expiryText={expiryText} />
    </Card>
  );
}

function AlertFacts({ alert }: { alert: AlertRecord }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { users } = useReferenceData();
  const brokerContact = useRecord('broker_contact', alert.createdBy);
  const author = users.get(alert.createdBy) ?? brokerContact;
  return (
    <ListCard>
      {author && <ListRow icon={UserRound} title={t('alerts.detail.postedBy')} value={author.fullName} />}
      <ListRow icon={Send} title={t('alerts.detail.posted')} value={formatter.formatDateTime(alert.createdAt)} />
      {alert.editedAt !== null && (
        <ListRow icon={Pencil} title={t('alerts.detail.edited')} value={formatter.formatDateTime(alert.editedAt)} />
      )}
    </ListCard>
  );
}

function AlertDetail({ alert }: { alert: AlertRecord }): ReactNode {
  const { t } = useTranslation();
  const { role, syncEngine } = useAccount();
  const { isActive } = useAlertTiming(alert);
  const isBroker = role === 'broker';
  useReadMarking(useMemo(() => [alert], [alert]));

  return (
    <Screen
      header={<ScreenHeader title={t('alerts.detail.title')} />}
      footer={isBroker && <AlertActions alert={alert} isActive={isActive} />}
    >
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        <StatusBanner offlineMessage={isBroker ? t('alerts.broker.offline') : undefined} />
        <AlertContentCard alert={alert} />
        {isBroker && isActive && <AlertReach zoneIds={alert.zoneIds} />}
        <AlertFacts alert={alert} />
        {!isBroker && !isActive && <ActiveAlertsButton />}
      </ScrollContent>
    </Screen>
  );
}

export function AlertDetailScreen({ route }: RouteProps<'AlertDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <AlertGate
      alertId={route.params.alertId}
      title={t('alerts.detail.title')}
      renderScreen={(alert) => <AlertDetail alert={alert} />}
    />
  );
}
