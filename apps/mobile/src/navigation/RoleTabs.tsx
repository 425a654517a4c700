import type { Role } from '@fuel-fleet/domain/users';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import IdCard from 'lucide-react-native/icons/id-card';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadMessageCount } from '../data/queries/chat.ts';
import { useAccount } from '../data/session/session-context.ts';
import { BrokerAlertsScreen } from '../features/alerts/BrokerAlertsScreen.tsx';
import { ConversationListScreen } from '../features/chat/ConversationListScreen.tsx';
import { DashboardScreen } from '../features/dashboard/DashboardScreen.tsx';
import { DriverDocumentsScreen } from '../features/documents/DriverDocumentsScreen.tsx';
import { FleetScreen } from '../features/fleet/FleetScreen.tsx';
import { LoadListScreen } from '../features/loads/LoadListScreen.tsx';
import { DriverPayScreen } from '../features/payroll/DriverPayScreen.tsx';
import { PayrollScreen } from '../features/payroll/PayrollScreen.tsx';
import { MechanicHomeScreen } from '../features/repairs/MechanicHomeScreen.tsx';
import { DriverScheduleScreen } from '../features/schedule/DriverScheduleScreen.tsx';
import type { TabName, TabRoutes } from '../routes/routes.ts';
import type { IconComponent } from '../ui/Icon.tsx';
import { TabBar } from './TabBar.tsx';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS: Record<TabName, { component: ComponentType; icon: IconComponent }> = {
  Loads: { component: LoadListScreen, icon: Truck },
  Pay: { component: DriverPayScreen, icon: Wallet },
  Documents: { component: DriverDocumentsScreen, icon: IdCard },
  Schedule: { component: DriverScheduleScreen, icon: CalendarDays },
  Chat: { component: ConversationListScreen, icon: MessageCircle },
  Dashboard: { component: DashboardScreen, icon: LayoutDashboard },
  Fleet: { component: FleetScreen, icon: Truck },
  Payroll: { component: PayrollScreen, icon: Banknote },
  Alerts: { component: BrokerAlertsScreen, icon: TriangleAlert },
  Repairs: { component: MechanicHomeScreen, icon: Wrench },
};

const ROLE_TABS: Record<Role, TabName[]> = {
  driver: ['Loads', 'Pay', 'Documents', 'Schedule', 'Chat'],
  broker: ['Dashboard', 'Fleet', 'Payroll', 'Alerts', 'Chat'],
  mechanic: ['Repairs', 'Chat'],
};

export function RoleTabs(): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {ROLE_TABS[role].map((name) => {
        const { component, icon: TabIcon } = TABS[name];
        return (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`tabs.${name}`),
              tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
              tabBarBadge: name === 'Chat' ? unreadMessageCount : 0,
            }}
          />
        );
      })}
    </Tabs.Navigator>
  );
}
