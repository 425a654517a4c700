import { NotificationSettingsScreen } from '../../features/push/NotificationSettingsScreen.tsx';
import type { AlertRoutes } from '../../routes/alerts.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const ALERT_SCREENS: ScreenDefinitions<AlertRoutes> = {
  NotificationSettings: { component: NotificationSettingsScreen, audience: ['broker', 'driver', 'mechanic'] },
};
