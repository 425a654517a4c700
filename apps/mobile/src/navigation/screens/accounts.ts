import { WelcomeScreen } from '../../features/accounts/WelcomeScreen.tsx';
import { ReauthenticateScreen } from '../../features/accounts/ReauthenticateScreen.tsx';
import { SettingsScreen } from '../../features/settings/SettingsScreen.tsx';
import type { AccountRoutes } from '../../routes/accounts.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const ACCOUNT_SCREENS: ScreenDefinitions<AccountRoutes> = {
  Welcome: { component: WelcomeScreen, audience: ['signed_out'] },
  Reauthenticate: { component: ReauthenticateScreen, audience: ['broker', 'driver', 'mechanic'] },
  Settings: { component: SettingsScreen, audience: ['broker', 'driver', 'mechanic'] },
};
