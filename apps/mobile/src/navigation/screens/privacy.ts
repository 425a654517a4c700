import { roleSchema } from '@fuel-fleet/domain/users';
import { ChangePasswordScreen } from '../../features/privacy/ChangePasswordScreen.tsx';
import { DeleteAccountScreen, DeleteOrganisationScreen } from '../../features/privacy/DeletionScreens.tsx';
import { DevicesScreen } from '../../features/privacy/DevicesScreen.tsx';
import { PrivacyNoticeScreen } from '../../features/privacy/PrivacyNoticeScreen.tsx';
import { PrivacyScreen } from '../../features/privacy/PrivacyScreen.tsx';
import type { PrivacyRoutes } from '../../routes/privacy.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

const MEMBERS = roleSchema.options;

export const PRIVACY_SCREENS: ScreenDefinitions<PrivacyRoutes> = {
  Privacy: { component: PrivacyScreen, audience: MEMBERS },
  PrivacyNotice: { component: PrivacyNoticeScreen, audience: ['signed_out', ...MEMBERS] },
  ChangePassword: { component: ChangePasswordScreen, audience: MEMBERS, isSheet: true },
  Devices: { component: DevicesScreen, audience: MEMBERS },
  DeleteAccount: { component: DeleteAccountScreen, audience: MEMBERS, isSheet: true },
  DeleteOrganisation: { component: DeleteOrganisationScreen, audience: ['broker'], isSheet: true },
};
