import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertFeed } from '../data/queries/alerts.ts';
import { joinDetails } from '../i18n/formatter.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Banner } from '../ui/Banner.tsx';
import { ALERT_APPEARANCES } from './alert-appearance.ts';
import { useAlertTiming } from './use-alert-timing.ts';

function LeadingAlertBanner({ alert, otherCount }: { alert: AlertRecord; otherCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { expiryText } = useAlertTiming(alert);
  return (
    <Banner
      {...ALERT_APPEARANCES[alert.alertType]}
      title={alert.title}
      message={joinDetails(expiryText, otherCount > 0 && t('alerts.moreAlerts', { count: otherCount }))}
      onPress={() =>
        otherCount > 0 ? navigation.navigate('AlertFeed') : navigation.navigate('AlertDetail', { alertId: alert.id })
      }
    />
  );
}

/** Shows the newest rack-down alert in the user's zones, or else the newest alert of any type. */
export function AlertBanner(): ReactNode {
  const alerts = useAlertFeed() ?? [];
  const leadingAlert = alerts.find((alert) => alert.alertType === 'rack_down') ?? alerts[0];
  return leadingAlert && <LeadingAlertBanner alert={leadingAlert} otherCount={alerts.length - 1} />;
}
