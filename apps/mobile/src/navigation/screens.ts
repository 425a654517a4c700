import type { Routes } from '../routes/routes.ts';
import { RoleTabs } from './RoleTabs.tsx';
import type { ScreenDefinitions } from './screen-definition.ts';
import { LOAD_SCREENS } from './screens/loads.ts';
import { ACCOUNT_SCREENS } from './screens/accounts.ts';
import { SYNC_SCREENS } from './screens/sync.ts';
import { FLEET_SCREENS } from './screens/fleet.ts';
import { APPROVAL_SCREENS } from './screens/approvals.ts';
import { PAYROLL_SCREENS } from './screens/payroll.ts';
import { DOCUMENT_SCREENS } from './screens/documents.ts';
import { ALERT_SCREENS } from './screens/alerts.ts';
import { SCHEDULE_SCREENS } from './screens/schedule.ts';
import { CHAT_SCREENS } from './screens/chat.ts';
import { INSIGHT_SCREENS } from './screens/insights.ts';
import { IMPORT_SCREENS } from './screens/imports.ts';
import { BILLING_SCREENS } from './screens/billing.ts';
import { PRIVACY_SCREENS } from './screens/privacy.ts';

/** The first screen that an audience may see is its initial screen. */
export const SCREENS: ScreenDefinitions<Routes> = {
  Tabs: { component: RoleTabs, audience: ['broker', 'driver', 'mechanic'] },
  ...LOAD_SCREENS,
  ...ACCOUNT_SCREENS,
  ...SYNC_SCREENS,
  ...FLEET_SCREENS,
  ...APPROVAL_SCREENS,
  ...PAYROLL_SCREENS,
  ...DOCUMENT_SCREENS,
  ...ALERT_SCREENS,
  ...SCHEDULE_SCREENS,
  ...CHAT_SCREENS,
  ...INSIGHT_SCREENS,
  ...IMPORT_SCREENS,
  ...BILLING_SCREENS,
  ...PRIVACY_SCREENS,
};
