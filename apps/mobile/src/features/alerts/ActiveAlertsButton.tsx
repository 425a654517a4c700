import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';

/** Leads from an alert that has ended or is missing to the active ones. */
export function ActiveAlertsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isBroker = useAccount().role === 'broker';
  return (
    <Button
      variant="secondary"
      label={t('alerts.detail.showActive')}
      onPress={() => (isBroker ? navigation.popTo('Tabs', { screen: 'Alerts' }) : navigation.popTo('AlertFeed'))}
    />
  );
}
