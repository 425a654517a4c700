import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsentRecordScreen } from '../../components/AbsentRecordScreen.tsx';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { useRecord } from '../../data/queries/records.ts';
import { ActiveAlertsButton } from './ActiveAlertsButton.tsx';

interface AlertGateProps {
  alertId: string;
  title: string;
  renderScreen: (alert: AlertRecord) => ReactNode;
}

/** Shows the loading and absent states of a screen about one alert. */
export function AlertGate({ alertId, title, renderScreen }: AlertGateProps): ReactNode {
  const { t } = useTranslation();
  const alert = useRecord('alert', alertId);
  if (alert === undefined) {
    return <SkeletonScreen title={title} />;
  }
  if (alert !== null) {
    return renderScreen(alert);
  }
  return (
    <AbsentRecordScreen
      recordId={alertId}
      title={title}
      missingState={{
        icon: BellOff,
        title: t('alerts.detail.missingTitle'),
        message: t('alerts.detail.missingMessage'),
      }}
    >
      <ActiveAlertsButton />
    </AbsentRecordScreen>
  );
}
