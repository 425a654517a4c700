import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/session/session-context.ts';
import { useServices } from '../../services/services-context.ts';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { startTokenRegistration } from './push-token-tasks.ts';
import { useNotificationPermission } from './use-notification-permission.ts';

/** Explains pushes once per user before the system prompt, and keeps the token registered while they are allowed. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const services = useServices();
  const { api, role, userId } = useAccount();
  const requestConfirmation = useConfirm();
  const { status, isGranted, requestPermission } = useNotificationPermission();

  const explainPermission = useEffectEvent(async () => {
    const preferenceKey = `hasSeenPushExplanation:${userId}`;
    if ((await services.preferences.findValue(preferenceKey)) !== undefined) {
      return;
    }
    await services.preferences.setValue(preferenceKey, 'true');
    const isConfirmed = await requestConfirmation({
      icon: BellRing,
      title: t('alerts.push.explanationTitle'),
      message: t(`alerts.push.explanation.${role}`),
      confirmLabel: t('alerts.push.turnOn'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await requestPermission();
    }
  });

  useEffect(() => {
    if (status === 'denied') {
      void explainPermission();
    }
  }, [status]);

  useEffect(() => {
    const subscription = isGranted ? startTokenRegistration(services, api) : undefined;
    return () => subscription?.unsubscribe();
  }, [api, isGranted, services]);
}
