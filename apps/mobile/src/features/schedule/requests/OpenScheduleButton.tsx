import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/session/session-context.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Button } from '../../../ui/Button.tsx';

export function OpenScheduleButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useAccount();

  function openSchedule(): void {
    if (role === 'broker') {
      navigation.popTo('ScheduleBuilder');
    } else {
      navigation.popTo('Tabs', { screen: 'Schedule' });
    }
  }

  return <Button variant="secondary" label={t('schedule.inbox.openSchedule')} onPress={openSchedule} />;
}
