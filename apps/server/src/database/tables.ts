import type { AccountTables } from './tables/accounts.ts';
import type { CoreTables } from './tables/core.ts';
import type { FleetTables } from './tables/fleet.ts';
import type { LoadTables } from './tables/loads.ts';
import type { PayrollTables } from './tables/payroll.ts';
import type { DocumentTables } from './tables/documents.ts';
import type { AlertTables } from './tables/alerts.ts';
import type { ScheduleTables } from './tables/schedule.ts';
import type { ChatTables } from './tables/chat.ts';
import type { InsightTables } from './tables/insights.ts';
import type { BillingTables } from './tables/billing.ts';
import type { PrivacyTables } from './tables/privacy.ts';

export type Tables = CoreTables &
  AccountTables &
  FleetTables &
  LoadTables &
  PayrollTables &
  DocumentTables &
  AlertTables &
  ScheduleTables &
  ChatTables &
  InsightTables &
  BillingTables &
  PrivacyTables;
