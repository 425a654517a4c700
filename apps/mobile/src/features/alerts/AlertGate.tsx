import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useRecord } from '../../data/queries/records.ts';
import { useSyncStatus } from '../../data/queries/sync-status.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';

function AlertSkeleton(): ReactNode {
  return <ListSkeleton heroHeight={220} rowCount={2} />;
}

/** A push can name an alert that this phone has not pulled, so only a completed pull shows that it is missing. */
function AbsentAlert({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const { errorCode } = useSyncStatus();
  const pull = useQuery({ queryKey: ['alertPull', alertId], queryFn: () => syncEngine.synchronize().then(() => null) });

  if (pull.isFetching) {
    return <AlertSkeleton />;
  }
  if (errorCode === null) {
    return (
      <EmptyState
        icon={BellOff}
        tone="neutral"
        title={t('alerts.detail.missingTitle')}
        message={t('alerts.detail.missingMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('alerts.detail.unsyncedTitle')}
      message={t('alerts.detail.unsyncedMessage')}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={() => void pull.refetch()} />
    </EmptyState>
  );
}

interface AlertGateProps {
  alertId: string;
  title: string;
  renderScreen: (alert: AlertRecord) => ReactNode;
}

/** Shows the loading, unsynced and missing states of a screen about one alert. */
export function AlertGate({ alertId, title, renderScreen }: AlertGateProps): ReactNode {
  const alert = useRecord('alert', alertId);
  if (alert) {
    return renderScreen(alert);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <StatusBanner />
        {alert === undefined ? <AlertSkeleton /> : <AbsentAlert alertId={alertId} />}
      </ScrollContent>
    </Screen>
  );
}
