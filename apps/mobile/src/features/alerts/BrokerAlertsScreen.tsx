import History from 'lucide-react-native/icons/history';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/TabHeader.tsx';
import { PAST_ALERT_DAYS, useActiveAlerts, usePastAlerts } from '../../data/queries/alerts.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { FloatingButton } from '../../ui/FloatingButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { AlertList } from './AlertList.tsx';

const SEGMENTS = ['active', 'past'] as const;
const EMPTY_ICONS = { active: Megaphone, past: History };

export function BrokerAlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('active');
  const alertsBySegment = { active: useActiveAlerts(), past: usePastAlerts() };

  function openEditor(): void {
    setSegment('active');
    navigation.navigate('NewAlert');
  }

  return (
    <Screen
      header={<TabHeader title={t('tabs.Alerts')} />}
      toolbar={
        <SegmentedControl
          label={t('alerts.broker.segments')}
          options={SEGMENTS.map((value) => ({ value, label: t(`alerts.broker.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      }
      floatingButton={<FloatingButton label={t('alerts.newAlert')} onPress={openEditor} />}
    >
      <AlertList
        key={segment}
        alerts={alertsBySegment[segment]}
        offlineMessage={t('alerts.broker.offline')}
        empty={
          <EmptyState
            icon={EMPTY_ICONS[segment]}
            title={t(`alerts.broker.${segment}EmptyTitle`)}
            message={t(`alerts.broker.${segment}EmptyMessage`, { dayCount: PAST_ALERT_DAYS })}
          />
        }
      />
    </Screen>
  );
}
