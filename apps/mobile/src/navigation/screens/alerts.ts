import { AlertDetailScreen } from '../../features/alerts/AlertDetailScreen.tsx';
import { AlertFeedScreen } from '../../features/alerts/AlertFeedScreen.tsx';
import { EditAlertScreen } from '../../features/alerts/EditAlertScreen.tsx';
import { NewAlertScreen } from '../../features/alerts/NewAlertScreen.tsx';
import { NotificationSettingsScreen } from '../../features/push/NotificationSettingsScreen.tsx';
import type { AlertRoutes } from '../../routes/alerts.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const ALERT_SCREENS: ScreenDefinitions<AlertRoutes> = {
  AlertFeed: { component: AlertFeedScreen, audience: ['driver', 'mechanic'] },
  AlertDetail: { component: AlertDetailScreen, audience: ['broker', 'driver', 'mechanic'] },
  NewAlert: { component: NewAlertScreen, audience: ['broker'], isSheet: true },
  EditAlert: { component: EditAlertScreen, audience: ['broker'], isSheet: true },
  NotificationSettings: { component: NotificationSettingsScreen, audience: ['broker', 'driver', 'mechanic'] },
};
