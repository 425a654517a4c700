import { BillingScreen } from '../../features/billing/BillingScreen.tsx';
import type { BillingRoutes } from '../../routes/billing.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const BILLING_SCREENS: ScreenDefinitions<BillingRoutes> = {
  Billing: { component: BillingScreen, audience: ['broker'] },
};
