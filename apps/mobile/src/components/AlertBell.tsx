import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertFeed, useUnreadAlerts } from '../data/queries/alerts.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { IconButton } from '../ui/IconButton.tsx';

export function AlertBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadAlerts(useAlertFeed())?.length ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount === 0 ? t('alerts.bell') : t('alerts.bellWithUnread', { count: unreadCount })}
      color="text"
      background="surface"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('AlertFeed')}
    />
  );
}
