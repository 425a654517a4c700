import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { FleetRecordType } from '@fuel-fleet/domain/fleet';
import type { Role } from '@fuel-fleet/domain/users';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LoadRoutes } from './loads.ts';
import type { AccountRoutes } from './accounts.ts';
import type { SyncRoutes } from './sync.ts';
import type { FleetRoutes } from './fleet.ts';
import type { ApprovalRoutes } from './approvals.ts';
import type { PayrollRoutes } from './payroll.ts';
import type { DocumentRoutes } from './documents.ts';
import type { AlertRoutes } from './alerts.ts';
import type { ScheduleRoutes } from './schedule.ts';
import type { ChatRoutes } from './chat.ts';
import type { InsightRoutes } from './insights.ts';
import type { ImportRoutes } from './imports.ts';
import type { BillingRoutes } from './billing.ts';
import type { PrivacyRoutes } from './privacy.ts';

export type TabName =
  'Loads' | 'Pay' | 'Documents' | 'Schedule' | 'Chat' | 'Dashboard' | 'Fleet' | 'Payroll' | 'Alerts' | 'Repairs';
export type TabRoutes = Record<Exclude<TabName, 'Schedule' | 'Fleet'>, undefined> & {
  Schedule: { weekStart: LocalDate } | undefined;
  Fleet: { segment: Role | FleetRecordType } | undefined;
};

/** The parameters of every stack screen. Features link to each other through these names, not through imports. */
export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & LoadRoutes &
  AccountRoutes &
  SyncRoutes &
  FleetRoutes &
  ApprovalRoutes &
  PayrollRoutes &
  DocumentRoutes &
  AlertRoutes &
  ScheduleRoutes &
  ChatRoutes &
  InsightRoutes &
  ImportRoutes &
  BillingRoutes &
  PrivacyRoutes;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
