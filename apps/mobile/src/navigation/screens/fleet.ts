import { FleetRecordFormScreen } from '../../features/fleet/records/FleetRecordFormScreen.tsx';
import { InviteDetailScreen } from '../../features/fleet/invites/InviteDetailScreen.tsx';
import { InviteScreen } from '../../features/fleet/invites/InviteScreen.tsx';
import { MemberFormScreen } from '../../features/fleet/members/MemberFormScreen.tsx';
import { MemberScreen } from '../../features/fleet/members/MemberScreen.tsx';
import { DriverTaxFormScreen } from '../../features/fleet/tax/DriverTaxFormScreen.tsx';
import { OrganisationFormScreen } from '../../features/fleet/tax/OrganisationFormScreen.tsx';
import { TaxRateFormScreen } from '../../features/fleet/tax/TaxRateFormScreen.tsx';
import { TaxSettingsScreen } from '../../features/fleet/tax/TaxSettingsScreen.tsx';
import { RateFormScreen } from '../../features/rates/RateFormScreen.tsx';
import { RatesScreen } from '../../features/rates/RatesScreen.tsx';
import type { FleetRoutes } from '../../routes/fleet.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const FLEET_SCREENS: ScreenDefinitions<FleetRoutes> = {
  FleetRecordForm: { component: FleetRecordFormScreen, audience: ['broker'], isSheet: true },
  Rates: { component: RatesScreen, audience: ['broker'] },
  RateForm: { component: RateFormScreen, audience: ['broker'], isSheet: true },
  Invite: { component: InviteScreen, audience: ['broker'], isSheet: true },
  InviteDetail: { component: InviteDetailScreen, audience: ['broker'] },
  TaxSettings: { component: TaxSettingsScreen, audience: ['broker'] },
  TaxRateForm: { component: TaxRateFormScreen, audience: ['broker'], isSheet: true },
  OrganisationForm: { component: OrganisationFormScreen, audience: ['broker'], isSheet: true },
  Member: { component: MemberScreen, audience: ['broker'] },
  MemberForm: { component: MemberFormScreen, audience: ['broker'], isSheet: true },
  DriverTaxForm: { component: DriverTaxFormScreen, audience: ['broker'], isSheet: true },
};
