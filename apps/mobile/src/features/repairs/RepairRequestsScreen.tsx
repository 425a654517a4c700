import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../routes/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { FloatingButton } from '../../ui/FloatingButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { MechanicAppBanner } from './MechanicAppBanner.tsx';
import { RepairRequestList } from './RepairRequestList.tsx';

export function RepairRequestsScreen({ navigation }: RouteProps<'RepairRequests'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('chat.repairs.title')} />}
      floatingButton={
        <FloatingButton label={t('chat.repairs.newRequest')} onPress={() => navigation.navigate('RepairRequestForm')} />
      }
    >
      <RepairRequestList
        notice={<MechanicAppBanner />}
        empty={
          <EmptyState icon={Wrench} title={t('chat.repairs.emptyTitle')} message={t('chat.repairs.emptyMessage')} />
        }
      />
    </Screen>
  );
}
