import { RatesScreen } from '../../features/rates/RatesScreen.tsx';
import { RateFormScreen } from '../../features/rates/RateFormScreen.tsx';
import { InviteScreen } from '../../features/fleet/InviteScreen.tsx';
import { TaxSettingsScreen } from '../../features/fleet/TaxSettingsScreen.tsx';
import { MemberScreen } from '../../features/fleet/MemberScreen.tsx';
import type { FleetRoutes } from '../../routes/fleet.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const FLEET_SCREENS: ScreenDefinitions<FleetRoutes> = {
  Rates: { component: RatesScreen, audience: ['broker'] },
  RateForm: { component: RateFormScreen, audience: ['broker'] },
  Invite: { component: InviteScreen, audience: ['broker'] },
  TaxSettings: { component: TaxSettingsScreen, audience: ['broker'] },
  Member: { component: MemberScreen, audience: ['broker'] },
};
