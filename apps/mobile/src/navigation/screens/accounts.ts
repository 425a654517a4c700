import { EmailCodeScreen } from '../../features/accounts/EmailCodeScreen.tsx';
import { FleetSignUpScreen } from '../../features/accounts/FleetSignUpScreen.tsx';
import { InviteSignUpScreen } from '../../features/accounts/InviteSignUpScreen.tsx';
import { MagicLinkScreen } from '../../features/accounts/MagicLinkScreen.tsx';
import { ReauthenticateScreen } from '../../features/accounts/ReauthenticateScreen.tsx';
import { RequestCodeScreen } from '../../features/accounts/RequestCodeScreen.tsx';
import { ResetPasswordScreen } from '../../features/accounts/ResetPasswordScreen.tsx';
import { SignedInInviteScreen } from '../../features/accounts/SignedInInviteScreen.tsx';
import { SignInScreen } from '../../features/accounts/SignInScreen.tsx';
import { WelcomeScreen } from '../../features/accounts/WelcomeScreen.tsx';
import { ProfileSettingsScreen } from '../../features/settings/ProfileSettingsScreen.tsx';
import { SettingsScreen } from '../../features/settings/SettingsScreen.tsx';
import { ZoneSettingsScreen } from '../../features/settings/ZoneSettingsScreen.tsx';
import type { AccountRoutes } from '../../routes/accounts.ts';
import type { Audience, ScreenDefinitions } from '../screen-definition.ts';

const MEMBERS: Audience[] = ['broker', 'driver', 'mechanic'];
/** A member whose session has expired signs in again through the same screens as a signed-out user. */
const EVERYONE: Audience[] = ['signed_out', ...MEMBERS];

export const ACCOUNT_SCREENS: ScreenDefinitions<AccountRoutes> = {
  Welcome: { component: WelcomeScreen, audience: ['signed_out'] },
  FleetSignUp: { component: FleetSignUpScreen, audience: ['signed_out'] },
  InviteSignUp: { component: InviteSignUpScreen, audience: ['signed_out'] },
  SignIn: { component: SignInScreen, audience: ['signed_out'] },
  RequestCode: { component: RequestCodeScreen, audience: EVERYONE },
  EmailCode: { component: EmailCodeScreen, audience: EVERYONE },
  ResetPassword: { component: ResetPasswordScreen, audience: EVERYONE },
  MagicLink: { component: MagicLinkScreen, audience: EVERYONE },
  SignedInInvite: { component: SignedInInviteScreen, audience: MEMBERS },
  Reauthenticate: { component: ReauthenticateScreen, audience: MEMBERS },
  Settings: { component: SettingsScreen, audience: MEMBERS },
  ProfileSettings: { component: ProfileSettingsScreen, audience: MEMBERS, isSheet: true },
  ZoneSettings: { component: ZoneSettingsScreen, audience: ['broker', 'driver'], isSheet: true },
};
