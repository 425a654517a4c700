import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { TabHeader } from '../../components/TabHeader.tsx';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { ActionTile } from '../../ui/ActionTile.tsx';
import { Column, EqualColumns } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { TaskList } from './TaskList.tsx';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncEngine } = useAccount();
  return (
    <Screen header={<TabHeader title={t('tabs.Dashboard')} />}>
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        <StatusBanner />
        <SectionHeader title={t('dashboard.needsYou')} />
        <TaskList />
        <SectionHeader title={t('dashboard.manage')} />
        <Column gap="sm">
          <EqualColumns>
            <ActionTile
              icon={CalendarDays}
              label={t('dashboard.schedule')}
              onPress={() => navigation.navigate('ScheduleBuilder')}
            />
            <ActionTile icon={Grid} label={t('dashboard.rates')} onPress={() => navigation.navigate('Rates')} />
            <ActionTile
              icon={Inbox}
              label={t('dashboard.requests')}
              onPress={() => navigation.navigate('RequestInbox')}
            />
          </EqualColumns>
          <EqualColumns>
            <ActionTile
              icon={Wrench}
              label={t('dashboard.repairs')}
              onPress={() => navigation.navigate('RepairRequests')}
            />
            <ActionTile
              icon={Search}
              label={t('dashboard.findLoad')}
              onPress={() => navigation.navigate('LoadSearch')}
            />
            <ActionTile icon={UserPlus} label={t('dashboard.invite')} onPress={() => navigation.navigate('Invite')} />
          </EqualColumns>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
